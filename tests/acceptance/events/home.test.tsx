import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createTestEvent } from '@/tests/support/events';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, saveContacts } from '@/tests/support/users';
import { getAccountKey } from '@/utils/storage';

const server = setUpTestServer();

describe('Home', () => {
  it('shows the empty state to a new user', async () => {
    await renderApp(server, { user: await createUser(server) });

    expect(await screen.findByText('No events yet – create one.')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const user = await createVerifiedUser(server);
    await Promise.all(Array.from({ length: 25 }, () => createTestEvent(user)));
    await renderApp(server, { user });
    await pressButton('Mine', 'tab');
    const [firstTitle] = await screen.findAllByText('Reunion dinner');

    await fireEventAsync(firstTitle!, 'endReached');

    // The button follows the last page.
    expect(await screen.findByRole('button', { name: 'Past events' })).toBeOnTheScreen();
  });

  it('needs one request for a page and none for its rows', async () => {
    const user = await createVerifiedUser(server);
    await Promise.all(Array.from({ length: 25 }, () => createTestEvent(user)));
    const { services } = await renderApp(server, { user });
    const urls = new Set<string>();
    services.apiClient.instance.interceptors.request.use((request) => {
      urls.add(request.url!);
      return request;
    });

    await pressButton('Mine', 'tab');
    const [firstTitle] = await screen.findAllByText('Reunion dinner');
    await fireEventAsync(firstTitle!, 'endReached');
    await screen.findByRole('button', { name: 'Past events' });

    const pageAndRowUrls = [...urls].filter((url) => /cursor=|[\da-f-]{36}/.test(url));
    expect(pageAndRowUrls).toEqual([expect.stringContaining('/events?tab=mine')]);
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

  /** Loads a contact's event on Home, waits until it is stored, and closes the app. */
  async function cacheFeed() {
    const host = await createVerifiedUser(server);
    const viewer = await createVerifiedUser(server);
    await saveContacts(viewer, [host]);
    const event = await createTestEvent(host, { description: 'Bring a blanket.' });
    const { device, close } = await renderApp(server, { user: viewer });
    const cacheKey = getAccountKey(viewer.user.id, 'query-cache');
    await waitFor(async () =>
      expect(await device.gateways.storage.getItem(cacheKey)).toContain(event.id),
    );
    await close();
    return { device, event };
  }

  it('shows the cached list with a banner', async () => {
    const { device, event } = await cacheFeed();

    await renderApp(server, { device, deviceState });

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline\. Last updated/)).toBeOnTheScreen();
  });

  it('shows the cached list while the server has answered no request', async () => {
    const { device, event } = await cacheFeed();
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
    const { device, event } = await cacheFeed();
    await renderApp(server, { device, deviceState });

    await pressButton(new RegExp(event.title));

    expect(await screen.findByText('Bring a blanket.')).toBeOnTheScreen();
  });

  it('does not show the cache of another account', async () => {
    const { device, event } = await cacheFeed();

    await renderApp(server, { device, deviceState, user: await createUser(server) });

    await screen.findByText('You’re offline');
    expect(screen.queryByText(event.title)).not.toBeOnTheScreen();
  });
});
