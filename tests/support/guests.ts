import type { EventInput } from '@/types/generated';

import { createTestEvent } from './events';
import type { setUpTestServer } from './test-server';
import { createVerifiedUser, saveContacts } from './users';

/** A public event by Mina, and the verified viewer Junho who holds her number. */
export async function createEventWithViewer(
  server: ReturnType<typeof setUpTestServer>,
  overrides?: Partial<EventInput>,
) {
  const host = await createVerifiedUser(server, 'Mina');
  const viewer = await createVerifiedUser(server, 'Junho');
  await saveContacts(viewer, [host]);
  const { id: eventId } = await createTestEvent(host, overrides);
  return { host, viewer, eventId, path: { id: eventId } };
}
