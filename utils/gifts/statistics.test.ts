import { buildGift, buildGifts } from '@/tests/support/gift-builders';

import { computeStatistics, sumNearestYears } from './statistics';

it('sums past 2^31', () => {
  const { totals } = computeStatistics(buildGifts(50, { amountKRW: 100_000_000 }));

  expect(totals).toEqual({ received: 5_000_000_000, given: 0 });
});

it('assigns the first and last day of the year to January and December', () => {
  const gifts = [
    buildGift({ date: '2024-01-01', amountKRW: 1 }),
    buildGift({ date: '2024-12-31', amountKRW: 2 }),
  ];

  const { monthTotals } = computeStatistics(gifts);

  expect(monthTotals.map(({ received }) => received)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
});

it('lists the categories of each direction by descending total', () => {
  const gifts = [buildGift({ amountKRW: 1 }), buildGift({ category: 'funeral', amountKRW: 2 })];

  expect(computeStatistics(gifts).categoryTotals).toEqual({
    received: [
      { category: 'funeral', amountKRW: 2 },
      { category: 'wedding', amountKRW: 1 },
    ],
    given: [],
  });
});

it('selects the years nearest to the chosen one', () => {
  const gifts = [2024, 2005, 1999, 1998].map((year) => buildGift({ date: `${year}-05-18` }));

  expect(sumNearestYears(gifts, 1999, 3).map(([year]) => year)).toEqual([1998, 1999, 2005]);
});
