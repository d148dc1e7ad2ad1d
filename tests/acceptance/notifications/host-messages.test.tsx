import { screen, waitFor } from '@testing-library/react-native';

import { fillTextRow } from '@/tests/support/event-form';
import {
  changeDeviceState,
  fillField,
  pressButton,
  selectMenuAction,
} from '@/tests/support/interactions';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createPhoneNumber, hashPhoneNumber } from '@/tests/support/users';
import { listNotifications, recordRsvp, sendInvitations } from '@/types/generated';

import { buildMeetingInput, createFixture } from './fixture';

const server = setUpTestServer();

/** Opens Event detail as the host of one member, one texted invitee and one recorded guest. */
async function openHostedEvent() {
  const phoneHash = await hashPhoneNumber(server, createPhoneNumber());
  const fixture = await createFixture(server, { inviteList: [phoneHash] });
  const request = { client: fixture.host.client, path: { id: fixture.event.id } };
  const phoneE164 = createPhoneNumber();
  const recipients = [{ phoneE164, phoneHash: await hashPhoneNumber(server, phoneE164) }];
  await fixture.saveRsvp('yes');
  await sendInvitations({ ...request, body: { recipients } });
  await recordRsvp({ ...request, body: { phoneHash, name: 'Grandma', answer: { status: 'yes' } } });
  await server.runJobs();

  const app = await renderEventDetail(server, fixture.event.id, { user: fixture.host });
  return { ...fixture, ...app };
}

describe('the confirmation of a notice', () => {
  it.each(['Cancel event', 'Delete event'])('says whom "%s" reaches', async (label) => {
    await openHostedEvent();

    await selectMenuAction(label);

    expect(await screen.findByText('1 text will be sent')).toBeOnTheScreen();
    expect(screen.getByText('1 guest will be told in the app')).toBeOnTheScreen();
    expect(screen.getByText('Please tell them yourself: Grandma')).toBeOnTheScreen();
  });

  it('counts the texts before a changed place is saved', async () => {
    await openHostedEvent();
    await pressButton('Edit');

    await fillTextRow('Place', 'Raon Hall');
    await pressButton(/^Save/);

    expect(await screen.findByText('1 text will be sent')).toBeOnTheScreen();
  });
});

describe('an announcement', () => {
  it('reaches the selected audience', async () => {
    const { guest } = await openHostedEvent();
    await selectMenuAction('Message guests');

    await fillField('Message', 'Parking is on level B2');
    await pressButton('Going');
    await pressButton('Send to 1 guest');

    expect(await screen.findByText('Sent to 1 guest')).toBeOnTheScreen();
    const { data } = await listNotifications({ client: guest.client });
    expect(data.items).toMatchObject([{ message: 'Parking is on level B2' }]);
  });

  it('cannot be sent until the selected audience is counted', async () => {
    const { services } = await openHostedEvent();
    await selectMenuAction('Message guests');
    await screen.findByText('Send to 2 guests');
    services.apiClient.instance.interceptors.request.use((request) =>
      request.url?.includes('/notice-preview') ? new Promise(jest.fn()) : request,
    );

    await pressButton('Going');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stays open without a question while it is being sent', async () => {
    const { services } = await openHostedEvent();
    await selectMenuAction('Message guests');
    await fillField('Message', 'Parking is on level B2');
    services.apiClient.instance.interceptors.request.use((request) =>
      request.method === 'post' ? new Promise(jest.fn()) : request,
    );
    await pressButton('Send to 2 guests');
    await waitFor(() => expect(services.queryClient.isMutating()).toBe(1));

    await pressButton('Close');

    expect(screen.getByDisplayValue('Parking is on level B2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  });

  it('requires a message', async () => {
    await openHostedEvent();
    await selectMenuAction('Message guests');

    await pressButton('Send to 2 guests');

    expect(await screen.findByText('Write a message first.')).toBeOnTheScreen();
  });

  it('keeps its text and disables sending while offline', async () => {
    const { device } = await openHostedEvent();
    await selectMenuAction('Message guests');
    await fillField('Message', 'Parking is on level B2');
    await screen.findByText('Send to 2 guests');

    await changeDeviceState(device, { isOnline: false });

    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send to 2 guests' })).toBeDisabled();
    expect(screen.getByDisplayValue('Parking is on level B2')).toBeOnTheScreen();
  });

  it('starts from a thank-you draft once the event has ended', async () => {
    const { event, host } = await createFixture(server, buildMeetingInput(-24));
    await renderEventDetail(server, event.id, { user: host });

    await selectMenuAction('Thank your guests');

    expect(await screen.findByDisplayValue(/^Thank you for being with us/)).toBeOnTheScreen();
  });
});
