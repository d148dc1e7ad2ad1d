import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow, EventRowsSkeleton } from '@/components/common/event-row';
import { List } from '@/components/common/list';
import { QueryFallback, StaleDataBanner } from '@/components/common/query-state';
import { ScreenBackground } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/section-title';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { useCalendarMonth } from '@/hooks/use-calendar';
import { useEventTimeFormatter, useToday } from '@/hooks/use-date-formatter';
import { useErrorMessage } from '@/hooks/use-error-message';

import { MonthGrid } from './month-grid';
import { MonthHeader } from './month-header';
import { TodayButton } from './today-button';
import { useDayLabel } from './use-day-label';

/** Home as a month: the events of all three tabs, and those of the selected day as a list. */
export function MonthCalendar({ onShowList }: { onShowList: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { formatTimes } = useEventTimeFormatter();
  const isShortWindow = useIsShortWindow();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const { query, daysByDate } = useCalendarMonth(selectedDate);
  const selectedDay = daysByDate.get(selectedDate);
  const dayLabel = useDayLabel(selectedDate, selectedDay?.lunarDate);
  const skeleton = <EventRowsSkeleton rowCount={1} />;

  return (
    <ScreenBackground>
      <MonthHeader
        selectedDate={selectedDate}
        today={today}
        onSelect={setSelectedDate}
        onShowList={onShowList}
      />
      <List
        items={selectedDay?.events ?? []}
        getKey={(event) => event.id}
        renderItem={(event) => <EventRow event={event} overline={formatTimes(event)} />}
        onRefresh={query.refetch}
        header={
          <>
            <StaleDataBanner query={query} />
            {query.isLoadingError && (
              <Banner
                icon="cloud-offline-outline"
                message={getErrorMessage(query.error)}
                action={{ label: t('actions.retry'), onPress: query.refetch }}
              />
            )}
            <MonthGrid
              selectedDate={selectedDate}
              today={today}
              daysByDate={daysByDate}
              onSelect={setSelectedDate}
            />
            <HStack justify="space-between" wrap>
              <SectionTitle aria-live="polite">{dayLabel}</SectionTitle>
              {isShortWindow && selectedDate !== today && (
                <TodayButton onPress={() => setSelectedDate(today)} />
              )}
            </HStack>
          </>
        }
        emptyState={
          selectedDay ? (
            <EmptyDay date={selectedDate} />
          ) : (
            !query.isLoadingError && <QueryFallback query={query} skeleton={skeleton} />
          )
        }
      />
    </ScreenBackground>
  );
}

function EmptyDay({ date }: { date: string }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();

  return (
    <HStack gap="sm" justify="space-between" wrap>
      <Text color="textMuted">{t('emptyDay')}</Text>
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={t('addEvent')}
        onPress={() => navigation.navigate('CreateEvent', { date })}
      />
    </HStack>
  );
}
