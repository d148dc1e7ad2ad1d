import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/config/theme';
import { useSystemBarInset } from '@/hooks/use-system-bar-inset';
import { createStyles } from '@/hooks/use-theme';

export interface ScreenProps {
  /** A `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** The main actions. They stay above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls by itself, such as a `List`. The content has no gutter. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.background}
    >
      <ScreenBackground>
        {header}
        <View style={[styles.content, !footer && { paddingBottom: bottomInset }]}>{children}</View>
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </ScreenBackground>
    </KeyboardAvoidingView>
  );
}

export function ScreenBackground({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.background, { paddingTop: insets.top }]}>{children}</View>;
}

export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const marginBottom = useBottomInset();
  return <View style={[styles.footer, { marginBottom }, style]} {...viewProps} />;
}

/** Applies the screen's horizontal margin to fixed content above a list. */
export function Gutter({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.gutter, style]} {...viewProps} />;
}

/** What the home bar needs beyond a footer's padding. In a tab, the tab bar already covers it. */
export function useBottomInset(): number {
  const systemBarInset = useSystemBarInset();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : systemBarInset;
}

const useStyles = createStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  gutter: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
}));
