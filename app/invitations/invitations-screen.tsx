import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { EventLoader } from '@/components/common/event-loader';
import { QueryFallback, StaleDataBanner } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { InvitationSkeleton } from '@/components/modules/invitations/invitation-card-preview';
import { InvitationResults } from '@/components/modules/invitations/invitation-results';
import { SendInvitationsButton } from '@/components/modules/invitations/send-invitations-button';
import { ShareLinkButton } from '@/components/modules/invitations/share-link-button';
import { usePickInvitees } from '@/components/modules/invitations/use-pick-invitees';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useInvitationDraftQuery, useInvitationsQuery } from '@/hooks/use-invitations';
import type { Event } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function InvitationsScreen({ route }: RootScreenProps<'Invitations'>) {
  return (
    <EventLoader eventId={route.params.eventId} requiresAudienceLists>
      {(event) => <InvitationsContent event={event} />}
    </EventLoader>
  );
}

function InvitationsContent({ event }: { event: Event }) {
  const { t } = useTranslation(['invitations', 'common']);
  const navigation = useNavigation();
  const { pickInvitees, isSaving } = usePickInvitees(event);
  const draftQuery = useInvitationDraftQuery(event.id);
  const invitationsQuery = useInvitationsQuery(event.id);
  const draft = draftQuery.data;
  const invitations = invitationsQuery.data;
  const context = event.category;
  const header = (
    <ScreenHeader title={t('title', { context })}>
      <IconButton
        icon="person-add-outline"
        accessibilityLabel={t('addPeople')}
        isLoading={isSaving}
        onPress={pickInvitees}
      />
    </ScreenHeader>
  );

  if (!draft || !invitations) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback
          query={draft ? invitationsQuery : draftQuery}
          skeleton={<InvitationSkeleton />}
        />
      </ScrollScreen>
    );
  }
  const pendingCount = draft.pendingInvitees.length;
  if (invitations.length + pendingCount === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconIllustration icon="mail-open-outline" />}
          title={t('empty.title', { context })}
          message={t('empty.message', { context })}
          action={{ label: t('addPeople'), onPress: pickInvitees }}
        >
          <ShareLinkButton event={event} variant="text" />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        pendingCount > 0 ? (
          <SendInvitationsButton event={event} count={pendingCount} />
        ) : (
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <InvitationResults
        event={event}
        draft={draft}
        invitations={invitations}
        banner={<StaleDataBanner query={invitationsQuery} />}
        onRefresh={() => Promise.all([draftQuery.refetch(), invitationsQuery.refetch()])}
      />
    </Screen>
  );
}
