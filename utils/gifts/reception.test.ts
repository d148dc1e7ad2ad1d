import { createI18n } from '@/locales/create-i18n';
import { buildGift } from '@/tests/support/gift-builders';

import { buildReceptionCsv, suggestAmounts } from './reception';

it('offers a small typed number in units of 10,000', () => {
  expect(suggestAmounts(15)).toEqual([150_000, 50_000, 100_000, 200_000]);
});

it('escapes a name that a spreadsheet would evaluate', () => {
  const envelope = { ...buildGift({ counterpartName: '=1+1' }), envelopeNumber: 1 };

  expect(buildReceptionCsv(createI18n('en'), [envelope])).toContain(`1,"'=1+1",`);
});
