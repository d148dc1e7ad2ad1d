import { act, screen, waitFor } from '@testing-library/react-native';

import type { DeviceState } from '@/dev/stand-ins/device-state';
import { setUpClock } from '@/tests/support/clock';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { getUnreadCount } from '@/types/generated';

import { createFixture, DESCRIPTION } from './fixture';

const PROMPT_TITLE = 'Get a reminder before it starts';

const server = setUpTestServer();
const advanceMinutes = setUpClock(server);

async function launchAsGuest(deviceState?: Partial<DeviceState>) {
  const fixture = await createFixture(server);
  const app = await renderApp(server, { user: fixture.guest, deviceState });
  await act(app.services.notifications.sync);
  return { ...fixture, ...app, log: app.device.gateways.push.log };
}

describe('Notifications', () => {
  it('explains an empty inbox', async () => {
    await launchAsGuest();

    await pressButton('Notifications', 'tab');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it('counts an invitation on the tab until all are marked as read', async () => {
    const { inviteGuest } = await launchAsGuest();
    await act(inviteGuest);
    await pressButton('Notifications, 1 unread', 'tab');

    await pressButton('Mark all as read');

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Mina invited you/)).toBeOnTheScreen();
  });

  it('opens the event of a row and marks the row as read', async () => {
    const { guest, inviteGuest } = await launchAsGuest();
    await act(inviteGuest);
    await pressButton(/Notifications/, 'tab');

    await pressButton(/^Unread, Mina invited you/);

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await getUnreadCount({ client: guest.client })).data.unreadCount).toBe(0),
    );
  });

  it('groups rows by day', async () => {
    const { guest, inviteGuest } = await createFixture(server);
    await inviteGuest();
    await advanceMinutes(24 * 60);
    await renderApp(server, { user: guest });

    await pressButton(/Notifications/, 'tab');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  it('is requested with the first reminder, and not before', async () => {
    const { log, saveRsvp } = await launchAsGuest({ notificationPermission: 'undetermined' });
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

    await act(() => saveRsvp('yes'));
    await pressButton('Turn on notifications');

    await waitFor(() => expect(log.scheduled).toHaveLength(1));
  });

  it('is not requested again after "Not now"', async () => {
    const { saveRsvp, services } = await launchAsGuest({ notificationPermission: 'undetermined' });
    await act(() => saveRsvp('yes'));

    await pressButton('Not now');
    await act(services.notifications.sync);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  it('is postponed to the next launch when a notification closes the prompt', async () => {
    const { close, device, event, saveRsvp, services } = await launchAsGuest({
      notificationPermission: 'undetermined',
    });
    await act(() => saveRsvp('yes'));
    await screen.findByText(PROMPT_TITLE);
    const message = { id: event.id, eventId: null, title: '', body: '', meetingUrl: null };
    await act(async () => device.gateways.push.fireOpen(message));
    await act(services.notifications.sync);
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    await close();

    await renderApp(server, { device });

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('leads to the system settings once it is denied', async () => {
    const { device } = await launchAsGuest({ notificationPermission: 'denied' });
    await pressButton('Notifications', 'tab');

    await pressButton('Open Settings');

    expect(device.log.settingsOpenCount).toBe(1);
  });

  it('takes effect on return from the system settings', async () => {
    const { device, log, saveRsvp } = await launchAsGuest({ notificationPermission: 'denied' });
    await act(() => saveRsvp('yes'));

    await changeDeviceState(device, { notificationPermission: 'granted' });

    await waitFor(() => expect(log.scheduled).toHaveLength(1));
  });

  it('is not needed for the toast of an open app', async () => {
    const { inviteGuest } = await launchAsGuest({ notificationPermission: 'denied' });

    await act(inviteGuest);
    await pressButton('View');

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('removes the scheduled reminders when notifications are turned off', async () => {
    const { log, saveRsvp } = await launchAsGuest();
    await act(() => saveRsvp('yes'));
    await waitFor(() => expect(log.scheduled).toHaveLength(1));
    await pressButton('Settings', 'tab');

    await pressButton(/Notifications/, 'switch');

    await waitFor(() => expect(log.scheduled).toEqual([]));
  });

  it('turns off the fallback texts', async () => {
    const { services } = await launchAsGuest();
    await pressButton('Settings', 'tab');

    await pressButton(/Text me what I miss/, 'switch');

    const { store } = services.session;
    await waitFor(() => expect(store.getState().user?.smsFallbackEnabled).toBe(false));
  });

  it('leads to the exact-alarm setting where the system has one', async () => {
    const { log } = await launchAsGuest({ hasExactAlarmSetting: true });
    await pressButton('Settings', 'tab');

    await pressButton(/On-time reminders/);

    expect(log.exactAlarmSettingsOpenCount).toBe(1);
  });
});
