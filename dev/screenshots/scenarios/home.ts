import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';
import type { HomeTab } from '@/types/navigation/main';

function createTabRoute(tab: HomeTab): ScenarioRoute {
  return { name: 'Main', params: { screen: 'Home', params: { screen: tab } } };
}

const PAST_EVENTS: ScenarioRoute = { name: 'PastEvents', params: { tab: 'mine' } };

export const scenarios: Scenario[] = [
  { name: 'contacts' },
  { name: 'scrolled', act: ({ scrollBy }) => scrollBy(400) },
  { name: 'invited', route: createTabRoute('invited') },
  { name: 'mine', route: createTabRoute('mine') },
  { name: 'empty', username: 'empty', route: createTabRoute('mine') },
  ...createRequestStates({ name: 'feed' }, /^\/events$/),
  { name: 'offline-uncached', deviceState: { isOnline: false } },
  { name: 'sync-error', failingPath: /contacts\/sync/ },
  { name: 'past', route: PAST_EVENTS },
  { name: 'past-empty', username: 'empty', route: PAST_EVENTS },
  ...createRequestStates({ name: 'past', route: PAST_EVENTS }, /^\/events$/),
];
