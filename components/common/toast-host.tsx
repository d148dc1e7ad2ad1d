import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { GUTTER, radius, shadows, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { ToastOptions } from '@/hooks/use-toast';

/** Clears the tab bar's center button and a footer's button. */
const BOTTOM_OFFSET = 88;

const toastConfig: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastMessage {...params} />,
};

/** Shows the messages of `useToast`. */
export function ToastHost() {
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={BOTTOM_OFFSET}
      // The library avoids the keyboard only on iOS, so ToastMessage does it for both platforms.
      avoidKeyboard={false}
    />
  );
}

function ToastMessage({ text1, props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { isError, icon = 'checkmark-circle', action } = props;

  if (!isVisible) return null;
  return (
    <View style={[styles.toast, { marginBottom: Math.max(insets.bottom, keyboardHeight) }]}>
      <Icon name={isError ? 'alert-circle' : icon} size={20} color="background" />
      <Text variant="control" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Pressable
          onPress={() => {
            hide();
            return action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="control" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: GUTTER,
    borderRadius: radius.cover,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { minHeight: sizes.tapTarget, justifyContent: 'center', paddingLeft: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
