import { screen } from '@testing-library/react-native';

import { saveEventForm, selectVisibility, startNewEvent } from '@/tests/support/event-form';
import { pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber, createVerifiedUser } from '@/tests/support/users';
import { listEvents } from '@/types/generated';

const server = setUpTestServer();

/** Opens Create event for a host whose contacts are the member Junho and the non-member Grandma. */
async function startEventWithContacts() {
  const member = await createVerifiedUser(server);
  const contacts = [
    { name: 'Junho', phoneNumbers: [member.phoneE164] },
    { name: 'Grandma', phoneNumbers: [createPhoneNumber()] },
  ];
  await startNewEvent(server, {
    user: await createVerifiedUser(server),
    deviceState: { contacts },
  });
  return { member };
}

describe('the audience of a new event', () => {
  it('reports which chosen people were not reached', async () => {
    await startEventWithContacts();
    await selectVisibility('Chosen people');
    await pressButton(/Junho/, 'checkbox');
    await pressButton(/Grandma/, 'checkbox');
    await pressButton('Add 2 people');
    await saveEventForm();

    await pressButton(/1 of 2 reached/);

    const texts = await screen.findAllByText(/^(Grandma|Non-member|Junho|Shared)$/);
    expect(texts.flatMap((text) => text.children)).toEqual([
      'Grandma',
      'Non-member',
      'Junho',
      'Shared',
    ]);
  });

  it('gives an invitee access to a private event', async () => {
    const { member } = await startEventWithContacts();

    await pressButton(/^Invite/);
    await pressButton(/Junho/, 'checkbox');
    await pressButton('Add 1 person');
    await saveEventForm();

    const { data } = await listEvents({ client: member.client, query: { tab: 'invited' } });
    expect(data.items).toMatchObject([{ visibility: 'private' }]);
  });
});
