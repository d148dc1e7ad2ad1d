import { addDays, addHours, startOfHour } from 'date-fns';

import type { Account } from '@/dev/server/accounts';
import { createEvent, type Event, type EventInput, listEvents } from '@/types/generated';

/** A public two-hour meetup in 7 days. */
export function buildEventInput(overrides: Partial<EventInput> = {}): EventInput {
  const startAt = overrides.startAt ?? startOfHour(addDays(Date.now(), 7)).toISOString();
  return {
    title: 'Reunion dinner',
    category: 'meetup',
    startAt,
    endAt: addHours(startAt, 2).toISOString(),
    timeZone: 'Asia/Seoul',
    visibility: 'public',
    ...overrides,
  };
}

export async function createTestEvent(
  host: Account,
  overrides?: Partial<EventInput>,
): Promise<Event> {
  return (await createEvent({ client: host.client, body: buildEventInput(overrides) })).data;
}

export async function listHostedEvents(host: Account): Promise<Event[]> {
  return (await listEvents({ client: host.client, query: { tab: 'mine' } })).data.items;
}
