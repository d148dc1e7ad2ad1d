import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';
import { toEventFormValues, toEventInput } from '@/schema/event-form-values';
import { getEvent, updateEvent } from '@/types/generated';

const CREATE: ScenarioRoute = { name: 'CreateEvent' };
const EDIT: ScenarioRoute = {
  name: 'EditEvent',
  params: { eventId: DEMO_EVENT_IDS.seventiethBirthday },
};

export const scenarios: Scenario[] = [
  { name: 'new', route: CREATE },
  { name: 'edit', route: EDIT },
  { name: 'edit-loading', route: EDIT, pendingPath: /^\/events\// },
  { name: 'edit-error', route: EDIT, failingPath: /^\/events\// },
  {
    name: 'duplicate',
    route: { name: 'DuplicateEvent', params: { eventId: DEMO_EVENT_IDS.housewarming } },
  },
  {
    name: 'discard',
    route: CREATE,
    async act({ demo, fill, press, t }) {
      await fill(t('eventForm:title.label'), demo.localize('한강 피크닉', 'Picnic by the river'));
      await press(t('common:actions.close'));
    },
  },
  { name: 'scrolled', route: EDIT, act: ({ scrollBy }) => scrollBy(900) },
  {
    name: 'visibility',
    route: EDIT,
    act: ({ press, t }) => press(t('eventForm:visibility.label')),
  },
  { name: 'reminders', route: EDIT, act: ({ press, t }) => press(t('eventForm:reminders.label')) },
  { name: 'place', route: CREATE, act: ({ press, t }) => press(t('eventForm:place.label')) },
  {
    name: 'errors',
    route: CREATE,
    async act({ fill, press, t }) {
      await press(t('eventForm:endAt'));
      await fill(t('eventForm:endAt'), '2020-02-20T17:00');
      await press(t('eventForm:save'));
    },
  },
  {
    name: 'uploading',
    route: CREATE,
    pendingPath: /^\/images$/,
    act: ({ press, t }) => press(t('eventForm:cover.pickImage')),
  },
  {
    name: 'offline',
    route: EDIT,
    deviceState: { cameraPermission: 'denied' },
    async act({ press, setDeviceState, t }) {
      await setDeviceState({ isOnline: false });
      await press(t('eventForm:cover.pickImage'));
      await press(t('eventForm:saveAndShare'));
    },
  },
  {
    name: 'conflict',
    route: { name: 'EditEvent', params: { eventId: DEMO_EVENT_IDS.appointment } },
    async act({ demo, press, t }) {
      const options = {
        client: demo.members.jiwoo.client,
        path: { id: DEMO_EVENT_IDS.appointment },
      };
      const { data: event } = await getEvent(options);
      const values = { ...toEventFormValues(event), smsReminderEnabled: !event.smsReminderEnabled };
      await updateEvent({ ...options, body: { ...toEventInput(values), version: event.version } });
      await press(t('eventForm:save'));
    },
  },
];
