import { subMinutes } from 'date-fns/subMinutes';

import { createI18n } from '@/locales/create-i18n';
import type { Notification, NotificationEvent } from '@/types/generated';

import { createNotificationFormatter } from './notification-formatter';

const EVENT: NotificationEvent = {
  title: 'Reunion',
  category: 'meetup',
  startAt: '2090-05-18T19:00:00+09:00',
  timeZone: 'Asia/Seoul',
  allDay: false,
  coverThumbnailUrl: null,
  meetingUrl: 'https://meet.example.com/a',
};

function formatWith(overrides: Partial<Notification>, language: 'en' | 'ko' = 'en') {
  const i18n = createI18n(language);
  return createNotificationFormatter(i18n, 'Asia/Seoul', (_hash, name) => name).formatNotification({
    id: '1',
    kind: 'reminder',
    eventId: '2',
    event: EVENT,
    host: { displayName: 'Junho', phoneHash: null },
    message: null,
    activityCount: null,
    isRead: false,
    createdAt: EVENT.startAt,
    ...overrides,
  });
}

it.each([
  [0, 'Happening now'],
  [10, 'Starts in 10 minutes'],
  [59.9, 'Starts in 1 hour'],
  [90, 'Starts in 1 hr 30 min'],
  [1440, 'Starts tomorrow'],
  [10_080, 'Starts in 7 days'],
])('titles a reminder %d minutes before the start "%s"', (minuteCount, expected) => {
  const createdAt = subMinutes(EVENT.startAt, minuteCount).toISOString();

  expect(formatWith({ createdAt }).title).toBe(expected);
});

it('counts hours to a start just after midnight', () => {
  const event = { ...EVENT, startAt: '2090-05-19T00:30:00+09:00' };

  const { title } = formatWith({ event, createdAt: '2090-05-18T23:30:00+09:00' });

  expect(title).toBe('Starts in 1 hour');
});

it('counts the days to an all-day event in the zone of the event', () => {
  const schedule = { startAt: '2090-05-18T00:00:00Z', timeZone: 'UTC', allDay: true };
  const event = { ...EVENT, ...schedule };

  expect(formatWith({ event, createdAt: '2090-05-17T21:00:00Z' }).title).toBe('Starts tomorrow');
});

it('does not count down to a funeral', () => {
  expect(formatWith({ event: { ...EVENT, category: 'funeral' } }).title).toBe('Funeral reminder');
});

it('words the invitation to a funeral formally in Korean', () => {
  const { title } = formatWith(
    { kind: 'invitation', event: { ...EVENT, category: 'funeral' } },
    'ko',
  );

  expect(title).toBe('Junho 님이 부고를 전했습니다');
});

it('names the new place, without the join action', () => {
  expect(formatWith({ kind: 'place_changed', message: 'Raon Hall' })).toMatchObject({
    title: 'Junho changed the place',
    body: 'Reunion · Raon Hall',
    meetingUrl: null,
  });
});

it('words the notice of a deleted account without a name', () => {
  expect(formatWith({ kind: 'deleted', host: null }).title).toBe('An event was cancelled');
});

it('counts grouped RSVPs', () => {
  expect(formatWith({ kind: 'rsvps', activityCount: 1200 }).title).toBe('1,200 new RSVPs');
});
