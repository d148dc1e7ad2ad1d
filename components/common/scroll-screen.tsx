import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { GUTTER, spacing } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useScrollToView } from '@/hooks/use-scroll-to-view';
import { ScrollToViewContext } from '@/providers/form-scroll-context';

import { ScreenBackground, ScreenFooter, type ScreenProps, useBottomInset } from './screen';

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => unknown;
}

/** A screen that scrolls its content and keeps the focused field above the keyboard. */
export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const { scrollRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);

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
