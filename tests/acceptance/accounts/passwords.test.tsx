import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { renderSettings } from '@/tests/support/settings';
import { setUpTestServer } from '@/tests/support/test-server';
import {
  createUser,
  createVerifiedUser,
  TEST_PASSWORD,
  type TestUser,
} from '@/tests/support/users';
import { createRecoveryCode, recoverAccount, signIn, startPasswordReset } from '@/types/generated';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();

async function getSignInStatus({ client, user }: TestUser, password: string) {
  return (await signIn({ client, body: { username: user.username, password } })).status;
}

async function openPasswordReset() {
  await renderApp(server);
  await pressButton('Sign in');
  await pressButton('Forgot password?');
}

describe('changing the password', () => {
  async function submitPasswordChange(user: TestUser, currentPassword: string) {
    await renderSettings(server, { user });
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  it('saves the new password', async () => {
    const user = await createUser(server);

    await submitPasswordChange(user, TEST_PASSWORD);

    expect(await screen.findByText('Your password has been changed')).toBeOnTheScreen();
    expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
  });

  it('shows an error for a wrong current password', async () => {
    await submitPasswordChange(await createUser(server), 'wrong password');

    expect(await screen.findByText('The password is incorrect.')).toBeOnTheScreen();
  });
});

describe('resetting the password by text', () => {
  async function requestCode(username: string, phoneE164: string) {
    await openPasswordReset();
    await fillField('Username', username);
    await fillField('Phone number', phoneE164.replace('+82', '0'));
    await pressButton('Send code');
  }

  async function resetPassword(username: string, phoneE164: string) {
    await requestCode(username, phoneE164);
    await fillField('New password', NEW_PASSWORD);
    await fillField('Verification code', await server.readVerificationCode(phoneE164));
    await pressButton('Reset password');
  }

  it('sets the new password and signs in', async () => {
    const user = await createVerifiedUser(server);

    await resetPassword(user.user.username, user.phoneE164);

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
  });

  it('names the username as a possible cause of a refusal', async () => {
    const user = await createVerifiedUser(server);

    await resetPassword('mistyped', user.phoneE164);

    expect(
      await screen.findByText('The code or the username “mistyped” is incorrect.'),
    ).toBeOnTheScreen();
  });

  it('says when to try again after too many codes', async () => {
    const { client, phoneE164, user } = await createVerifiedUser(server);
    await startPasswordReset({ client, body: { phoneE164 } });
    await startPasswordReset({ client, body: { phoneE164 } });

    await requestCode(user.username, phoneE164);

    expect(await screen.findByText(/Try again in \d+ minutes/)).toBeOnTheScreen();
  });
});

describe('the recovery code', () => {
  it('is created and copied in Settings', async () => {
    const user = await createUser(server);
    const { close, device } = await renderSettings(server, { user });

    await pressButton(/Recovery code/);
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Create code');
    await pressButton('Copy');
    await close();

    const body = { recoveryCode: device.log.copiedTexts[0]!, newPassword: NEW_PASSWORD };
    expect((await recoverAccount({ client: user.client, body })).data.user.id).toBe(user.user.id);
  });

  it('signs in and shows the forgotten username', async () => {
    const { client, user } = await createUser(server);
    const { data } = await createRecoveryCode({ client, body: { password: TEST_PASSWORD } });
    await openPasswordReset();

    await pressButton('Use a recovery code');
    await fillField('Recovery code', data.recoveryCode.toLowerCase().replaceAll('-', ' '));
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Reset password');

    expect(
      await screen.findByText(`Signed in as ${user.username}.`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
