import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { expandShorthandAmount } from '@/utils/gifts/reception';

/**
 * The returned function asks whether a small `typedKRW` is in units of 10,000. It resolves to the
 * amount to save, or to null when the user cancels.
 */
export function useConfirmAmount(): (typedKRW: number) => Promise<number | null> {
  const { t } = useTranslation('gifts', { keyPrefix: 'reception' });
  const { formatAmount } = useGiftFormatter();
  const confirm = useConfirm();

  return async (typedKRW) => {
    const expandedKRW = expandShorthandAmount(typedKRW);
    if (expandedKRW === null) return typedKRW;

    let alternativeKRW: number | null = null;
    const isExpanded = await confirm({
      title: t('amountQuestion', { amount: formatAmount(expandedKRW) }),
      confirmLabel: t('saveAmount', { amount: formatAmount(expandedKRW) }),
      alternative: {
        label: t('saveAmount', { amount: formatAmount(typedKRW) }),
        onPress() {
          alternativeKRW = typedKRW;
        },
      },
    });
    return isExpanded ? expandedKRW : alternativeKRW;
  };
}
