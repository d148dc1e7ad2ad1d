import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountWithSyncState } from '@/components/modules/gifts/gift-amounts';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/config/theme';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { createStyles } from '@/hooks/use-theme';
import type { Envelope } from '@/utils/gifts/reception';
import { joinDetails } from '@/utils/text';

export function EnvelopeRow({
  envelope,
  onPress,
}: {
  envelope: Envelope;
  onPress: (envelope: Envelope) => void;
}) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const { formatAmount } = useGiftFormatter();
  const { affiliation, mealTicketCount } = envelope;

  return (
    <ListRow
      title={envelope.counterpartName}
      subtitle={joinDetails(
        affiliation,
        !!mealTicketCount && t('reception.mealTickets', { count: mealTicketCount }),
      )}
      numberOfLines={2}
      leading={
        <View style={styles.numberTile}>
          <Text variant="control" color="textMuted">
            {envelope.envelopeNumber}
          </Text>
        </View>
      }
      trailing={
        <AmountWithSyncState entry={envelope}>
          <Text variant="strong">{formatAmount(envelope.amountKRW)}</Text>
        </AmountWithSyncState>
      }
      onPress={() => onPress(envelope)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  numberTile: {
    minWidth: sizes.tapTarget,
    minHeight: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
