import { screen } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { verifyPhoneNumber } from '@/tests/support/entry';
import {
  fillTextRow,
  NEW_EVENT_TITLE,
  pickOption,
  saveEventForm,
  selectVisibility,
  startNewEvent,
} from '@/tests/support/event-form';
import { listHostedEvents } from '@/tests/support/events';
import { changeDeviceState, fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import {
  createPhoneNumber,
  createUser,
  createVerifiedUser,
  saveContacts,
} from '@/tests/support/users';

const server = setUpTestServer();
setUpClock(server);

describe('acceptance check 1: an unverified member saves a public event', () => {
  async function savePublicEvent() {
    const user = await createUser(server);
    await startNewEvent(server, { user });
    await selectVisibility('Public');
    await pressButton('Save and share');
    return user;
  }

  it('prompts for verification', async () => {
    await savePublicEvent();

    expect(await screen.findByText('Verify your number first')).toBeOnTheScreen();
  });

  it('saves nothing', async () => {
    const user = await savePublicEvent();
    await screen.findByText('Verify your number first');

    expect(await listHostedEvents(user)).toEqual([]);
  });

  it('returns to the form with its input after verification', async () => {
    const user = await savePublicEvent();

    await verifyPhoneNumber(server, createPhoneNumber());
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([
      { title: NEW_EVENT_TITLE, visibility: 'public' },
    ]);
  });
});

describe('acceptance check 12: endAt is before startAt', () => {
  async function pickEndBeforeStart() {
    const user = await createUser(server);
    await startNewEvent(server, { user });
    await pickDate(/Starts/, '2090-05-18 18:00');
    await pickDate(/Ends/, '2090-05-18 17:00');
    return user;
  }

  it('shows an inline error', async () => {
    await pickEndBeforeStart();

    expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  it('saves only once endAt is corrected', async () => {
    const user = await pickEndBeforeStart();
    await pressButton('Save');

    await pickDate(/Ends/, '2090-05-18 20:00');
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([{ endAt: '2090-05-18T11:00:00Z' }]);
  });
});

describe('creating an event', () => {
  it('starts as private with the default reminders', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user });

    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([
      { visibility: 'private', reminderOffsetsMin: [1440, 60] },
    ]);
  });

  it('lists the event on Home after going back', async () => {
    await startNewEvent(server, { user: await createUser(server) });
    await saveEventForm();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: NEW_EVENT_TITLE })).toBeOnTheScreen();
  });

  it('stores the optional fields', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user });

    await pickOption('Category', 'School');
    await fillTextRow('Place', ' 라온홀 3층 ');
    await fillTextRow('Meeting link', 'zoom.us/j/123');
    await fillField('Description', 'Bring a blanket.');
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([
      {
        category: 'school',
        place: '라온홀 3층',
        meetingUrl: 'https://zoom.us/j/123',
        description: 'Bring a blanket.',
      },
    ]);
  });

  it('offers no fourth reminder', async () => {
    await startNewEvent(server, { user: await createUser(server) });

    await pressButton(/Reminders/);
    await pressButton('10 minutes');

    expect(screen.getByRole('button', { name: '1 week' })).toBeDisabled();
  });

  it('shows how many members the event reached', async () => {
    const host = await createVerifiedUser(server);
    await saveContacts(await createVerifiedUser(server), [host]);
    await startNewEvent(server, { user: host });
    await selectVisibility('Public');

    await pressButton('Save and share');

    expect(await screen.findByText('Shared with 1 member')).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await startNewEvent(server, { user: await createUser(server) });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue(NEW_EVENT_TITLE)).toBeOnTheScreen();
  });
});

describe('saving offline', () => {
  it('says that a connection is needed', async () => {
    await startNewEvent(server, {
      user: await createUser(server),
      deviceState: { isOnline: false },
    });

    await pressButton('Save');

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  });

  it('keeps the form, which saves after reconnecting', async () => {
    const user = await createUser(server);
    const { device } = await startNewEvent(server, { user, deviceState: { isOnline: false } });
    await pressButton('Save');
    await screen.findByText('Connection needed');

    await changeDeviceState(device, { isOnline: true });
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([{ title: NEW_EVENT_TITLE }]);
  });
});
