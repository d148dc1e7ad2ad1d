import { act, screen } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { fillTextRow } from '@/tests/support/event-form';
import { createEventWithViewer } from '@/tests/support/guests';
import { fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { buildPhoneHashes, saveNonMember } from '@/tests/support/invitations';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import {
  type EventInput,
  getEvent,
  recordRsvp,
  updateEvent,
  updateOwnRsvp,
} from '@/types/generated';

const server = setUpTestServer();
setUpClock(server);

async function openEditForm(overrides?: Partial<EventInput>) {
  const { host, viewer, event, path } = await createEventWithViewer(server, overrides);
  const grandma = await saveNonMember(server, host, 'Grandma');
  const request = { client: host.client, path };
  const { device } = await renderEventDetail(server, event.id, { user: host });
  await pressButton('Edit');
  await screen.findByLabelText('Title');
  return {
    device,
    grandma,
    request,
    answerYes: () => updateOwnRsvp({ client: viewer.client, path, body: { status: 'yes' } }),
    editOnOtherDevice: (changes: Partial<EventInput>) =>
      updateEvent({ ...request, body: { ...event, ...changes } }),
  };
}

describe('saving an edit', () => {
  it('counts the guests who are told that an ended event is postponed', async () => {
    const { answerYes } = await openEditForm({ startAt: '2080-04-30T09:00:00Z' });
    await answerYes();
    await pickDate(/Starts/, '2080-05-18 18:00');

    await pressButton(/^Save/);

    expect(await screen.findByText('1 guest will be told in the app')).toBeOnTheScreen();
  });

  it('asks before a notification closes the form behind the confirmation', async () => {
    const { answerYes, device } = await openEditForm();
    await answerYes();
    await fillTextRow('Place', 'Raon Hall');
    await pressButton(/^Save/);
    await screen.findByText('Change the time or place?');
    const message = {
      id: crypto.randomUUID(),
      eventId: null,
      title: '',
      body: '',
      meetingUrl: null,
    };

    await act(async () => device.gateways.push.fireOpen(message));

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('names the unreachable guests of a private event without invitees', async () => {
    const { request } = await openEditForm({ visibility: 'private' });
    const guest = { guestId: crypto.randomUUID(), name: 'Sangho' };
    await recordRsvp({ ...request, body: { ...guest, answer: { status: 'yes' } } });
    await fillTextRow('Place', 'Raon Hall');

    await pressButton(/^Save/);

    expect(await screen.findByText('Please tell them yourself: Sangho')).toBeOnTheScreen();
  });

  it('asks before it revokes the link of a removed invitee', async () => {
    await openEditForm({ inviteList: buildPhoneHashes(1) });
    await pressButton(/^Invite/);
    await pressButton('Remove Not in your contacts');
    await pressButton('Done');

    await pressButton(/^Save/);

    expect(await screen.findByText('Remove 1 person from the list?')).toBeOnTheScreen();
  });
});

describe('overwriting the edit of another device', () => {
  it('counts the guests who are told that the place changes back', async () => {
    const { answerYes, editOnOtherDevice } = await openEditForm({ place: 'Raon Hall' });
    await answerYes();
    await editOnOtherDevice({ place: 'Sura Garden' });
    await fillField('Title', 'Reunion lunch');

    await pressButton(/^Save/);

    await screen.findByText('Changed on another device');
    expect(screen.getByText('1 guest will be told in the app')).toBeOnTheScreen();
  });

  it('keeps the invitees that each device added', async () => {
    const { editOnOtherDevice, grandma, request } = await openEditForm();
    const otherHashes = buildPhoneHashes(1);
    await editOnOtherDevice({ inviteList: otherHashes });
    await pressButton(/^Invite/);
    await pressButton(/Grandma/, 'checkbox');
    await pressButton('Add 1 person');

    await pressButton(/^Save/);
    await pressButton('Save my version');

    await screen.findByText('Shared with 1 member');
    const { inviteList } = (await getEvent(request)).data;
    expect(inviteList?.sort()).toEqual([...otherHashes, grandma.phoneHash]);
  });
});
