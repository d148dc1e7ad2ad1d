import { screen } from '@testing-library/react-native';

import type { StandInDevice } from '@/dev/stand-ins/device';
import { setUpClock } from '@/tests/support/clock';
import { completeOnboarding } from '@/tests/support/entry';
import { fillTextRow, pickOption, saveEventForm } from '@/tests/support/event-form';
import { downloadCsvRows, enterEnvelope, openSummary, saveGiftForm } from '@/tests/support/gifts';
import { fillField, pickDate, pressButton, selectMenuAction } from '@/tests/support/interactions';
import { listSmsTopics } from '@/tests/support/invitations';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber } from '@/tests/support/users';

import { JOURNEY_TIMEOUT_MS } from './timeout';

jest.setTimeout(JOURNEY_TIMEOUT_MS);

const MINUTES_UNTIL_WEDDING_NIGHT = (45 * 24 + 10) * 60;
const server = setUpTestServer();
const advanceMinutes = setUpClock(server);
const memberNumber = createPhoneNumber();
const nonMemberNumbers = Array.from({ length: 299 }, createPhoneNumber);

async function createWedding() {
  const app = await completeOnboarding(server, 'Seoyeon', createPhoneNumber(), [
    { name: 'Cousin Junho', phoneNumbers: [memberNumber] },
    ...nonMemberNumbers.map((number, index) => ({
      name: `Guest ${index}`,
      phoneNumbers: [number],
    })),
  ]);
  await pressButton('Create event');
  await fillField('Title', 'Our wedding');
  await pickOption('Category', 'Wedding');
  await pickDate(/Starts/, '2080-06-15 12:30');
  await fillTextRow('Place', 'Raon Hall');
  await saveEventForm();
  return app;
}

async function inviteEveryone() {
  await pressButton('Invite by text');
  await pressButton(/Cousin Junho/, 'checkbox');
  await fillField('Name or number', nonMemberNumbers.join(', '));
  await pressButton(/Add 299 numbers/);
  await pressButton('Add 300 people');
  await screen.findByText('299 by text');
  await pressButton('Send 300 invitations');
  await screen.findByText('0 of 300 sent');
  await server.runJobs();
  await screen.findByText('299 of 300 sent');
  await pressButton('Done');

  expect(await screen.findByText('300 have not replied')).toBeOnTheScreen();
  expect(screen.queryByText(/No members can see it yet/)).not.toBeOnTheScreen();
}

async function replyOnWeb(phoneNumber: string) {
  const body = new URLSearchParams({ status: 'yes', side: 'groom', name: 'Sunja', phoneNumber });
  const url = `${await server.readLink(phoneNumber)}/rsvp`;
  await fetch(url, {
    method: 'POST',
    body: body.toString(),
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });
}

async function replyInApp(device: StandInDevice) {
  const { close } = await renderApp(server, { device });
  await pressButton(/Invited/, 'tab');
  await pressButton(/Our wedding/);
  await pressButton('Yes');
  await pressButton('Bride’s side');
  await pressButton('Increase Accompanying guests');
  await pressButton('Save');
  await screen.findByText('With 1 guest · Bride’s side');
  await close();
}

async function checkHeadcounts() {
  await pressButton('Insights');
  expect(await screen.findByLabelText('Bride’s side: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Groom’s side: 1')).toBeOnTheScreen();
  await pressButton('Back');
}

async function recordGifts() {
  await pressButton(/Reception desk/);
  await enterEnvelope('Junho', '200000');
  await enterEnvelope('Sunja', '100000');
  await pressButton('Back');
  await pressButton(/Record a gift/);
  await fillField('Name', 'Yuna');
  await fillField('Amount', '50000');
  await pickOption('Method', 'Transfer');
  await saveGiftForm();

  expect(await screen.findByText('Recorded: ₩350,000')).toBeOnTheScreen();
}

async function thankGuests() {
  await selectMenuAction('Thank your guests');
  await pressButton('Send to 2 guests');
  await screen.findByText('Sent to 2 guests');
  await server.runJobs();

  expect(await listSmsTopics(server, nonMemberNumbers[0]!)).toEqual(['Invitation', 'Thank you']);
}

it('runs a wedding with 300 invitees through to the year-end summary', async () => {
  const memberApp = await completeOnboarding(server, 'Junho', memberNumber, []);
  await memberApp.close();
  const { close, device } = await createWedding();
  await inviteEveryone();
  await close();
  await replyOnWeb(nonMemberNumbers[0]!);
  await replyInApp(memberApp.device);

  await advanceMinutes(MINUTES_UNTIL_WEDDING_NIGHT);
  await renderApp(server, { device });
  await pressButton('Mine', 'tab');
  await pressButton('Past events');
  await pressButton(/Our wedding/);
  await checkHeadcounts();
  await recordGifts();
  await thankGuests();
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Gifts', 'tab');
  await openSummary(2080);

  expect((await downloadCsvRows(device)).sort()).toEqual([
    '2080-06-15,Received,Junho,,200000,Wedding,Our wedding,Cash,,1,,',
    '2080-06-15,Received,Sunja,,100000,Wedding,Our wedding,Cash,,2,,',
    '2080-06-15,Received,Yuna,,50000,Wedding,Our wedding,Transfer,,,,',
    'Subtotal,Received,,,350000,Wedding',
    'Total,Given,,,0,',
    'Total,Received,,,350000,',
  ]);
});
