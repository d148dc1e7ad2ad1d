import type { Category, GiftDirection } from '@/types/generated';
import type { DirectionTotals, GiftContent, YearFilter } from '@/types/gifts';

export const GIFT_DIRECTIONS: readonly GiftDirection[] = ['received', 'given'];

interface CategoryTotal {
  category: Category;
  amountKRW: number;
}

export interface GiftStatistics {
  totals: DirectionTotals;
  /** Twelve entries, from January. */
  monthTotals: DirectionTotals[];
  /** The categories that have records, largest total first. */
  categoryTotals: Record<GiftDirection, CategoryTotal[]>;
}

/** Reads the text of the calendar date. A `Date` would shift it by the time zone. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function filterByYear<Item extends GiftContent>(gifts: Item[], year: YearFilter): Item[] {
  return year === 'all' ? gifts : gifts.filter(({ date }) => getYear(date) === year);
}

export function sumByDirection(gifts: GiftContent[]): DirectionTotals {
  const totals = { received: 0, given: 0 };
  for (const gift of gifts) totals[gift.direction] += gift.amountKRW;
  return totals;
}

/** Returns the totals of the `maxCount` years with records nearest to `year`, oldest first. */
export function sumNearestYears(
  gifts: GiftContent[],
  year: number,
  maxCount: number,
): [number, DirectionTotals][] {
  return [...sumByKey(gifts, ({ date }) => getYear(date))]
    .sort(([first], [second]) => Math.abs(first - year) - Math.abs(second - year))
    .slice(0, maxCount)
    .sort(([first], [second]) => first - second);
}

export function computeStatistics(gifts: GiftContent[]): GiftStatistics {
  const totalsByMonth = sumByKey(gifts, ({ date }) => Number(date.slice(5, 7)));
  const totalsByCategory = sumByKey(gifts, ({ category }) => category);
  const listCategoryTotals = (direction: GiftDirection) =>
    [...totalsByCategory]
      .map(([category, totals]) => ({ category, amountKRW: totals[direction] }))
      .filter(({ amountKRW }) => amountKRW > 0)
      .sort((first, second) => second.amountKRW - first.amountKRW);

  return {
    totals: sumByDirection(gifts),
    monthTotals: Array.from(
      { length: 12 },
      (_, index) => totalsByMonth.get(index + 1) ?? { received: 0, given: 0 },
    ),
    categoryTotals: {
      received: listCategoryTotals('received'),
      given: listCategoryTotals('given'),
    },
  };
}

function sumByKey<Key>(
  gifts: GiftContent[],
  getKey: (gift: GiftContent) => Key,
): Map<Key, DirectionTotals> {
  const totalsByKey = new Map<Key, DirectionTotals>();
  for (const gift of gifts) {
    const key = getKey(gift);
    const totals = totalsByKey.get(key) ?? { received: 0, given: 0 };
    totals[gift.direction] += gift.amountKRW;
    totalsByKey.set(key, totals);
  }
  return totalsByKey;
}
