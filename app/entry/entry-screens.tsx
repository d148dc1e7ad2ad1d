import { RootStack, slideUpOptions } from '@/app/root-stack';

import { CreateAccountScreen } from './create-account-screen';
import { SignInScreen } from './sign-in-screen';
import { InitialVerificationScreen, VerifyPhoneScreen } from './verification-screens';
import { WelcomeScreen } from './welcome-screen';

export const signedOutScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Welcome"
      component={WelcomeScreen}
      options={{ animationTypeForReplace: 'pop' }}
    />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
  </RootStack.Group>
);

export const initialVerificationScreen = (
  <RootStack.Screen name="InitialVerification" component={InitialVerificationScreen} />
);

export const verifyPhoneScreen = (
  <RootStack.Screen name="VerifyPhone" component={VerifyPhoneScreen} options={slideUpOptions} />
);
