import { useState } from 'react';

import { PhoneVerification } from '@/components/modules/entry/phone-verification';
import { useCurrentUser } from '@/hooks/use-session';
import { useServices } from '@/providers/services-provider';
import type { RootScreenProps } from '@/types/navigation';

export function InitialVerificationScreen() {
  const { session } = useServices();
  return <PhoneVerification purpose="initial" onFinish={session.finishVerification} />;
}

export function VerifyPhoneScreen({ navigation }: RootScreenProps<'VerifyPhone'>) {
  const [wasVerified] = useState(useCurrentUser().verified);
  return (
    <PhoneVerification
      purpose={wasVerified ? 'change' : 'prompt'}
      onFinish={() => navigation.goBack()}
    />
  );
}
