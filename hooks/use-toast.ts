import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useErrorMessage } from './use-error-message';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

export interface ToastOptions {
  isError?: boolean;
  icon?: 'notifications';
  action?: { label: string; onPress: () => unknown };
}

function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: options.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showToast,
      showErrorToast: (error: unknown) => showToast(getErrorMessage(error), { isError: true }),
    }),
    [getErrorMessage],
  );
}
