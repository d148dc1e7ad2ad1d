import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createTestEvent } from '@/tests/support/events';
import { cacheFeed } from '@/tests/support/feed';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser } from '@/tests/support/users';

const server = setUpTestServer();

describe('Home', () => {
  it('shows the empty state to a new user', async () => {
    await renderApp(server, { user: await createUser(server) });

    expect(await screen.findByText('No events yet – create one.')).toBeOnTheScreen();
  });

  it('leads from Mine to the events that have ended', async () => {
    const user = await createVerifiedUser(server);
    const event = await createTestEvent(user, { startAt: subDays(Date.now(), 3).toISOString() });
    await renderApp(server, { user });

    await pressButton('Mine', 'tab');
    await pressButton('Past events');

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});

describe('Home after a launch without the server', () => {
  const deviceState = { isOnline: false };

  it('shows the cached list with a banner', async () => {
    const { device, event } = await cacheFeed(server);

    await renderApp(server, { device, deviceState });

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline\. Updated/)).toBeOnTheScreen();
  });

  it('shows the cached list while the server has answered no request', async () => {
    const { device, event } = await cacheFeed(server);
    const unresponsiveServer = createServer().listen(0, '127.0.0.1');
    await once(unresponsiveServer, 'listening');
    const { port } = unresponsiveServer.address() as AddressInfo;

    try {
      await renderApp({ baseUrl: `http://127.0.0.1:${port}` }, { device });

      expect(await screen.findByText(event.title)).toBeOnTheScreen();
    } finally {
      unresponsiveServer.close().closeAllConnections();
    }
  });

  it('opens a listed event that was never opened online', async () => {
    const { device, event } = await cacheFeed(server, { description: 'Bring a blanket.' });
    await renderApp(server, { device, deviceState });

    await pressButton(new RegExp(event.title));

    expect(await screen.findByText('Bring a blanket.')).toBeOnTheScreen();
  });

  it('does not show the cache of another account', async () => {
    const { device, event } = await cacheFeed(server);

    await renderApp(server, { device, deviceState, user: await createUser(server) });

    await screen.findByText('You’re offline');
    expect(screen.queryByText(event.title)).not.toBeOnTheScreen();
  });
});
