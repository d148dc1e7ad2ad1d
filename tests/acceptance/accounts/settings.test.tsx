import { screen, waitFor } from '@testing-library/react-native';

import { changeDeviceState, fillField, pressButton } from '@/tests/support/interactions';
import { renderSettings } from '@/tests/support/settings';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, type TestUser } from '@/tests/support/users';
import { confirmVerification, getCurrentUser, startVerification } from '@/types/generated';

const server = setUpTestServer();

async function fetchUser({ client }: TestUser) {
  return (await getCurrentUser({ client })).data;
}

describe('verification status', () => {
  it('marks a verified number', async () => {
    await renderSettings(server, { user: await createVerifiedUser(server) });

    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  it('leads an unverified user to verification', async () => {
    await renderSettings(server, { user: await createUser(server) });

    await pressButton('Verify number');

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });

  it('explains that another account has verified the number', async () => {
    const user = await createVerifiedUser(server);
    const { client } = await createUser(server);
    await startVerification({ client, body: { phoneE164: user.phoneE164 } });
    const code = await server.readVerificationCode(user.phoneE164);
    await confirmVerification({ client, body: { code, allowPhoneNumberTransfer: true } });

    await renderSettings(server, { user });

    expect(await screen.findByText(/Another account verified your number/)).toBeOnTheScreen();
  });
});

describe('profile and preferences', () => {
  it('saves a new display name', async () => {
    await renderSettings(server, { user: await createUser(server) });

    await pressButton(/^Name/);
    await fillField('Name', ' 김지우 ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /김지우/ })).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const { device } = await renderSettings(server, { user: await createUser(server) });
    await changeDeviceState(device, { isOnline: false });

    await pressButton(/^Name/);
    await fillField('Name', '김지우');
    await pressButton('Save');

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('김지우')).toBeOnTheScreen();
  });

  it('saves the default reminder to the account', async () => {
    const user = await createUser(server);
    await renderSettings(server, { user });

    await pressButton(/Default reminder/);
    await pressButton('1 day');
    await pressButton('Done');

    await waitFor(async () =>
      expect((await fetchUser(user)).defaultReminderOffsetsMin).toEqual([60]),
    );
  });

  it('switches the app and the account to Korean', async () => {
    const user = await createUser(server);
    await renderSettings(server, { user });

    await pressButton(/Language/);
    await pressButton('한국어', 'radio');

    expect(await screen.findByText('비밀번호 변경')).toBeOnTheScreen();
    await waitFor(async () => expect((await fetchUser(user)).language).toBe('ko'));
  });

  it('keeps the appearance after a restart', async () => {
    const { close, device } = await renderSettings(server, { user: await createUser(server) });
    await pressButton(/Appearance/);
    await pressButton('Dark', 'radio');

    await close();
    await renderSettings(server, { device });

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  it('syncs again on request and shows the count', async () => {
    const user = await createUser(server);
    user.contacts = [{ name: 'Mina', phoneNumbers: ['010-2345-6789', '010-3456-7890'] }];
    await renderSettings(server, { user });

    await pressButton(/^2 · /);

    expect(await screen.findByText('Your contacts are up to date')).toBeOnTheScreen();
  });

  it('opens the system settings while contacts access is denied', async () => {
    const { device } = await renderSettings(server, {
      user: await createUser(server),
      deviceState: { contactsPermission: 'denied' },
    });

    await pressButton(/Allow access/);

    expect(device.log.settingsOpenCount).toBe(1);
  });
});

describe('privacy', () => {
  it('shares the downloaded data as a JSON file', async () => {
    const user = await createUser(server);
    const { device } = await renderSettings(server, { user });

    await pressButton('Download my data');

    await waitFor(() => expect(device.log.sharedFiles).toHaveLength(1));
    const text = Buffer.from(device.log.sharedFiles[0]!.content).toString();
    expect(JSON.parse(text)).toMatchObject({ user: { id: user.user.id } });
  });

  it('opens the privacy notice in the language of the app', async () => {
    const { device } = await renderSettings(server, { user: await createUser(server) });

    await pressButton('Privacy notice');

    expect(device.log.inAppBrowserUrls).toEqual([`${server.baseUrl}/privacy?lang=en`]);
  });
});
