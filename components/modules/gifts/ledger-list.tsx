import { List, type ListProps } from '@/components/common/list';
import { useServices } from '@/providers/services-provider';
import type { LedgerEntry } from '@/types/gifts';
import type { Counterpart } from '@/utils/gifts/counterparts';

import { CounterpartRow } from './counterpart-row';
import { GiftRow } from './gift-row';

type LedgerItem = LedgerEntry | Counterpart;

interface LedgerListProps extends Pick<
  ListProps<LedgerItem>,
  'items' | 'getSectionTitle' | 'header' | 'emptyState'
> {
  isNameHidden?: boolean;
  onOpenEntry: (entry: LedgerEntry) => void;
}

/** A list of records, people or both. */
export function LedgerList({ isNameHidden, onOpenEntry, ...listProps }: LedgerListProps) {
  const { gifts } = useServices();
  return (
    <List
      {...listProps}
      hasDividers
      getKey={(item) => (isCounterpart(item) ? item.key : item.id)}
      getItemType={(item) => (isCounterpart(item) ? 'counterpart' : 'entry')}
      renderItem={(item) =>
        isCounterpart(item) ? (
          <CounterpartRow counterpart={item} />
        ) : (
          <GiftRow entry={item} isNameHidden={isNameHidden} onPress={onOpenEntry} />
        )
      }
      onRefresh={gifts.sync}
    />
  );
}

export function isCounterpart(item: LedgerItem): item is Counterpart {
  return 'totals' in item;
}
