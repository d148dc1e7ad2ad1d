import { createContext, type ReactNode } from 'react';

import type { Theme } from '@/config/theme';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Content between the message and the buttons. */
  details?: ReactNode;
  confirmLabel: string;
  /** A third choice. It runs `onPress` and resolves to false. */
  alternative?: { label: string; onPress: () => void };
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  theme: Theme;
  resolve: (isConfirmed: boolean) => void;
}

export const ConfirmContext = createContext<(request: ConfirmRequest) => void>(() => {
  throw new Error('useConfirm requires a SheetHost ancestor');
});
