import { buildGift } from '@/tests/support/gift-builders';

import { listCounterparts, matchCounterpart } from './counterparts';

const counterparts = listCounterparts([
  buildGift({ counterpartName: '이영희', affiliation: '친척' }),
  buildGift({ counterpartName: '김민수', affiliation: '회사' }),
  buildGift({ counterpartName: '김 민수', affiliation: '회사', direction: 'given' }),
  buildGift({ counterpartName: '김민수', affiliation: '대학' }),
]);

it('tells people apart by affiliation but not by spacing', () => {
  expect(counterparts).toMatchObject([
    { affiliation: '대학', totals: { received: 100_000, given: 0 } },
    { affiliation: '회사', totals: { received: 100_000, given: 100_000 } },
    { affiliation: '친척' },
  ]);
});

it('matches the only person with the typed name', () => {
  const { match } = matchCounterpart(counterparts, { counterpartName: '이영희' });

  expect(match?.affiliation).toBe('친척');
});

it('suggests both people with the typed name and matches neither', () => {
  const { match, suggestions } = matchCounterpart(counterparts, { counterpartName: '김민수' });

  expect(match).toBeUndefined();
  expect(suggestions.map(({ affiliation }) => affiliation)).toEqual(['대학', '회사']);
});

it('matches nobody when the typed affiliation differs', () => {
  const typed = { counterpartName: '이영희', affiliation: '회사' };

  expect(matchCounterpart(counterparts, typed).match).toBeUndefined();
});
