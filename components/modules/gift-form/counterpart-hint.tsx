import { useFormikContext } from 'formik';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries } from '@/hooks/use-gifts';
import type { GiftFormValues } from '@/schema/gift-form';
import { type Counterpart, listCounterparts, matchCounterpart } from '@/utils/gifts/counterparts';
import { joinDetails } from '@/utils/text';

/** Completes the typed name from the ledger, and shows what that person gave before. */
export function CounterpartHint({ editedGiftId }: { editedGiftId?: string }) {
  const { values, setValues } = useFormikContext<GiftFormValues>();
  const entries = useGiftEntries();
  const counterpartName = useDeferredValue(values.counterpartName);
  const affiliation = useDeferredValue(values.affiliation);
  const counterparts = useMemo(
    () => listCounterparts(entries.filter(({ id }) => id !== editedGiftId)),
    [entries, editedGiftId],
  );
  const { match, suggestions } = useMemo(
    () => matchCounterpart(counterparts, { counterpartName, affiliation }),
    [counterparts, counterpartName, affiliation],
  );

  function selectCounterpart(selected: Counterpart) {
    return setValues({
      ...values,
      counterpartName: selected.counterpartName,
      affiliation: selected.affiliation ?? '',
    });
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.key}
              label={joinDetails(suggestion.counterpartName, suggestion.affiliation)}
              onPress={() => selectCounterpart(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      {match && <PreviousGiftBanner counterpart={match} />}
    </>
  );
}

/** Shows the last gift from the person or, if there is none, the last gift to them. */
function PreviousGiftBanner({ counterpart }: { counterpart: Counterpart }) {
  const { t } = useTranslation('gifts');
  const { formatMonthWithYear } = useDateFormatter();
  const { formatAmount, formatOccasion } = useGiftFormatter();
  const direction = counterpart.totals.received > 0 ? 'received' : 'given';
  const previousGifts = counterpart.entries.filter((entry) => entry.direction === direction);
  const [lastGift] = previousGifts;
  if (!lastGift) return null;

  const lastGiftText = t(`form.lastGift.${direction}`, {
    name: counterpart.counterpartName,
    amount: formatAmount(lastGift.amountKRW),
    month: formatMonthWithYear(lastGift.date),
    occasion: formatOccasion(lastGift),
  });
  const totalText = t('form.giftTotal', {
    giftCount: previousGifts.length,
    amount: formatAmount(counterpart.totals[direction]),
  });

  return (
    <Banner
      tone={direction === 'received' ? 'success' : 'primary'}
      icon="swap-horizontal"
      message={previousGifts.length > 1 ? `${lastGiftText} ${totalText}` : lastGiftText}
    />
  );
}
