import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { List } from '@/components/common/list';
import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import type { Attendee, Event, RsvpStatus } from '@/types/generated';
import { searchContacts } from '@/utils/contact-search';

import { AttendeeRow } from './attendee-row';
import { RecordRsvpSheet } from './record-rsvp-sheet';
import { type NamedAttendee, useNamedAttendees } from './use-named-attendees';
import { useRsvpStatusOptions } from './use-rsvp-labels';

type StatusFilter = 'all' | RsvpStatus | 'noReply';

interface AttendeeListProps {
  event: Event;
  attendees: Attendee[];
  searchText: string;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function AttendeeList({
  event,
  attendees,
  searchText,
  header,
  onRefresh,
}: AttendeeListProps) {
  const { t } = useTranslation('insights');
  const statusOptions = useRsvpStatusOptions(event.category);
  const namedAttendees = useNamedAttendees(attendees);
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [selectedAttendee, setSelectedAttendee] = useState<NamedAttendee | null>(null);

  const matches = useMemo(
    () =>
      searchContacts(namedAttendees, searchText).filter(
        ({ status }) => filter === 'all' || filter === (status ?? 'noReply'),
      ),
    [filter, namedAttendees, searchText],
  );
  const isEmpty = attendees.length === 0;

  return (
    <>
      <List
        items={matches}
        getKey={(attendee) => attendee.key}
        renderItem={(attendee) => (
          <AttendeeRow
            attendee={attendee}
            category={event.category}
            onPress={event.status === 'active' ? () => setSelectedAttendee(attendee) : undefined}
          />
        )}
        hasDividers
        header={
          <>
            {header}
            {!isEmpty && (
              <ChipRow>
                <ChoiceChips<StatusFilter>
                  options={[
                    { value: 'all', label: t('filters.all') },
                    ...statusOptions,
                    { value: 'noReply', label: t('filters.noReply') },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </ChipRow>
            )}
          </>
        }
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="people-outline" />}
            title={isEmpty ? t('empty.title', { context: event.category }) : t('noMatch.title')}
            message={
              isEmpty ? t('empty.message', { context: event.category }) : t('noMatch.message')
            }
          />
        }
        onRefresh={onRefresh}
      />
      {selectedAttendee && (
        <RecordRsvpSheet
          event={event}
          attendee={selectedAttendee}
          onClose={() => setSelectedAttendee(null)}
        />
      )}
    </>
  );
}
