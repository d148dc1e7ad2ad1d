import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { DEMO_WEDDING_DESK } from '@/dev/demo-data/gifts';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario, ScenarioControls, ScenarioRoute } from '@/dev/screenshots/scenario';
import { createLocalFile } from '@/dev/stand-ins/local-files';
import { createGift, updateGift } from '@/types/generated';

const ledger: ScenarioRoute = { name: 'Main', params: { screen: 'Gifts' } };
const lastYear = new Date().getFullYear() - 1;
const stats: ScenarioRoute = { name: 'GiftStats', params: { year: lastYear } };
const reception: ScenarioRoute = { name: 'Reception', params: DEMO_WEDDING_DESK };

const INCOMPLETE_CSV =
  '결혼식 축의금\n성명,소속,금액\n문지아,회사,10\n배도현,친척,30\n서하준,,미정';
const COMPLETE_CSV = `날짜,구분,이름,금액,경조사,비고
${DEMO_WEDDING_DESK.date},받음,이서연,10만,결혼,
${DEMO_WEDDING_DESK.date},받음,Seoyeon,10만,결혼,
2024. 5. 18.,보냄,문지아,"100,000원",결혼,화환
2024년 11월 2일,보냄,배도현,오만원,부친상,
24.05.18,보냄,서하준,10만,돌잔치,`;

function createImportScenario(name: string, csv: string): Scenario {
  const pickedFile = createLocalFile(
    '경조사비.csv',
    'text/csv',
    Buffer.from(csv).toString('base64'),
  );
  return {
    name,
    route: { name: 'GiftImport' },
    deviceState: { pickedFile },
    act: ({ press, t }) => press(t('gifts:import.chooseFile')),
  };
}

async function fillNewGift({ demo, fill, press, t }: ScenarioControls, amount = '100000') {
  await press(t('gifts:ledger.add'));
  await fill(t('gifts:fields.counterpartName'), demo.localize('이서연', 'Seoyeon'));
  await fill(t('gifts:fields.amountKRW'), amount);
}

async function createConflict({ demo, fill, press, setDeviceState, t }: ScenarioControls) {
  const { client } = demo.members.taeho;
  const counterpartName = demo.localize('문지아', 'Jia Moon');
  const { data: gift } = await createGift({
    client,
    body: {
      counterpartName,
      direction: 'given',
      amountKRW: 50_000,
      method: 'cash',
      ...DEMO_WEDDING_DESK,
    },
  });
  await setDeviceState({ isOnline: false });
  await setDeviceState({ isOnline: true });
  await setDeviceState({ isOnline: false });
  await updateGift({ client, path: { id: gift.id }, body: { ...gift, amountKRW: 150_000 } });
  await press('−50,000' + t('gifts:form.currencySuffix'));
  await fill(t('gifts:fields.amountKRW'), '100000');
  await press(t('common:actions.save'));
  await setDeviceState({ isOnline: true });
  await press(t('gifts:sync.review'));
}

export const scenarios: Scenario[] = [
  { name: 'ledger', route: ledger },
  { name: 'add', route: ledger, act: fillNewGift },
  { name: 'stats', route: stats },
  {
    name: 'reception',
    route: reception,
    async act({ demo, fill, setDeviceState, t }) {
      await setDeviceState({ isOnline: false });
      await fill(t('gifts:fields.counterpartName'), demo.localize('문지아', 'Jia Moon'));
      await fill(t('gifts:fields.amountKRW'), '100000');
    },
  },
  {
    name: 'counterpart',
    route: async ({ localize }) => ({
      name: 'Counterpart',
      params: {
        counterpartName: localize('강하나', 'Hana Kang'),
        affiliation: localize('대학 친구', 'College friend'),
      },
    }),
  },
  { name: 'people', route: ledger, act: ({ press, t }) => press(t('gifts:ledger.views.people')) },
  { name: 'search-prompt', route: { name: 'GiftSearch' } },
  {
    name: 'search',
    route: { name: 'GiftSearch' },
    act: ({ demo, fill, t }) =>
      fill(t('gifts:search.placeholder'), demo.localize('ㄱㅁㅅ', 'minsu k')),
  },
  {
    name: 'search-empty',
    route: { name: 'GiftSearch' },
    act: ({ fill, t }) => fill(t('gifts:search.placeholder'), 'zz'),
  },
  {
    name: 'counterpart-empty',
    route: async ({ localize }) => ({
      name: 'Counterpart',
      params: { counterpartName: localize('배도현', 'Dohyun Bae') },
    }),
  },
  {
    name: 'stats-amounts',
    route: stats,
    async act({ press, scrollBy, t }) {
      await press(t('gifts:stats.showAmounts'));
      await scrollBy(300);
    },
  },
  { name: 'stats-years', route: stats, act: ({ scrollBy }) => scrollBy(900) },
  {
    name: 'summary',
    route: stats,
    act: ({ press, t }) => press(t('gifts:stats.download', { year: lastYear })),
  },
  { name: 'stats-empty', username: 'empty', route: stats },
  ...createRequestStates({ name: 'stats', route: stats }, /^\/gifts/),
  { name: 'empty', username: 'empty', route: ledger },
  { name: 'loading', route: ledger, pendingPath: /^\/gifts/ },
  { name: 'error', route: ledger, failingPath: /^\/gifts/ },
  {
    name: 'offline',
    route: ledger,
    async act(controls) {
      await controls.setDeviceState({ isOnline: false });
      await fillNewGift(controls);
      await controls.press(controls.t('common:actions.save'));
    },
  },
  { name: 'conflict', username: 'taeho', route: ledger, act: createConflict },
  {
    name: 'add-invalid',
    route: ledger,
    async act(controls) {
      await fillNewGift(controls, '100000001');
      await controls.press(controls.t('common:actions.save'));
    },
  },
  {
    name: 'edit',
    route: ledger,
    async act({ demo, press, scrollBy, t }) {
      await press(demo.localize('김 부장님', 'Manager Kim'));
      await press(t('gifts:form.moreDetails'));
      await scrollBy(600);
    },
  },
  {
    name: 'from-event',
    route: { name: 'EventDetail', params: { eventId: DEMO_EVENT_IDS.funeral } },
    act: ({ press, t }) => press(t('gifts:event.record')),
  },
  { name: 'reception-setup', route: { name: 'ReceptionSetup' } },
  {
    name: 'reception-repeated',
    route: reception,
    async act({ demo, fill, t }) {
      await fill(t('gifts:fields.counterpartName'), demo.localize('김민수', 'Minsu Kim'));
      await fill(t('gifts:fields.amountKRW'), '15');
    },
  },
  {
    name: 'reception-small-amount',
    route: reception,
    async act({ demo, fill, press, t }) {
      await fill(t('gifts:fields.counterpartName'), demo.localize('문지아', 'Jia Moon'));
      await fill(t('gifts:fields.amountKRW'), '10');
      await press(t('gifts:reception.saveAndNext'));
    },
  },
  {
    name: 'reception-funeral',
    route: { name: 'Reception', params: { ...DEMO_WEDDING_DESK, category: 'funeral' } },
  },
  { name: 'import', route: { name: 'GiftImport' } },
  createImportScenario('import-questions', INCOMPLETE_CSV),
  createImportScenario('import-preview', COMPLETE_CSV),
  { ...createImportScenario('import-loading', COMPLETE_CSV), pendingPath: /import/ },
  createImportScenario('import-error', '문지아,100000'),
];
