import { deliverInvitations } from '@/dev/server/invitations';
import { createShareLink, updateInvitationCard } from '@/types/generated';

import type { DemoContext } from './context';
import { DEMO_EVENT_IDS } from './event-ids';

const { funeral, reunion, seventiethBirthday, wedding } = DEMO_EVENT_IDS;

/** Leaves one failed text and four unsent invitees on the birthday, and most funeral notices unsent. */
export async function loadDemoInvitations(context: DemoContext): Promise<void> {
  const { server, members, nonMembers } = context;
  const { dohyun, han, hyejin, jiwoo, junho, mina, minji, seoyeon, taeho } = members;
  const { eunji, grandma, managerKim } = nonMembers;
  const birthdayGuests = [dohyun, han, hyejin, junho, mina, minji, seoyeon, grandma, managerKim];

  await loadCards(context);
  await createShareLink({ client: seoyeon.client, path: { id: wedding } });
  for (const delivery of [
    { host: seoyeon, eventId: wedding, people: Object.values({ ...members, ...nonMembers }) },
    { host: junho, eventId: reunion, people: [jiwoo, minji, taeho] },
    { host: dohyun, eventId: funeral, people: [jiwoo] },
    { host: jiwoo, eventId: seventiethBirthday, people: birthdayGuests },
    { host: jiwoo, eventId: seventiethBirthday, people: [eunji], isRefused: true },
  ]) {
    await deliverInvitations(server, delivery);
  }
}

async function loadCards({ members, localize }: DemoContext): Promise<void> {
  await updateInvitationCard({
    client: members.seoyeon.client,
    path: { id: wedding },
    body: {
      message: localize(
        '소중한 분들을 모시고 첫걸음을 내딛습니다.',
        'We can’t wait to see you there.',
      ),
    },
  });
  await updateInvitationCard({
    client: members.dohyun.client,
    path: { id: funeral },
    body: { senderRelation: localize('부친', 'father') },
  });
}
