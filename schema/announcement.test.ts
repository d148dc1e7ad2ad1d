import { createI18n } from '@/locales/create-i18n';

import { createAnnouncementDraft, getAnnouncementTitle } from './announcement';

it('offers no thank-you message after the end of a cancelled event', () => {
  const i18n = createI18n('en');
  const event = { category: 'meetup', status: 'cancelled', endAt: '2000-01-01T00:00:00Z' } as const;

  expect(getAnnouncementTitle(i18n, event)).toBe('Message guests');
  expect(createAnnouncementDraft(i18n, event)).toEqual({ audience: 'everyone', message: '' });
});
