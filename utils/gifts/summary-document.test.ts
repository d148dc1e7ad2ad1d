import { createI18n } from '@/locales/create-i18n';
import { buildGift } from '@/tests/support/gift-builders';

import { buildSummaryHtml } from './summary-document';

it('escapes markup in every text that a user wrote', () => {
  const markup = '<img src=x>';
  const gift = buildGift({
    counterpartName: markup,
    affiliation: markup,
    eventTitle: markup,
    note: markup,
  });

  const html = buildSummaryHtml(createI18n('en'), {
    year: 2024,
    businessOnly: false,
    gifts: [gift],
    ownerName: markup,
    issueDate: '2025-01-02',
  });

  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(5);
  expect(html).not.toContain(markup);
});
