import type { i18n as I18n } from 'i18next';

import { timeZones } from '@/locales/en/time-zones';

function isListedTimeZone(timeZone: string): timeZone is keyof typeof timeZones {
  return timeZone in timeZones;
}

/** Returns the city that names `timeZone`. An unlisted zone is named from its IANA identifier. */
export function formatTimeZone(i18n: I18n, timeZone: string): string {
  return isListedTimeZone(timeZone)
    ? i18n.t(timeZone, { ns: 'timeZones' })
    : timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Returns the selectable zones, starting with `preferredTimeZones`. */
export function listTimeZones(preferredTimeZones: string[]): string[] {
  return [...new Set([...preferredTimeZones, ...Object.keys(timeZones)])];
}
