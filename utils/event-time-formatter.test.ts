import { createI18n } from '@/locales/create-i18n';

import { createEventTimeFormatter } from './event-time-formatter';

const inSeoul = createEventTimeFormatter(createI18n('en'), 'Asia/Seoul');
const inLosAngeles = createEventTimeFormatter(createI18n('en'), 'America/Los_Angeles');
const inKorean = createEventTimeFormatter(createI18n('ko'), 'Asia/Seoul');

function createSeoulEvent(start: string, end = start, allDay = false) {
  return { startAt: `${start}+09:00`, endAt: `${end}+09:00`, timeZone: 'Asia/Seoul', allDay };
}

const wedding = createSeoulEvent('2027-01-23T12:30', '2027-01-23T14:30');

// A Friday.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00+09:00') }));
afterAll(() => jest.useRealTimers());

describe('formatStart', () => {
  it('uses the zone of the viewer', () => {
    expect(inLosAngeles.formatStart(wedding)).toBe('Fri, Jan 22 · 7:30 PM');
  });

  it('uses Korean order and day periods', () => {
    expect(inKorean.formatStart(wedding)).toBe('1월 23일 (토) 오후 12:30');
  });

  it('includes a year other than the current one', () => {
    expect(inSeoul.formatStart(createSeoulEvent('2028-03-01T09:00'))).toBe('Mar 1, 2028 · 9:00 AM');
  });
});

describe('formatDates', () => {
  it.each([
    ['Seoul', inSeoul],
    ['Los Angeles', inLosAngeles],
  ])('shows the Seoul dates of an all-day event in %s', (_city, formatter) => {
    const event = createSeoulEvent('2027-01-23T00:00', '2027-01-25T23:59:59', true);

    expect(formatter.formatDates(event)).toBe('Sat, Jan 23 – Mon, Jan 25');
  });
});

describe('formatTimes', () => {
  it.each([
    ['2027-01-23T12:30', '2027-01-23T14:30', '12:30 – 2:30 PM'],
    ['2027-01-23T11:00', '2027-01-23T13:00', '11:00 AM – 1:00 PM'],
    ['2027-01-23T11:00', '2027-01-23T11:00', '11:00 AM'],
    ['2027-01-23T22:00', '2027-01-24T01:00', 'Jan 23 10:00 PM – Jan 24 1:00 AM'],
  ])('formats %s to %s as %s', (start, end, expectedText) => {
    expect(inSeoul.formatTimes(createSeoulEvent(start, end))).toBe(expectedText);
  });

  it('puts a shared day period first in Korean', () => {
    expect(inKorean.formatTimes(wedding)).toBe('오후 12:30 – 2:30');
  });
});

describe('formatStartInEventZone', () => {
  it('names the zone of the event for a viewer elsewhere', () => {
    expect(inLosAngeles.formatStartInEventZone(wedding)).toBe('Sat, Jan 23 · 12:30 PM in Seoul');
  });

  it('returns null for a zone with the same wall time', () => {
    expect(inSeoul.formatStartInEventZone({ ...wedding, timeZone: 'Asia/Tokyo' })).toBeNull();
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-01-07T09:00', '2027-01-07T11:00', 'Ended'],
    ['2027-01-08T09:00', '2027-01-08T11:00', 'Happening now'],
    ['2027-01-08T23:00', '2027-01-08T23:30', 'Today'],
    ['2027-01-09T00:30', '2027-01-09T01:00', 'Tomorrow'],
    ['2027-01-23T12:30', '2027-01-23T14:30', 'In 15 days'],
  ])('formats %s to %s as %s', (start, end, expectedText) => {
    expect(inSeoul.formatCountdown(createSeoulEvent(start, end))).toBe(expectedText);
  });
});

describe('formatUpcomingPeriod', () => {
  it.each([
    ['2027-01-10T12:00', 'This week'],
    ['2027-01-11T12:00', 'Next week'],
    ['2027-01-23T12:00', 'Later this month'],
    ['2027-02-20T12:00', 'February'],
    ['2028-01-20T12:00', 'January 2028'],
  ])('groups %s under %s', (start, expectedTitle) => {
    expect(inSeoul.formatUpcomingPeriod(createSeoulEvent(start))).toBe(expectedTitle);
  });
});
