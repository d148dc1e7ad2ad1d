import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { SheetStackContext } from '@/providers/sheet-context';

/** Renders the open sheets above `children`, in the order in which they opened. */
export function SheetStack({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const topSheetId = sheetIds.at(-1);

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const stack = useMemo(() => ({ topSheetId, pushSheet }), [topSheetId, pushSheet]);

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <SheetStackLayer isCovered={topSheetId !== undefined} style={styles.screens}>
          {children}
        </SheetStackLayer>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Hides what a sheet covers from TalkBack, which has no `accessibilityViewIsModal`. */
export function SheetStackLayer({ isCovered, ...viewProps }: ViewProps & { isCovered: boolean }) {
  const isHidden = isCovered && Platform.OS === 'android';

  return (
    <View
      // A flattened view would move its children to another native parent when it is hidden.
      collapsable={false}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
