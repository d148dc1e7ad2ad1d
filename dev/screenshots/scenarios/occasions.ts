import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';
import type { Category } from '@/types/generated';

const wedding = { eventId: DEMO_EVENT_IDS.wedding };
const funeral = { eventId: DEMO_EVENT_IDS.funeral };
const weddingDetail = { route: { name: 'EventDetail', params: wedding } } as const;
const weddingForm = { username: 'seoyeon', route: { name: 'EditEvent', params: wedding } } as const;

async function selectCategory({ page, t }: ScenarioControls, category: Category) {
  await page.getByLabel(t('eventForm:category'), { exact: true }).selectOption(category);
}

export const scenarios: Scenario[] = [
  { name: 'wedding-photos', ...weddingDetail, act: ({ scrollBy }) => scrollBy(640) },
  {
    name: 'wedding-accounts',
    ...weddingDetail,
    act: async ({ press, scrollBy, t }) => {
      await press(t('occasions:accounts.label'));
      await scrollBy(2000);
    },
  },
  {
    name: 'photo-viewer',
    ...weddingDetail,
    act: ({ press, t }) => press(t('occasions:photos.position', { position: 5, totalCount: 6 })),
  },
  { name: 'wedding-form', ...weddingForm, act: ({ scrollBy }) => scrollBy(900) },
  {
    name: 'family-sheet',
    ...weddingForm,
    act: ({ press, demo }) => press(demo.localize('박성수', 'Sungsoo Park')),
  },
  {
    name: 'account-sheet',
    ...weddingForm,
    act: ({ press, t }) => press(t('occasions:accounts.label')),
  },
  {
    name: 'birthday-form',
    route: { name: 'CreateEvent' },
    act: (controls) => selectCategory(controls, 'birthday'),
  },
  {
    name: 'yearly-sheet',
    route: { name: 'CreateEvent' },
    act: async (controls) => {
      const { press, t } = controls;
      await selectCategory(controls, 'birthday');
      await press(t('occasions:yearly.label'));
      await press(t('occasions:yearly.lunar.label'));
    },
  },
  {
    name: 'funeral-form-new',
    route: { name: 'CreateEvent' },
    act: (controls) => selectCategory(controls, 'funeral'),
  },
  { name: 'funeral-form', username: 'dohyun', route: { name: 'EditEvent', params: funeral } },
];
