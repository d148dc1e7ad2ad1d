import { screen } from '@testing-library/react-native';
import { addDays, differenceInCalendarDays, format } from 'date-fns';

import { pickOption, saveEventForm } from '@/tests/support/event-form';
import { createTestEvent, listHostedEvents } from '@/tests/support/events';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser } from '@/tests/support/users';

const server = setUpTestServer();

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

  it('shows the room, the departure and the burial site as undecided', async () => {
    await startNewFuneral();

    await saveEventForm();

    expect(screen.getAllByText('Undecided')).toHaveLength(3);
  });

  it('ends the funeral on the day of a later departure', async () => {
    const host = await startNewFuneral();
    const departureDate = format(addDays(Date.now(), 4), 'yyyy-MM-dd');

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
