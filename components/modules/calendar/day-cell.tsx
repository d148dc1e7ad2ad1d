import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventThumbnail } from '@/components/common/event-cover';
import { Pressable } from '@/components/ui/pressable';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type ColorName, radius, sizes, spacing } from '@/config/theme';
import type { CalendarDayDetails } from '@/hooks/use-calendar';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/text';

import { useDayLabel } from './use-day-label';

const THUMBNAIL_SIZE = 28;
const DOT_SIZE = 6;
const MAX_DOT_COUNT = 3;
/** Two digits must fit a seventh of the window. */
const MAX_NUMBER_FONT_SCALE = 1.5;
const MAX_BADGE_FONT_SCALE = 1.3;
/** The new moon and the full moon, which Korean wall calendars mark. */
const LABELED_LUNAR_DAYS = [1, 15];

interface DayCellProps {
  date: string;
  today: string;
  details: CalendarDayDetails | undefined;
  /** Marks events with dots, which need less height than a cover. */
  isCompact: boolean;
  isSunday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, today, details, isCompact, isSelected, onSelect } = props;
  const { t } = useTranslation(['calendar', 'dates']);
  const styles = useStyles();
  const dayLabel = useDayLabel(date, details?.lunarDate);
  const count = details?.events.length ?? 0;
  const isToday = date === today;
  const Mark = isCompact ? EventDots : DayMark;

  return (
    <Pressable
      aria-label={joinDetails(
        dayLabel,
        isToday && t('dates:today'),
        count > 0 && t('eventCount', { count }),
      )}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isCompact && styles.compactCell,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        color={selectNumberColor(props)}
        weight={isToday || isSelected ? 'bold' : 'medium'}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      {details && <Mark details={details} isSelected={isSelected} />}
    </Pressable>
  );
});

interface DayMarkProps {
  details: CalendarDayDetails;
  isSelected: boolean;
}

function EventDots({ details, isSelected }: DayMarkProps) {
  const styles = useStyles();
  return (
    <HStack style={styles.dots}>
      {details.events.slice(0, MAX_DOT_COUNT).map(({ id }) => (
        <View key={id} style={[styles.dot, isSelected && styles.selectedDot]} />
      ))}
    </HStack>
  );
}

/** The cover of the day's first event, or else the lunar date. */
function DayMark({ details, isSelected }: DayMarkProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { events, lunarDate } = details;
  const [firstEvent] = events;

  if (firstEvent) {
    return (
      <View>
        <EventThumbnail event={firstEvent} size={THUMBNAIL_SIZE} />
        {events.length > 1 && (
          <View style={styles.countBadge}>
            <Text variant="micro" maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
              {events.length}
            </Text>
          </View>
        )}
      </View>
    );
  }
  if (!isSelected && !LABELED_LUNAR_DAYS.includes(lunarDate.day)) return null;
  return (
    <Text
      variant="micro"
      weight="medium"
      color={isSelected ? 'onPrimary' : 'textMuted'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {t(lunarDate.isLeapMonth ? 'shortLeapLunarDate' : 'shortLunarDate', lunarDate)}
    </Text>
  );
}

function selectNumberColor({ date, today, isSunday, isSelected }: DayCellProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (date === today) return 'primary';
  if (isSunday) return 'danger';
  return date < today ? 'textMuted' : 'text';
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  compactCell: { minHeight: sizes.tapTarget, paddingVertical: 7 },
  dots: { height: DOT_SIZE, gap: 3 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  countBadge: {
    position: 'absolute',
    right: -6,
    bottom: -3,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
