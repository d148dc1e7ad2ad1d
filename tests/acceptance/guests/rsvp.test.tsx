import { screen, waitFor } from '@testing-library/react-native';

import { createEventWithViewer } from '@/tests/support/guests';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, saveContacts, type TestUser } from '@/tests/support/users';
import { cancelEvent, getOwnRsvp, updateOwnRsvp } from '@/types/generated';

const server = setUpTestServer();

async function openEvent(user: TestUser, eventId: string) {
  const app = await renderEventDetail(server, eventId, { user });
  await screen.findByText('Guestbook');
  return app;
}

async function getSavedRsvp({ client }: TestUser, eventId: string) {
  return (await getOwnRsvp({ client, path: { id: eventId } })).data.rsvp;
}

it('saves an answer with one tap', async () => {
  const { viewer, eventId } = await createEventWithViewer(server);
  await openEvent(viewer, eventId);

  await pressButton('Yes');

  await screen.findByText('Just you');
  expect(await getSavedRsvp(viewer, eventId)).toMatchObject({ status: 'yes' });
});

it('keeps the accompanying guests when the status changes', async () => {
  const { viewer, eventId, path } = await createEventWithViewer(server);
  const body = { status: 'yes', additionalGuestCount: 2 } as const;
  await updateOwnRsvp({ client: viewer.client, path, body });
  await openEvent(viewer, eventId);

  await pressButton('Maybe');

  await waitFor(async () =>
    expect(await getSavedRsvp(viewer, eventId)).toMatchObject({ ...body, status: 'maybe' }),
  );
});

it('asks a wedding guest for the side and the meal', async () => {
  const { viewer, eventId } = await createEventWithViewer(server, { category: 'wedding' });
  await openEvent(viewer, eventId);

  await pressButton('Yes');
  await pressButton('Bride’s side');
  await pressButton('Meal');
  await pressButton('Increase Accompanying guests');
  await pressButton('Save');

  expect(await screen.findByText('With 1 guest · Bride’s side · Meal')).toBeOnTheScreen();
});

it('prompts an unverified viewer for verification', async () => {
  const { host, eventId } = await createEventWithViewer(server);
  const unverifiedUser = await createUser(server);
  await saveContacts(unverifiedUser, [host]);
  await openEvent(unverifiedUser, eventId);

  await pressButton('Yes');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('says "Connection needed" offline', async () => {
  const { viewer, eventId } = await createEventWithViewer(server);
  const { device } = await openEvent(viewer, eventId);
  await changeDeviceState(device, { isOnline: false });

  await pressButton('Yes');

  expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
});

it('offers no answer for a cancelled event', async () => {
  const { host, viewer, eventId, path } = await createEventWithViewer(server);
  await cancelEvent({ client: host.client, path });

  await openEvent(viewer, eventId);

  expect(screen.queryByRole('button', { name: 'Yes' })).not.toBeOnTheScreen();
});
