import { act, screen } from '@testing-library/react-native';

import { createStandInDevice } from '@/dev/stand-ins/device';
import type { DeviceState } from '@/dev/stand-ins/device-state';
import { ApiError } from '@/services/api-error';
import { findHome } from '@/tests/support/entry';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser } from '@/tests/support/users';

const DENIED_TITLE = 'Contacts are turned off';
const server = setUpTestServer();

async function launchApp(deviceState: Partial<DeviceState>, device = createStandInDevice()) {
  return renderApp(server, { user: await createUser(server), deviceState, device });
}

describe('acceptance check 10: Home needs contacts access', () => {
  it('shows the gate instead of Home when the user denies access', async () => {
    await launchApp({ contactsPermission: 'undetermined', permissionAnswer: 'denied' });

    await pressButton('Continue');

    expect(await screen.findByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('From contacts')).toBeNull();
  });

  it('opens the system settings from the gate', async () => {
    const { device } = await launchApp({ contactsPermission: 'denied' });

    await pressButton('Open Settings');

    expect(device.log.settingsOpenCount).toBe(1);
  });

  it('shows Home after access is granted in the system settings', async () => {
    const { device } = await launchApp({ contactsPermission: 'denied' });

    await changeDeviceState(device, { contactsPermission: 'granted' });

    expect(await findHome()).toBeOnTheScreen();
  });

  it('shows the gate again after access is revoked', async () => {
    const { device } = await launchApp({ contactsPermission: 'granted' });
    await findHome();

    await changeDeviceState(device, { contactsPermission: 'denied' });

    expect(await screen.findByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  it('leaves the rest of the app usable', async () => {
    await launchApp({ contactsPermission: 'denied' });

    await pressButton('Create event');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('accepts limited access and offers to add more contacts', async () => {
    await launchApp({ contactsPermission: 'limited' });

    await findHome();

    expect(await screen.findByRole('button', { name: 'Add more' })).toBeOnTheScreen();
  });
});

describe('The first contact sync', () => {
  it('shows its progress', async () => {
    const device = createStandInDevice();
    jest.spyOn(device.gateways.contacts, 'listContacts').mockReturnValue(new Promise(jest.fn()));

    await launchApp({}, device);

    expect(await screen.findByRole('progressbar', { name: 'Syncing contacts' })).toBeOnTheScreen();
  });

  it('does not block Home when it fails', async () => {
    const device = createStandInDevice();
    jest
      .spyOn(device.gateways.contacts, 'listContacts')
      .mockRejectedValue(new Error('read failed'));

    await launchApp({}, device);

    expect(await findHome()).toBeOnTheScreen();
  });
});

it('reports on Home a contact sync that gets no response while the device is online', async () => {
  const { services } = await launchApp({});
  await findHome();
  const error = new ApiError({ code: 'network_unavailable', message: 'injected timeout' });
  jest.spyOn(services.apiClient, 'post').mockRejectedValue(error);

  await act(services.contacts.sync);

  expect(await screen.findByText(/Contacts weren’t synced/)).toBeOnTheScreen();
});
