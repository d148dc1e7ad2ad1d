import { createI18n } from '@/locales/create-i18n';

import { createDateFormatter } from './date-formatter';

const english = createI18n('en');

describe('createDateFormatter', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps a calendar date in %s', (timeZone) => {
    const { formatDateWithYear } = createDateFormatter(english, timeZone);

    expect(formatDateWithYear('2026-12-31')).toBe('Dec 31, 2026');
  });

  it.each([
    [45, '45 seconds'],
    [841, '15 minutes'],
    [86_400, '1 day'],
  ])('rounds a duration of %i seconds up to %s', (durationSeconds, expectedText) => {
    expect(createDateFormatter(english, 'UTC').formatDuration(durationSeconds)).toBe(expectedText);
  });
});
