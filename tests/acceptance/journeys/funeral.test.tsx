import { screen } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { completeOnboarding } from '@/tests/support/entry';
import { pickOption, saveEventForm } from '@/tests/support/event-form';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { listSmsTopics } from '@/tests/support/invitations';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber } from '@/tests/support/users';

import { JOURNEY_TIMEOUT_MS } from './timeout';

jest.setTimeout(JOURNEY_TIMEOUT_MS);

const server = setUpTestServer();
const advanceMinutes = setUpClock(server);
const uncleNumber = createPhoneNumber();

async function readLastText() {
  await server.runJobs();
  return (await server.listSmsMessages(uncleNumber)).at(-1)?.body;
}

async function writeNotice() {
  await pressButton('Create event');
  await pickOption('Category', 'Funeral');
  await fillField('Name of the deceased', 'Youngsoo');
  await fillField('Funeral hall', 'Hanbit Hospital, room 2');
  await saveEventForm();
}

async function sendNotice() {
  await pressButton('Notify by text');
  await pressButton(/Uncle Sangho/, 'checkbox');
  await pressButton(/Manager Kim/, 'checkbox');
  await pressButton('Add 2 people');
  await pressButton('father');
  await screen.findByText(/Youngsoo, father of Dohyun/);
  await pressButton('Send 2 notices');
  await screen.findByText('0 of 2 sent');

  expect(await readLastText()).toMatch(/father of Dohyun.*room 2.*Departure: To be announced/s);
  expect(await screen.findByText('2 of 2 sent')).toBeOnTheScreen();
  await pressButton('Done');
}

async function announceDeparture() {
  await pressButton('Edit');
  await pickDate(/^Departure/, '2080-05-03 06:30');
  await pressButton(/^Save/);
  await screen.findByText('2 texts will be sent');
  await saveEventForm();

  expect(await readLastText()).toMatch(/Departure: .*May 3.*6:30/);
}

it('sends a funeral notice for today, and the departure once it is decided', async () => {
  await completeOnboarding(server, 'Dohyun', createPhoneNumber(), [
    { name: 'Uncle Sangho', phoneNumbers: [uncleNumber] },
    { name: 'Manager Kim', phoneNumbers: [createPhoneNumber()] },
  ]);

  await writeNotice();
  await sendNotice();
  await announceDeparture();
  await advanceMinutes(24 * 60);

  expect(await listSmsTopics(server, uncleNumber)).toEqual(['Funeral notice', 'Funeral update']);
});
