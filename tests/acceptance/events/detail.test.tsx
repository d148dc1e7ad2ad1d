import { act, screen, waitFor } from '@testing-library/react-native';

import { createEventWithViewer } from '@/tests/support/guests';
import { changeDeviceState, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { cancelEvent, deleteEvent, type EventInput } from '@/types/generated';

const server = setUpTestServer();

async function openEventOfContact(input: Partial<EventInput> = {}) {
  const { host, viewer, event } = await createEventWithViewer(server, input);
  const contacts = [{ name: 'Aunt Mina', phoneNumbers: [host.phoneE164] }];
  const app = await renderApp(server, { user: viewer, deviceState: { contacts } });
  await pressButton(new RegExp(event.title));
  return { ...app, host, event };
}

describe('Event detail', () => {
  it('names the host as the viewer saved them', async () => {
    await openEventOfContact();

    expect(await screen.findByText('Hosted by Aunt Mina · verified number')).toBeOnTheScreen();
  });

  it('opens the meeting link', async () => {
    const { device } = await openEventOfContact({ meetingUrl: 'https://meet.example.com/a' });

    await pressButton(/Join meeting/);

    expect(device.log.openedUrls).toEqual(['https://meet.example.com/a']);
  });

  it('disables "Join meeting" without a link', async () => {
    await openEventOfContact();

    expect(await screen.findByRole('button', { name: /Join meeting/ })).toBeDisabled();
  });

  it('hides "Join meeting" once the event is cancelled', async () => {
    const { host, event } = await openEventOfContact({ meetingUrl: 'https://meet.example.com/a' });
    await screen.findByText('Join meeting');

    await act(() => cancelEvent({ client: host.client, path: { id: event.id } }));

    await waitFor(() => expect(screen.queryByText('Join meeting')).not.toBeOnTheScreen());
  });

  it('opens the place in the selected map app', async () => {
    const { device } = await openEventOfContact({ place: 'Raon Hall' });

    await pressButton(/Open in maps/);
    await pressButton('KakaoMap');

    expect(device.log.openedUrls).toEqual(['https://map.kakao.com/link/search/Raon%20Hall']);
  });

  it('copies the place', async () => {
    const { device } = await openEventOfContact({ place: '라온홀 3층' });

    await pressButton(/Open in maps/);
    await pressButton('Copy place');

    expect(device.log.copiedTexts).toEqual(['라온홀 3층']);
  });

  it('keeps a deleted event unavailable offline', async () => {
    const { device, event, host, navigate, services } = await openEventOfContact();
    await deleteEvent({ client: host.client, path: { id: event.id } });
    await act(() => services.queryClient.refetchQueries());
    await changeDeviceState(device, { isOnline: false });
    await act(() => services.queryClient.refetchQueries());
    await pressButton('Back');

    await navigate('EventDetail', { eventId: event.id });

    expect(screen.getByText('This event is no longer available')).toBeOnTheScreen();
  });

  it('replaces a cached event that was deleted with the unavailable message', async () => {
    const { host, event, navigate } = await openEventOfContact();
    await pressButton('Back');
    await deleteEvent({ client: host.client, path: { id: event.id } });

    await navigate('EventDetail', { eventId: event.id });

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
  });
});
