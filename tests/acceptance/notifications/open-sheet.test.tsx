import { act, screen, waitFor } from '@testing-library/react-native';

import { openLedger } from '@/tests/support/gifts';
import { fillField, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import type { PushResponse } from '@/types/gateways';
import { createShareLink } from '@/types/generated';

import { createFixture, DESCRIPTION, MEETING_URL } from './fixture';

const server = setUpTestServer();

async function openGiftSheet() {
  const { event, guest, host } = await createFixture(server);
  const { data } = await createShareLink({ client: host.client, path: { id: event.id } });
  const { device } = await openLedger(server, { user: guest });
  await pressButton('Add');
  await screen.findByLabelText('Amount');

  const { links, push } = device.gateways;
  const message = { id: event.id, eventId: event.id, title: '', body: '', meetingUrl: null };
  return {
    device,
    openLink: () => act(async () => links.receiveUrl(data.url!)),
    openNotification: (action?: PushResponse['action']) =>
      act(async () => push.fireOpen(message, action)),
  };
}

/** The library's mock renders a sheet inside its screen, which the next screen hides. */
function querySheet() {
  return screen.queryByLabelText('Amount', { includeHiddenElements: true });
}

describe.each([
  ['A notification', 'openNotification'],
  ['A link', 'openLink'],
] as const)('%s that is opened over a sheet', (_name, method) => {
  it('closes an unedited sheet', async () => {
    const app = await openGiftSheet();

    await app[method]();

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
    expect(querySheet()).not.toBeOnTheScreen();
  });

  it('shows the event once the user discards typed text', async () => {
    const app = await openGiftSheet();
    await fillField('Name', 'Sora');

    await app[method]();
    await pressButton('Discard');

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
    expect(querySheet()).not.toBeOnTheScreen();
  });

  it('keeps typed text when the user keeps editing', async () => {
    const app = await openGiftSheet();
    await fillField('Name', 'Sora');

    await app[method]();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sora');
    expect(screen.getByRole('tab', { name: 'Gifts' })).toBeOnTheScreen();
  });
});

it('joins a meeting without an answer about typed text', async () => {
  const { device, openNotification } = await openGiftSheet();
  await fillField('Name', 'Sora');

  await openNotification('joinMeeting');

  await waitFor(() => expect(device.log.openedUrls).toEqual([MEETING_URL]));
});
