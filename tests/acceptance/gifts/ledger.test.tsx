import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pickOption } from '@/tests/support/event-form';
import { createTestEvent } from '@/tests/support/events';
import { buildGiftContent } from '@/tests/support/gift-builders';
import {
  createUserWithGifts,
  fillNewGift,
  listServerGifts,
  openLedger,
  saveGiftForm,
} from '@/tests/support/gifts';
import { changeDeviceState, fillField, pickDate, pressButton } from '@/tests/support/interactions';
import { waitUntilConnected } from '@/tests/support/live-updates';
import { renderApp, renderEventDetail } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, createVerifiedUser, saveContacts, type TestUser } from '@/tests/support/users';
import { createGift, updateGift } from '@/types/generated';

const server = setUpTestServer();

const SAME_NAME_GIFTS = [
  { affiliation: 'Work', amountKRW: 100_000 },
  { affiliation: 'College', amountKRW: 200_000, date: '2019-10-05' },
  { affiliation: 'College', amountKRW: 150_000, direction: 'given' as const },
  { counterpartName: '이영희' },
];

function waitForServerGifts(user: TestUser, expected: object[]) {
  return waitFor(async () => expect(await listServerGifts(user)).toMatchObject(expected));
}

describe('the gift form', () => {
  it.each([
    ['0', 'Enter an amount from ₩1 to ₩100,000,000.'],
    ['100000001', 'Enter an amount from ₩1 to ₩100,000,000.'],
    ['1000.5', 'Enter a whole number of won.'],
  ])('refuses the amount %s inline', async (amount, expectedMessage) => {
    const { services } = await openLedger(server, { user: await createUser(server) });
    await fillNewGift('Given', 'Mina', amount);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.gifts.store.getState().entries).toEqual([]);
  });

  it('adds a chip to the amount', async () => {
    await openLedger(server, { user: await createUser(server) });
    await fillNewGift('Given', 'Mina', '50000');

    await pressButton('+50,000');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100,000');
  });

  it('reads the amount back in Korean', async () => {
    await renderApp(server, {
      user: await createUser(server),
      deviceState: { languageCodes: ['ko'] },
    });
    await pressButton('경조사비', 'tab');
    await pressButton('추가');

    await fillField('금액', '100000');

    expect(await screen.findByText('10만 원')).toBeOnTheScreen();
  });

  it('shows no Korean reading in English', async () => {
    await openLedger(server, { user: await createUser(server) });

    await fillNewGift('Given', 'Mina', '100000');

    expect(screen.queryByText('10만 원')).not.toBeOnTheScreen();
  });

  it('shows what the suggested person gave before', async () => {
    await openLedger(server, { user: await createUserWithGifts(server, SAME_NAME_GIFTS) });
    await fillNewGift('Given', 'ㄱㅁ', '');

    await pressButton('김민수 · College');

    expect(
      await screen.findByText('김민수 gave you ₩200,000 in October 2019 (Wedding).'),
    ).toBeOnTheScreen();
  });

  it('keeps the input and adds no row when the queue cannot be written', async () => {
    const { device, services } = await openLedger(server, { user: await createUser(server) });
    await fillNewGift('Given', 'Mina', '50000');
    jest.spyOn(device.gateways.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mina');
    expect(services.gifts.store.getState().entries).toEqual([]);
  });

  it('asks before discarding a changed direction', async () => {
    await openLedger(server, { user: await createUserWithGifts(server, [{}]) });
    await pressButton(/김민수/);
    await pressButton('Given');

    await fireEventAsync(screen.getByLabelText('Edit gift'), 'accessibilityEscape');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('links an event of the same month', async () => {
    const user = await createVerifiedUser(server);
    const event = await createTestEvent(user, {
      startAt: '2090-05-18T03:00:00Z',
      endAt: '2090-05-18T05:00:00Z',
    });
    const { services } = await openLedger(server, { user });
    await fillNewGift('Received', 'Mina', '50000');
    await pickDate(/Date/, '2090-05-01');
    await pressButton('Event, note and more');
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

    await pickOption('Linked event', event.title);
    await saveGiftForm();

    await waitForServerGifts(user, [{ eventId: event.id, eventTitle: event.title }]);
  });
});

it('records a gift to the host from Event detail', async () => {
  const host = await createVerifiedUser(server, 'Seoyeon');
  const viewer = await createUser(server);
  await saveContacts(viewer, [host]);
  const event = await createTestEvent(host, { category: 'wedding' });
  await renderEventDetail(server, event.id, { user: viewer });

  await pressButton(/Record a gift/);
  await fillField('Amount', '100000');
  await saveGiftForm();

  expect(await screen.findByText('Recorded: ₩100,000')).toBeOnTheScreen();
  await waitForServerGifts(viewer, [
    { eventId: event.id, counterpartName: 'Seoyeon', direction: 'given', category: 'wedding' },
  ]);
});

it('restores a deleted record on Undo', async () => {
  const user = await createUserWithGifts(server, [{ note: 'Flowers too' }]);
  const { services } = await openLedger(server, { user });
  await pressButton(/김민수/);
  await pressButton('Delete');
  await screen.findByText('No records.');

  await pressButton('Undo');

  expect(await screen.findByText('+100,000')).toBeOnTheScreen();
  await services.gifts.sync();
  await waitForServerGifts(user, [{ counterpartName: '김민수', note: 'Flowers too' }]);
});

it('finds a person by initial consonants and shows the totals of every year', async () => {
  await openLedger(server, { user: await createUserWithGifts(server, SAME_NAME_GIFTS) });
  await pressButton('Search');

  await fillField('Name, affiliation or note', 'ㄱㅁㅅ');
  await pressButton(/College · 2 records/);

  expect(await screen.findByLabelText('Received ₩200,000, given ₩150,000')).toBeOnTheScreen();
});

it('filters the list by year and direction', async () => {
  await openLedger(server, { user: await createUserWithGifts(server, SAME_NAME_GIFTS) });

  await pressButton('Year: 2024');
  await pressButton('All years');
  await pressButton('Received');

  expect(await screen.findByText('+200,000')).toBeOnTheScreen();
  expect(screen.queryByText('−150,000')).not.toBeOnTheScreen();
});

it('shows a record of another device without a refresh', async () => {
  const user = await createUser(server);
  const app = await openLedger(server, { user });
  await waitUntilConnected(app);
  await app.services.gifts.sync();

  await createGift({ client: user.client, body: buildGiftContent() });

  expect(await screen.findByText('김민수')).toBeOnTheScreen();
});

it('marks a row as not synced until the connection returns', async () => {
  const { device } = await openLedger(server, { user: await createUser(server) });
  await changeDeviceState(device, { isOnline: false });
  await fillNewGift('Given', 'Mina', '50000');
  await saveGiftForm();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();

  await changeDeviceState(device, { isOnline: true });

  await waitFor(() => expect(screen.queryByText('Not synced')).not.toBeOnTheScreen());
});

it.each([
  ['Keep this phone’s version', 70_000, '+70,000'],
  ['Use the other version', 90_000, '+90,000'],
])('resolves a conflict with "%s"', async (choice, amountKRW, expectedText) => {
  const user = await createUserWithGifts(server, [{}]);
  const { device } = await openLedger(server, { user });
  await changeDeviceState(device, { isOnline: false });
  const gift = (await listServerGifts(user))[0]!;
  await updateGift({ client: user.client, path: gift, body: { ...gift, amountKRW: 90_000 } });
  await pressButton(/김민수/);
  await fillField('Amount', '70000');
  await saveGiftForm();
  await changeDeviceState(device, { isOnline: true });

  await pressButton('Review');
  await pressButton(choice);

  await waitForServerGifts(user, [{ amountKRW }]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Needs review')).not.toBeOnTheScreen();
});
