import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { type CloseRequest, SheetStackContext } from '@/providers/sheet-context';

/** Renders the open sheets above `children`, in the order in which they opened. */
export function SheetStack({ children }: PropsWithChildren) {
  const closeRequestsRef = useRef(new Map<string, CloseRequest>());
  const [topSheetId, setTopSheetId] = useState<string>();

  const pushSheet = useCallback((sheetId: string, requestClose: CloseRequest) => {
    const closeRequests = closeRequestsRef.current;
    closeRequests.set(sheetId, requestClose);
    setTopSheetId(sheetId);
    return () => {
      closeRequests.delete(sheetId);
      setTopSheetId([...closeRequests.keys()].at(-1));
    };
  }, []);
  const closeSheets = useCallback(async () => {
    for (const requestClose of [...closeRequestsRef.current.values()].reverse()) {
      if (!(await requestClose())) return false;
    }
    return true;
  }, []);
  const stack = useMemo(
    () => ({ topSheetId, pushSheet, closeSheets }),
    [topSheetId, pushSheet, closeSheets],
  );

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
