import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/use-countdown';
import { useToast } from '@/hooks/use-toast';

const RESEND_DELAY_SECONDS = 45;

/** A countdown that becomes a button. Mount it when the first code has been sent. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation(['entry', 'common']);
  const { showErrorToast, showToast } = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: () => onResend(),
    onError: (error) => showErrorToast(error),
    onSuccess() {
      countdown.restart();
      showToast(t('verify.resent'));
    },
  });

  return countdown.remainingSeconds > 0 ? (
    <Text variant="small" color="textMuted">
      {t('verify.resendIn', { time: countdown.remainingTime })}
    </Text>
  ) : (
    <Button
      variant="text"
      size="small"
      label={t(resend.isError ? 'common:actions.retry' : 'verify.resend')}
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
