import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, TEST_PASSWORD } from '@/tests/support/users';

const server = setUpTestServer();

async function submitSignIn(username: string, password = TEST_PASSWORD) {
  await pressButton('Sign in');
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('Sign in', () => {
  it('opens Home for a verified user', async () => {
    const { user } = await createVerifiedUser(server);
    await renderApp(server);

    await submitSignIn(user.username);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('lets an unverified user skip verification', async () => {
    const { user } = await createUser(server);
    await renderApp(server);
    await submitSignIn(user.username);

    await pressButton('Skip');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { user } = await createUser(server);
    await renderApp(server);

    await submitSignIn(user.username, 'wrong password');

    expect(await screen.findByText('The username or password is incorrect.')).toBeOnTheScreen();
  });
});
