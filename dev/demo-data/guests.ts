import { randomUUID } from 'node:crypto';

import {
  createGuestbookEntry,
  recordEventView,
  recordRsvp,
  type RsvpAnswer,
  updateOwnRsvp,
} from '@/types/generated';

import type { DemoContext } from './context';
import { DEMO_EVENT_IDS } from './event-ids';
import type { DemoMemberName } from './people';

interface DemoVisit {
  member: DemoMemberName;
  answer?: RsvpAnswer;
  message?: [korean: string, english: string];
}

const VISITS_BY_EVENT_ID: Record<string, DemoVisit[]> = {
  [DEMO_EVENT_IDS.firstBirthday]: [
    { member: 'jiwoo', answer: { status: 'yes' } },
    {
      member: 'yuna',
      answer: { status: 'yes' },
      message: ['하늘아, 첫 생일 축하해!', 'Happy first birthday, Haneul!'],
    },
  ],
  [DEMO_EVENT_IDS.reunion]: [
    { member: 'jiwoo', answer: { status: 'maybe' } },
    {
      member: 'hyejin',
      answer: { status: 'yes' },
      message: ['벌써 12년이라니!', 'Twelve years already!'],
    },
    { member: 'taeho', answer: { status: 'yes' } },
  ],
  [DEMO_EVENT_IDS.wedding]: [
    {
      member: 'jiwoo',
      answer: { status: 'yes', additionalGuestCount: 1, side: 'bride', hasMeal: true },
    },
    {
      member: 'minji',
      answer: { status: 'yes', side: 'bride', hasMeal: true },
      message: [
        '스무 살에 만난 서연이가 결혼을 한다니. 부케는 내가 받을게! 💐',
        'We met at twenty and now you’re getting married. Save the bouquet for me! 💐',
      ],
    },
    {
      member: 'yuna',
      answer: { status: 'no', side: 'bride' },
      message: [
        '출장 때문에 못 가서 너무 아쉬워. 다녀와서 꼭 밥 살게.',
        'So sorry to miss it for a work trip. Dinner is on me when I’m back.',
      ],
    },
    { member: 'taeho', answer: { status: 'maybe', side: 'groom' } },
    {
      member: 'junho',
      answer: { status: 'yes', additionalGuestCount: 2, side: 'groom', hasMeal: true },
      message: ['두 사람 정말 축하해!', 'So happy for you both!'],
    },
  ],
  [DEMO_EVENT_IDS.funeral]: [
    {
      member: 'junho',
      answer: { status: 'yes' },
      message: ['삼가 고인의 명복을 빕니다.', 'My deepest condolences.'],
    },
    { member: 'minji', answer: { status: 'maybe' } },
    {
      member: 'han',
      answer: { status: 'no' },
      message: [
        '찾아뵙지 못해 죄송합니다. 멀리서나마 깊은 위로를 전합니다.',
        'I’m sorry I can’t be there. You and your family are in my thoughts.',
      ],
    },
  ],
  [DEMO_EVENT_IDS.housewarming]: [
    { member: 'junho', answer: { status: 'yes' } },
    {
      member: 'seoyeon',
      answer: { status: 'yes', additionalGuestCount: 1 },
      message: ['집이 너무 아늑하더라. 또 불러 줘!', 'Such a cozy home. Have us again soon!'],
    },
  ],
  [DEMO_EVENT_IDS.seventiethBirthday]: [
    { member: 'yuna' },
    { member: 'han', answer: { status: 'no' } },
    { member: 'hyejin', answer: { status: 'yes' } },
    {
      member: 'seoyeon',
      answer: { status: 'yes', additionalGuestCount: 1 },
      message: ['아버님, 칠순 진심으로 축하드려요!', 'Happy 70th! We wouldn’t miss it.'],
    },
    { member: 'junho', answer: { status: 'maybe' } },
    {
      member: 'mina',
      answer: { status: 'yes', additionalGuestCount: 2 },
      message: ['형부, 늘 지금처럼 건강하세요.', 'Stay as healthy as you are today.'],
    },
  ],
};

export async function loadDemoGuests(context: DemoContext): Promise<void> {
  await recordPhoneReplies(context);
  for (const [eventId, visits] of Object.entries(VISITS_BY_EVENT_ID)) {
    for (const visit of visits) await loadVisit(context, eventId, visit);
  }
}

async function loadVisit(
  { members, localize }: DemoContext,
  eventId: string,
  { member, answer, message }: DemoVisit,
): Promise<void> {
  const { client, user } = members[member];
  const request = { client, path: { id: eventId } };

  await recordEventView(request);
  if (answer) await updateOwnRsvp({ ...request, body: answer });
  if (message) {
    const body = { name: user.displayName, message: localize(...message) };
    await createGuestbookEntry({ ...request, body });
  }
}

async function recordPhoneReplies({ members, nonMembers, localize }: DemoContext): Promise<void> {
  const request = { client: members.jiwoo.client, path: { id: DEMO_EVENT_IDS.seventiethBirthday } };
  const answer: RsvpAnswer = { status: 'yes', additionalGuestCount: 1 };

  await recordRsvp({ ...request, body: { phoneHash: nonMembers.uncle.phoneHash, answer } });
  await recordRsvp({
    ...request,
    body: { guestId: randomUUID(), name: localize('박 사장님', 'Mr. Park'), answer },
  });
}
