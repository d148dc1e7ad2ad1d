import { screen, waitFor } from '@testing-library/react-native';

import { saveEventForm } from '@/tests/support/event-form';
import { buildEventInput, createTestEvent, listHostedEvents } from '@/tests/support/events';
import { fillField, pickDate, pressButton, selectMenuAction } from '@/tests/support/interactions';
import { renderApp, renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser } from '@/tests/support/users';
import { updateEvent } from '@/types/generated';

const server = setUpTestServer();

async function openHostedEvent() {
  const host = await createVerifiedUser(server);
  const event = await createTestEvent(host, { place: 'Raon Hall' });
  const { services } = await renderEventDetail(server, event.id, { user: host });
  return { host, event, services };
}

describe('editing an event', () => {
  it('shows the change on Home after going back', async () => {
    const host = await createVerifiedUser(server);
    const event = await createTestEvent(host);
    await renderApp(server, { user: host });
    await pressButton('Mine', 'tab');
    await pressButton(new RegExp(event.title));

    await pressButton('Edit');
    await fillField('Title', 'Reunion lunch');
    await saveEventForm();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Reunion lunch/ })).toBeOnTheScreen();
  });

  it('returns to Home after a deletion from the edited form', async () => {
    await openHostedEvent();
    await pressButton('Edit');
    await fillField('Title', 'Reunion lunch');

    await pressButton('Delete event');
    await screen.findByText('Delete this event?');
    await pressButton('Delete event');

    expect(await screen.findByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  });

  it('saves a new start without a question while the event has no guests', async () => {
    const { host } = await openHostedEvent();
    await pressButton('Edit');
    await pickDate(/Starts/, '2090-05-18 18:00');

    await pressButton('Save and share');
    await screen.findByText('Saved');

    expect(await listHostedEvents(host)).toMatchObject([{ startAt: '2090-05-18T09:00:00Z' }]);
  });
});

describe('another device saved the event first', () => {
  async function saveConflictingEdit() {
    const { host, event } = await openHostedEvent();
    await pressButton('Edit');
    await fillField('Title', 'This device');
    const body = buildEventInput({ title: 'Other device', version: event.version });
    await updateEvent({ client: host.client, path: { id: event.id }, body });
    await pressButton('Save and share');
    return host;
  }

  it('overwrites the other version on request', async () => {
    const host = await saveConflictingEdit();

    await pressButton('Save my version');
    await screen.findByText('Saved');

    expect(await listHostedEvents(host)).toMatchObject([{ title: 'This device' }]);
  });

  it('keeps the other version on request', async () => {
    await saveConflictingEdit();

    await pressButton('Keep the other version');

    expect(await screen.findByRole('heading', { name: 'Other device' })).toBeOnTheScreen();
  });
});

describe('the menu of a host', () => {
  it('duplicates the event without changing the original', async () => {
    const { host, event } = await openHostedEvent();

    await selectMenuAction('Duplicate');
    await fillField('Title', 'Second dinner');
    await saveEventForm();

    const events = await listHostedEvents(host);
    expect(events.map(({ title, place }) => [title, place]).sort()).toEqual([
      [event.title, 'Raon Hall'],
      ['Second dinner', 'Raon Hall'],
    ]);
  });

  it('cancels the event after confirmation', async () => {
    await openHostedEvent();

    await selectMenuAction('Cancel event');
    await screen.findByText('Cancel this event?');
    await pressButton('Cancel event');

    expect(await screen.findByText('This event has been cancelled.')).toBeOnTheScreen();
  });

  it('deletes the event after confirmation', async () => {
    const { host } = await openHostedEvent();

    await selectMenuAction('Delete event');
    await screen.findByText('Delete this event?');
    await pressButton('Delete event');
    await screen.findByText('Event deleted');

    expect(await listHostedEvents(host)).toEqual([]);
  });

  it('keeps the event when the deletion is declined', async () => {
    const { host, services } = await openHostedEvent();

    await selectMenuAction('Delete event');
    await pressButton('Keep event');

    await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
    expect(await listHostedEvents(host)).toHaveLength(1);
  });
});
