import { screen, waitFor } from '@testing-library/react-native';

import { createTestEvent } from '@/tests/support/events';
import { createEventWithViewer } from '@/tests/support/guests';
import { fillField, pressButton } from '@/tests/support/interactions';
import { saveNonMember } from '@/tests/support/invitations';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createVerifiedUser, type TestUser } from '@/tests/support/users';
import { updateOwnRsvp } from '@/types/generated';

const server = setUpTestServer();

async function openInsights(host: TestUser, eventId: string) {
  const app = await renderApp(server, { user: host });
  await app.navigate('Insights', { eventId });
  return app;
}

/** Opens Event detail, waits until the server has received the view, and closes the app. */
async function viewEvent(user: TestUser, eventId: string) {
  const { services, navigate, close } = await renderApp(server, { user });
  const answeredUrls: unknown[] = [];
  services.apiClient.instance.interceptors.response.use((response) => {
    answeredUrls.push(response.config.url);
    return response;
  });
  await navigate('EventDetail', { eventId });
  await waitFor(() => expect(answeredUrls).toContainEqual(expect.stringMatching(/\/view$/)));
  await close();
}

/** An event whose invitees 김민지 and 박준호 have not replied. */
async function openInsightsWithInvitees() {
  const host = await createVerifiedUser(server);
  const invitees = [
    await saveNonMember(server, host, '김민지'),
    await saveNonMember(server, host, '박준호'),
  ];
  const inviteList = invitees.map(({ phoneHash }) => phoneHash);
  return openInsights(host, (await createTestEvent(host, { inviteList })).id);
}

describe('acceptance check 5: view counting', () => {
  it('counts a viewer who opens the event twice once', async () => {
    const { host, viewer, eventId } = await createEventWithViewer(server);

    await viewEvent(viewer, eventId);
    await viewEvent(viewer, eventId);

    await openInsights(host, eventId);
    expect(await screen.findByLabelText('Views: 1')).toBeOnTheScreen();
  });

  it('does not count the views of the host', async () => {
    const { host, eventId } = await createEventWithViewer(server);

    await viewEvent(host, eventId);

    await openInsights(host, eventId);
    expect(await screen.findByLabelText('Views: 0')).toBeOnTheScreen();
  });
});

describe('attendee list', () => {
  it('adds a new reply to the headcount without a refresh', async () => {
    const { host, viewer, eventId, path } = await createEventWithViewer(server);
    await openInsights(host, eventId);
    await screen.findByLabelText('Headcount: 0');

    const body = { status: 'yes', additionalGuestCount: 2 } as const;
    await updateOwnRsvp({ client: viewer.client, path, body });

    expect(await screen.findByLabelText('Headcount: 3')).toBeOnTheScreen();
  });

  it('finds an invitee by the initial consonants of their contact name', async () => {
    await openInsightsWithInvitees();
    await screen.findByText('박준호');

    await pressButton('Search');
    await fillField('Name or number', 'ㄱㅁㅈ');

    expect(screen.getByRole('button', { name: /No reply yet/ })).toHaveTextContent(/김민지/);
  });

  it('drops an invitee from "No reply" when the host records their answer', async () => {
    await openInsightsWithInvitees();
    await pressButton('No reply');

    await pressButton(/김민지/);
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByText('김민지')).not.toBeOnTheScreen());
  });

  it('counts a person who is on no list when the host records their answer', async () => {
    await openInsightsWithInvitees();

    await pressButton('Record a reply');
    await fillField('Name', 'Uncle Sangho');
    await pressButton('Save');

    expect(await screen.findByLabelText('Headcount: 1')).toBeOnTheScreen();
  });

  it('exports through the share sheet', async () => {
    const { device } = await openInsightsWithInvitees();

    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(device.log.sharedFiles).toMatchObject([
        { name: 'attendees.csv', mimeType: 'text/csv' },
      ]),
    );
  });
});
