import { changeAllDay } from '@/utils/event-schedule';

import { createEventFormValues, type EventFormValues } from './event-form-values';
import { changeCategory, changeStart } from './funeral';

const END_AT = '2030-06-02T22:00:00.000Z';
const ONE_DAY_EARLIER_END_AT = '2030-06-01T22:00:00.000Z';

describe('changeStart', () => {
  it.each([
    ['funeral', END_AT, END_AT],
    ['funeral', null, ONE_DAY_EARLIER_END_AT],
    ['meetup', END_AT, ONE_DAY_EARLIER_END_AT],
  ] as const)(
    'for a %s with departureAt %s returns endAt %s',
    (category, departureAt, expected) => {
      const values: EventFormValues = {
        ...createEventFormValues('Asia/Seoul', []),
        category,
        allDay: true,
        startAt: '2030-06-01T00:00:00+09:00',
        endAt: END_AT,
        funeral: { departureAt },
      };

      expect(changeStart(values, new Date('2030-05-31T00:00:00+09:00')).endAt).toBe(expected);
    },
  );
});

it('keeps the last day of a new funeral when All day is turned off and on', () => {
  const values = changeCategory(createEventFormValues('Asia/Seoul', []), 'funeral');

  expect(changeAllDay(changeAllDay(values, false), true).endAt).toBe(values.endAt);
});
