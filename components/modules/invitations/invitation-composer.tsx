import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/common/scroll-screen';
import { ContactSyncBanner } from '@/components/modules/contacts/contact-sync-banner';
import { Banner } from '@/components/ui/banner';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useContactsState } from '@/hooks/use-contacts';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event, InvitationDraft } from '@/types/generated';
import { type InvitationPlan, planInvitations } from '@/utils/invitation-plan';

import { ChannelSummary } from './channel-summary';
import { InvitationCardPreview } from './invitation-card-preview';
import { InvitationCardSheet } from './invitation-card-sheet';
import { RecipientSummary } from './recipient-summary';
import { RelationChips } from './relation-chips';
import { SendActions } from './send-actions';
import { ShareLinkSheet } from './share-link-sheet';
import { SmsPreview } from './sms-preview';
import { usePickInvitees } from './use-pick-invitees';

interface InvitationComposerProps {
  header: ReactNode;
  event: Event;
  draft: InvitationDraft;
}

export function InvitationComposer({ header, event, draft }: InvitationComposerProps) {
  const { t } = useTranslation('invitations');
  const contactsByHash = useContactsState((state) => state.contactsByHash);
  const cardSheet = useDisclosure();
  const plan = planInvitations(draft, contactsByHash);
  const cardProps = { event, card: draft.card };
  const cardPreview = (
    <InvitationCardPreview {...cardProps} hasMessagePrompt onEdit={cardSheet.open} />
  );
  // Mourners act on the text, so it comes before the card.
  const isFuneral = event.category === 'funeral';

  return (
    <ScrollScreen
      header={header}
      footer={
        plan.recipients.length > 0 && <SendActions event={event} recipients={plan.recipients} />
      }
    >
      <VStack gap="xs">
        <Text role="heading" variant="title">
          {t('send.heading', { context: event.category })}
        </Text>
        <RecipientSummary recipients={plan.recipients} />
      </VStack>
      <PlanBanners event={event} plan={plan} />
      {!isFuneral && cardPreview}
      <SmsPreview draft={draft} />
      <RelationChips {...cardProps} onEnterOther={cardSheet.open} />
      <ChannelSummary event={event} plan={plan} quota={draft.smsQuota} />
      {isFuneral && cardPreview}
      <InvitationCardSheet {...cardProps} isOpen={cardSheet.isOpen} onClose={cardSheet.close} />
    </ScrollScreen>
  );
}

/** Explains why people on the invite list get nothing now. */
function PlanBanners({ event, plan }: { event: Event; plan: InvitationPlan }) {
  const { t } = useTranslation('invitations');
  const shareLinkSheet = useDisclosure();
  const { pickInvitees } = usePickInvitees(event);
  const { recipients, overQuotaCount, missingNumberCount } = plan;

  return (
    <>
      {overQuotaCount > 0 && (
        <Banner
          message={t('send.overQuota', { count: overQuotaCount })}
          action={{ label: t('shareLink.title'), onPress: shareLinkSheet.open }}
        />
      )}
      {missingNumberCount > 0 && (
        <>
          <Banner
            message={t('send.missingNumbers', { count: missingNumberCount })}
            action={{ label: t('addPeople'), onPress: pickInvitees }}
          />
          <ContactSyncBanner />
        </>
      )}
      {recipients.length + overQuotaCount + missingNumberCount === 0 && (
        <Banner tone="neutral" message={t('send.nobodyLeft', { context: event.category })} />
      )}
      <ShareLinkSheet
        eventId={event.id}
        isOpen={shareLinkSheet.isOpen}
        onClose={shareLinkSheet.close}
      />
    </>
  );
}
