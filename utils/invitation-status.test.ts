import { getInvitationStatus } from './invitation-status';

const queuedText = {
  state: 'queued',
  channel: 'sms',
  failureReason: null,
  hasPendingAttempt: true,
  sendAt: '2030-05-01T12:00:00Z',
} as const;

it.each([
  ['queued', { sendAt: '2030-05-01T12:00:30Z' }],
  ['scheduled', { sendAt: '2030-05-01T23:00:00Z', channel: 'push' }],
  ['retrying', { state: 'failed', failureReason: 'timed_out' }],
  ['timed_out', { state: 'failed', failureReason: 'timed_out', hasPendingAttempt: false }],
  ['not_acknowledged', { channel: 'push' }],
  ['not_acknowledged', { channel: 'push', state: 'failed', failureReason: 'not_acknowledged' }],
  ['opened', { state: 'opened' }],
] as const)('returns %s for %j', (expected, changes) => {
  const status = getInvitationStatus({ ...queuedText, ...changes }, Date.parse(queuedText.sendAt));

  expect(status).toBe(expected);
});
