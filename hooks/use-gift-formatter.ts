import { useTranslation } from 'react-i18next';

import type { Category, GiftDirection } from '@/types/generated';
import type { DirectionTotals, GiftContent, YearFilter } from '@/types/gifts';
import { formatAmount, groupDigits } from '@/utils/gifts/amount';

/** The occasions with gift money come first. */
const CATEGORIES: Category[] = [
  'wedding',
  'funeral',
  'birthday',
  'school',
  'meetup',
  'appointment',
  'other',
];

export function useGiftFormatter() {
  const { t, i18n } = useTranslation('gifts');
  return {
    formatAmount: (amountKRW: number) => formatAmount(amountKRW, i18n.language),
    formatSignedAmount: (direction: GiftDirection, amountKRW: number) =>
      t(`signedAmount.${direction}`, { digits: groupDigits(amountKRW) }),
    formatTotals: ({ received, given }: DirectionTotals) =>
      t('totalsText', {
        received: formatAmount(received, i18n.language),
        given: formatAmount(given, i18n.language),
      }),
    formatOccasion: (gift: Pick<GiftContent, 'eventTitle' | 'category'>) =>
      gift.eventTitle || t(`categories.${gift.category}`),
    formatYear: (year: YearFilter) => (year === 'all' ? t('allYears') : t('year', { year })),
  };
}

export function useGiftCategoryOptions(): { value: Category; label: string }[] {
  const { t } = useTranslation('gifts');
  return CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
}
