import { randomUUID } from 'node:crypto';

import { DEMO_TIME_ZONE, type DemoContext, getDemoTime } from '@/dev/demo-data/context';
import { DEMO_PASSWORD } from '@/dev/demo-data/people';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';
import { createAccount, type VerifiedAccount, verifyAccount } from '@/dev/server/accounts';
import { deliverInvitations } from '@/dev/server/invitations';
import {
  applyGiftBatch,
  createEvent,
  createGuestbookEntry,
  createShareLink,
  updateOwnRsvp,
} from '@/types/generated';
import type { CounterpartIdentity, GiftContent, ReceptionDesk } from '@/types/gifts';

const HOST_USERNAME = 'longhost';
const GUEST_USERNAME = 'longguest';
const MAX_AMOUNT_KRW = 100_000_000;
const COUNTERPART: CounterpartIdentity = {
  counterpartName: 'Maximiliana Featherstonehaugh',
  affiliation: '한빛건설 해외영업본부 중동아프리카 사업부',
};
const DESK: ReceptionDesk = { date: `${new Date().getFullYear()}-01-01`, category: 'wedding' };
const eventId = randomUUID();
const path = { id: eventId };
const hostsByDemo = new WeakMap<DemoContext, VerifiedAccount>();

/** Creates two accounts that no other flow uses, once per server. Returns the host. */
async function loadLongTexts(demo: DemoContext): Promise<VerifiedAccount> {
  const existingHost = hostsByDemo.get(demo);
  if (existingHost) return existingHost;

  const hostName = demo.localize(
    '한빛고등학교 제32회 총동문회 사무국장 남궁하늘빛',
    'Alexandria Montgomery-Whitaker',
  );
  const host = await createMember(demo, HOST_USERNAME, hostName, '+821055500260');
  const guest = await createMember(
    demo,
    GUEST_USERNAME,
    COUNTERPART.counterpartName,
    '+821055500261',
  );
  await loadEvent(demo, host, guest);
  await loadGifts(host);
  hostsByDemo.set(demo, host);
  return host;
}

async function createMember(
  { server }: DemoContext,
  username: string,
  displayName: string,
  phoneE164: string,
): Promise<VerifiedAccount> {
  const account = await createAccount(server, { username, password: DEMO_PASSWORD, displayName });
  return verifyAccount(server, account, phoneE164);
}

async function loadEvent(
  { server, localize }: DemoContext,
  host: VerifiedAccount,
  guest: VerifiedAccount,
): Promise<void> {
  const title = localize(
    '한빛고등학교 제32회 졸업생 뉴욕 지부 창립 20주년 기념 총동문회 정기총회 및 장학기금 마련을 위한 자선 음악회와 가족 동반 신년 하례 만찬',
    'Hanbit High School alumni association 20th anniversary gala and charity concerts',
  );
  await createEvent({
    client: host.client,
    body: {
      id: eventId,
      title,
      category: 'school',
      startAt: getDemoTime(5, '09:00'),
      endAt: getDemoTime(6, '14:00'),
      timeZone: DEMO_TIME_ZONE,
      place: 'Korean Community Center, 122 East 32nd Street, New York, NY 10016',
      visibility: 'contacts',
    },
  });
  await deliverInvitations(server, { host, eventId, people: [guest] });
  const { client, user } = guest;
  await updateOwnRsvp({ client, path, body: { status: 'maybe', additionalGuestCount: 9 } });
  const message = [title, title, title].join('. ');
  await createGuestbookEntry({ client, path, body: { name: user.displayName, message } });
}

async function loadGifts({ client }: VerifiedAccount): Promise<void> {
  const records = Array.from({ length: 24 }, (_, index): GiftContent => ({
    ...COUNTERPART,
    ...DESK,
    direction: index % 2 === 0 ? 'received' : 'given',
    amountKRW: MAX_AMOUNT_KRW,
    method: 'transfer',
    envelopeNumber: 1000 + index,
  }));
  await applyGiftBatch({ client, body: { records } });
}

function createScenario(name: string, username: string, route: ScenarioRoute): Scenario {
  return { name, username, route: (demo) => loadLongTexts(demo).then(() => route) };
}

export const scenarios: Scenario[] = [
  createScenario('home', GUEST_USERNAME, {
    name: 'Main',
    params: { screen: 'Home', params: { screen: 'invited' } },
  }),
  createScenario('inbox', GUEST_USERNAME, { name: 'Main', params: { screen: 'Notifications' } }),
  createScenario('detail', GUEST_USERNAME, { name: 'EventDetail', params: { eventId } }),
  createScenario('guestbook', GUEST_USERNAME, { name: 'Guestbook', params: { eventId } }),
  createScenario('form', HOST_USERNAME, { name: 'EditEvent', params: { eventId } }),
  createScenario('insights', HOST_USERNAME, { name: 'Insights', params: { eventId } }),
  createScenario('invitations', HOST_USERNAME, { name: 'Invitations', params: { eventId } }),
  createScenario('settings', HOST_USERNAME, { name: 'Main', params: { screen: 'Settings' } }),
  createScenario('ledger', HOST_USERNAME, { name: 'Main', params: { screen: 'Gifts' } }),
  createScenario('stats', HOST_USERNAME, { name: 'GiftStats' }),
  createScenario('counterpart', HOST_USERNAME, { name: 'Counterpart', params: COUNTERPART }),
  createScenario('reception', HOST_USERNAME, { name: 'Reception', params: DESK }),
  {
    name: 'web',
    async getPageUrl(demo) {
      const { client } = await loadLongTexts(demo);
      return (await createShareLink({ client, path })).data.url ?? '';
    },
  },
];
