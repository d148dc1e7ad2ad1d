import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenFooter } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOwnRsvpQuery, useSaveRsvpMutation } from '@/hooks/use-rsvp';
import { useToast } from '@/hooks/use-toast';
import { useRequireVerification } from '@/hooks/use-verification';
import type { Event, Rsvp, RsvpStatus } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';

import { ChoiceButtons } from './choice-buttons';
import { RsvpDetailsSheet } from './rsvp-details-sheet';
import { useRsvpDetailsFormatter, useRsvpStatusOptions } from './use-rsvp-labels';

/** The footer of Event detail for a viewer. One tap saves the answer. */
export function RsvpBar({ event }: { event: Event }) {
  const { t } = useTranslation('rsvp');
  const statusOptions = useRsvpStatusOptions(event.category);
  const { data: rsvp } = useOwnRsvpQuery(event.id);
  const saveRsvp = useSaveRsvpMutation(event.id);
  const requireVerification = useRequireVerification();
  const { showErrorToast } = useToast();
  const detailsSheet = useDisclosure();

  function handleSaved({ status, side }: Rsvp) {
    playSuccessHaptic();
    if (event.category === 'wedding' && status === 'yes' && !side) detailsSheet.open();
  }

  function saveStatus(status: RsvpStatus) {
    if (requireVerification()) {
      saveRsvp.mutate({ status }, { onSuccess: handleSaved, onError: showErrorToast });
    }
  }

  if (event.status === 'cancelled') return null;
  const savedStatus = rsvp?.status ?? event.rsvpStatus;

  return (
    <>
      <Divider />
      <ScreenFooter>
        {!savedStatus && !isPast(event.endAt) && (
          <Text variant="label" color="textMuted">
            {t('question', { context: event.category })}
          </Text>
        )}
        {rsvp && rsvp.status !== 'no' && <DetailsLine rsvp={rsvp} onEdit={detailsSheet.open} />}
        <ChoiceButtons
          size="large"
          options={statusOptions}
          value={saveRsvp.isPending ? saveRsvp.variables.status : savedStatus}
          onChange={saveStatus}
        />
      </ScreenFooter>
      {rsvp && (
        <RsvpDetailsSheet
          event={event}
          rsvp={rsvp}
          isOpen={detailsSheet.isOpen}
          onClose={detailsSheet.close}
        />
      )}
    </>
  );
}

function DetailsLine({ rsvp, onEdit }: { rsvp: Rsvp; onEdit: () => void }) {
  const { t } = useTranslation('rsvp');
  const details = useRsvpDetailsFormatter()(rsvp);

  return (
    <HStack gap="md" style={styles.detailsLine}>
      <Text variant="small" color="textMuted" numberOfLines={1} style={styles.details}>
        {details || t('comingAlone')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t(details ? 'changeDetails' : 'addGuests')}
        onPress={onEdit}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  detailsLine: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  details: { flex: 1 },
});
