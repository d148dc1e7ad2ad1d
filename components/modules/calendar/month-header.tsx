import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/common/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { HStack } from '@/components/ui/stack';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { GUTTER, spacing } from '@/config/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { moveByMonths } from '@/utils/month-grid';

import { SearchButton } from './search-button';
import { TodayButton } from './today-button';

interface MonthHeaderProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  onShowList: () => void;
}

/** The month's name and arrows. In a short window they share one row. */
export function MonthHeader({ selectedDate, today, onSelect, onShowList }: MonthHeaderProps) {
  const { t } = useTranslation('calendar');
  const { formatMonthWithYear } = useDateFormatter();
  const isShortWindow = useIsShortWindow();

  function renderArrow(monthOffset: -1 | 1) {
    return (
      <IconButton
        variant="plain"
        icon={monthOffset < 0 ? 'chevron-back' : 'chevron-forward'}
        accessibilityLabel={t(monthOffset < 0 ? 'previousMonth' : 'nextMonth')}
        onPress={() => onSelect(moveByMonths(selectedDate, monthOffset, today))}
      />
    );
  }

  return (
    <>
      <TabHeader title={formatMonthWithYear(selectedDate)}>
        {isShortWindow ? (
          <HStack>
            {renderArrow(-1)}
            {renderArrow(1)}
          </HStack>
        ) : (
          <SearchButton />
        )}
        <IconButton icon="list-outline" accessibilityLabel={t('showList')} onPress={onShowList} />
      </TabHeader>
      {!isShortWindow && (
        <HStack justify="space-between" style={styles.arrows}>
          {renderArrow(-1)}
          <TodayButton onPress={() => onSelect(today)} />
          {renderArrow(1)}
        </HStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  arrows: { marginTop: -spacing.sm, paddingHorizontal: GUTTER },
});
