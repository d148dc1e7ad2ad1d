import { isAfter } from 'date-fns/isAfter';

import type { Invitation } from '@/types/generated';

/** `sendAt` comes from the server's clock, which can be ahead of the device's. */
const CLOCK_TOLERANCE_MS = 60_000;

/** In the order of the results list. */
export const GROUP_BY_STATUS = {
  refused: 'failed',
  timed_out: 'failed',
  expired: 'failed',
  sender_unverified: 'failed',
  unsupported_number: 'failed',
  opted_out: 'failed',
  unsent: 'unsent',
  not_acknowledged: 'waiting',
  retrying: 'waiting',
  queued: 'waiting',
  scheduled: 'waiting',
  opened: 'sent',
  sent: 'sent',
} as const;

const STATUS_ORDER = Object.keys(GROUP_BY_STATUS);

export type InviteeStatus = keyof typeof GROUP_BY_STATUS;
export type InviteeGroup = (typeof GROUP_BY_STATUS)[InviteeStatus];

/** Returns the state as the host reads it: while the server keeps trying, nothing has failed. */
export function getInvitationStatus(
  invitation: Pick<
    Invitation,
    'state' | 'channel' | 'failureReason' | 'hasPendingAttempt' | 'sendAt'
  >,
  currentTime: number,
): InviteeStatus {
  const { state, channel, failureReason, hasPendingAttempt, sendAt } = invitation;
  if (state === 'sent' || state === 'opened') return state;
  if (failureReason && !hasPendingAttempt) return failureReason;
  if (isAfter(sendAt, currentTime + CLOCK_TOLERANCE_MS)) return 'scheduled';
  if (channel === 'push') return 'not_acknowledged';
  return state === 'failed' ? 'retrying' : 'queued';
}

export function compareStatuses(first: InviteeStatus, second: InviteeStatus): number {
  return STATUS_ORDER.indexOf(first) - STATUS_ORDER.indexOf(second);
}
