import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';

const openCalendar = ({ press, t }: ScenarioControls) => press(t('calendar:showCalendar'));

async function searchEvents({ fill, scrollBy, t }: ScenarioControls, text: string) {
  await fill(t('calendar:search.placeholder'), text);
  await scrollBy(0);
}

const SEARCH_RESULTS: Scenario = {
  name: 'search-results',
  route: { name: 'EventSearch' },
  act: (controls) => searchEvents(controls, controls.demo.localize('잔치', 'birthday')),
};

export const scenarios: Scenario[] = [
  { name: 'month', act: openCalendar },
  {
    name: 'month-next',
    async act(controls) {
      await openCalendar(controls);
      await controls.press(controls.t('calendar:nextMonth'));
    },
  },
  { name: 'month-empty', username: 'empty', act: openCalendar },
  ...createRequestStates({ name: 'month', act: openCalendar }, /^\/calendar/),
  { name: 'search', route: { name: 'EventSearch' } },
  SEARCH_RESULTS,
  ...createRequestStates(SEARCH_RESULTS, /search/),
  {
    name: 'search-empty',
    route: { name: 'EventSearch' },
    act: (controls) => searchEvents(controls, controls.demo.localize('캠핑', 'camping')),
  },
];
