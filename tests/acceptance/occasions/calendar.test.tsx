import { screen } from '@testing-library/react-native';
import { addMonths, format, setDate } from 'date-fns';

import { setUpClock } from '@/tests/support/clock';
import { pickOption, saveEventForm, startNewEvent } from '@/tests/support/event-form';
import { createTestEvent, listHostedEvents } from '@/tests/support/events';
import { createEventWithViewer } from '@/tests/support/guests';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { renderApp, renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, saveContacts, type TestUser } from '@/tests/support/users';
import { getCalendarMonth } from '@/types/generated';

const server = setUpTestServer();
setUpClock(server);

const getNextMonthDate = (day: number) => setDate(addMonths(Date.now(), 1), day);
const getSeoulTime = (day: number, wallTime: string) =>
  `${format(getNextMonthDate(day), 'yyyy-MM-dd')}T${wallTime}:00+09:00`;

async function selectDayOfNextMonth(day: number) {
  await pressButton('Show calendar');
  await pressButton('Next month');
  await pressButton(new RegExp(`${format(getNextMonthDate(day), 'MMMM d')}\\b`));
}

async function getLunarDate({ client }: TestUser, date: Date) {
  const query = { year: date.getFullYear(), month: date.getMonth() + 1 };
  return (await getCalendarMonth({ client, query })).data.days[date.getDate() - 1]!.lunarDate;
}

describe('the month calendar', () => {
  it('lists the events of all three tabs on their day, and no others', async () => {
    const [host, user] = [await createVerifiedUser(server), await createVerifiedUser(server)];
    await saveContacts(user, [host]);
    const startAt = getSeoulTime(12, '12:00');
    await createTestEvent(host, { title: 'Event A', startAt });
    await createTestEvent(host, {
      title: 'Event B',
      startAt,
      visibility: 'private',
      inviteList: [user.phoneHash],
    });
    await createTestEvent(user, { title: 'Event C', startAt });
    await createTestEvent(user, { title: 'Event D', startAt: getSeoulTime(13, '12:00') });
    await renderApp(server, { user });

    await selectDayOfNextMonth(12);

    expect(await screen.findAllByText(/^Event [ABC]$/)).toHaveLength(3);
    expect(screen.queryByText('Event D')).not.toBeOnTheScreen();
  });

  it('puts a timed event on the day of the viewer’s zone', async () => {
    const user = await createVerifiedUser(server);
    await createTestEvent(user, { title: 'Video call', startAt: getSeoulTime(12, '21:30') });
    await renderApp(server, { user, deviceState: { timeZone: 'Pacific/Auckland' } });

    await selectDayOfNextMonth(13);

    expect(await screen.findByText('Video call')).toBeOnTheScreen();
  });

  it('shows the lunar date of the selected day', async () => {
    const user = await createVerifiedUser(server);
    const { month, day } = await getLunarDate(user, getNextMonthDate(12));
    await renderApp(server, { user });

    await selectDayOfNextMonth(12);

    expect(await screen.findByText(new RegExp(`lunar (leap )?${month}/${day}$`))).toBeOnTheScreen();
  });

  it('starts a new event on the selected day', async () => {
    const user = await createVerifiedUser(server);
    await renderApp(server, { user });
    await selectDayOfNextMonth(12);

    await pressButton('Add an event');
    await fillField('Title', 'Hiking');
    await saveEventForm();

    const [event] = await listHostedEvents(user);
    expect(new Date(event!.startAt).toDateString()).toBe(getNextMonthDate(12).toDateString());
  });
});

describe('event search', () => {
  it('finds an event by part of its place', async () => {
    const user = await createVerifiedUser(server);
    await createTestEvent(user, { title: '신년 모임', place: '을지로 3가' });
    await createTestEvent(user, { title: '독서 모임', place: '마포' });
    await renderApp(server, { user });

    await pressButton('Search');
    await fillField('Title, place or host', '을지로'.normalize('NFD'));

    expect(await screen.findByText('신년 모임')).toBeOnTheScreen();
    expect(screen.queryByText('독서 모임')).not.toBeOnTheScreen();
  });

  it('finds an event by the name that the viewer saved for its host', async () => {
    const { host, viewer, event } = await createEventWithViewer(server);
    const contacts = [{ name: '막내 이모', phoneNumbers: [host.phoneE164] }];
    await renderApp(server, { user: viewer, deviceState: { contacts } });

    await pressButton('Search');
    await fillField('Title, place or host', '이모');

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderApp(server, { user: await createVerifiedUser(server) });

    await pressButton('Search');
    await fillField('Title, place or host', 'camping');

    expect(await screen.findByText('No events match “camping”')).toBeOnTheScreen();
  });
});

describe('yearly events', () => {
  async function startNewBirthday() {
    const user = await createVerifiedUser(server);
    await startNewEvent(server, { user });
    await pickOption('Category', 'Birthday');
    return user;
  }

  it('saves a birthday entered with its 1960 date as one upcoming event', async () => {
    const user = await startNewBirthday();

    await pickDate(/Starts/, '1960-03-15 18:00');
    await pressButton(/Repeat/);
    await pressButton(/Solar calendar/, 'radio');
    await pressButton('Done');
    await saveEventForm();

    const events = await listHostedEvents(user);
    expect(events.map(({ startAt }) => format(startAt, 'MM-dd HH:mm'))).toEqual(['03-15 18:00']);
  });

  it('moves the event to the next date of a picked lunar month and day', async () => {
    const user = await startNewBirthday();

    await pressButton(/Repeat/);
    await pressButton(/Lunar calendar/, 'radio');
    await pickOption('^Month', '8');
    await pickOption('^Day', '15');
    await pressButton('Done');
    await saveEventForm();

    const [event] = await listHostedEvents(user);
    expect(await getLunarDate(user, new Date(event!.startAt))).toMatchObject({ month: 8, day: 15 });
    expect(screen.getByText(/Every year on lunar 8\/15/)).toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  it('opens the phone’s calendar form with the event', async () => {
    const user = await createVerifiedUser(server);
    const event = await createTestEvent(user, { place: 'Mapo' });
    const { device } = await renderEventDetail(server, event.id, { user });

    await pressButton('Add to calendar');

    expect(device.log.calendarEntries).toMatchObject([
      {
        title: event.title,
        location: 'Mapo',
        startAt: new Date(event.startAt),
        endAt: new Date(event.endAt),
      },
    ]);
  });
});
