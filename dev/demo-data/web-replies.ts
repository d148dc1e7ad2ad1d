import axios from 'axios';

import { hashPhoneNumber } from '@/dev/server/accounts';
import { deliverInvitations } from '@/dev/server/invitations';
import type { RsvpStatus } from '@/types/generated';

import type { DemoContext } from './context';
import { DEMO_EVENT_IDS } from './event-ids';
import { DEMO_ACQUAINTANCES, type DemoMemberName } from './people';

interface RepliedEvent {
  hostName: DemoMemberName;
  eventId: string;
  messages: [korean: string, english: string][];
}

const NO_REPLY_COUNT = 3;
/** Every other guest answers yes. */
const STATUS_BY_GUEST_INDEX: Record<number, RsvpStatus> = {
  2: 'maybe',
  7: 'no',
  12: 'maybe',
  15: 'no',
  19: 'maybe',
};

const REPLIED_EVENTS: RepliedEvent[] = [
  {
    hostName: 'seoyeon',
    eventId: DEMO_EVENT_IDS.wedding,
    messages: [
      ['청첩장 너무 예쁘다! 그날 일찍 갈게.', 'What a lovely invitation! I’ll come early.'],
      ['두 분의 앞날에 좋은 일만 가득하길 바랍니다.', 'Wishing you both every happiness.'],
      ['도윤아, 드디어 가는구나. 잘 살아라!', 'Finally, Doyun! Be good to each other.'],
    ],
  },
  {
    hostName: 'jiwoo',
    eventId: DEMO_EVENT_IDS.seventiethBirthday,
    messages: [
      ['아버님 생신 축하드립니다. 그날 뵐게요!', 'Happy birthday, Mr. Kim. See you there!'],
      ['오래오래 건강하세요.', 'Here’s to many more healthy years.'],
    ],
  },
];

/** The acquaintances get a text for the wedding and for the birthday, and most of them reply. */
export async function loadDemoWebReplies(context: DemoContext): Promise<void> {
  const { server, members, localize } = context;
  const people = await Promise.all(
    DEMO_ACQUAINTANCES.map(async ({ name, phoneE164 }) => ({
      name: localize(name.ko, name.en),
      phoneE164,
      phoneHash: await hashPhoneNumber(server, phoneE164),
    })),
  );

  for (const { hostName, eventId, messages } of REPLIED_EVENTS) {
    await deliverInvitations(server, { host: members[hostName], eventId, people });
    for (const [index, { name, phoneE164 }] of people.slice(0, -NO_REPLY_COUNT).entries()) {
      const url = await server.readLink(phoneE164);
      const identity = { name, phoneNumber: phoneE164 };
      const message = messages[index];
      await submitForm(`${url}/rsvp`, { ...identity, ...createAnswerFields(eventId, index) });
      if (message) {
        await submitForm(`${url}/guestbook`, { ...identity, message: localize(...message) });
      }
    }
  }
}

function createAnswerFields(eventId: string, guestIndex: number): Record<string, string> {
  return {
    status: STATUS_BY_GUEST_INDEX[guestIndex] ?? 'yes',
    additionalGuestCount: guestIndex % 3 === 0 ? '1' : '0',
    ...(eventId === DEMO_EVENT_IDS.wedding && {
      side: guestIndex % 4 < 2 ? 'bride' : 'groom',
      hasMeal: String(guestIndex % 5 < 4),
    }),
  };
}

/** A saved form redirects, and a rejected one does not. */
async function submitForm(url: string, fields: Record<string, string>): Promise<void> {
  await axios.post(url, new URLSearchParams(fields), {
    maxRedirects: 0,
    validateStatus: (status) => status === 303,
  });
}
