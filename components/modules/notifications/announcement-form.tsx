import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNeededBanner } from '@/components/common/connection-needed-banner';
import { EventSummary } from '@/components/common/event-row';
import {
  Form,
  FormTextField,
  type GuardControls,
  SubmitButton,
  UnsavedChangesGuard,
} from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import { SectionTitle } from '@/components/ui/section-title';
import { VStack } from '@/components/ui/stack';
import { useNoticePreviewQuery, useSendAnnouncementMutation } from '@/hooks/use-announcements';
import { useFormField } from '@/hooks/use-form-field';
import { useIsOnline } from '@/hooks/use-network';
import { useToast } from '@/hooks/use-toast';
import { useRequireVerification } from '@/hooks/use-verification';
import { useServices } from '@/providers/services-provider';
import {
  ANNOUNCEMENT_AUDIENCES,
  type AnnouncementValues,
  createAnnouncementDraft,
  createAnnouncementSchema,
  getAnnouncementTitle,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@/schema/announcement';
import type { AnnouncementAudience, Event } from '@/types/generated';

import { AnnouncementHistory } from './announcement-history';
import { NoticePreview } from './notice-preview';

export function AnnouncementForm({ event, onSent }: { event: Event; onSent: () => void }) {
  const { t, i18n } = useTranslation('announcements');
  const { showToast } = useToast();
  const requireVerification = useRequireVerification();
  const { mutateAsync: sendAnnouncement } = useSendAnnouncementMutation(event.id);
  // A retry after a lost response repeats the ID, so nobody gets the message twice.
  const [id] = useState(useServices().gateways.crypto.createUuid);

  async function submitValues(values: AnnouncementValues, { releaseGuard }: GuardControls) {
    if (!requireVerification()) return;
    const { recipientCount } = await sendAnnouncement({ id, ...values });
    releaseGuard();
    showToast(t('sent', { count: recipientCount }));
    onSent();
  }

  return (
    <Form
      initialValues={createAnnouncementDraft(i18n, event)}
      validationSchema={createAnnouncementSchema(i18n)}
      onSubmit={submitValues}
    >
      <UnsavedChangesGuard />
      <AnnouncementFields event={event} />
    </Form>
  );
}

function AnnouncementFields({ event }: { event: Event }) {
  const { t, i18n } = useTranslation('announcements');
  const { value: audience, setValue: setAudience } = useFormField<AnnouncementAudience>('audience');
  const { data: preview, isLoading } = useNoticePreviewQuery(event.id, audience);
  const isOnline = useIsOnline();
  const count = preview && preview.memberCount + preview.textCount;
  const options = ANNOUNCEMENT_AUDIENCES.map((value) => ({
    value,
    label: t(`audiences.${value}`),
  }));

  return (
    <ScrollScreen
      header={<ScreenHeader title={getAnnouncementTitle(i18n, event)} backButton="close" />}
      footer={
        <>
          <ConnectionNeededBanner />
          <SubmitButton
            icon="paper-plane-outline"
            label={count ? t('sendTo', { count }) : t('send')}
            isDisabled={!isOnline || isLoading || count === 0}
          />
        </>
      }
    >
      <EventSummary event={event} />
      <FormTextField
        name="message"
        label={t('messageLabel')}
        placeholder={t('placeholder', { context: event.category })}
        hint={t('linkHint', { context: event.category })}
        characterLimit={MAX_ANNOUNCEMENT_LENGTH}
        multiline
      />
      <VStack gap="sm">
        <SectionTitle>{t('audienceTitle')}</SectionTitle>
        <ChipRow>
          <ChoiceChips options={options} value={audience} onChange={setAudience} />
        </ChipRow>
        <NoticePreview eventId={event.id} audience={audience} />
      </VStack>
      <AnnouncementHistory eventId={event.id} />
    </ScrollScreen>
  );
}
