import { useTranslation } from 'react-i18next';

import { CoverPicker } from '@/components/common/cover-picker';
import { FormTextField, SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useIsUploadingImage } from '@/hooks/use-image-upload';
import { useUpdateCardMutation } from '@/hooks/use-invitations';
import {
  createInvitationCardSchema,
  hasSenderRelation,
  MAX_CARD_MESSAGE_LENGTH,
} from '@/schema/invitation-card';
import type { Event, InvitationCard } from '@/types/generated';

interface InvitationCardSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  event: Event;
  card: InvitationCard;
}

export function InvitationCardSheet({ event, card, isOpen, onClose }: InvitationCardSheetProps) {
  const { t, i18n } = useTranslation(['invitations', 'common']);
  const updateCard = useUpdateCardMutation(event.id);
  const isUploadingImage = useIsUploadingImage();
  const { category } = event;

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('card.title', { context: category })}
      initialValues={{
        imageUrl: card.imageUrl,
        message: card.message ?? '',
        senderRelation: card.senderRelation ?? '',
      }}
      validationSchema={createInvitationCardSchema(i18n)}
      onSubmit={(values) => updateCard.mutateAsync(values).then(onClose)}
    >
      <CoverPicker
        name="imageUrl"
        eventId={event.id}
        category={category}
        fallbackUrl={event.coverUrl}
      />
      <FormTextField
        name="message"
        label={t('card.message')}
        hint={t('card.messageHint')}
        characterLimit={MAX_CARD_MESSAGE_LENGTH}
        multiline
      />
      {hasSenderRelation(category) && (
        <FormTextField
          name="senderRelation"
          label={t(`relations.${category}.question`)}
          hint={t('card.relationHint')}
          autoCapitalize="none"
          returnKeyType="done"
        />
      )}
      <SubmitButton label={t('common:actions.save')} isDisabled={isUploadingImage} />
    </FormSheet>
  );
}
