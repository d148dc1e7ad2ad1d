import { screen, waitFor } from '@testing-library/react-native';

import { saveEventForm, startNewEvent } from '@/tests/support/event-form';
import { listHostedEvents } from '@/tests/support/events';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser } from '@/tests/support/users';

const server = setUpTestServer();
const eventWithCover = { coverUrl: expect.stringMatching(/^http/) };

async function saveAfterUpload() {
  await screen.findByRole('button', { name: 'Remove photo' });
  await saveEventForm();
}

describe('acceptance check 11: camera access is denied', () => {
  const deviceState = { cameraPermission: 'denied' } as const;

  it('offers only the library', async () => {
    const user = await createUser(server);
    const { services } = await startNewEvent(server, { user, deviceState });

    // The camera option is also hidden while the permission query is pending.
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take a photo' })).not.toBeOnTheScreen();
  });

  it('saves an event with a cover from the library', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user, deviceState });

    await pressButton('Choose from library');
    await saveAfterUpload();

    expect(await listHostedEvents(user)).toMatchObject([eventWithCover]);
  });

  it('removes the camera option when the prompt is refused', async () => {
    await startNewEvent(server, {
      user: await createUser(server),
      deviceState: { cameraPermission: 'undetermined', permissionAnswer: 'denied' },
    });

    await pressButton('Take a photo');

    await waitFor(() => expect(screen.queryByLabelText('Take a photo')).not.toBeOnTheScreen());
  });
});

describe('camera access is granted', () => {
  it('saves an event with a cover from the camera', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user });

    await pressButton('Take a photo');
    await saveAfterUpload();

    expect(await listHostedEvents(user)).toMatchObject([eventWithCover]);
  });

  it('retries a failed upload without a new photo', async () => {
    const user = await createUser(server);
    const { device } = await startNewEvent(server, { user, deviceState: { isOnline: false } });
    await pressButton('Take a photo');
    await screen.findByText('The photo wasn’t uploaded. Connection needed');

    await changeDeviceState(device, { isOnline: true, pickedImages: [] });
    await pressButton('Try again');
    await saveAfterUpload();

    expect(await listHostedEvents(user)).toMatchObject([eventWithCover]);
  });
});

it('says why the save failed when the server no longer has the cover', async () => {
  const { services } = await startNewEvent(server, { user: await createUser(server) });
  const data = { url: `${server.baseUrl}/images/${crypto.randomUUID()}/full.jpg` };
  services.apiClient.instance.interceptors.response.use((response) =>
    response.config.url?.endsWith('/images') ? { ...response, data } : response,
  );
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo' });

  await pressButton('Save');

  expect(await screen.findByText(/This photo can’t be used/)).toBeOnTheScreen();
});
