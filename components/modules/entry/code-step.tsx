import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput, type CodeInputHandle } from '@/components/common/code-input';
import { CodeIntro } from '@/components/common/code-intro';
import { ResendCodeButton } from '@/components/common/resend-code-button';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';
import { useBackButton } from '@/hooks/use-back-button';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useToast } from '@/hooks/use-toast';
import {
  useConfirmVerificationMutation,
  useStartVerificationMutation,
} from '@/hooks/use-verification';
import { hasErrorCode } from '@/services/api-error';
import type { ConfirmVerificationRequest } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatPhoneNumber } from '@/utils/phone-number';

import { NumberTransferSheet } from './number-transfer-sheet';
import { type VerificationFlow, VerificationLayout } from './verification-layout';

interface CodeStepProps {
  flow: VerificationFlow;
  phoneE164: string;
  onChangeNumber: () => void;
}

export function CodeStep({ flow, phoneE164, onChangeNumber }: CodeStepProps) {
  const { t } = useTranslation('entry');
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const startVerification = useStartVerificationMutation();
  const { mutate: confirmVerification, error, isPending, reset } = useConfirmVerificationMutation();
  const inputRef = useRef<CodeInputHandle>(null);
  const [code, setCode] = useState('');
  const phoneNumber = formatPhoneNumber(phoneE164, usePhoneRegion());
  const isNumberInUse = hasErrorCode(error, 'phone_number_in_use');
  useBackButton(onChangeNumber);

  function submitCode(request: ConfirmVerificationRequest) {
    if (isPending) return;
    confirmVerification(request, {
      onSuccess() {
        playSuccessHaptic();
        showToast(t('verify.verified'));
        flow.onFinish();
      },
      onError(confirmationError) {
        if (hasErrorCode(confirmationError, 'wrong_code')) inputRef.current?.setValue('');
      },
    });
  }

  async function resendCode() {
    await startVerification.mutateAsync(phoneE164);
    reset();
    inputRef.current?.setValue('');
  }

  return (
    <VerificationLayout
      flow={flow}
      step={2}
      onBack={onChangeNumber}
      footer={
        <Button
          label={t('verify.confirm')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isPending}
          onPress={() => submitCode({ code })}
        />
      }
    >
      <CodeIntro title={t('verify.codeTitle')} phoneNumber={phoneNumber} />
      <CodeInput
        ref={inputRef}
        label={t('verify.code')}
        error={error && !isNumberInUse ? getErrorMessage(error) : undefined}
        onChange={setCode}
        onFilled={(filledCode) => submitCode({ code: filledCode })}
      />
      <HStack justify="space-between" wrap>
        <ResendCodeButton onResend={resendCode} />
        <Button
          variant="text"
          size="small"
          label={t('verify.changeNumber')}
          onPress={onChangeNumber}
        />
      </HStack>
      <NumberTransferSheet
        isOpen={isNumberInUse}
        phoneNumber={phoneNumber}
        onClose={reset}
        onTransfer={() => submitCode({ code, allowPhoneNumberTransfer: true })}
      />
    </VerificationLayout>
  );
}
