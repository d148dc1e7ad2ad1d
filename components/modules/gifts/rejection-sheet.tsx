import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftsState } from '@/hooks/use-gifts';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { Gift, LedgerEntry } from '@/types/gifts';
import { joinDetails } from '@/utils/text';

import { SignedAmount } from './gift-amounts';

interface RejectionSheetProps {
  entry: LedgerEntry;
  onEdit: (entry: LedgerEntry) => void;
  onClose: () => void;
}

/** Explains why the server rejected a change, and lets the user keep, fix or discard it. */
export function RejectionSheet({ entry, onEdit, onClose }: RejectionSheetProps) {
  const { t } = useTranslation('gifts');
  const { gifts } = useServices();
  const { showErrorToast } = useToast();
  const serverRecord = useGiftsState(({ ledger }) =>
    ledger?.records.find(({ id }) => id === entry.id),
  );
  if (!entry.rejection) return null;

  const { reason, field } = entry.rejection;
  const fieldLabels: Record<string, string> = t('fields', { returnObjects: true });
  const keepChange = () => gifts.keepRejectedChange(entry.id).then(onClose, showErrorToast);
  const discardChange = () => gifts.discardRejectedChange(entry.id).then(onClose, showErrorToast);

  return (
    <Sheet isOpen onClose={onClose} title={t('rejection.title')}>
      <Text color="textMuted">{t(`rejection.reasons.${reason}`)}</Text>
      {!!field && (
        <Banner
          tone="danger"
          message={t('rejection.checkField', { field: fieldLabels[field] ?? field })}
        />
      )}
      <VersionCard label={t('rejection.thisDevice')} gift={entry} />
      {reason === 'conflict' && serverRecord && (
        <VersionCard label={t('rejection.otherDevice')} gift={serverRecord} />
      )}
      <Button
        label={t(`rejection.keep.${reason}`)}
        onPress={reason === 'invalid' ? () => onEdit(entry) : keepChange}
      />
      <Button variant="outline" label={t(`rejection.discard.${reason}`)} onPress={discardChange} />
    </Sheet>
  );
}

function VersionCard({ label, gift }: { label: string; gift: Gift }) {
  const { t } = useTranslation('gifts');
  const { formatDateWithYear } = useDateFormatter();
  const { envelopeNumber, mealTicketCount } = gift;
  const details = joinDetails(
    t(`categories.${gift.category}`),
    gift.eventTitle,
    formatDateWithYear(gift.date),
    t(`methods.${gift.method}`),
    gift.isBusinessExpense && t('fields.isBusinessExpense'),
    !!envelopeNumber && t('reception.envelopeTitle', { envelopeNumber }),
    !!mealTicketCount && t('reception.mealTickets', { count: mealTicketCount }),
    gift.note,
  );

  return (
    <Card variant="filled">
      <ListRow
        isCompact
        overline={label}
        title={joinDetails(gift.counterpartName, gift.affiliation)}
        subtitle={details}
        trailing={<SignedAmount direction={gift.direction} amountKRW={gift.amountKRW} />}
      />
    </Card>
  );
}
