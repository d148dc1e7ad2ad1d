import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestEvent } from '@/tests/support/events';
import { cacheFeed } from '@/tests/support/feed';
import { createEventWithViewer } from '@/tests/support/guests';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp, type RenderedApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, saveContacts } from '@/tests/support/users';

const FEED_TABS = ['contacts', 'invited', 'mine'];

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

/** Launches the app with a cached feed, and waits for its socket and its contact sync. */
async function relaunchApp() {
  const { device } = await cacheFeed(server);
  const app = await renderApp(server, { device });
  await waitForResync(app);
  await act(app.services.contacts.sync);
  return app;
}

async function waitForResync({ liveMessages }: RenderedApp) {
  await waitFor(() => expect(liveMessages.splice(0)).toContainEqual({ topic: 'resync' }));
}

/** Returns the tab of each feed request since the last call, once no query is fetching. */
async function takeRequestedTabs({ requestUrls, services }: RenderedApp) {
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  return requestUrls
    .splice(0)
    .flatMap((url) => /\/events\?tab=(\w+)/.exec(url)?.[1] ?? [])
    .sort();
}

describe('The feeds of Home', () => {
  it('are fetched once at launch', async () => {
    const app = await relaunchApp();

    expect(await takeRequestedTabs(app)).toEqual(FEED_TABS);
  });

  it('are fetched once on a return to the foreground', async () => {
    const app = await relaunchApp();
    await takeRequestedTabs(app);

    await changeDeviceState(app.device, {});

    await waitForResync(app);
    expect(await takeRequestedTabs(app)).toEqual(FEED_TABS);
  });

  it('are not fetched again on a change of tab', async () => {
    const app = await relaunchApp();
    await takeRequestedTabs(app);

    await pressButton('Mine', 'tab');

    expect(await takeRequestedTabs(app)).toEqual([]);
  });

  it('show an event that is created while the socket connects', async () => {
    const { device, host } = await cacheFeed(server);
    const send = jest.spyOn(WebSocket.prototype, 'send').mockImplementationOnce(jest.fn());
    await renderApp(server, { device });
    await waitFor(() => expect(send).toHaveBeenCalled());

    await act(() => createTestEvent(host, { title: 'Picnic' }));
    (send.mock.contexts[0] as WebSocket).send(send.mock.calls[0]![0]);

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  it('are fetched at launch although the socket cannot connect', async () => {
    const { device, host } = await cacheFeed(server);
    await createTestEvent(host, { title: 'Picnic' });
    const NodeWebSocket = WebSocket;
    jest
      .spyOn(globalThis, 'WebSocket')
      .mockImplementation((url) => new NodeWebSocket(`${String(url)}/missing`));

    await renderApp(server, { device });

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  it('show the event of a contact who is saved after the launch', async () => {
    const newHost = await createVerifiedUser(server);
    await createTestEvent(newHost, { title: 'Concert' });
    const { device } = await relaunchApp();
    const contacts = [{ name: 'Sora', phoneNumbers: [newHost.phoneE164] }];

    await act(async () => device.setState({ contacts }));

    expect(await screen.findByText('Concert')).toBeOnTheScreen();
  });

  it('show an event again when a sync restores a contact that another device removed', async () => {
    const { event, viewer } = await createEventWithViewer(server);
    const app = await renderApp(server, { user: viewer });
    await screen.findByText(event.title);
    await act(() => saveContacts(viewer, []));
    await waitFor(() => expect(screen.queryByText(event.title)).not.toBeOnTheScreen());

    await act(app.services.contacts.sync);

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });

  it('need one request for the next page and none for its rows', async () => {
    const user = await createVerifiedUser(server);
    await Promise.all(Array.from({ length: 25 }, () => createTestEvent(user)));
    const { requestUrls } = await renderApp(server, { user });

    await pressButton('Mine', 'tab');
    const [firstTitle] = await screen.findAllByText('Reunion dinner');
    await fireEventAsync(firstTitle!, 'endReached');
    await screen.findByRole('button', { name: 'Past events' });

    const pageAndRowUrls = new Set(requestUrls.filter((url) => /cursor=|[\da-f-]{36}/.test(url)));
    expect([...pageAndRowUrls]).toEqual([expect.stringContaining('/events?tab=mine')]);
  });
});
