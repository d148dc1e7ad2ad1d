import { screen, waitFor } from '@testing-library/react-native';

import { spawnDisposableServer } from '@/dev/server/process';
import { findHome, findWelcome, submitSignIn, submitSignUp } from '@/tests/support/entry';
import { createTestEvent } from '@/tests/support/events';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser } from '@/tests/support/users';
import { signOut } from '@/types/generated';

const server = setUpTestServer();

describe('Sign in', () => {
  it('opens Home for a verified user', async () => {
    const { user } = await createVerifiedUser(server);
    await renderApp(server);

    await submitSignIn(user.username);

    expect(await findHome()).toBeOnTheScreen();
  });

  it('lets an unverified user skip verification', async () => {
    const { user } = await createUser(server);
    await renderApp(server);
    await submitSignIn(user.username);

    await pressButton('Skip');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { user } = await createUser(server);
    await renderApp(server);

    await submitSignIn(user.username, 'wrong password');

    expect(await screen.findByText('The username or password is incorrect.')).toBeOnTheScreen();
  });

  it('shows a retry message when the server is down', async () => {
    const stoppedServer = await spawnDisposableServer();
    await stoppedServer.stop();
    await renderApp(stoppedServer);

    await submitSignIn('jiwoo');

    expect(await screen.findByText(/We can’t reach Gibyeol/)).toBeOnTheScreen();
  });

  it('retries with the same input once the connection is back', async () => {
    const { user } = await createVerifiedUser(server);
    const { device } = await renderApp(server, { deviceState: { isOnline: false } });
    await submitSignIn(user.username);
    await screen.findByText(/We can’t reach Gibyeol/);
    await changeDeviceState(device, { isOnline: true });

    await pressButton('Try again');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  it('reports a username that is taken', async () => {
    const { user } = await createUser(server);
    await renderApp(server);

    await submitSignUp(user.username.toUpperCase());

    expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
  });

  it('rejects a password of 7 characters', async () => {
    await renderApp(server);

    await submitSignUp('newcomer', '1234567');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('links the privacy notice of the server', async () => {
    const { device } = await renderApp(server);
    await pressButton('Create account');

    await pressButton('Privacy notice');

    const response = await fetch(device.log.inAppBrowserUrls[0]!);
    expect(await response.text()).toContain('hashed');
  });
});

describe('A session', () => {
  it('survives a restart without a connection', async () => {
    const { close, device } = await renderApp(server, { user: await createUser(server) });
    await close();

    await renderApp(server, { device, deviceState: { isOnline: false } });

    expect(await findHome()).toBeOnTheScreen();
  });

  it('returns to Welcome and removes the token on a 401', async () => {
    const user = await createUser(server);
    const { device } = await renderApp(server, { user });
    await findHome();

    await signOut({ client: user.client });
    await changeDeviceState(device, {});

    expect(await findWelcome()).toBeOnTheScreen();
    await waitFor(async () => expect(await device.gateways.tokenStorage.getToken()).toBeNull());
  });

  it('resumes in the foreground after a launch that could not read the storage', async () => {
    const { close, device } = await renderApp(server, { user: await createUser(server) });
    await close();
    const getItem = jest.spyOn(device.gateways.storage, 'getItem');
    getItem.mockRejectedValue(new Error('locked'));
    await renderApp(server, { device });
    await findWelcome();
    getItem.mockRestore();

    await changeDeviceState(device, {});

    expect(await findHome()).toBeOnTheScreen();
  });

  it('restores the preferences after a launch that could not read the storage', async () => {
    const { close, device, services } = await renderApp(server, { user: await createUser(server) });
    await close();
    await services.preferences.update({ language: 'ko' });
    const getItem = jest.spyOn(device.gateways.storage, 'getItem');
    getItem.mockRejectedValue(new Error('locked'));
    const { preferences } = (await renderApp(server, { device })).services;
    await findWelcome();
    getItem.mockRestore();

    await changeDeviceState(device, {});

    await waitFor(() => expect(preferences.getLanguage()).toBe('ko'));
  });

  it('continues after a failed read of the token', async () => {
    const user = await createVerifiedUser(server);
    const { close, device } = await renderApp(server, { user });
    await close();
    const event = await createTestEvent(user);
    jest.spyOn(device.gateways.tokenStorage, 'getToken').mockRejectedValueOnce(new Error('locked'));

    await renderApp(server, { device });
    await pressButton('Mine', 'tab');

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});
