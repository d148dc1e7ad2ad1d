import { getDemoTime } from '@/dev/demo-data/context';
import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';
import { createShareLink } from '@/types/generated';
import { parseLinkToken } from '@/utils/link-token';

const birthday = { eventId: DEMO_EVENT_IDS.seventiethBirthday };
const appointment = { eventId: DEMO_EVENT_IDS.appointment };

function openSendScreenAt(wallTime: string, eventId: string) {
  return async ({ page, navigate }: ScenarioControls) => {
    const offsetMs = Date.parse(getDemoTime(0, wallTime)) - Date.now();
    // page.clock would outlast this scenario.
    await page.evaluate(`{ const { now } = Date; Date.now = () => now() + ${offsetMs}; null }`);
    await navigate({ name: 'InvitationSend', params: { eventId } });
  };
}

const openBirthdaySendScreen = openSendScreenAt('14:10', birthday.eventId);
const openShareLink = ({ press, t }: ScenarioControls) => press(t('invitations:shareLink.title'));

export const scenarios: Scenario[] = [
  { name: 'host-detail', route: { name: 'EventDetail', params: birthday } },
  {
    name: 'next-steps',
    route: {
      name: 'EventDetail',
      params: { ...appointment, reach: { memberCount: 0, recipients: [] } },
    },
  },
  { name: 'send', act: openBirthdaySendScreen },
  {
    name: 'send-offline',
    async act(controls) {
      await openBirthdaySendScreen(controls);
      await controls.setDeviceState({ isOnline: false });
      await controls.scrollBy(400);
    },
  },
  {
    name: 'send-funeral',
    username: 'dohyun',
    act: openSendScreenAt('03:10', DEMO_EVENT_IDS.funeral),
  },
  {
    name: 'card',
    username: 'seoyeon',
    route: { name: 'Invitations', params: { eventId: DEMO_EVENT_IDS.wedding } },
    act: ({ press, t }) => press(t('invitations:card.edit')),
  },
  { name: 'results', route: { name: 'Invitations', params: birthday } },
  {
    name: 'results-end',
    route: { name: 'Invitations', params: birthday },
    act: ({ scrollBy }) => scrollBy(1200),
  },
  { name: 'results-empty', route: { name: 'Invitations', params: appointment } },
  {
    name: 'results-loading',
    route: { name: 'Invitations', params: birthday },
    pendingPath: /\/invitations$/,
  },
  {
    name: 'share-link-off',
    route: { name: 'EventDetail', params: appointment },
    act: openShareLink,
  },
  {
    name: 'share-link',
    username: 'seoyeon',
    route: { name: 'EventDetail', params: { eventId: DEMO_EVENT_IDS.wedding } },
    act: openShareLink,
  },
  { name: 'link-signed-out', username: null, deviceState: { initialUrl: 'gibyeol://i/token' } },
  {
    name: 'link-browser',
    username: 'empty',
    async route({ members }) {
      const path = { id: DEMO_EVENT_IDS.wedding };
      const { data } = await createShareLink({ client: members.seoyeon.client, path });
      return { name: 'IncomingLink', params: { token: parseLinkToken(data.url ?? '') ?? '' } };
    },
  },
];
