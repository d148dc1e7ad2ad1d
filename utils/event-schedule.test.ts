import {
  changeAllDay,
  changeTimeZone,
  createDefaultSchedule,
  isEndValid,
  moveStart,
  moveToUpcomingWeek,
  resolveInstants,
} from './event-schedule';

// 19:00 to 21:00 on Saturday, May 18, in Seoul.
const schedule = {
  startAt: '2030-05-18T10:00:00.000Z',
  endAt: '2030-05-18T12:00:00.000Z',
  timeZone: 'Asia/Seoul',
  allDay: false,
};

afterEach(() => jest.useRealTimers());

describe('createDefaultSchedule', () => {
  it('starts at the next full hour of a zone with a half-hour offset', () => {
    jest.useFakeTimers({ now: new Date('2030-05-18T10:10:00Z') });

    expect(createDefaultSchedule('Asia/Kolkata').startAt).toBe('2030-05-18T10:30:00.000Z');
  });
});

describe('moveStart', () => {
  it('keeps the duration', () => {
    const { endAt } = moveStart(schedule, new Date('2030-05-20T01:30:00Z'));

    expect(endAt).toBe('2030-05-20T03:30:00.000Z');
  });

  it('keeps an end that is before the start, so that an earlier start corrects it', () => {
    const invalidSchedule = { ...schedule, endAt: '2030-05-18T09:00:00.000Z' };

    expect(isEndValid(moveStart(invalidSchedule, new Date('2030-05-18T08:00:00Z')))).toBe(true);
  });

  it('keeps an all-day event on one day when that day has 23 hours', () => {
    const allDaySchedule = {
      startAt: '2030-03-09T05:00:00.000Z',
      endAt: '2030-03-10T04:59:59.000Z',
      timeZone: 'America/New_York',
      allDay: true,
    };

    const movedSchedule = moveStart(allDaySchedule, new Date('2030-03-10T05:00:00Z'));

    expect(resolveInstants(movedSchedule).endAt).toBe('2030-03-11T03:59:59.000Z');
  });
});

describe('moveToUpcomingWeek', () => {
  it('moves a past schedule to the next Saturday at the same time', () => {
    jest.useFakeTimers({ now: new Date('2030-06-05T00:00:00Z') });

    expect(moveToUpcomingWeek(schedule).startAt).toBe('2030-06-08T10:00:00.000Z');
  });

  it('leaves an upcoming schedule unchanged', () => {
    jest.useFakeTimers({ now: new Date('2030-01-01T00:00:00Z') });

    expect(moveToUpcomingWeek(schedule)).toEqual(schedule);
  });
});

describe('changeAllDay', () => {
  it('keeps the times of day', () => {
    expect(changeAllDay(schedule, true)).toEqual({ ...schedule, allDay: true });
  });

  it('keeps a schedule that ends at midnight within its day', () => {
    const allDaySchedule = changeAllDay({ ...schedule, endAt: '2030-05-18T15:00:00.000Z' }, true);

    expect(resolveInstants(allDaySchedule).endAt).toBe('2030-05-18T14:59:59.000Z');
  });
});

describe('changeTimeZone', () => {
  it('keeps the wall times', () => {
    expect(changeTimeZone(schedule, 'America/New_York')).toMatchObject({
      startAt: '2030-05-18T23:00:00.000Z',
      endAt: '2030-05-19T01:00:00.000Z',
    });
  });
});

describe('resolveInstants', () => {
  it('extends an all-day event from 00:00:00 to 23:59:59 in its zone', () => {
    expect(resolveInstants({ ...schedule, allDay: true })).toEqual({
      startAt: '2030-05-17T15:00:00.000Z',
      endAt: '2030-05-18T14:59:59.000Z',
    });
  });
});

describe('isEndValid', () => {
  it('accepts an end equal to the start', () => {
    expect(isEndValid({ ...schedule, endAt: schedule.startAt })).toBe(true);
  });

  it('rejects an end before the start', () => {
    expect(isEndValid({ ...schedule, endAt: '2030-05-18T09:59:00.000Z' })).toBe(false);
  });

  it('compares only the dates of an all-day event', () => {
    expect(isEndValid({ ...schedule, endAt: '2030-05-18T01:00:00.000Z', allDay: true })).toBe(true);
  });
});
