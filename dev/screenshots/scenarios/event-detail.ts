import { type DemoContext, getDemoTime } from '@/dev/demo-data/context';
import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { createPrivateEvent } from '@/dev/screenshots/private-event';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';
import { cancelEvent, type EventInput } from '@/types/generated';

function createDetailRoute(eventId: string): ScenarioRoute {
  return { name: 'EventDetail', params: { eventId } };
}

function createHike({ members, localize }: DemoContext, input?: Partial<EventInput>) {
  const title = localize('북한산 등산', 'Bukhansan hike');
  return createPrivateEvent(members.taeho.client, { title, ...input });
}

const GUEST = createDetailRoute(DEMO_EVENT_IDS.wedding);
const HOST = createDetailRoute(DEMO_EVENT_IDS.seventiethBirthday);
// No feed that loads at launch holds a past event.
const UNCACHED = createDetailRoute(DEMO_EVENT_IDS.housewarming);

export const scenarios: Scenario[] = [
  { name: 'guest', route: GUEST },
  { name: 'scrolled', route: GUEST, act: ({ scrollBy }) => scrollBy(500) },
  { name: 'maps', route: GUEST, act: ({ press, t }) => press(t('eventDetail:place.openInMaps')) },
  { name: 'host', route: HOST },
  { name: 'funeral-host', username: 'dohyun', route: createDetailRoute(DEMO_EVENT_IDS.funeral) },
  { name: 'funeral', route: createDetailRoute(DEMO_EVENT_IDS.funeral) },
  { name: 'menu', route: HOST, act: ({ press, t }) => press(t('common:actions.more')) },
  {
    name: 'delete',
    route: HOST,
    async act({ press, t }) {
      await press(t('common:actions.more'));
      await press(t('eventDetail:menu.delete.label'));
    },
  },
  {
    name: 'reach',
    route: HOST,
    async act({ press, t }) {
      await press(t('eventDetail:hostActions.edit'));
      await press(t('eventForm:saveAndShare'));
    },
  },
  {
    name: 'share-results',
    route: { name: 'EditEvent', params: { eventId: DEMO_EVENT_IDS.seventiethBirthday } },
    async act({ press, t }) {
      await press(t('eventForm:saveAndShare'));
      await press(t('eventDetail:shareResults.title'));
    },
  },
  {
    name: 'long-text',
    username: 'taeho',
    route: async (demo) =>
      createDetailRoute(
        await createHike(demo, {
          title: demo.localize(
            '한빛고등학교 제32회 졸업생 뉴욕 지부 창립 20주년 기념 총동문회 정기총회 및 장학기금 마련을 위한 자선 음악회',
            'Hanbit High School alumni association 20th anniversary gala and charity concert',
          ),
          category: 'school',
          timeZone: 'America/New_York',
          endAt: getDemoTime(6, '14:00'),
          place: 'Korean Community Center, 122 East 32nd Street, New York, NY 10016',
        }),
      ),
  },
  {
    name: 'cancelled',
    username: 'taeho',
    async route(demo) {
      const id = await createHike(demo);
      await cancelEvent({ client: demo.members.taeho.client, path: { id } });
      return createDetailRoute(id);
    },
  },
  {
    name: 'offline',
    route: GUEST,
    act: ({ setDeviceState }) => setDeviceState({ isOnline: false }),
  },
  { name: 'loading', route: UNCACHED, pendingPath: /^\/events\// },
  { name: 'error', route: UNCACHED, failingPath: /^\/events\// },
  { name: 'unavailable', username: 'empty', route: HOST },
];
