import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario } from '@/dev/screenshots/scenario';

const INBOX = { route: { name: 'Main', params: { screen: 'Notifications' } } } as const;
const params = { eventId: DEMO_EVENT_IDS.seventiethBirthday };

export const scenarios: Scenario[] = [
  { name: 'inbox', ...INBOX },
  { name: 'inbox-empty', ...INBOX, username: 'empty' },
  ...createRequestStates({ name: 'inbox', ...INBOX }, /^\/notifications$/),
  { name: 'inbox-denied', ...INBOX, deviceState: { notificationPermission: 'denied' } },
  { name: 'permission-prompt', deviceState: { notificationPermission: 'undetermined' } },
  {
    name: 'settings',
    route: { name: 'Main', params: { screen: 'Settings' } },
    deviceState: { notificationPermission: 'denied', hasExactAlarmSetting: true },
  },
  { name: 'announcement', route: { name: 'Announcement', params } },
  ...createRequestStates(
    { name: 'announcement', route: { name: 'Announcement', params } },
    /announcements|notice/,
  ),
  {
    name: 'thank-you',
    route: { name: 'Announcement', params: { eventId: DEMO_EVENT_IDS.housewarming } },
  },
  {
    name: 'cancel-confirmation',
    route: { name: 'EventDetail', params },
    async act({ press, t }) {
      await press(t('common:actions.more'));
      await press(t('eventDetail:menu.cancel.label'));
    },
  },
];
