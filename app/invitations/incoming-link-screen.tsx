import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { EventSkeleton, EventUnavailableState } from '@/components/common/event-loader';
import { QueryFallback } from '@/components/common/query-state';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { useOpenWebInvitation } from '@/components/modules/invitations/use-open-web-invitation';
import { useLinkTargetQuery } from '@/hooks/use-links';
import { hasErrorCode } from '@/services/api-error';
import type { RootScreenProps } from '@/types/navigation';

/** Opens the event of a link in the app when the account can see it, and else in the browser. */
export function IncomingLinkScreen({ route, navigation }: RootScreenProps<'IncomingLink'>) {
  const { t } = useTranslation('invitations', { keyPrefix: 'incomingLink' });
  const { token } = route.params;
  const openWebInvitation = useOpenWebInvitation();
  const query = useLinkTargetQuery(token);
  const eventId = query.data?.eventId;

  useEffect(() => {
    if (eventId) {
      navigation.replace('EventDetail', { eventId });
    } else if (eventId === null) {
      void openWebInvitation(token);
    }
  }, [eventId, navigation, openWebInvitation, token]);

  function renderContent() {
    if (hasErrorCode(query.error, 'not_found')) return <EventUnavailableState />;
    if (eventId !== null) return <QueryFallback query={query} skeleton={<EventSkeleton />} />;
    return (
      <EmptyState
        illustration={<IconIllustration icon="globe-outline" />}
        title={t('browserTitle')}
        message={t('browserMessage')}
        action={{ label: t('openInBrowser'), onPress: () => openWebInvitation(token) }}
      />
    );
  }

  return <ScrollScreen header={<ScreenHeader />}>{renderContent()}</ScrollScreen>;
}
