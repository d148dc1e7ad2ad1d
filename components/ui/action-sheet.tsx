import type { IconName } from './icon';
import type { LabeledAction } from './pressable';
import { GroupRow, RowGroup } from './row-group';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

/** A menu that closes before it runs the selected action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <GroupRow
            key={rowProps.label}
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
