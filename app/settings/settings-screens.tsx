import { RootStack } from '@/app/root-stack';

import { ChangePasswordScreen } from './change-password-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { RecoveryCodeScreen } from './recovery-code-screen';

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
