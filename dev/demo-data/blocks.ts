import { createAccount, verifyAccount } from '@/dev/server/accounts';
import { createBlock, createEvent } from '@/types/generated';

import { DEMO_TIME_ZONE, type DemoContext, getDemoTime } from './context';
import { DEMO_PASSWORD } from './people';

/** A stranger has invited `jiwoo`, who has blocked them. */
export async function loadDemoBlocks({ localize, members, server }: DemoContext): Promise<void> {
  const account = await createAccount(server, {
    username: 'stranger',
    password: DEMO_PASSWORD,
    displayName: localize('오 실장', 'Manager Oh'),
  });
  await verifyAccount(server, account, '+821055500299');
  const { data: event } = await createEvent({
    client: account.client,
    body: {
      title: localize('무료 투자 설명회', 'Free investment seminar'),
      category: 'other',
      startAt: getDemoTime(3, '14:00'),
      endAt: getDemoTime(3, '16:00'),
      timeZone: DEMO_TIME_ZONE,
      visibility: 'private',
      inviteList: [members.jiwoo.phoneHash],
    },
  });
  await createBlock({ client: members.jiwoo.client, path: { id: event.id }, body: {} });
}
