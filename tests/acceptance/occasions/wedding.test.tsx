import { screen } from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '@/dev/stand-ins/local-files';
import { pickOption, saveEventForm, startNewEvent } from '@/tests/support/event-form';
import { createTestEvent, listHostedEvents } from '@/tests/support/events';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, saveContacts, type TestUser } from '@/tests/support/users';
import type { EventInput } from '@/types/generated';

const server = setUpTestServer();

const WEDDING: Partial<EventInput> = {
  category: 'wedding',
  familyMembers: [
    { name: 'Jungho', relation: 'Father', side: 'bride', phoneE164: '+821055500160' },
    { name: 'Mikyung', relation: 'Mother', side: 'bride' },
  ],
  giftAccounts: [{ holderName: 'Seoyeon', bankName: 'Hana', accountNumber: '123-456-7890' }],
};

async function startNewWedding(pickedImageCount = 1) {
  const host = await createVerifiedUser(server);
  const pickedImages = Array.from({ length: pickedImageCount }, () => SAMPLE_IMAGE);
  await startNewEvent(server, { user: host, deviceState: { pickedImages } });
  await pickOption('Category', 'Wedding');
  return host;
}

async function openWeddingAs(viewer: TestUser) {
  const host = await createVerifiedUser(server, 'Doyun');
  await saveContacts(viewer, [host]);
  await createTestEvent(host, { ...WEDDING, title: 'Our wedding' });
  const { device } = await renderApp(server, { user: viewer });
  await pressButton(/Our wedding/);
  await screen.findByText('Jungho');
  return device;
}

describe('writing a wedding', () => {
  it('offers no family or accounts for a meetup', async () => {
    await startNewEvent(server, { user: await createVerifiedUser(server) });

    expect(screen.queryByText(/Family|Gift accounts/)).not.toBeOnTheScreen();
  });

  it('saves a family member with the side, the relation and the normalized number', async () => {
    const host = await startNewWedding();

    await pressButton(/Family/);
    await pressButton('Bride’s side');
    await fillField('Name', 'Jungho');
    await pressButton('Father');
    await fillField(/Phone number/, '010 5550 0160');
    await pressButton('Done');
    await saveEventForm();

    const [event] = await listHostedEvents(host);
    expect(event?.familyMembers).toEqual([WEDDING.familyMembers?.[0]]);
  });

  it('saves an account number that was pasted with full-width digits', async () => {
    const host = await startNewWedding();

    await pressButton(/Gift accounts/);
    await fillField('Account holder', 'Seoyeon');
    await pressButton('Hana');
    await fillField('Account number', ' １２３‑456‑7890 ');
    await pressButton('Done');
    await saveEventForm();

    const [event] = await listHostedEvents(host);
    expect(event?.giftAccounts).toMatchObject(WEDDING.giftAccounts!);
  });

  it('shows an inline error for an incomplete phone number', async () => {
    await startNewWedding();

    await pressButton(/Family/);
    await fillField(/Phone number/, '010-55');
    await pressButton('Done');

    expect(await screen.findByText(/Enter a full number/)).toBeOnTheScreen();
  });

  it('deletes one family member', async () => {
    const host = await createVerifiedUser(server);
    const { id: eventId } = await createTestEvent(host, WEDDING);
    const { navigate } = await renderApp(server, { user: host });
    await navigate('EditEvent', { eventId });

    await pressButton(/Jungho/);
    await pressButton('Delete');
    await saveEventForm();

    const [event] = await listHostedEvents(host);
    expect(event?.familyMembers).toMatchObject([{ name: 'Mikyung' }]);
  });

  it('takes at most 12 photos', async () => {
    const host = await startNewWedding(13);

    await pressButton(/Photos/);
    await screen.findByText('12 / 12');
    await saveEventForm();

    expect((await listHostedEvents(host))[0]?.photos).toHaveLength(12);
  });

  it('pages through the photos from the one that was tapped', async () => {
    await startNewWedding(3);
    await pressButton(/Photos/);
    await screen.findByText('3 / 12');
    await saveEventForm();

    await pressButton('Photo 2 of 3');
    await pressButton('Next photo');

    expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  });
});

describe('reading a wedding', () => {
  it('calls a family member', async () => {
    const device = await openWeddingAs(await createVerifiedUser(server));

    await pressButton('Call Jungho');

    expect(device.log.openedUrls).toEqual(['tel:+821055500160']);
  });

  it('starts with the accounts collapsed', async () => {
    await openWeddingAs(await createVerifiedUser(server));

    expect(screen.getByRole('button', { name: /Gift accounts/ })).toBeCollapsed();
    expect(screen.queryByText(/123-456-7890/)).not.toBeOnTheScreen();
  });

  it('copies an account number', async () => {
    const device = await openWeddingAs(await createVerifiedUser(server));

    await pressButton(/Gift accounts/);
    await pressButton('Copy the account number of Seoyeon');

    expect(device.log.copiedTexts).toEqual(['123-456-7890']);
  });

  it('asks an unverified member to verify, in place of numbers and accounts', async () => {
    await openWeddingAs(await createUser(server));

    expect(screen.getByText(/Verify your number to see/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Call|Gift accounts/ })).not.toBeOnTheScreen();
  });
});
