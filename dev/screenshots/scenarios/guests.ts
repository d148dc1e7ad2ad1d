import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';

function createRoute(
  name: 'EventDetail' | 'Guestbook' | 'SignGuestbook' | 'Insights',
  eventName: keyof typeof DEMO_EVENT_IDS,
): ScenarioRoute {
  return { name, params: { eventId: DEMO_EVENT_IDS[eventName] } };
}

const GUESTBOOK = createRoute('Guestbook', 'wedding');
const INSIGHTS = createRoute('Insights', 'seventiethBirthday');

export const scenarios: Scenario[] = [
  {
    name: 'rsvp-details',
    route: createRoute('EventDetail', 'wedding'),
    act: ({ press, t }) => press(t('rsvp:changeDetails')),
  },
  { name: 'guestbook', route: GUESTBOOK },
  { name: 'guestbook-empty', route: createRoute('Guestbook', 'orientation') },
  ...createRequestStates({ name: 'guestbook', route: GUESTBOOK }, /guestbook/),
  { name: 'guestbook-funeral', route: createRoute('Guestbook', 'funeral') },
  { name: 'guestbook-sign', route: createRoute('SignGuestbook', 'funeral') },
  { name: 'insights', route: INSIGHTS },
  { name: 'insights-wedding', username: 'seoyeon', route: createRoute('Insights', 'wedding') },
  {
    name: 'insights-search',
    route: INSIGHTS,
    act: ({ press, t }) => press(t('common:actions.search')),
  },
  {
    name: 'insights-record',
    route: INSIGHTS,
    act: ({ press, demo }) => press(demo.localize('미나 이모', 'Aunt Mina')),
  },
  { name: 'insights-empty', route: createRoute('Insights', 'appointment') },
  { name: 'insights-funeral', username: 'dohyun', route: createRoute('Insights', 'funeral') },
  ...createRequestStates({ name: 'insights', route: INSIGHTS }, /insights/),
];
