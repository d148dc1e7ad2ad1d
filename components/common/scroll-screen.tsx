import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {
  ScreenBackground,
  ScreenFooter,
  useBottomInset,
  type ScreenProps,
} from '@/components/common/screen';
import { GUTTER, spacing } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { ScrollToViewContext } from '@/providers/form-scroll-context';

/** Leaves room for the field and the label above an error message. */
const ERROR_SCROLL_MARGIN = 160;

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => unknown;
}

/** A screen that scrolls its content and keeps the focused field above the keyboard. */
export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - ERROR_SCROLL_MARGIN) }),
      );
    }
  }, []);

  return (
    <ScreenBackground>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.container, !footer && { paddingBottom: bottomInset }]}
      >
        <View ref={contentRef} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
