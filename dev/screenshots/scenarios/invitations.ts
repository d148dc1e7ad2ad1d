import { addHours } from 'date-fns';

import { type DemoContext, getDemoTime } from '@/dev/demo-data/context';
import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { setClockOffset } from '@/dev/screenshots/controls';
import { createPrivateEvent } from '@/dev/screenshots/private-event';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioControls, ScenarioRoute } from '@/dev/screenshots/scenario';
import {
  createShareLink,
  getEvent,
  type InvitationDraft,
  sendInvitations,
} from '@/types/generated';
import { parseLinkToken } from '@/utils/link-token';

const DRAFT_PATH = /draft$/;
const UNKNOWN_LINK: ScenarioRoute = { name: 'IncomingLink', params: { token: 'unknown' } };
const birthday = { eventId: DEMO_EVENT_IDS.seventiethBirthday };
const appointment = { eventId: DEMO_EVENT_IDS.appointment };

function openSendScreenAt(wallTime: string, eventId: string) {
  return async ({ page, navigate }: ScenarioControls) => {
    await setClockOffset(page, Date.parse(getDemoTime(1, wallTime)) - Date.now());
    await navigate({ name: 'InvitationSend', params: { eventId } });
  };
}

/** Reports the daily limit as used up, without sending 500 texts first. */
async function overrideSmsQuota({ page }: ScenarioControls, delayedCount: number): Promise<void> {
  const smsQuota = { remainingCount: 0, delayedCount, nextReleaseAt: getDemoTime(1, '09:30') };
  await page.route(DRAFT_PATH, async (route) => {
    const response = await route.fetch();
    const draft = (await response.json()) as InvitationDraft;
    await route.fulfill({ response, json: { ...draft, smsQuota } });
  });
}

/** The event is private to `minji` and its invitees are not members, so no other flow shows it. */
async function scheduleInvitations({
  members,
  nonMembers,
  localize,
}: DemoContext): Promise<ScenarioRoute> {
  const { client } = members.minji;
  const id = await createPrivateEvent(client, {
    title: localize('한강 피크닉', 'Picnic by the river'),
  });
  const recipients = [nonMembers.eunji, nonMembers.sora].map(({ phoneHash, phoneE164 }) => ({
    phoneHash,
    phoneE164,
  }));
  await sendInvitations({
    client,
    path: { id },
    body: { recipients, sendAt: addHours(new Date(), 8).toISOString() },
  });
  return { name: 'Invitations', params: { eventId: id } };
}

const openBirthdaySendScreen = openSendScreenAt('14:10', birthday.eventId);
const openShareLink = ({ press, t }: ScenarioControls) => press(t('invitations:shareLink.title'));

export const scenarios: Scenario[] = [
  {
    name: 'next-steps',
    async route({ members }) {
      const path = { id: appointment.eventId };
      const { data: event } = await getEvent({ client: members.jiwoo.client, path });
      const saveResult = { version: event.version, reach: { memberCount: 0, recipients: [] } };
      return { name: 'EventDetail', params: { ...appointment, saveResult } };
    },
  },
  { name: 'send', act: openBirthdaySendScreen },
  ...createRequestStates({ name: 'send', act: openBirthdaySendScreen }, DRAFT_PATH),
  {
    name: 'send-over-quota',
    async act(controls) {
      await overrideSmsQuota(controls, 0);
      await openBirthdaySendScreen(controls);
    },
  },
  {
    name: 'send-missing-numbers',
    deviceState: { contactsPermission: 'denied' },
    act: openBirthdaySendScreen,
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
  ...createRequestStates(
    { name: 'results', route: { name: 'Invitations', params: birthday } },
    /\/invitations$/,
  ),
  {
    name: 'results-delayed',
    async act(controls) {
      await overrideSmsQuota(controls, 42);
      await controls.navigate({ name: 'Invitations', params: birthday });
    },
  },
  { name: 'results-scheduled', username: 'minji', route: scheduleInvitations },
  ...createRequestStates(
    { name: 'share-link', route: { name: 'EventDetail', params: appointment }, act: openShareLink },
    /share-link$/,
  ),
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
  { name: 'link-loading', route: UNKNOWN_LINK, pendingPath: /^\/links/ },
  { name: 'link-error', route: UNKNOWN_LINK, failingPath: /^\/links/ },
  { name: 'link-offline', route: UNKNOWN_LINK, deviceState: { isOnline: false } },
  { name: 'link-unavailable', route: UNKNOWN_LINK },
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
