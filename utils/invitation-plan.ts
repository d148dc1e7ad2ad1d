import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { KnownContact } from '@/types/contacts';
import type { Event, InvitationDraft, InvitationRecipient } from '@/types/generated';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 8;

export interface InvitationPlan {
  recipients: InvitationRecipient[];
  pushCount: number;
  smsCount: number;
  /** Non-members who stay unsent because they exceed today's SMS quota. */
  overQuotaCount: number;
  /** Non-members who stay unsent because this device does not have their number. */
  missingNumberCount: number;
}

/** Selects the invitees who can be invited now. Only a non-member's number is included. */
export function planInvitations(
  { pendingInvitees, smsQuota }: Pick<InvitationDraft, 'pendingInvitees' | 'smsQuota'>,
  contactsByHash: ReadonlyMap<string, KnownContact>,
): InvitationPlan {
  const members = pendingInvitees.filter(({ channel }) => channel === 'push');
  const nonMembers = pendingInvitees.filter(({ channel }) => channel === 'sms');
  const contacts = nonMembers.flatMap(({ phoneHash }) => contactsByHash.get(phoneHash) ?? []);
  const textedContacts = contacts.slice(0, smsQuota.remainingCount);
  return {
    recipients: [
      ...members.map(({ phoneHash }) => ({ phoneHash })),
      ...textedContacts.map(({ phoneHash, phoneE164 }) => ({ phoneHash, phoneE164 })),
    ],
    pushCount: members.length,
    smsCount: textedContacts.length,
    overQuotaCount: contacts.length - textedContacts.length,
    missingNumberCount: nonMembers.length - contacts.length,
  };
}

/** Returns the next 08:00 during the night, or null by day and when 08:00 is too late for `event`. */
export function getMorningSendTime(
  event: Pick<Event, 'startAt' | 'endAt' | 'category' | 'funeral'>,
  currentTime: number,
  timeZone: string,
): string | null {
  const localTime = new TZDate(currentTime, timeZone);
  const hour = localTime.getHours();
  if (hour >= NIGHT_END_HOUR && hour < NIGHT_START_HOUR) return null;
  const day = addDays(startOfDay(localTime), hour >= NIGHT_START_HOUR ? 1 : 0);
  const morning = setHours(day, NIGHT_END_HOUR);
  // Mourners come at any time until the departure, which precedes the `endAt` of an all-day event.
  const funeralEndAt = event.funeral?.departureAt ?? event.endAt;
  const deadline = event.category === 'funeral' ? funeralEndAt : event.startAt;
  return isBefore(morning, deadline) ? new Date(morning).toISOString() : null;
}
