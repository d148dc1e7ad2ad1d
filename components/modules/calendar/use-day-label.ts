import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { LunarDate } from '@/types/generated';
import { joinDetails } from '@/utils/text';

/** Returns a label such as "Saturday, January 23 · lunar 12/16". */
export function useDayLabel(date: string, lunarDate: LunarDate | undefined): string {
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useDateFormatter();

  return joinDetails(
    formatLongDate(date),
    lunarDate && t(lunarDate.isLeapMonth ? 'leapLunarDate' : 'lunarDate', lunarDate),
  );
}
