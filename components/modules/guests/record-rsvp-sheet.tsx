import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField, SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useConfirm } from '@/hooks/use-confirm';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useRecordRsvpMutation, useRemoveRsvpMutation } from '@/hooks/use-insights';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import { createGuestNameRule } from '@/schema/guestbook';
import { type RsvpFormValues, toRsvpFormValues } from '@/schema/rsvp';
import type { Event } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatPhoneNumber } from '@/utils/phone-number';

import { ChoiceButtons } from './choice-buttons';
import { RsvpDetailFields } from './rsvp-detail-fields';
import type { NamedAttendee } from './use-named-attendees';
import { useRsvpStatusOptions } from './use-rsvp-labels';

interface RecordRsvpSheetProps {
  event: Event;
  /** Without it, the sheet adds a person who is on no list. */
  attendee?: NamedAttendee;
  onClose: () => void;
}

/** Lets the host enter an answer that they heard. It is open while it is mounted. */
export function RecordRsvpSheet({ event, attendee, onClose }: RecordRsvpSheetProps) {
  const { t, i18n } = useTranslation(['insights', 'common']);
  const statusOptions = useRsvpStatusOptions(event.category);
  const recordRsvp = useRecordRsvpMutation(event.id);
  // A fixed ID keeps a repeated submission from adding the person twice.
  const [newGuestId] = useState(useServices().gateways.crypto.createUuid);

  async function saveAnswer({ name, ...answer }: RsvpFormValues & { name: string }) {
    const guest = attendee
      ? { guestId: attendee.guestId, phoneHash: attendee.phoneHash }
      : { guestId: newGuestId, name };
    await recordRsvp.mutateAsync({ ...guest, answer });
    playSuccessHaptic();
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={attendee?.name ?? t('record.title')}
      initialValues={{ name: '', ...toRsvpFormValues(attendee) }}
      validationSchema={attendee ? undefined : object({ name: createGuestNameRule(i18n) })}
      onSubmit={saveAnswer}
    >
      {({ values, setFieldValue }) => (
        <>
          <Text color="textMuted">{t('record.message', { context: event.category })}</Text>
          {!attendee && <FormTextField name="name" label={t('record.name')} returnKeyType="done" />}
          {!!attendee?.phoneE164 && <CallRow phoneE164={attendee.phoneE164} />}
          <ChoiceButtons
            options={statusOptions}
            value={values.status}
            onChange={(status) => setFieldValue('status', status)}
          />
          {values.status !== 'no' && <RsvpDetailFields category={event.category} />}
          <SubmitButton label={t('common:actions.save')} />
          {!!attendee?.guestId && (
            <RemoveRsvpButton eventId={event.id} guestId={attendee.guestId} onRemoved={onClose} />
          )}
        </>
      )}
    </FormSheet>
  );
}

function CallRow({ phoneE164 }: { phoneE164: string }) {
  const { t } = useTranslation('insights');
  const region = usePhoneRegion();
  const openUrl = useOpenUrl();

  return (
    <RowGroup>
      <GroupRow
        icon="call-outline"
        label={t('record.call')}
        value={formatPhoneNumber(phoneE164, region)}
        onPress={() => openUrl(`tel:${phoneE164}`)}
      />
    </RowGroup>
  );
}

interface RemoveRsvpButtonProps {
  eventId: string;
  guestId: string;
  onRemoved: () => void;
}

function RemoveRsvpButton({ eventId, guestId, onRemoved }: RemoveRsvpButtonProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'remove' });
  const confirm = useConfirm();
  const { showErrorToast } = useToast();
  const removeRsvp = useRemoveRsvpMutation(eventId);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeRsvp.mutateAsync(guestId).then(onRemoved, showErrorToast);
  }

  return <Button variant="dangerText" size="medium" label={t('label')} onPress={confirmRemoval} />;
}
