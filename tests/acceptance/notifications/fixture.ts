import { addHours } from 'date-fns/addHours';

import type { DevApi } from '@/dev/server/dev-api';
import { buildEventInput } from '@/tests/support/events';
import { createVerifiedUser, saveContacts, type VerifiedTestUser } from '@/tests/support/users';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  type EventInput,
  type RsvpStatus,
  sendInvitations,
  updateEvent,
  updateOwnRsvp,
} from '@/types/generated';

export const MEETING_URL = 'https://meet.example.com/reunion';
export const DESCRIPTION = 'Bring your yearbook';

export function buildMeetingInput(hoursUntilStart: number): EventInput {
  return buildEventInput({
    description: DESCRIPTION,
    startAt: addHours(Date.now(), hoursUntilStart).toISOString(),
    meetingUrl: MEETING_URL,
    reminderOffsetsMin: [60],
  });
}

/** Creates Mina's public event in 2 hours with a 1-hour offset, and Jiwoo, who sees it. */
export async function createFixture(server: DevApi, overrides?: Partial<EventInput>) {
  const host = await createVerifiedUser(server, 'Mina');
  const guest = await createVerifiedUser(server, 'Jiwoo');
  await saveContacts(guest, [host]);
  const { client } = host;
  const input = { ...buildMeetingInput(2), ...overrides };
  const { data: event } = await createEvent({ client, body: input });
  const path = { id: event.id };

  return {
    host,
    guest,
    event,
    saveRsvp: (status: RsvpStatus, user: VerifiedTestUser = guest) =>
      updateOwnRsvp({ client: user.client, path, body: { status } }),
    editEvent: (changes: Partial<EventInput>) =>
      updateEvent({ client, path, body: { ...input, ...changes, version: event.version } }),
    cancelEvent: () => cancelEvent({ client, path }),
    deleteEvent: () => deleteEvent({ client, path }),
    inviteGuest: async () => {
      await sendInvitations({
        client,
        path,
        body: { recipients: [{ phoneHash: guest.phoneHash }] },
      });
      await server.runJobs();
    },
  };
}
