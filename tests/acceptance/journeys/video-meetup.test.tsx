import { act, screen } from '@testing-library/react-native';

import type { StandInDevice } from '@/dev/stand-ins/device';
import { setUpClock } from '@/tests/support/clock';
import { completeOnboarding } from '@/tests/support/entry';
import { fillTextRow, saveEventForm, selectVisibility } from '@/tests/support/event-form';
import { fillField, pickDate, pressButton, selectMenuAction } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber } from '@/tests/support/users';

import { JOURNEY_TIMEOUT_MS } from './timeout';

jest.setTimeout(JOURNEY_TIMEOUT_MS);

const MEETING_URL = 'https://meet.example.com/books';
const server = setUpTestServer();
setUpClock(server);
const hostNumber = createPhoneNumber();

async function createMeetup() {
  const { close, device } = await completeOnboarding(server, 'Mina', hostNumber, []);
  await pressButton('Create event');
  await fillField('Title', 'Book club');
  await pickDate(/Starts/, '2080-05-08 20:00');
  await fillTextRow('Meeting link', MEETING_URL);
  await selectVisibility('Public');
  await saveEventForm();
  await close();
  return device;
}

async function answerYes() {
  const contacts = [{ name: 'Aunt Mina', phoneNumbers: [hostNumber] }];
  const { close, device, services } = await completeOnboarding(
    server,
    'Junho',
    createPhoneNumber(),
    contacts,
  );
  await pressButton(/Book club/);
  await pressButton('Yes');
  await screen.findByText('Just you');
  await act(services.notifications.sync);
  await close();
  return device;
}

async function openAsHost(device: StandInDevice) {
  const app = await renderApp(server, { device });
  await pressButton('Mine', 'tab');
  await pressButton(/Book club/);
  return app;
}

async function moveMeetup(device: StandInDevice) {
  const { close } = await openAsHost(device);
  await pressButton('Edit');
  await pickDate(/Starts/, '2080-05-09 21:00');
  await pressButton('Save and share');
  await screen.findByText('1 guest will be told in the app');
  await saveEventForm();
  await close();
}

async function cancelMeetup(device: StandInDevice) {
  const { close } = await openAsHost(device);
  await selectMenuAction('Cancel event');
  await screen.findByText('1 guest will be told in the app');
  await pressButton('Cancel event');
  await screen.findByText('This event has been cancelled.');
  await close();
}

async function openNotice(device: StandInDevice, title: RegExp) {
  const app = await renderApp(server, { device });
  await act(app.services.notifications.sync);
  await pressButton(/Notifications/, 'tab');
  await pressButton(title);
  return app;
}

function listFireTimes({ gateways }: StandInDevice) {
  return gateways.push.log.scheduled.map(({ fireAt }) => fireAt);
}

it('keeps a guest informed of a video meetup that is moved and then cancelled', async () => {
  const hostDevice = await createMeetup();
  const guestDevice = await answerYes();
  expect(listFireTimes(guestDevice)).toEqual(['2080-05-07T11:00:00Z', '2080-05-08T10:00:00Z']);

  await moveMeetup(hostDevice);
  const { close } = await openNotice(guestDevice, /Aunt Mina changed the time/);
  await screen.findByText('Thursday, May 9');
  await pressButton(/Join meeting/);
  await close();
  expect(guestDevice.log.openedUrls).toEqual([MEETING_URL]);
  expect(listFireTimes(guestDevice)).toEqual(['2080-05-08T12:00:00Z', '2080-05-09T11:00:00Z']);

  await cancelMeetup(hostDevice);
  await openNotice(guestDevice, /Aunt Mina cancelled/);
  expect(await screen.findByText('This event has been cancelled.')).toBeOnTheScreen();
  expect(listFireTimes(guestDevice)).toEqual([]);
});
