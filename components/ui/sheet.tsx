import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '@/config/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useConfirmDiscard } from '@/hooks/use-confirm';
import { useSystemBarInset } from '@/hooks/use-system-bar-inset';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { type CloseRequest, IsInSheetContext, useSheetStack } from '@/providers/sheet-context';
import { ThemeContext } from '@/providers/theme-provider';

import { IconButton } from './icon-button';
import { SheetScrollView } from './sheet-scroll-view';
import { SheetStackLayer } from './sheet-stack';
import { HStack } from './stack';
import { Text } from './text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Replaces the close button beside the title. */
  titleAccessory?: ReactNode;
  /** Asks before closing, and disables closing by drag. */
  hasUnsavedChanges?: boolean;
  /**
   * Rendered through a portal, outside the screen's contexts. Keep the state of text inputs inside
   * `children`: a value from outside arrives one render late, which breaks Hangul composition.
   */
  children: ReactNode;
}

/**
 * Mounts a new modal for each opening, because `present()` has no effect on a modal that was
 * dismissed while closed. Unmounting plays the closing animation.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  titleAccessory,
  hasUnsavedChanges = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const systemBarInset = useSystemBarInset();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useCloseRequest(onClose, hasUnsavedChanges);
  const handleClose = useCallback(() => void requestClose(), [requestClose]);
  const sheetId = useId();
  const { topSheetId, pushSheet } = useSheetStack();

  useBackButton(handleClose);
  useEffect(() => pushSheet(sheetId, requestClose), [pushSheet, requestClose, sheetId]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without `dismiss`, a tap on the backdrop reopens a closing sheet that has no owner any more.
    return () => modal?.dismiss();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Index 0 is the open position, so only handleClose closes the sheet.
        pressBehavior={0}
        onPress={handleClose}
        accessible={false}
      />
    ),
    [handleClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleClose}
    >
      <SheetScrollView>
        <ThemeContext value={theme}>
          <IsInSheetContext value>
            <SheetStackLayer
              isCovered={topSheetId !== sheetId}
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={handleClose}
              style={[styles.content, { paddingBottom: systemBarInset + spacing.lg }]}
            >
              <HStack gap="sm">
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                {titleAccessory ?? (
                  <View style={styles.closeButton}>
                    <IconButton
                      variant="plain"
                      icon="close"
                      accessibilityLabel={t('actions.close')}
                      onPress={handleClose}
                    />
                  </View>
                )}
              </HStack>
              {children}
            </SheetStackLayer>
          </IsInSheetContext>
        </ThemeContext>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

// Screen readers stop at the library's own background and handle, and name them in English.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** Returns a stable function that closes the sheet. */
function useCloseRequest(onClose: () => void, hasUnsavedChanges: boolean): CloseRequest {
  const confirmDiscard = useConfirmDiscard();
  const closeRef = useRef<CloseRequest | null>(null);

  useEffect(() => {
    closeRef.current = async () => {
      if (hasUnsavedChanges && !(await confirmDiscard())) return false;
      onClose();
      return true;
    };
    // The modal calls onDismiss after it has unmounted, when the sheet may be open again.
    return () => {
      closeRef.current = null;
    };
  }, [confirmDiscard, hasUnsavedChanges, onClose]);

  return useCallback(async () => (await closeRef.current?.()) ?? true, []);
}

const useStyles = createStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: GUTTER },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
}));
