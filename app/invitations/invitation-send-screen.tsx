import { useTranslation } from 'react-i18next';

import { ConnectionNeededBanner } from '@/components/common/connection-needed-banner';
import { EventLoader } from '@/components/common/event-loader';
import { QueryFallback } from '@/components/common/query-state';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { InvitationSkeleton } from '@/components/modules/invitations/invitation-card-preview';
import { InvitationComposer } from '@/components/modules/invitations/invitation-composer';
import { useInvitationDraftQuery } from '@/hooks/use-invitations';
import type { Event } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function InvitationSendScreen({ route }: RootScreenProps<'InvitationSend'>) {
  return (
    <EventLoader eventId={route.params.eventId} requiresAudienceLists>
      {(event) => <InvitationSendContent event={event} />}
    </EventLoader>
  );
}

function InvitationSendContent({ event }: { event: Event }) {
  const { t } = useTranslation('invitations');
  const query = useInvitationDraftQuery(event.id);
  const header = <ScreenHeader title={t('send.title', { context: event.category })} />;

  if (query.data) return <InvitationComposer header={header} event={event} draft={query.data} />;
  return (
    <ScrollScreen header={header} footer={<ConnectionNeededBanner />}>
      <QueryFallback query={query} skeleton={<InvitationSkeleton />} />
    </ScrollScreen>
  );
}
