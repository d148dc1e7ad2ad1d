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

  it('leads from Mine to the events that have ended', async () => {
    const user = await createVerifiedUser(server);
    const event = await createTestEvent(user, { startAt: subDays(Date.now(), 3).toISOString() });
    await renderApp(server, { user });

    await pressButton('Mine', 'tab');
    await pressButton('Past events');

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});

describe('Home after an offline launch', () => {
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
