import { screen, waitFor } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { pickOption } from '@/tests/support/event-form';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber, TEST_PASSWORD } from '@/tests/support/users';

const server = setUpTestServer();
setUpClock(server);

/** Performs interactions and counts the taps that they take on a phone. */
function createTapCounter() {
  let tapCount = 0;
  let returnKeyMovesFocus = false;

  return {
    getTapCount: () => tapCount,
    async pressButton(name: string | RegExp) {
      tapCount += 1;
      await pressButton(name);
    },
    /** One tap opens a picker and another selects the value. */
    async pickValue(pick: typeof pickOption, rowLabel: string, value: string) {
      tapCount += 2;
      await pick(rowLabel, value);
    },
    /** A field takes a tap unless it has the focus already. */
    async fillField(label: string, text: string) {
      const { props } = (await screen.findAllByLabelText(label)).at(-1)!;
      tapCount += props.autoFocus || returnKeyMovesFocus ? 0 : 1;
      returnKeyMovesFocus = props.returnKeyType === 'next';
      await fillField(label, text);
    },
  };
}

it('takes at most 20 taps from a fresh install to a shared funeral notice', async () => {
  const { device } = await renderApp(server, {
    deviceState: { contactsPermission: 'undetermined' },
  });
  const counter = createTapCounter();
  const phoneE164 = createPhoneNumber();
  // The system asks for contacts and for notifications.
  const systemPromptCount = 2;

  await counter.pressButton('Create account');
  await counter.fillField('Name', 'Dohyun');
  await counter.fillField('Username', 'dohyun');
  await counter.fillField('Password', TEST_PASSWORD);
  await counter.pressButton('Create account');
  await counter.fillField('Phone number', phoneE164);
  await counter.pressButton('Send code');
  await screen.findByText('Enter the code');
  await counter.fillField('Verification code', await server.readVerificationCode(phoneE164));
  await counter.pressButton('Continue');

  await counter.pressButton('Create event');
  await counter.pickValue(pickOption, 'Category', 'Funeral');
  await counter.fillField('Name of the deceased', 'Youngsoo Kim');
  await counter.fillField('Funeral hall', 'Hanbit Hospital, room 2');
  await counter.pressButton(/Mourners/);
  await counter.pressButton('Son');
  await counter.pressButton('Done');
  await counter.pickValue(
    (rowLabel, wallTime) => pickDate(new RegExp(rowLabel), wallTime),
    'Departure',
    '2080-05-03 06:30',
  );
  await counter.pressButton(/Burial site/);
  await counter.fillField('Burial site', 'Haneul Memorial Park');
  await counter.pressButton('Save');

  await counter.pressButton('Share a link');
  await counter.pressButton('Create link');
  await counter.pressButton('Share link');

  await waitFor(() =>
    expect(device.log.sharedTexts).toEqual([expect.stringContaining(server.baseUrl)]),
  );
  expect(counter.getTapCount() + systemPromptCount).toBeLessThanOrEqual(20);
});
