import { act, screen, waitFor } from '@testing-library/react-native';

import { submitSignIn } from '@/tests/support/entry';
import { createTestEvent } from '@/tests/support/events';
import { createEventWithViewer } from '@/tests/support/guests';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp, renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser } from '@/tests/support/users';
import { createShareLink, deleteEvent, getShareLink } from '@/types/generated';

const server = setUpTestServer();

async function createLinkedEvent() {
  const { host, viewer, event } = await createEventWithViewer(server);
  const request = { client: host.client, path: { id: event.id } };
  const url = (await createShareLink(request)).data.url!;
  return { host, viewer, event, request, url };
}

const findEventDetail = () => screen.findByText(/Hosted by Mina/);

describe('an incoming link', () => {
  it('opens the event from a cold start', async () => {
    const { viewer, url } = await createLinkedEvent();

    await renderApp(server, { user: viewer, deviceState: { initialUrl: url } });

    expect(await findEventDetail()).toBeOnTheScreen();
  });

  it('opens the event while the app runs', async () => {
    const { viewer, url } = await createLinkedEvent();
    const { device } = await renderApp(server, { user: viewer });

    await act(async () => device.gateways.links.receiveUrl(url));

    expect(await findEventDetail()).toBeOnTheScreen();
  });

  it('opens the event after sign-in', async () => {
    const { viewer, url } = await createLinkedEvent();
    await renderApp(server, { deviceState: { initialUrl: url, contacts: viewer.contacts } });

    await pressButton('Continue in the app');
    await submitSignIn(viewer.user.username);

    expect(await findEventDetail()).toBeOnTheScreen();
  });

  it('opens the event when the connection returns', async () => {
    const { viewer, url } = await createLinkedEvent();
    const deviceState = { initialUrl: url, isOnline: false };
    const { device } = await renderApp(server, { user: viewer, deviceState });
    await screen.findByText('You’re offline');

    await changeDeviceState(device, { isOnline: true });

    expect(await findEventDetail()).toBeOnTheScreen();
  });

  it('opens the browser for a person who does not sign in', async () => {
    const { url } = await createLinkedEvent();
    const { device } = await renderApp(server, { deviceState: { initialUrl: url } });

    await pressButton('View in browser');

    expect(device.log.inAppBrowserUrls).toEqual([url]);
  });

  it('opens the browser when the account cannot see the event', async () => {
    const { url } = await createLinkedEvent();
    const stranger = await createVerifiedUser(server);

    const { device } = await renderApp(server, {
      user: stranger,
      deviceState: { initialUrl: url },
    });

    await waitFor(() => expect(device.log.inAppBrowserUrls).toEqual([url]));
  });

  it('says that a deleted event is no longer available', async () => {
    const { viewer, request, url } = await createLinkedEvent();
    await deleteEvent(request);

    await renderApp(server, { user: viewer, deviceState: { initialUrl: url } });

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
  });
});

describe('the share link', () => {
  async function openShareLink() {
    const { host, event, ...link } = await createLinkedEvent();
    const app = await renderEventDetail(server, event.id, { user: host });
    await pressButton('Share a link');
    return { ...app, ...link };
  }

  it('extends the visibility label once it is created', async () => {
    const host = await createVerifiedUser(server);
    const event = await createTestEvent(host);
    await renderEventDetail(server, event.id, { user: host });

    await pressButton('Share a link');
    await pressButton('Create link');
    await screen.findByRole('img', { name: 'QR code of the link' });
    await pressButton('Close');

    expect(await screen.findByText(/and anyone with the link/)).toBeOnTheScreen();
  });

  it('goes to the share sheet', async () => {
    const { device, url } = await openShareLink();

    await pressButton('Share link');

    expect(device.log.sharedTexts[0]).toContain(url);
  });

  it('is copied without other text', async () => {
    const { device, url } = await openShareLink();

    await pressButton('Copy link');

    expect(device.log.copiedTexts).toEqual([url]);
  });

  it('is revoked after a confirmation', async () => {
    const { request } = await openShareLink();

    await pressButton('Turn off link');
    await pressButton('Turn off');

    await screen.findByRole('button', { name: 'Create link' });
    expect((await getShareLink(request)).data.url).toBeNull();
  });
});
