import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';

import { createFixture, DESCRIPTION, MEETING_URL } from './fixture';

const UNAVAILABLE_MESSAGE = 'This event is no longer available';

const server = setUpTestServer();
const advanceMinutes = setUpClock(server);

async function launchAsAttendee() {
  const fixture = await createFixture(server);
  await fixture.saveRsvp('yes');
  const app = await renderApp(server, { user: fixture.guest });
  await act(app.services.notifications.sync);
  return { ...fixture, ...app, push: app.device.gateways.push };
}

/** Lets the first hour pass, on the device and on the server. */
async function receiveReminder() {
  const app = await launchAsAttendee();
  app.push.fireDueReminders(new Date(Date.now() + 3_600_000));
  await act(() => advanceMinutes(60));
  await act(app.services.notifications.sync);
  return { ...app, reminder: app.push.log.shown[0]! };
}

describe('acceptance check 6: a reminder one hour before the start', () => {
  it('is scheduled on the device of a member who answered yes', async () => {
    const { event, push } = await launchAsAttendee();

    const fireTimes = push.log.scheduled.map(({ fireAt }) => Date.parse(fireAt));
    expect(fireTimes).toEqual([Date.parse(event.startAt) - 3_600_000]);
  });

  it('alerts once, although the server delivers it too', async () => {
    const { push } = await receiveReminder();

    expect(push.log.shown).toMatchObject([{ title: 'Starts in 1 hour', meetingUrl: MEETING_URL }]);
  });

  it('opens Event detail on a tap, where "Join meeting" opens the link', async () => {
    const { device, push, reminder } = await receiveReminder();

    await act(async () => push.fireOpen(reminder));
    await screen.findByText(DESCRIPTION);
    await pressButton(/Join meeting/);

    expect(device.log.openedUrls).toEqual([MEETING_URL]);
  });

  it('opens Event detail from the background', async () => {
    const { device, push, reminder } = await receiveReminder();
    await act(async () => device.setState({ isForeground: false }));

    await act(async () => push.fireOpen(reminder));
    await act(async () => device.setState({ isForeground: true }));

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  it('opens Event detail from a cold start', async () => {
    const { close, device, push, reminder } = await receiveReminder();
    await close();

    push.fireOpen(reminder);
    await renderApp(server, { device });

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  it('opens the current link from its "Join meeting" action', async () => {
    const { device, editEvent, push, reminder } = await receiveReminder();
    const meetingUrl = 'https://meet.example.com/moved';
    await act(() => editEvent({ meetingUrl }));

    await act(async () => push.fireOpen(reminder, 'joinMeeting'));

    await waitFor(() => expect(device.log.openedUrls).toEqual([meetingUrl]));
  });

  it('offers "Join meeting" in Notifications', async () => {
    const { device } = await receiveReminder();

    await pressButton(/Notifications/, 'tab');
    await pressButton('Join meeting');

    await waitFor(() => expect(device.log.openedUrls).toEqual([MEETING_URL]));
  });
});

describe('acceptance check 7: the reminder of a deleted event', () => {
  it('shows the unavailable message on a tap', async () => {
    const { deleteEvent, push, reminder } = await receiveReminder();
    await act(deleteEvent);

    await act(async () => push.fireOpen(reminder));

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the unavailable message from Notifications', async () => {
    const { deleteEvent } = await receiveReminder();
    await act(deleteEvent);

    await pressButton(/Notifications/, 'tab');
    await pressButton(/Starts in/);

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('does not open the meeting link', async () => {
    const { deleteEvent, device, push, reminder } = await receiveReminder();
    await act(deleteEvent);

    await act(async () => push.fireOpen(reminder, 'joinMeeting'));
    await screen.findByText(UNAVAILABLE_MESSAGE);

    expect(device.log.openedUrls).toEqual([]);
  });
});
