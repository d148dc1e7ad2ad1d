import { screen } from '@testing-library/react-native';
import { differenceInCalendarDays, format } from 'date-fns';

import { setUpClock } from '@/tests/support/clock';
import { pickOption, saveEventForm, startNewEvent } from '@/tests/support/event-form';
import { createTestEvent, listHostedEvents } from '@/tests/support/events';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser } from '@/tests/support/users';

const server = setUpTestServer();
setUpClock(server);

async function startNewFuneral() {
  const host = await createVerifiedUser(server);
  await renderApp(server, { user: host });
  await pressButton('Create event');
  await pickOption('Category', 'Funeral');
  return host;
}

describe('the funeral form', () => {
  it.each(['김영수', '故 김영수 님'])('fills in the title from the name %s', async (name) => {
    const host = await startNewFuneral();

    await fillField('Name of the deceased', name);
    await saveEventForm();

    expect(await listHostedEvents(host)).toMatchObject([{ title: 'In memory of 김영수' }]);
  });

  it('fills in a span of three days', async () => {
    const host = await startNewFuneral();

    await saveEventForm();

    const [event] = await listHostedEvents(host);
    expect(differenceInCalendarDays(event!.endAt, event!.startAt)).toBe(2);
  });

  it('sets no reminder, which would text the mourners a second time', async () => {
    const host = await startNewFuneral();

    await saveEventForm();

    expect(await listHostedEvents(host)).toMatchObject([{ reminderOffsetsMin: [] }]);
  });

  it('keeps the wall time of the departure when the time zone changes', async () => {
    const host = await startNewFuneral();
    await pickDate(/^Departure/, '2080-05-03 06:30');

    await pressButton('Category, dates and more');
    await pickOption('Time zone', 'UTC');
    await saveEventForm();

    expect(await listHostedEvents(host)).toMatchObject([
      { funeral: { departureAt: '2080-05-03T06:30:00Z' } },
    ]);
  });

  it('restores the picked start when the category changes back', async () => {
    const user = await createVerifiedUser(server);
    await startNewEvent(server, { user });
    await pickDate(/Starts/, '2080-06-15 18:00');
    await pickOption('Category', 'Funeral');

    await pressButton('Category, dates and more');
    await pickOption('Category', 'Wedding');
    await saveEventForm();

    expect(await listHostedEvents(user)).toMatchObject([{ startAt: '2080-06-15T09:00:00Z' }]);
  });

  it('shows the room, the departure and the burial site as undecided', async () => {
    await startNewFuneral();

    await saveEventForm();

    expect(screen.getAllByText('Undecided')).toHaveLength(3);
  });

  it('ends the funeral on the day of a later departure', async () => {
    const host = await startNewFuneral();
    const departureDate = '2080-05-05';

    await pickDate(/^Departure/, `${departureDate} 06:30`);
    await saveEventForm();

    const [event] = await listHostedEvents(host);
    expect(format(event!.endAt, 'yyyy-MM-dd')).toBe(departureDate);
  });

  it.each([
    ['updates a generated title', 'In memory of Yongsoo', 'In memory of Youngsoo'],
    ['keeps a written title', 'Our father’s funeral', 'Our father’s funeral'],
  ])('%s when the name is corrected', async (_behavior, title, expectedTitle) => {
    const host = await createVerifiedUser(server);
    const funeral = { deceasedName: 'Yongsoo' };
    const { id: eventId } = await createTestEvent(host, { category: 'funeral', title, funeral });
    const { navigate } = await renderApp(server, { user: host });
    await navigate('EditEvent', { eventId });

    await fillField('Name of the deceased', 'Youngsoo');
    await saveEventForm();

    expect(await listHostedEvents(host)).toMatchObject([{ title: expectedTitle }]);
  });
});
