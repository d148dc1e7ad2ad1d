import { screen } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';

import { fillField, pressButton } from './interactions';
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

export function findHome() {
  return screen.findByRole('tab', { name: 'From contacts' });
}

export function findWelcome() {
  return screen.findByText(/Share the day/);
}
