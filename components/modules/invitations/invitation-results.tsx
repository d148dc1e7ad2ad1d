import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/common/list';
import { Banner } from '@/components/ui/banner';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event, Invitation, InvitationDraft } from '@/types/generated';

import { DeliveryProgress } from './delivery-progress';
import { InvitationCardPreview } from './invitation-card-preview';
import { InvitationCardSheet } from './invitation-card-sheet';
import { InviteeRow } from './invitee-row';
import { useInvitationActions } from './use-invitation-actions';
import { useInviteeResults } from './use-invitee-results';

interface InvitationResultsProps {
  event: Event;
  draft: InvitationDraft;
  invitations: Invitation[];
  banner: ReactNode;
  onRefresh: () => unknown;
}

export function InvitationResults({
  event,
  draft,
  invitations,
  banner,
  onRefresh,
}: InvitationResultsProps) {
  const { t } = useTranslation('invitations', { keyPrefix: 'results' });
  const { formatDateTime } = useDateFormatter();
  const cardSheet = useDisclosure();
  const results = useInviteeResults(invitations, draft.pendingInvitees);
  const { runAction, retryInvitations, sendScheduledNow } = useInvitationActions(
    event.id,
    draft.smsText,
  );
  const retryableIds = invitations.filter(({ action }) => action === 'retry').map(({ id }) => id);
  const scheduledCount = results.filter(({ status }) => status === 'scheduled').length;
  const { delayedCount, nextReleaseAt } = draft.smsQuota;
  const cardProps = { event, card: draft.card };

  return (
    <>
      <List
        items={results}
        getKey={(result) => result.phoneHash}
        renderItem={(result) => <InviteeRow result={result} onAction={runAction} />}
        hasDividers
        onRefresh={onRefresh}
        header={
          <>
            {banner}
            <InvitationCardPreview {...cardProps} onEdit={cardSheet.open} />
            <DeliveryProgress results={results} />
            {scheduledCount > 0 && (
              <Banner
                icon="time-outline"
                message={t('scheduled', { count: scheduledCount })}
                action={{ label: t('sendNow'), onPress: sendScheduledNow }}
              />
            )}
            {delayedCount > 0 && nextReleaseAt && (
              <Banner
                icon="time-outline"
                message={t('delayed', { count: delayedCount, time: formatDateTime(nextReleaseAt) })}
              />
            )}
            {retryableIds.length > 1 && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                message={t('retryable', { count: retryableIds.length })}
                action={{ label: t('retryAll'), onPress: () => retryInvitations(retryableIds) }}
              />
            )}
          </>
        }
      />
      <InvitationCardSheet {...cardProps} isOpen={cardSheet.isOpen} onClose={cardSheet.close} />
    </>
  );
}
