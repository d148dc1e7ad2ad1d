import { listMonthWeeks, moveByMonths } from './month-grid';

describe('listMonthWeeks', () => {
  it('puts the first day under its weekday', () => {
    expect(listMonthWeeks('2027-01-23')[0]?.indexOf('2027-01-01')).toBe(5);
  });

  it.each([
    ['2026-02-10', 4],
    ['2028-02-10', 5],
    ['2027-01-10', 6],
  ])('gives the month of %s %i weeks', (date, expectedCount) => {
    expect(listMonthWeeks(date)).toHaveLength(expectedCount);
  });
});

describe('moveByMonths', () => {
  it('does not skip February from January 31', () => {
    expect(moveByMonths('2027-01-31', 1, '2027-01-08')).toBe('2027-02-01');
  });

  it('returns today in the current month', () => {
    expect(moveByMonths('2026-12-01', 1, '2027-01-08')).toBe('2027-01-08');
  });
});
