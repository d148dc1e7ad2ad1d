import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import type { WeddingSide } from '@/types/generated';
import { WeddingSideSchema } from '@/types/generated/schemas.gen';

interface SideGroupsProps<Entry> {
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactNode;
}

/** Lists the entries without a side, then those of each wedding side under its name. */
export function SideGroups<Entry extends { side?: WeddingSide | null }>({
  entries,
  renderEntry,
}: SideGroupsProps<Entry>) {
  const { t } = useTranslation('occasions');
  const groups = [null, ...WeddingSideSchema.enum]
    .map((side) => ({ side, members: entries.filter((entry) => (entry.side ?? null) === side) }))
    .filter(({ members }) => members.length > 0);

  return groups.map(({ side, members }, groupIndex) => (
    <Fragment key={groupIndex}>
      {groupIndex > 0 && <Divider />}
      {side && (
        <Text role="heading" variant="label" color="primary">
          {t(`sides.${side}`)}
        </Text>
      )}
      {members.map((entry, index) => (
        <Fragment key={index}>{renderEntry(entry)}</Fragment>
      ))}
    </Fragment>
  ));
}
