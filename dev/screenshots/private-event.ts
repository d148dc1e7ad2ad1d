import { DEMO_TIME_ZONE, getDemoTime } from '@/dev/demo-data/context';
import type { Account } from '@/dev/server/accounts';
import { createEvent, type EventInput } from '@/types/generated';

/** Creates a meetup that only its host sees, so it appears in no other account's scenarios. */
export async function createPrivateEvent(
  client: Account['client'],
  input: Pick<EventInput, 'title'> & Partial<EventInput>,
): Promise<string> {
  const body: EventInput = {
    category: 'meetup',
    startAt: getDemoTime(5, '09:00'),
    endAt: getDemoTime(5, '14:00'),
    timeZone: DEMO_TIME_ZONE,
    visibility: 'private',
    ...input,
  };
  return (await createEvent({ client, body })).data.id;
}
