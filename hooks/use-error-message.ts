import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api-error';

import { useDateFormatter } from './use-date-formatter';

/** Returns a function that translates any thrown value into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const { formatDuration } = useDateFormatter();

  return useCallback(
    (error) => {
      const fallbackMessage = t('codes.unexpected_response');
      if (!(error instanceof ApiError)) return fallbackMessage;
      // A newer server can send a code that this version of the app does not know.
      const message = t(`codes.${error.code}`, { defaultValue: fallbackMessage });
      return error.retryAfterSeconds
        ? t('retryAfter', { message, delay: formatDuration(error.retryAfterSeconds) })
        : message;
    },
    [t, formatDuration],
  );
}
