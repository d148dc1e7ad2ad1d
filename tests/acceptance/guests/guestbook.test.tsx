import { screen, waitFor } from '@testing-library/react-native';

import { createEventWithViewer } from '@/tests/support/guests';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import type { TestUser } from '@/tests/support/users';
import { createGuestbookEntry } from '@/types/generated';

const server = setUpTestServer();

async function openGuestbook(user: TestUser, eventId: string) {
  const app = await renderApp(server, { user });
  await app.navigate('Guestbook', { eventId });
  return app;
}

async function addEntry({ client, user }: TestUser, eventId: string) {
  const body = { name: user.displayName, message: '축하해요' };
  await createGuestbookEntry({ client, path: { id: eventId }, body });
}

async function postMessage(message: string) {
  await pressButton('Sign the guestbook');
  await fillField('Message', message);
  await pressButton('Post');
}

it('lists an entry after the viewer posts it', async () => {
  const { viewer, eventId } = await createEventWithViewer(server);
  await openGuestbook(viewer, eventId);

  await postMessage('See you there!');

  expect(await screen.findByText('See you there!')).toBeOnTheScreen();
});

it('shows an inline error for a message of 301 characters', async () => {
  const { viewer, eventId } = await createEventWithViewer(server);
  await openGuestbook(viewer, eventId);

  await postMessage('축'.repeat(301));

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
});

it('lets the host delete the entry of a viewer', async () => {
  const { host, viewer, eventId } = await createEventWithViewer(server);
  await addEntry(viewer, eventId);
  await openGuestbook(host, eventId);

  await pressButton('Options for the message from Junho');
  await pressButton('Delete');
  await pressButton('Delete message');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('offers a viewer no deletion of the entry of another person', async () => {
  const { host, viewer, eventId } = await createEventWithViewer(server);
  await addEntry(host, eventId);
  await openGuestbook(viewer, eventId);

  await pressButton('Options for the message from Mina');

  await screen.findByRole('button', { name: 'Copy' });
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

it('shares a CSV file that keeps its byte order mark', async () => {
  const { host, viewer, eventId } = await createEventWithViewer(server);
  await addEntry(viewer, eventId);
  const { device } = await openGuestbook(host, eventId);

  await pressButton('Export as CSV');

  await waitFor(() => expect(device.log.sharedFiles).toHaveLength(1));
  expect(Buffer.from(device.log.sharedFiles[0]!.content).toString()).toMatch(/^\ufeff.*축하해요/s);
});
