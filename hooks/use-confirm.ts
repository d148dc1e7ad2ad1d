import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmContext, type ConfirmOptions } from '@/providers/confirm-context';

import { useTheme } from './use-theme';

/** Returns a function that asks in a sheet. Dismissing the sheet resolves to false. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showRequest = use(ConfirmContext);
  const theme = useTheme();
  return useCallback(
    (options) => new Promise((resolve) => showRequest({ ...options, theme, resolve })),
    [showRequest, theme],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
