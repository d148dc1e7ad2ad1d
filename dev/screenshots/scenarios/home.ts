import { type DemoContext, getDemoTime } from '@/dev/demo-data/context';
import { createEventId } from '@/dev/demo-data/event-ids';
import { createPrivateEvent } from '@/dev/screenshots/private-event';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';
import type { HomeTab } from '@/types/navigation/main';

function createTabRoute(tab: HomeTab): ScenarioRoute {
  return { name: 'Main', params: { screen: 'Home', params: { screen: tab } } };
}

/** Consecutive IDs select each default cover of the category once. */
async function createMeetups({ members, localize }: DemoContext): Promise<ScenarioRoute> {
  const titles = [
    localize('한강 피크닉', 'Picnic by the river'),
    localize('루프탑 저녁', 'Rooftop dinner'),
    localize('바다 보러 가는 날', 'A day at the coast'),
    localize('남산 야경 산책', 'Night walk on Namsan'),
  ];
  for (const [index, title] of titles.entries()) {
    await createPrivateEvent(members.hyejin.client, {
      id: createEventId(100 + index),
      title,
      startAt: getDemoTime(index + 2, '18:00'),
      endAt: getDemoTime(index + 2, '21:00'),
    });
  }
  return createTabRoute('mine');
}

const PAST_EVENTS: ScenarioRoute = { name: 'PastEvents', params: { tab: 'mine' } };

export const scenarios: Scenario[] = [
  { name: 'contacts' },
  { name: 'scrolled', act: ({ scrollBy }) => scrollBy(400) },
  { name: 'invited', route: createTabRoute('invited') },
  { name: 'mine', route: createTabRoute('mine') },
  {
    name: 'meetups',
    username: 'hyejin',
    route: createMeetups,
    act: ({ scrollBy }) => scrollBy(120),
  },
  { name: 'contacts-empty', username: 'empty' },
  { name: 'invited-empty', username: 'empty', route: createTabRoute('invited') },
  { name: 'empty', username: 'empty', route: createTabRoute('mine') },
  ...createRequestStates({ name: 'feed' }, /^\/events$/),
  { name: 'offline-uncached', deviceState: { isOnline: false } },
  { name: 'sync-error', failingPath: /contacts\/sync/ },
  { name: 'past', route: PAST_EVENTS },
  { name: 'past-empty', username: 'empty', route: PAST_EVENTS },
  ...createRequestStates({ name: 'past', route: PAST_EVENTS }, /^\/events$/),
];
