import { screen } from '@testing-library/react-native';

import { deliverInvitations } from '@/dev/server/invitations';
import { createTestEvent } from '@/tests/support/events';
import { pressButton } from '@/tests/support/interactions';
import { type NonMember, saveNonMember } from '@/tests/support/invitations';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, saveContacts, type TestUser } from '@/tests/support/users';
import { listInvitations, retryInvitations } from '@/types/generated';

const server = setUpTestServer();

/** Invites `people` while the gateway refuses every text. */
async function createUndeliveredEvent(host: TestUser, people: NonMember[]) {
  const { id: eventId } = await createTestEvent(host, { reminderOffsetsMin: [] });
  await deliverInvitations(server, { host, eventId, people, isRefused: true });
  return eventId;
}

async function openResults(host: TestUser, eventId: string) {
  const app = await renderApp(server, { user: host });
  await app.navigate('Invitations', { eventId });
  return app;
}

async function exhaustRetries(host: TestUser, eventId: string) {
  const request = { client: host.client, path: { id: eventId } };
  const invitationIds = (await listInvitations(request)).data.items.map(({ id }) => id);
  await server.setSmsGatewayRefusing(true);
  for (let retryCount = 0; retryCount < 3; retryCount++) {
    await retryInvitations({ ...request, body: { invitationIds } });
    await server.runJobs();
  }
  await server.setSmsGatewayRefusing(false);
}

it('shows a retried text as sent when the worker sends it, without a refresh', async () => {
  const host = await createVerifiedUser(server);
  const eventId = await createUndeliveredEvent(host, [await saveNonMember(server, host, 'Eunji')]);
  await openResults(host, eventId);
  await screen.findByText('The text could not be sent');

  await pressButton('Retry: Eunji');
  await screen.findByText('Queued');
  await server.runJobs();

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

it('retries every failed text at once', async () => {
  const host = await createVerifiedUser(server);
  const people = [
    await saveNonMember(server, host, 'Eunji'),
    await saveNonMember(server, host, 'Sora'),
  ];
  await openResults(host, await createUndeliveredEvent(host, people));

  await pressButton('Retry all');

  expect(await screen.findByText('2 waiting')).toBeOnTheScreen();
});

it('texts a member on "Send as text"', async () => {
  const host = await createVerifiedUser(server);
  const member = await createVerifiedUser(server, 'Dohyun');
  await saveContacts(host, [member]);
  await openResults(host, await createUndeliveredEvent(host, [member]));

  await pressButton('Send as text: Dohyun');
  await screen.findByText('Queued');
  await server.runJobs();

  expect((await server.listSmsMessages(member.phoneE164)).at(-1)?.body).toContain('Reunion dinner');
});

it('drafts the text on the host’s own phone after the last retry', async () => {
  const host = await createVerifiedUser(server);
  const eunji = await saveNonMember(server, host, 'Eunji');
  const eventId = await createUndeliveredEvent(host, [eunji]);
  await exhaustRetries(host, eventId);
  const { device } = await openResults(host, eventId);

  await pressButton('Text it myself: Eunji');

  expect(device.log.smsDrafts[0]?.phoneE164).toBe(eunji.phoneE164);
  expect(device.log.smsDrafts[0]?.body).toMatch(/Reunion dinner[^]+\/i\/\w{22}$/);
});
