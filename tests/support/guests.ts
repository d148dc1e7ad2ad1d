import type { DevApi } from '@/dev/server/dev-api';
import type { EventInput } from '@/types/generated';

import { createTestEvent } from './events';
import { createHostAndViewer } from './users';

/** A public event by Mina, and the verified viewer Junho who holds her number. */
export async function createEventWithViewer(server: DevApi, overrides?: Partial<EventInput>) {
  const { host, viewer } = await createHostAndViewer(server);
  const event = await createTestEvent(host, overrides);
  return { host, viewer, event, eventId: event.id, path: { id: event.id } };
}
