import { buildGiftContent } from '@/tests/support/gift-builders';
import type { GiftImportItem } from '@/types/generated';

import { ALL_SHEETS, fillBlanksFromAbove, planImport } from './import-plan';

function buildItem(overrides: Partial<GiftImportItem> = {}): GiftImportItem {
  return { ...buildGiftContent(), rowNumber: 2, isAmountUnitAmbiguous: false, ...overrides };
}

it('applies an answer only where the file has no value', () => {
  const answers = new Map([[ALL_SHEETS, { date: '2019-03-02' }]]);

  const rows = planImport([buildItem(), buildItem({ date: null })], answers, []);

  expect(rows.map(({ content }) => content?.date)).toEqual(['2024-05-18', '2019-03-02']);
});

it('prefers the answers of a sheet to those for all sheets', () => {
  const answers = new Map([
    [ALL_SHEETS, { date: '2019-03-02' }],
    ['돌잔치', { date: '2021-07-10' }],
  ]);
  const items = ['결혼식', '돌잔치'].map((sheetName) => buildItem({ sheetName, date: null }));

  const rows = planImport(items, answers, []);

  expect(rows.map(({ content }) => content?.date)).toEqual(['2019-03-02', '2021-07-10']);
});

it('marks one of two equal rows as a duplicate of one existing record', () => {
  const rows = planImport([buildItem(), buildItem()], new Map(), [buildGiftContent()]);

  expect(rows.map(({ isDuplicate }) => isDuplicate)).toEqual([true, false]);
});

it('fills a blank from above only within its sheet', () => {
  const items = [
    buildItem(),
    buildItem({ date: null }),
    buildItem({ date: null, sheetName: '돌잔치' }),
  ];

  expect(fillBlanksFromAbove(items)?.map(({ date }) => date)).toEqual([
    '2024-05-18',
    '2024-05-18',
    null,
  ]);
});
