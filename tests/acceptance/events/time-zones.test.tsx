import { screen } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { pickOption, saveEventForm, startNewEvent } from '@/tests/support/event-form';
import { createTestEvent, listHostedEvents } from '@/tests/support/events';
import { pickDate, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser } from '@/tests/support/users';

const server = setUpTestServer();
setUpClock(server);
const inLosAngeles = { timeZone: 'America/Los_Angeles' };

describe('a time picked for New York on a phone in Seoul', () => {
  const expectedEvent = { timeZone: 'America/New_York', startAt: '2090-01-18T23:00:00Z' };

  it('is stored as wall time in New York', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user });

    await pickOption('Time zone', 'New York');
    await pickDate(/Starts/, '2090-01-18 18:00');
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([expectedEvent]);
  });

  it('keeps its wall time when the zone is selected afterward', async () => {
    const user = await createUser(server);
    await startNewEvent(server, { user });

    await pickDate(/Starts/, '2090-01-18 18:00');
    await pickOption('Time zone', 'New York');
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([expectedEvent]);
  });
});

describe('an event in Seoul on a phone in Los Angeles', () => {
  it('shows the same date when it lasts all day', async () => {
    const user = await createUser(server);
    const { close } = await startNewEvent(server, { user });
    await pressButton(/All day/, 'switch');
    await pickDate(/Starts/, '2090-01-18');
    await saveEventForm();
    await close();

    await renderApp(server, { user, deviceState: inLosAngeles });
    await pressButton('Mine', 'tab');

    expect(await screen.findByText('Wed, Jan 18, 2090 · All day')).toBeOnTheScreen();
  });

  it('shows the local time together with the time in Seoul', async () => {
    const user = await createVerifiedUser(server);
    const event = await createTestEvent(user, { startAt: '2090-01-18T03:00:00Z' });
    const { navigate } = await renderApp(server, { user, deviceState: inLosAngeles });

    await navigate('EventDetail', { eventId: event.id });

    expect(
      await screen.findByText('7:00 – 9:00 PM Jan 18, 2090 · 12:00 PM in Seoul'),
    ).toBeOnTheScreen();
  });
});
