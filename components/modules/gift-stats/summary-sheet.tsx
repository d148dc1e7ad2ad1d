import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/error-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { type SummaryFormat, useShareGiftSummaryMutation } from '@/hooks/use-gift-files';
import { useGiftEntries } from '@/hooks/use-gifts';
import { selectSummaryGifts } from '@/utils/gifts/summary-document';
import { ignoreError } from '@/utils/ignore-error';

interface SummarySheetProps {
  year: number;
  isOpen: boolean;
  onClose: () => void;
}

export function SummarySheet({ year, ...sheetProps }: SummarySheetProps) {
  const { t } = useTranslation('gifts');
  return (
    <Sheet title={t('summary.title', { year })} {...sheetProps}>
      <SummaryOptions year={year} />
    </Sheet>
  );
}

function SummaryOptions({ year }: { year: number }) {
  const { t } = useTranslation('gifts');
  const entries = useGiftEntries();
  const [businessOnly, setBusinessOnly] = useState(false);
  const sharing = useShareGiftSummaryMutation({ year, businessOnly });
  const recordCount = useMemo(
    () => selectSummaryGifts(entries, { year, businessOnly }).length,
    [entries, year, businessOnly],
  );

  const getButtonProps = (format: SummaryFormat) => ({
    label: t(`summary.${format}`),
    isLoading: sharing.isPending && sharing.variables === format,
    isDisabled: recordCount === 0 || (sharing.isPending && sharing.variables !== format),
    // The failure appears below as `sharing.error`.
    onPress: () => sharing.mutateAsync(format).catch(ignoreError),
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="briefcase-outline"
          label={t('summary.businessOnly')}
          description={t('summary.businessOnlyDescription')}
          value={businessOnly}
          onChange={setBusinessOnly}
        />
        <GroupRow
          icon="list-outline"
          label={t('summary.included')}
          value={t('recordCount', { count: recordCount })}
        />
      </RowGroup>
      <Text variant="small" color="textMuted">
        {t('summary.disclaimer')}
      </Text>
      {sharing.data && <Banner message={t(`summary.errors.${sharing.data}`)} />}
      <ErrorBanner error={sharing.error} />
      <Button icon="grid-outline" {...getButtonProps('csv')} />
      <Button icon="print-outline" variant="outline" {...getButtonProps('pdf')} />
    </>
  );
}
