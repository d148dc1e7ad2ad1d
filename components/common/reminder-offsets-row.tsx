import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { GroupRow } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { eventLimits } from '@/schema/event';
import {
  formatReminderOffset,
  listReminderOffsets,
  toggleReminderOffset,
} from '@/utils/reminder-offsets';

interface ReminderOffsetsRowProps extends PropsWithChildren {
  label: string;
  hasChevron?: boolean;
  offsetsMin: number[];
  /** Called once, when the sheet closes with a changed selection. */
  onChange: (offsetsMin: number[]) => void;
}

/** A `GroupRow` that edits reminder offsets in a sheet. `children` are further options in it. */
export function ReminderOffsetsRow({
  label,
  hasChevron,
  offsetsMin,
  onChange,
  children,
}: ReminderOffsetsRowProps) {
  const { t, i18n } = useTranslation(['eventForm', 'common']);
  const sheet = useDisclosure();
  const [draftOffsetsMin, setDraftOffsetsMin] = useState<number[] | null>(null);
  const selectedOffsetsMin = draftOffsetsMin ?? offsetsMin;
  const isAtLimit = selectedOffsetsMin.length >= eventLimits.reminderCount;
  const offsets = offsetsMin.map((offsetMin) => formatReminderOffset(i18n, offsetMin)).join(', ');

  function closeSheet() {
    if (draftOffsetsMin) onChange(draftOffsetsMin);
    setDraftOffsetsMin(null);
    sheet.close();
  }

  return (
    <GroupRow
      icon="alarm-outline"
      label={label}
      value={offsets && t('reminders.summary', { offsets })}
      placeholder={t('reminders.none')}
      hasChevron={hasChevron}
      onPress={sheet.open}
    >
      <Sheet isOpen={sheet.isOpen} onClose={closeSheet} title={label}>
        <Text color="textMuted">
          {t('reminders.instruction', { maxCount: eventLimits.reminderCount })}
        </Text>
        <ChipGroup>
          {listReminderOffsets(offsetsMin).map((offsetMin) => (
            <Chip
              key={offsetMin}
              label={formatReminderOffset(i18n, offsetMin)}
              isSelected={selectedOffsetsMin.includes(offsetMin)}
              isDisabled={isAtLimit && !selectedOffsetsMin.includes(offsetMin)}
              onPress={() =>
                setDraftOffsetsMin(toggleReminderOffset(selectedOffsetsMin, offsetMin))
              }
            />
          ))}
        </ChipGroup>
        {children}
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </Sheet>
    </GroupRow>
  );
}
