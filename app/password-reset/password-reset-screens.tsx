import { RootStack } from '@/app/root-stack';

import { ForgotPasswordScreen } from './forgot-password-screen';
import { RecoverAccountScreen } from './recover-account-screen';
import { ResetPasswordScreen } from './reset-password-screen';

export const passwordResetScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <RootStack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
  </RootStack.Group>
);
