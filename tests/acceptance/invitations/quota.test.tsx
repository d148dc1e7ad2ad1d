import { screen } from '@testing-library/react-native';

import { deliverInvitations } from '@/dev/server/invitations';
import { createTestEvent } from '@/tests/support/events';
import { pressButton, selectMenuAction } from '@/tests/support/interactions';
import { type NonMember, saveNonMember } from '@/tests/support/invitations';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, type TestUser } from '@/tests/support/users';
import { updateEvent } from '@/types/generated';

const INVITEE_COUNT = 251;
const server = setUpTestServer();

describe('a host whose texts exceed the daily limit by 2', () => {
  const people: NonMember[] = [];
  let host: TestUser;
  let eventId: string;

  beforeAll(async () => {
    host = await createVerifiedUser(server);

    while (people.length < INVITEE_COUNT) people.push(await saveNonMember(server, host, 'Guest'));
    const event = await createTestEvent(host, {
      inviteList: people.map(({ phoneHash }) => phoneHash),
    });
    eventId = event.id;
    await deliverInvitations(server, { host, eventId, people });
    await updateEvent({
      client: host.client,
      path: { id: eventId },
      body: { ...event, place: 'Raon Hall' },
    });
  });

  it('sees in the results how many texts wait', async () => {
    await renderEventDetail(server, eventId, { user: host });

    await pressButton('Invite');

    expect(await screen.findByText(/^2 texts wait for your daily limit/)).toBeOnTheScreen();
  });

  it('is told that an announcement cannot be sent today', async () => {
    await renderEventDetail(server, eventId, { user: host });

    await selectMenuAction('Message guests');

    expect(await screen.findByText(/exceed today’s text limit by 251/)).toBeOnTheScreen();
  });

  it('is told that a further invitee cannot be texted today', async () => {
    const event = await createTestEvent(host, { inviteList: [people[0]!.phoneHash] });
    await renderEventDetail(server, event.id, { user: host });

    await pressButton('Send 1 invitation');

    expect(await screen.findByText(/^1 text is over today’s limit/)).toBeOnTheScreen();
  });
});
