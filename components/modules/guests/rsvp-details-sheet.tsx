import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useSaveRsvpMutation } from '@/hooks/use-rsvp';
import { type RsvpFormValues, toRsvpFormValues } from '@/schema/rsvp';
import type { Event, Rsvp } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';

import { RsvpDetailFields } from './rsvp-detail-fields';

interface RsvpDetailsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  event: Event;
  rsvp: Rsvp;
}

export function RsvpDetailsSheet({ event, rsvp, isOpen, onClose }: RsvpDetailsSheetProps) {
  const { t } = useTranslation(['rsvp', 'common']);
  const saveRsvp = useSaveRsvpMutation(event.id);

  async function saveDetails(values: RsvpFormValues) {
    await saveRsvp.mutateAsync(values);
    playSuccessHaptic();
    onClose();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('detailsTitle')}
      initialValues={toRsvpFormValues(rsvp)}
      onSubmit={saveDetails}
    >
      <RsvpDetailFields category={event.category} />
      <SubmitButton label={t('common:actions.save')} />
    </FormSheet>
  );
}
