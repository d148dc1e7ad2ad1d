import type { DemoContext } from '@/dev/demo-data/context';
import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import type { DemoMemberName } from '@/dev/demo-data/people';
import { createPrivateEvent } from '@/dev/screenshots/private-event';
import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';
import { hashPhoneNumber } from '@/dev/server/accounts';
import { cancelEvent, sendInvitations } from '@/types/generated';

type DemoEventName = keyof typeof DEMO_EVENT_IDS;
type PageAction = (page: ScenarioControls['page']) => Promise<unknown>;

const HOST_NAMES: Partial<Record<DemoEventName, DemoMemberName>> = {
  wedding: 'seoyeon',
  funeral: 'dohyun',
  firstBirthday: 'mina',
  reunion: 'junho',
  orientation: 'han',
};

let recipientCount = 0;

/** Invites a new number and returns the link in its text. */
async function createInvitationUrl(
  { server, members }: DemoContext,
  hostName: DemoMemberName,
  eventId: string,
): Promise<string> {
  const phoneE164 = `+8210${55_510_000 + ++recipientCount}`;
  const recipients = [{ phoneE164, phoneHash: await hashPhoneNumber(server, phoneE164) }];
  const { client } = members[hostName];
  await sendInvitations({ client, path: { id: eventId }, body: { recipients } });
  await server.runJobs();
  return server.readLink(phoneE164);
}

function createScenario(
  name: string,
  eventName: DemoEventName,
  ...actions: PageAction[]
): Scenario {
  return {
    name,
    getPageUrl: (demo) =>
      createInvitationUrl(demo, HOST_NAMES[eventName] ?? 'jiwoo', DEMO_EVENT_IDS[eventName]),
    async act({ page }) {
      for (const runAction of actions) await runAction(page);
    },
  };
}

function scrollToElement(selector: string): PageAction {
  return (page) => page.locator(selector).evaluate((element) => element.scrollIntoView());
}

function clickElement(selector: string): PageAction {
  return (page) => page.locator(selector).first().click();
}

const submitRsvp = clickElement('#rsvp [type=submit]');

const fillRsvpWithOtherNumber: PageAction = async (page) => {
  await page.check('[value=yes]');
  await page.check('[value=bride]');
  await page.fill('#rsvp-name', '김순자');
  await page.fill('#rsvp-phoneNumber', '010-5552-0170');
};

export const scenarios: Scenario[] = [
  createScenario('wedding', 'wedding'),
  createScenario('wedding-greeting', 'wedding', scrollToElement('.sections')),
  createScenario('wedding-month', 'wedding', scrollToElement('section:has(.month)')),
  createScenario('wedding-gallery', 'wedding', scrollToElement('section:has(.gallery)')),
  createScenario('wedding-viewer', 'wedding', clickElement('.gallery a')),
  createScenario(
    'wedding-accounts',
    'wedding',
    clickElement('#accounts summary'),
    scrollToElement('#accounts'),
  ),
  createScenario('wedding-guestbook', 'wedding', scrollToElement('#guestbook')),
  createScenario('rsvp', 'wedding', fillRsvpWithOtherNumber, scrollToElement('#rsvp')),
  createScenario('rsvp-errors', 'wedding', submitRsvp),
  createScenario('rsvp-other-number', 'wedding', fillRsvpWithOtherNumber, submitRsvp),
  createScenario('rsvp-saved', 'wedding', fillRsvpWithOtherNumber, submitRsvp, submitRsvp),
  createScenario('funeral', 'funeral'),
  createScenario('birthday', 'firstBirthday'),
  createScenario('meetup', 'reunion', clickElement('.sender summary')),
  createScenario('school', 'orientation'),
  createScenario('opt-out', 'wedding', clickElement('[href$=opt-out]')),
  createScenario('report', 'funeral', clickElement('[href$=report]')),
  createScenario('unavailable', 'reunion', (page) => page.goto(`${page.url()}x`)),
  {
    name: 'cancelled',
    async getPageUrl(demo) {
      const { client } = demo.members.taeho;
      const title = demo.localize('북한산 등산', 'Bukhansan hike');
      const id = await createPrivateEvent(client, { title, category: 'other' });
      const url = await createInvitationUrl(demo, 'taeho', id);
      await cancelEvent({ client, path: { id } });
      return url;
    },
  },
  { name: 'privacy', getPageUrl: async ({ server }) => `${server.baseUrl}/privacy` },
];
