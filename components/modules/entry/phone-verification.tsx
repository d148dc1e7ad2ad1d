import { useState } from 'react';

import { CodeStep } from './code-step';
import { PhoneNumberStep } from './phone-number-step';
import type { VerificationFlow } from './verification-layout';

export function PhoneVerification(flow: VerificationFlow) {
  const [phoneE164, setPhoneE164] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(textedPhoneE164: string) {
    setPhoneE164(textedPhoneE164);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep flow={flow} phoneE164={phoneE164} onChangeNumber={() => setIsCodeSent(false)} />
  ) : (
    <PhoneNumberStep flow={flow} initialPhoneE164={phoneE164} onCodeSent={showCodeStep} />
  );
}
