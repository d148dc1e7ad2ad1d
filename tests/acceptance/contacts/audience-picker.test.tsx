import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpClock } from '@/tests/support/clock';
import { createTestEvent } from '@/tests/support/events';
import { fillField, pressButton } from '@/tests/support/interactions';
import { buildPhoneHashes } from '@/tests/support/invitations';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import {
  createVerifiedUser,
  hashPhoneNumber,
  saveContacts,
  type VerifiedTestUser,
} from '@/tests/support/users';
import type { AudienceRequest } from '@/types/navigation/audience';

const server = setUpTestServer();
const advanceMinutes = setUpClock(server);
let host: VerifiedTestUser;
let member: VerifiedTestUser;

beforeEach(async () => {
  host = await createVerifiedUser(server);
  member = await createVerifiedUser(server, '김민지');
  await saveContacts(host, [host, member]);
  host.contacts.push({ name: 'Grandma', phoneNumbers: ['010-5550-0170'] });
});

async function openPicker(request: Partial<AudienceRequest> = {}) {
  const app = await renderApp(server, { user: host });
  const selection = app.services.audienceSelection.receive();
  await app.navigate('AudiencePicker', { list: 'invite', selectedHashes: [], ...request });
  await screen.findByText('Member');
  return { ...app, selection };
}

describe('Audience picker', () => {
  it('marks members and non-members', async () => {
    await openPicker();

    expect(screen.getByRole('checkbox', { name: /김민지/ })).toHaveTextContent(/Member/);
    expect(screen.getByRole('checkbox', { name: /Grandma/ })).toHaveTextContent(/By text/);
  });

  it('marks a landline, which cannot be texted', async () => {
    host.contacts.push({ name: 'Office', phoneNumbers: ['02-555-0170'] });

    await openPicker();

    expect(screen.getByRole('checkbox', { name: /Office/ })).toHaveTextContent(/Can’t be texted/);
  });

  it('does not offer the user’s own number', async () => {
    await openPicker();

    expect(screen.queryByRole('checkbox', { name: /Jiwoo/ })).toBeNull();
  });

  it('returns the selected people', async () => {
    const { selection } = await openPicker();

    await pressButton(/김민지/, 'checkbox');
    await pressButton('Add 1 person');

    expect(await selection).toEqual([member.phoneHash]);
  });

  it('keeps a listed person whom this device does not know', async () => {
    const unknownHash = 'a'.repeat(64);
    const { selection } = await openPicker({ selectedHashes: [unknownHash, member.phoneHash] });

    await pressButton('Remove 김민지');
    await pressButton('Done');

    expect(await selection).toEqual([unknownHash]);
  });

  it('asks before discarding a changed selection', async () => {
    const { selection } = await openPicker();
    await pressButton(/Grandma/, 'checkbox');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await selection).toBeNull();
  });

  it.each([
    ['ㄱㅁㅈ', /김민지/],
    ['+82 (0)10 5550 0170', /Grandma/],
  ])('finds one contact by %s', async (query, expectedName) => {
    await openPicker();

    await fillField('Name or number', query);

    expect(await screen.findByRole('checkbox')).toHaveTextContent(expectedName);
  });

  it('adds pasted numbers', async () => {
    const { selection } = await openPicker();

    await fillField('Name or number', '010-5550-0301, 01055500302');
    await pressButton(/Add 2 numbers/);
    await pressButton('Add 2 people');

    expect(await selection).toEqual([
      await hashPhoneNumber(server, '+821055500301'),
      await hashPhoneNumber(server, '+821055500302'),
    ]);
  });

  it('remembers a typed number after a restart', async () => {
    const { close, device } = await openPicker();
    await fillField('Name or number', '01055500301');
    await pressButton(/Add 010-5550-0301/);
    await pressButton('Add 1 person');
    await close();

    const { services } = await createTestServices(server, { device });

    const phoneHash = await hashPhoneNumber(server, '+821055500301');
    expect(services.contacts.store.getState().contactsByHash.get(phoneHash)?.phoneE164).toBe(
      '+821055500301',
    );
  });

  it('adds the list of an earlier event', async () => {
    await createTestEvent(host, { title: 'Housewarming', inviteList: [member.phoneHash] });
    const { selection } = await openPicker();

    await pressButton(/Use an earlier list/);
    await pressButton(/Housewarming/);
    await pressButton('Add 1 person');

    expect(await selection).toEqual([member.phoneHash]);
  });

  it('lists an event that has just ended once', async () => {
    await createTestEvent(host, {
      title: 'Housewarming',
      startAt: new Date(Date.now()).toISOString(),
    });
    const { liveMessages, services } = await openPicker();
    await waitFor(() => expect(liveMessages).toContainEqual({ topic: 'resync' }));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    await act(() => advanceMinutes(121));

    await pressButton(/Use an earlier list/);

    expect(await screen.findAllByRole('button', { name: /Housewarming/ })).toHaveLength(1);
  });

  it('refuses invitee 301 and offers the share link', async () => {
    const selectedHashes = buildPhoneHashes(300);
    await openPicker({ selectedHashes, eventId: (await createTestEvent(host)).id });

    await pressButton(/Grandma/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /Grandma/ })).not.toBeChecked();
    expect(await screen.findByRole('button', { name: 'Share a link' })).toBeOnTheScreen();
  });
});
