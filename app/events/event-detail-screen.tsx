import { View } from 'react-native';

import { EventLoader } from '@/components/common/event-loader';
import { StaleDataBanner } from '@/components/common/query-state';
import { EventDescription } from '@/components/modules/event-detail/event-description';
import { EventDetailLayout } from '@/components/modules/event-detail/event-detail-layout';
import { EventHeading } from '@/components/modules/event-detail/event-heading';
import { EventMenu } from '@/components/modules/event-detail/event-menu';
import { HostActions } from '@/components/modules/event-detail/host-actions';
import { MeetingRow } from '@/components/modules/event-detail/meeting-row';
import { PlaceRow } from '@/components/modules/event-detail/place-row';
import { ReachCard } from '@/components/modules/event-detail/reach-card';
import { TimeRow } from '@/components/modules/event-detail/time-row';
import { EventGiftRows } from '@/components/modules/gifts/event-gift-rows';
import { AttendanceCard } from '@/components/modules/guests/attendance-card';
import { GuestbookRow } from '@/components/modules/guests/guestbook-row';
import { RsvpBar } from '@/components/modules/guests/rsvp-bar';
import { SendInvitationsFooter } from '@/components/modules/invitations/send-invitations-button';
import { ShareLinkButton } from '@/components/modules/invitations/share-link-button';
import { FuneralFacts } from '@/components/modules/occasions/funeral-facts';
import { OccasionSections } from '@/components/modules/occasions/occasion-sections';
import { useReportEventView } from '@/hooks/use-insights';
import type { RootScreenProps } from '@/types/navigation';

export function EventDetailScreen({ route, navigation }: RootScreenProps<'EventDetail'>) {
  const { eventId, saveResult } = route.params;
  const dismissReach = () => navigation.setParams({ saveResult: undefined });
  useReportEventView(eventId);

  return (
    <EventLoader key={eventId} eventId={eventId}>
      {(event, query) => (
        <EventDetailLayout
          event={event}
          footer={
            event.isHost ? <SendInvitationsFooter event={event} /> : <RsvpBar event={event} />
          }
          headerActions={
            <>
              {event.isHost && <ShareLinkButton event={event} />}
              <EventMenu event={event} />
            </>
          }
        >
          <StaleDataBanner query={query} />
          <EventHeading event={event} />
          {saveResult?.version === event.version && (
            <ReachCard event={event} reach={saveResult.reach} onDismiss={dismissReach} />
          )}
          {event.isHost && <HostActions event={event} />}
          {event.isHost && <AttendanceCard event={event} />}
          <FuneralFacts event={event} />
          <View>
            <TimeRow event={event} />
            <PlaceRow event={event} />
            <MeetingRow event={event} />
            <EventDescription event={event} />
            <GuestbookRow event={event} />
            <EventGiftRows event={event} />
          </View>
          <OccasionSections event={event} />
        </EventDetailLayout>
      )}
    </EventLoader>
  );
}
