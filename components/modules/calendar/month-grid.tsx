import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { sizes, spacing } from '@/config/theme';
import type { CalendarDayDetails } from '@/hooks/use-calendar';
import { DAYS_PER_WEEK, listMonthWeeks, moveByMonths } from '@/utils/month-grid';

import { DayCell } from './day-cell';

const MIN_SWIPE_DISTANCE = 32;

interface MonthGridProps {
  /** The grid shows the month of this date. */
  selectedDate: string;
  today: string;
  daysByDate: Map<string, CalendarDayDetails>;
  onSelect: (date: string) => void;
}

export function MonthGrid({ selectedDate, today, daysByDate, onSelect }: MonthGridProps) {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      onSelect(moveByMonths(selectedDate, translationX < 0 ? 1 : -1, today)),
    );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.grid}>
        <WeekdayHeader />
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <HStack key={weekIndex} align="stretch">
            {week.map((date, weekday) =>
              date ? (
                <DayCell
                  key={date}
                  date={date}
                  today={today}
                  details={daysByDate.get(date)}
                  isCompact={isShortWindow || isLargeText}
                  isSunday={weekday === 0}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              ) : (
                <View key={weekday} style={styles.column} />
              ),
            )}
          </HStack>
        ))}
      </View>
    </GestureDetector>
  );
}

function WeekdayHeader() {
  const { t } = useTranslation('calendar');

  return (
    <HStack aria-hidden style={styles.weekdays}>
      {[...t('weekdayInitials')].map((initial, weekday) => (
        <Text key={weekday} variant="label" color="textMuted" align="center" style={styles.column}>
          {initial}
        </Text>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the gutter, so that every day is a full tap target.
  grid: { width: '100%', minWidth: DAYS_PER_WEEK * sizes.tapTarget, alignSelf: 'center' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
