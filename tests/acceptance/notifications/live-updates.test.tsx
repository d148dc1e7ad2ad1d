import { act, screen } from '@testing-library/react-native';

import { createTestEvent } from '@/tests/support/events';
import { waitUntilConnected } from '@/tests/support/live-updates';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createGuestbookEntry, markNotificationsRead, signOut } from '@/types/generated';

import { createFixture } from './fixture';

const server = setUpTestServer();

async function launchApp(
  role: 'host' | 'guest',
  routeName?: 'EventDetail' | 'Guestbook' | 'Insights',
) {
  const fixture = await createFixture(server);
  const app = await renderApp(server, { user: fixture[role] });
  if (routeName) await app.navigate(routeName, { eventId: fixture.event.id });
  await waitUntilConnected(app);
  return fixture;
}

describe('without a refresh', () => {
  it('the feed shows a new event', async () => {
    const { host } = await launchApp('guest');

    await act(() => createTestEvent(host, { title: 'Picnic' }));

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  it('Event detail shows an edit', async () => {
    const { editEvent } = await launchApp('guest', 'EventDetail');

    await act(() => editEvent({ description: 'Dress warmly' }));

    expect(await screen.findByText('Dress warmly')).toBeOnTheScreen();
  });

  it('Event detail becomes unavailable when access ends', async () => {
    const { editEvent } = await launchApp('guest', 'EventDetail');

    await act(() => editEvent({ visibility: 'private' }));

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
  });

  it('the guestbook shows a new entry', async () => {
    const { event, guest } = await launchApp('host', 'Guestbook');
    const body = { name: 'Jiwoo', message: 'See you there' };

    await act(() => createGuestbookEntry({ client: guest.client, path: { id: event.id }, body }));

    expect(await screen.findByText('See you there')).toBeOnTheScreen();
  });

  it('Insights shows a new RSVP', async () => {
    const { saveRsvp } = await launchApp('host', 'Insights');

    await act(() => saveRsvp('yes'));

    expect(await screen.findByText('Jiwoo')).toBeOnTheScreen();
  });

  it('the invitation results show a delivery', async () => {
    const { event, guest, host, inviteGuest } = await createFixture(server);
    await inviteGuest();
    const app = await renderApp(server, { user: host });
    await app.navigate('Invitations', { eventId: event.id });
    await waitUntilConnected(app);
    await screen.findByText(/Waiting for their phone/);

    await act(() => markNotificationsRead({ client: guest.client, body: {} }));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('a revoked session returns to Welcome', async () => {
    const { guest } = await launchApp('guest');

    await act(() => signOut({ client: guest.client }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
