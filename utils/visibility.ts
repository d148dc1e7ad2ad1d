import type { i18n as I18n } from 'i18next';

import type { Event } from '@/types/generated';

export function formatVisibility(
  i18n: I18n,
  { visibility, hasShareLink }: Pick<Event, 'visibility' | 'hasShareLink'>,
): string {
  const t = i18n.getFixedT(null, 'eventForm', 'visibility');
  const label = t(`options.${visibility}.label`);
  return hasShareLink ? t('withShareLink', { label }) : label;
}
