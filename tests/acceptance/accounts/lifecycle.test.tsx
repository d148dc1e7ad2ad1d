import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestEvent } from '@/tests/support/events';
import { changeDeviceState, fillField, pressButton } from '@/tests/support/interactions';
import { renderSettings } from '@/tests/support/settings';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, saveContacts, TEST_PASSWORD } from '@/tests/support/users';
import { getCurrentUser } from '@/types/generated';

const server = setUpTestServer();

describe('signing out', () => {
  it('returns to Welcome and revokes the token', async () => {
    const user = await createUser(server);
    await renderSettings(server, { user });

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    await expect(getCurrentUser({ client: user.client })).rejects.toMatchObject({ status: 401 });
  });

  it('warns of a gift change that has not synced', async () => {
    const { device, services } = await renderSettings(server, { user: await createUser(server) });
    await changeDeviceState(device, { isOnline: false });
    await act(() =>
      services.gifts.addGifts([
        {
          direction: 'given',
          counterpartName: 'Mina',
          amountKRW: 50_000,
          method: 'cash',
          date: '2030-05-18',
          category: 'wedding',
        },
      ]),
    );

    await pressButton('Sign out');

    expect(await screen.findByText(/1 gift change hasn’t synced/)).toBeOnTheScreen();
  });

  it('warns a user who could not reset a forgotten password', async () => {
    await renderSettings(server, { user: await createUser(server) });

    await pressButton('Sign out');

    expect(await screen.findByText(/can’t reset a forgotten password/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion(password: string) {
    await pressButton('Delete account');
    await fillField('Password', password);
    await pressButton('Delete permanently');
  }

  it('returns to Welcome and leaves nothing on the device', async () => {
    const user = await createVerifiedUser(server);
    await saveContacts(user, [await createVerifiedUser(server, 'Mina')]);
    await createTestEvent(user);
    const { gateways } = (await renderSettings(server, { user })).device;

    await submitDeletion(TEST_PASSWORD);

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    await waitFor(async () => expect(await gateways.storage.listKeys()).toEqual([]));
    expect(await gateways.tokenStorage.getToken()).toBeNull();
  });

  it('keeps the account after a wrong password', async () => {
    const user = await createUser(server);
    await renderSettings(server, { user });

    await submitDeletion('wrong password');

    expect(await screen.findByText('The password is incorrect.')).toBeOnTheScreen();
    expect((await getCurrentUser({ client: user.client })).status).toBe(200);
  });
});
