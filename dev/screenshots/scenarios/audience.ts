import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import type { Scenario, ScenarioRoute } from '@/dev/screenshots/scenario';

function createRoute(selectedHashes: string[] = [], eventId?: string): ScenarioRoute {
  return { name: 'AudiencePicker', params: { list: 'invite', selectedHashes, eventId } };
}

const FULL_LIST = Array.from({ length: 300 }, (_, index) => String(index).padStart(64, '0'));
const MANY_CONTACTS = Array.from({ length: 5000 }, (_, index) => ({
  name: `${'김이박최정'[index % 5]}${'민서준하지도'[index % 6]}${'지연호은우윤아'[index % 7]} 한빛건설 해외영업본부 ${index}팀`,
  phoneNumbers: [`010-7000-${String(index).padStart(4, '0')}`],
}));

export const scenarios: Scenario[] = [
  {
    name: 'invite',
    route: async ({ members, nonMembers }) =>
      createRoute(
        [members.junho, nonMembers.grandma, members.mina].map(({ phoneHash }) => phoneHash),
      ),
  },
  {
    name: 'funeral',
    route: {
      name: 'AudiencePicker',
      params: { list: 'invite', selectedHashes: [], category: 'funeral' },
    },
  },
  {
    name: 'share-limited-access',
    route: { name: 'AudiencePicker', params: { list: 'share', selectedHashes: [] } },
    deviceState: { contactsPermission: 'limited' },
  },
  {
    name: 'search-5000',
    username: 'empty',
    route: createRoute(),
    deviceState: { contacts: MANY_CONTACTS },
    async act({ fill, page, t }) {
      await page.getByRole('checkbox').first().waitFor();
      await fill(t('audience:search'), 'ㄱㅁㅈ');
    },
  },
  {
    name: 'pasted-numbers',
    route: createRoute(),
    act: ({ fill, t }) => fill(t('audience:search'), '010-5550-0301 01055500302, +82 10 5550 0303'),
  },
  {
    name: 'earlier-event',
    route: createRoute(),
    act: ({ press, t }) => press(t('audience:earlierEvent.title')),
  },
  {
    name: 'limit',
    route: createRoute(FULL_LIST, DEMO_EVENT_IDS.seventiethBirthday),
    act: ({ page }) => page.getByRole('checkbox').first().click(),
  },
  { name: 'empty', username: 'empty', route: createRoute() },
  {
    name: 'no-match',
    route: createRoute(),
    act: ({ fill, t }) => fill(t('audience:search'), 'zz'),
  },
  { name: 'no-access', route: createRoute(), deviceState: { contactsPermission: 'denied' } },
];
