import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/common/list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { StatTile, StatTileRow } from '@/components/common/stat-tile';
import { useGiftEditor } from '@/components/modules/gifts/use-gift-editor';
import { EnvelopeForm } from '@/components/modules/reception/envelope-form';
import { EnvelopeRow } from '@/components/modules/reception/envelope-row';
import { RemoveListButton } from '@/components/modules/reception/remove-list-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useShareReceptionCsv } from '@/hooks/use-gift-files';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries } from '@/hooks/use-gifts';
import { useToast } from '@/hooks/use-toast';
import { ThemeScope } from '@/providers/theme-provider';
import type { RootScreenProps } from '@/types/navigation';
import { countMealTickets, listEnvelopes } from '@/utils/gifts/reception';
import { sumByDirection } from '@/utils/gifts/statistics';

export function ReceptionScreen({ route: { params: desk } }: RootScreenProps<'Reception'>) {
  const { t } = useTranslation('gifts');
  const { formatAmount } = useGiftFormatter();
  const { showErrorToast } = useToast();
  const shareCsv = useShareReceptionCsv();
  const entries = useGiftEntries();
  const editor = useGiftEditor();
  const envelopes = useMemo(() => listEnvelopes(entries, desk), [entries, desk]);
  const ticketCount = countMealTickets(envelopes);

  return (
    <ThemeScope isFuneral={desk.category === 'funeral'}>
      <Screen
        header={
          <ScreenHeader title={t('reception.title', { context: desk.category })}>
            {envelopes.length > 0 && (
              <IconButton
                icon="share-outline"
                accessibilityLabel={t('reception.export')}
                onPress={() => shareCsv(desk.date, envelopes).catch(showErrorToast)}
              />
            )}
          </ScreenHeader>
        }
      >
        <List
          items={envelopes}
          hasDividers
          getKey={({ id }) => id}
          getSectionTitle={() =>
            ticketCount > 0 ? t('reception.ticketTotal', { ticketCount }) : null
          }
          renderItem={(envelope) => <EnvelopeRow envelope={envelope} onPress={editor.openEntry} />}
          header={
            <>
              <StatTileRow>
                <StatTile
                  variant="amount"
                  label={t('reception.envelopes')}
                  value={t('reception.envelopeCount', { envelopeCount: envelopes.length })}
                />
                <StatTile
                  variant="amount"
                  flex={2}
                  color="primary"
                  label={t('total')}
                  value={formatAmount(sumByDirection(envelopes).received)}
                />
              </StatTileRow>
              <EnvelopeForm desk={desk} envelopes={envelopes} />
            </>
          }
          footer={envelopes.length > 0 && <RemoveListButton envelopes={envelopes} />}
          emptyState={
            <Text variant="small" color="textMuted" align="center">
              {t('reception.empty')}
            </Text>
          }
        />
        {editor.sheet}
      </Screen>
    </ThemeScope>
  );
}
