import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { completeOnboarding } from '@/tests/support/entry';
import { saveEventForm, selectVisibility } from '@/tests/support/event-form';
import { createTestEvent } from '@/tests/support/events';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createHostAndViewer, saveContacts } from '@/tests/support/users';

const EMPTY_FEED_TEXT = 'No events yet – create one.';
const server = setUpTestServer();

async function createMutualContacts() {
  const { host, viewer } = await createHostAndViewer(server);
  await saveContacts(host, [viewer]);
  return { host, viewer };
}

describe('acceptance check 2: a public event reaches those who hold the host’s number', () => {
  it('goes from two new accounts to the opened event through the screens', async () => {
    const hostApp = await completeOnboarding(server, 'mina', '+821055500111', [
      {
        name: 'Junho',
        phoneNumbers: ['010-5550-0185'],
      },
    ]);
    await pressButton('Create event');
    await fillField('Title', 'First birthday');
    await selectVisibility('Public');
    await saveEventForm();
    await hostApp.close();
    await completeOnboarding(server, 'junho', '+821055500185', [
      {
        name: 'Aunt Mina',
        phoneNumbers: ['010 5550 0111'],
      },
    ]);

    await pressButton(/First birthday/);

    expect(await screen.findByText(/Hosted by Aunt Mina/)).toBeOnTheScreen();
  });

  it('shows the event under From contacts after a refresh', async () => {
    const { host, viewer } = await createMutualContacts();
    const { device } = await renderApp(server, { user: viewer });
    await screen.findByText(EMPTY_FEED_TEXT);
    // Live updates stop in the background, so only the refresh can load the event.
    device.setState({ isForeground: false });
    const event = await createTestEvent(host, { visibility: 'public' });

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh as () => Promise<void>);

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});

describe('acceptance check 3: a private event stays hidden from the host’s contacts', () => {
  async function launchAsContactOfPrivateHost() {
    const { host, viewer } = await createMutualContacts();
    const event = await createTestEvent(host, { visibility: 'private' });
    return { event, ...(await renderApp(server, { user: viewer })) };
  }

  it.each(['From contacts', 'Invited'])('is not listed under %s', async (tabName) => {
    await launchAsContactOfPrivateHost();

    await pressButton(tabName, 'tab');

    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  it('is unavailable when it is opened directly by its ID', async () => {
    const { event, navigate } = await launchAsContactOfPrivateHost();

    await navigate('EventDetail', { eventId: event.id });

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
    expect(screen.queryByText(event.title)).toBeNull();
  });
});
