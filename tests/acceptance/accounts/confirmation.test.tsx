import { screen } from '@testing-library/react-native';

import { findWelcome } from '@/tests/support/entry';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderSettings } from '@/tests/support/settings';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser } from '@/tests/support/users';
import { signOut } from '@/types/generated';

const server = setUpTestServer();

describe('a confirmation sheet', () => {
  it('closes when the session expires behind it', async () => {
    const user = await createUser(server);
    const { device } = await renderSettings(server, { user });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await signOut({ client: user.client });
    await changeDeviceState(device, {});

    await findWelcome();
    expect(screen.queryByText('Sign out?')).toBeNull();
  });
});
