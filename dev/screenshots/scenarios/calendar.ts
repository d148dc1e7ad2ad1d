import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';

const openCalendar = ({ press, t }: ScenarioControls) => press(t('calendar:showCalendar'));

async function searchEvents({ fill, scrollBy, t }: ScenarioControls, text: string) {
  await fill(t('calendar:search.placeholder'), text);
  await scrollBy(0);
}

export const scenarios: Scenario[] = [
  { name: 'month', act: openCalendar },
  { name: 'month-empty', username: 'empty', act: openCalendar },
  { name: 'month-loading', pendingPath: /^\/calendar/, act: openCalendar },
  { name: 'month-error', failingPath: /^\/calendar/, act: openCalendar },
  { name: 'search', route: { name: 'EventSearch' } },
  {
    name: 'search-results',
    route: { name: 'EventSearch' },
    act: (controls) => searchEvents(controls, controls.demo.localize('잔치', 'birthday')),
  },
  {
    name: 'search-empty',
    route: { name: 'EventSearch' },
    act: (controls) => searchEvents(controls, controls.demo.localize('캠핑', 'camping')),
  },
];
