import { screen } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';
import type { DeviceContact } from '@/types/gateways';

import { fillField, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './render-app';
import { TEST_PASSWORD } from './users';

/** Starts on the Welcome screen. */
export async function submitSignIn(username: string, password = TEST_PASSWORD): Promise<void> {
  await pressButton('Sign in');
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts on the Welcome screen. */
export async function submitSignUp(username: string, password = TEST_PASSWORD): Promise<void> {
  await pressButton('Create account');
  await fillField('Name', username);
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Create account');
}

export async function requestCode(phoneNumber: string): Promise<void> {
  await fillField('Phone number', phoneNumber);
  await pressButton('Send code');
}

export async function enterTextedCode(server: DevApi, phoneE164: string): Promise<void> {
  await screen.findByText('Enter the code');
  await fillField('Verification code', await server.readVerificationCode(phoneE164));
}

/** Completes the Verify phone screen. */
export async function verifyPhoneNumber(server: DevApi, phoneE164: string): Promise<void> {
  await requestCode(phoneE164);
  await enterTextedCode(server, phoneE164);
}

/** Goes from a fresh install to Home through the screens. */
export async function completeOnboarding(
  server: DevApi,
  username: string,
  phoneE164: string,
  contacts: DeviceContact[],
): Promise<RenderedApp> {
  const app = await renderApp(server, {
    deviceState: { contacts, contactsPermission: 'undetermined' },
  });
  await submitSignUp(username);
  await verifyPhoneNumber(server, phoneE164);
  await pressButton('Continue');
  await findHome();
  return app;
}

export function findHome() {
  return screen.findByRole('tab', { name: 'From contacts' });
}

export function findWelcome() {
  return screen.findByText(/Share the day/);
}
