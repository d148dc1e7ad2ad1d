import { screen, waitFor } from '@testing-library/react-native';

import type { DeviceState } from '@/dev/stand-ins/device-state';
import { setUpClock } from '@/tests/support/clock';
import { createTestEvent } from '@/tests/support/events';
import { changeDeviceState, fillField, pressButton } from '@/tests/support/interactions';
import { buildPhoneHashes, saveNonMember } from '@/tests/support/invitations';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, hashPhoneNumber, saveContacts } from '@/tests/support/users';
import { type EventInput, getEvent, getInvitationDraft, listInvitations } from '@/types/generated';

const server = setUpTestServer();
setUpClock(server);

/** Opens an event whose invite list holds one member and one non-member. */
async function openEvent(overrides?: Partial<EventInput>, deviceState?: Partial<DeviceState>) {
  const host = await createVerifiedUser(server, 'Mina');
  const member = await createVerifiedUser(server, 'Junho');
  await saveContacts(host, [member]);
  const grandma = await saveNonMember(server, host, 'Grandma');
  const inviteList = [member.phoneHash, grandma.phoneHash];
  const event = await createTestEvent(host, { inviteList, reminderOffsetsMin: [], ...overrides });
  const app = await renderEventDetail(server, event.id, { user: host, deviceState });
  return { ...app, grandma, request: { client: host.client, path: { id: event.id } } };
}

it('sends the previewed text to a non-member and a push to a member', async () => {
  const { grandma, request } = await openEvent();
  const { smsText } = (await getInvitationDraft(request)).data;
  await pressButton('Send 2 invitations');
  await screen.findByText(smsText);

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('Waiting for their phone')).toBeOnTheScreen();
  await server.runJobs();
  const [message] = await server.listSmsMessages(grandma.phoneE164);
  expect(message?.body).toBe(`${smsText}\n\n${await server.readLink(grandma.phoneE164)}`);
});

it('names the recipients before sending', async () => {
  await openEvent();

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('To Junho, Grandma')).toBeOnTheScreen();
});

it('shows how many texts remain after this send', async () => {
  await openEvent();

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('You can send 499 more today.')).toBeOnTheScreen();
});

it('says that a reminder text follows', async () => {
  await openEvent({ reminderOffsetsMin: [60] });

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('Each gets one reminder by text')).toBeOnTheScreen();
});

it('lets the host enter a number that this device lacks', async () => {
  await openEvent({ inviteList: [await hashPhoneNumber(server, '+821055500170')] });
  await pressButton('Send 1 invitation');
  await screen.findByText(/This phone has no number for 1 person/);

  await pressButton('Add people');
  await fillField('Name or number', '010-5550-0170');
  await pressButton(/Add 010-5550-0170/);
  await screen.findByRole('button', { name: 'Remove 010-5550-0170' });
  await pressButton('Done');

  expect(await screen.findByText('1 by text')).toBeOnTheScreen();
});

it('saves the message and the image of the card', async () => {
  const { request } = await openEvent();
  await pressButton('Send 2 invitations');

  await pressButton('Edit message and image');
  await fillField('Message', 'Please come hungry');
  await pressButton(/library/i);
  await screen.findByRole('button', { name: /Remove/ });
  await pressButton('Save');

  expect(await screen.findByText('Please come hungry')).toBeOnTheScreen();
  expect((await getInvitationDraft(request)).data.card.imageUrl).toContain(server.baseUrl);
});

it('names the chosen relation in a funeral notice', async () => {
  await openEvent({ category: 'funeral', funeral: { deceasedName: 'Youngsoo' } });
  await pressButton('Send 2 notices');

  await pressButton('father');

  expect(await screen.findByText(/Youngsoo, father of Mina/)).toBeOnTheScreen();
});

it('schedules the invitations for 8 AM at night', async () => {
  // The clock starts at 10:00 in Seoul, which is 03:00 in Johannesburg.
  const { grandma } = await openEvent({}, { timeZone: 'Africa/Johannesburg' });
  await pressButton('Send 2 invitations');
  await screen.findByText('1 by text');

  await pressButton('Send at 8 AM');

  expect(await screen.findByText(/By text · 8:00\sAM/)).toBeOnTheScreen();
  await server.runJobs();
  expect(await server.listSmsMessages(grandma.phoneE164)).toEqual([]);
});

it('offers "Send now" first for a funeral at night', async () => {
  // The clock starts at 10:00 in Seoul, which is 03:00 in Johannesburg.
  await openEvent({ category: 'funeral' }, { timeZone: 'Africa/Johannesburg' });

  await pressButton('Send 2 notices');

  const [firstButton] = await screen.findAllByRole('button', { name: /^Send (now|at 8 AM)$/ });
  expect(firstButton).toHaveAccessibleName('Send now');
});

it('sends scheduled invitations at once on "Send now"', async () => {
  // The clock starts at 10:00 in Seoul, which is 03:00 in Johannesburg.
  const { grandma } = await openEvent({}, { timeZone: 'Africa/Johannesburg' });
  await pressButton('Send 2 invitations');
  await screen.findByText('1 by text');
  await pressButton('Send at 8 AM');
  await screen.findByText('Scheduled for 2 people.');

  await pressButton('Send now');

  await waitFor(() => expect(screen.queryByText('Scheduled for 2 people.')).not.toBeOnTheScreen());
  await server.runJobs();
  expect(await server.listSmsMessages(grandma.phoneE164)).toHaveLength(1);
});

it('says "Connection needed" and disables sending while offline', async () => {
  const { device } = await openEvent();
  await pressButton('Send 2 invitations');
  await screen.findByText('1 by text');

  await changeDeviceState(device, { isOnline: false });

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 2 invitations' })).toBeDisabled();
});

it('saves the people chosen through Invite without sending anything', async () => {
  const { grandma, request } = await openEvent({ inviteList: [] });

  await pressButton('Invite');
  await pressButton(/Grandma/, 'checkbox');
  await pressButton('Add 1 person');

  await screen.findByText('1 by text');
  expect((await getEvent(request)).data.inviteList).toEqual([grandma.phoneHash]);
  expect((await listInvitations(request)).data.items).toEqual([]);
});

it('keeps the chosen people when saving the list fails', async () => {
  const { device } = await openEvent({ inviteList: [] });
  await pressButton('Invite');
  await pressButton(/Grandma/, 'checkbox');
  await changeDeviceState(device, { isOnline: false });
  await pressButton('Add 1 person');
  await screen.findByText('Your list wasn’t saved');

  await changeDeviceState(device, { isOnline: true });
  await pressButton('Try again');

  expect(await screen.findByText('1 by text')).toBeOnTheScreen();
});

it('preselects the people of a failed save at the next opening of the picker', async () => {
  const { device } = await openEvent({ inviteList: [] });
  await pressButton('Invite');
  await pressButton(/Grandma/, 'checkbox');
  await changeDeviceState(device, { isOnline: false });
  await pressButton('Add 1 person');
  await screen.findByText('Your list wasn’t saved');
  await pressButton('Close');

  await pressButton('Invite');

  expect(await screen.findByRole('checkbox', { name: /Grandma/ })).toBeChecked();
});

it('saves the additions when the host declines a removal', async () => {
  const inviteList = buildPhoneHashes(1);
  const { grandma, request } = await openEvent({ inviteList });
  await pressButton('Invite');
  await pressButton('Add people');
  await pressButton('Remove Not in your contacts');
  await pressButton(/Grandma/, 'checkbox');
  await pressButton('Done');

  await pressButton('Cancel');

  await screen.findByText('1 by text');
  const savedList = (await getEvent(request)).data.inviteList;
  expect(savedList?.sort()).toEqual([...inviteList, grandma.phoneHash]);
});

it('offers no retry when a declined removal leaves the list too long', async () => {
  await openEvent({ inviteList: buildPhoneHashes(300) });
  await pressButton('Invite');
  await pressButton('Add people');
  await pressButton('Remove Not in your contacts');
  await pressButton(/Grandma/, 'checkbox');
  await pressButton('Done');

  await pressButton('Cancel');

  await screen.findByText(/up to 300/);
  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});

it('words the picker of a funeral as a notice', async () => {
  await openEvent({ category: 'funeral', inviteList: [] });

  await pressButton('Notify');

  expect(await screen.findByText('People to notify')).toBeOnTheScreen();
});

it('removes an invitee after a confirmation', async () => {
  const { grandma, request } = await openEvent();
  await pressButton('Invite');
  await pressButton('Add people');

  await pressButton(/Junho/, 'checkbox');
  await pressButton('Done');
  await pressButton('Remove');

  await waitFor(async () =>
    expect((await getEvent(request)).data.inviteList).toEqual([grandma.phoneHash]),
  );
});

it('offers the share link at invitee 301', async () => {
  await openEvent({ inviteList: buildPhoneHashes(300) });
  await pressButton('Invite');
  await pressButton('Add people');

  await pressButton(/Grandma/, 'checkbox');
  await pressButton('Share a link');

  expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});
