import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GroupRow, type GroupRowProps } from '@/components/ui/row-group';
import { useDateFormatter, useViewerTimeZone } from '@/hooks/use-date-formatter';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/providers/services-provider';

// One day inside the years that the server accepts, so that the bounds hold in every zone.
const MIN_DATE = new Date('1900-01-02T00:00:00Z');
const MAX_DATE = new Date('2100-12-30T00:00:00Z');

interface DatePickerRowProps extends Pick<
  GroupRowProps,
  'label' | 'icon' | 'description' | 'error' | 'placeholder'
> {
  mode: 'date' | 'datetime';
  /** Null shows `placeholder`. */
  value: Date | null;
  /** The value that opening the picker selects while `value` is null. Defaults to now. */
  defaultValue?: Date;
  /** The zone whose wall time is shown and edited. Defaults to the viewer's. */
  timeZone?: string;
  onChange: (value: Date) => void;
}

/** A `GroupRow` that opens the platform's date picker. */
export function DatePickerRow({
  mode,
  value,
  defaultValue,
  timeZone,
  onChange,
  ...rowProps
}: DatePickerRowProps) {
  const { i18n } = useTranslation();
  const { DatePicker } = useServices().gateways;
  const { colors, colorScheme } = useTheme();
  const viewerTimeZone = useViewerTimeZone();
  const { formatDate, formatDateTime } = useDateFormatter(timeZone);
  const picker = useDisclosure();

  function togglePicker() {
    Keyboard.dismiss();
    if (value) {
      picker.toggle();
    } else {
      onChange(defaultValue ?? new Date());
      picker.open();
    }
  }

  return (
    <GroupRow
      value={value && (mode === 'date' ? formatDate(value) : formatDateTime(value))}
      onPress={togglePicker}
      {...rowProps}
    >
      {picker.isOpen && value && (
        <DatePicker
          mode={mode}
          value={value}
          timeZone={timeZone ?? viewerTimeZone}
          minimumDate={MIN_DATE}
          maximumDate={MAX_DATE}
          locale={i18n.language}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          accessibilityLabel={rowProps.label}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </GroupRow>
  );
}
