import { type InvitationRecipient, sendInvitations } from '@/types/generated';

import type { Account } from './accounts';
import type { DevApi } from './dev-api';

interface Delivery {
  host: Account;
  eventId: string;
  people: InvitationRecipient[];
  /** Makes the SMS gateway refuse the texts. */
  isRefused?: boolean;
}

/** Invites `people` and runs the workers. */
export async function deliverInvitations(
  server: DevApi,
  { host, eventId, people, isRefused = false }: Delivery,
): Promise<void> {
  const recipients = people.map(({ phoneHash, phoneE164 }) => ({ phoneHash, phoneE164 }));
  await server.setSmsGatewayRefusing(isRefused);
  await sendInvitations({ client: host.client, path: { id: eventId }, body: { recipients } });
  await server.runJobs();
  await server.setSmsGatewayRefusing(false);
}
