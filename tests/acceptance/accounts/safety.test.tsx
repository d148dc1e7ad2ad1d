import { screen, waitFor } from '@testing-library/react-native';

import { createTestEvent } from '@/tests/support/events';
import { createEventWithViewer } from '@/tests/support/guests';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { renderSettings } from '@/tests/support/settings';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, type TestUser } from '@/tests/support/users';
import {
  createBlock,
  createGuestbookEntry,
  exportUserData,
  sendInvitations,
} from '@/types/generated';

const server = setUpTestServer();

async function openEventMenu() {
  const { viewer } = await createEventWithViewer(server);
  await renderApp(server, { user: viewer });
  await pressButton(/Reunion dinner/);
  await pressButton('More');
  return viewer;
}

async function fetchRecords({ client }: TestUser) {
  return (await exportUserData({ client })).data.records;
}

describe('blocking', () => {
  it('returns to a feed without the events of the blocked host', async () => {
    await openEventMenu();

    await pressButton('Block Mina');
    await pressButton('Block');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Reunion dinner')).not.toBeOnTheScreen());
  });

  it('removes the invitation of a blocked stranger from Notifications', async () => {
    const host = await createVerifiedUser(server, 'Mina');
    const invitee = await createVerifiedUser(server);
    const { id } = await createTestEvent(host);
    const recipients = [{ phoneHash: invitee.phoneHash }];
    await sendInvitations({ client: host.client, path: { id }, body: { recipients } });
    await server.runJobs();
    await renderApp(server, { user: invitee });
    await pressButton(/Notifications/, 'tab');
    await pressButton('Options for the invitation from Mina');
    await pressButton('Block Mina');
    await pressButton('Block');

    await screen.findByRole('heading', { name: 'Notifications' });
    await waitFor(() => expect(screen.queryByText(/Mina invited you/)).not.toBeOnTheScreen());
  });

  it('hides the guestbook entries of a blocked author', async () => {
    const { event, host, viewer } = await createEventWithViewer(server);
    const body = { name: 'A friend', message: 'Send money here' };
    await createGuestbookEntry({ client: viewer.client, path: { id: event.id }, body });
    const { navigate } = await renderSettings(server, { user: host });
    await navigate('Guestbook', { eventId: event.id });

    await pressButton('Options for the message from A friend');
    await pressButton('Block A friend');
    await pressButton('Block');

    await waitFor(() => expect(screen.queryByText('Send money here')).not.toBeOnTheScreen());
  });

  it('restores the events after unblocking in Settings', async () => {
    const { event, viewer } = await createEventWithViewer(server);
    await createBlock({ client: viewer.client, path: { id: event.id }, body: {} });
    await renderSettings(server, { user: viewer });

    await pressButton('Blocked people');
    await pressButton('Unblock Mina');
    await screen.findByText('Unblock Mina?');
    await pressButton('Unblock');
    await screen.findByText('You haven’t blocked anyone');
    await pressButton('Back');
    await pressButton('Home', 'tab');

    expect(await screen.findByText('Reunion dinner')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  it('sends the reason and the details', async () => {
    const viewer = await openEventMenu();

    await pressButton('Report event');
    await pressButton('Scam or impersonation', 'radio');
    await fillField('Details (optional)', 'Asks for money');
    await pressButton('Send report');

    await screen.findByText(/We’ve received your report/);
    expect(await fetchRecords(viewer)).toMatchObject({
      reports: [{ reason: 'fraud', details: 'Asks for money' }],
      blocks: [],
    });
  });

  it('asks for a reason', async () => {
    await openEventMenu();

    await pressButton('Report event');
    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('also blocks the host on request', async () => {
    const viewer = await openEventMenu();

    await pressButton('Report event');
    await pressButton('Spam or advertising', 'radio');
    await pressButton('Also block Mina', 'switch');
    await pressButton('Send report');

    await screen.findByRole('tab', { name: 'Settings' });
    expect(await fetchRecords(viewer)).toMatchObject({
      reports: [{ reason: 'spam' }],
      blocks: [{ name: 'Mina' }],
    });
  });
});
