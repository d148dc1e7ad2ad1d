import { buildGiftContent, buildGifts } from '@/tests/support/gift-builders';
import { createUserWithGifts, listServerGifts } from '@/tests/support/gifts';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices, type TestAppOptions } from '@/tests/support/test-services';
import { createUser } from '@/tests/support/users';
import { getGiftSummary } from '@/types/generated';
import type { GiftContent } from '@/types/gifts';

const server = setUpTestServer();

async function launchDevice(options: TestAppOptions) {
  const { device, services } = await createTestServices(server, options);
  const { gifts } = services;
  const listEntries = () => gifts.store.getState().entries;
  await gifts.sync();
  return {
    ...services,
    listEntries,
    editFirstGift: (changes: Partial<GiftContent>) =>
      gifts.updateGift(listEntries()[0]!, { ...listEntries()[0]!, ...changes }),
    setOnline(isOnline: boolean) {
      device.setState({ isOnline });
      return gifts.sync();
    },
  };
}

/** Both devices have the account's one record, and the phone is offline. */
async function launchTwoDevices() {
  const user = await createUserWithGifts(server, [{}]);
  const [phone, tablet] = await Promise.all([launchDevice({ user }), launchDevice({ user })]);
  await phone.setOnline(false);
  return { user, phone, tablet };
}

it('converges two devices that changed different records', async () => {
  const { phone, tablet } = await launchTwoDevices();
  await phone.gifts.addGifts([buildGiftContent({ counterpartName: 'Mina' })]);
  await tablet.gifts.deleteGifts([tablet.listEntries()[0]!.id]);
  await tablet.gifts.sync();

  await phone.setOnline(true);
  await tablet.gifts.sync();

  expect(phone.listEntries()).toMatchObject([{ counterpartName: 'Mina' }]);
  expect(tablet.listEntries()).toEqual(phone.listEntries());
});

it('detects a change of another device that arrives while the form is open', async () => {
  const { phone, tablet } = await launchTwoDevices();
  const original = phone.listEntries()[0]!;
  await tablet.editFirstGift({ amountKRW: 90_000 });
  await tablet.gifts.sync();
  await phone.setOnline(true);

  await phone.gifts.updateGift(original, { ...original, note: 'Flowers too' });
  await phone.gifts.sync();

  expect(phone.listEntries()).toMatchObject([{ rejection: { reason: 'conflict' } }]);
});

it('lets the user keep an edit of a record that another device deleted', async () => {
  const { user, phone, tablet } = await launchTwoDevices();
  const { id } = phone.listEntries()[0]!;
  await tablet.gifts.deleteGifts([id]);
  await tablet.gifts.sync();
  await phone.editFirstGift({ amountKRW: 70_000 });
  await phone.setOnline(true);

  await phone.gifts.keepRejectedChange(id);
  await phone.gifts.sync();

  expect(await listServerGifts(user)).toMatchObject([{ amountKRW: 70_000 }]);
});

it('syncs the records around one that the server rejects', async () => {
  const user = await createUser(server);
  const phone = await launchDevice({ user });

  await phone.gifts.addGifts([1, 0, 3].map((amountKRW) => buildGiftContent({ amountKRW })));
  await phone.gifts.sync();

  expect(await listServerGifts(user)).toHaveLength(2);
  expect(phone.listEntries().filter(({ rejection }) => rejection)).toMatchObject([
    { amountKRW: 0, rejection: { reason: 'invalid', field: 'amountKRW' } },
  ]);
});

it('syncs a rejected record once the user has fixed it', async () => {
  const user = await createUser(server);
  const phone = await launchDevice({ user });
  await phone.gifts.addGifts([buildGiftContent({ amountKRW: 0 })]);
  await phone.gifts.sync();

  await phone.editFirstGift({ amountKRW: 50_000 });
  await phone.gifts.sync();

  expect(await listServerGifts(user)).toMatchObject([{ amountKRW: 50_000 }]);
});

it('replays a queue only for the account that made it', async () => {
  const [owner, otherUser] = await Promise.all([createUser(server), createUser(server)]);
  const phone = await launchDevice({ user: owner, deviceState: { isOnline: false } });
  await phone.gifts.addGifts([buildGiftContent()]);
  await phone.session.start(otherUser);
  await phone.setOnline(true);
  expect(phone.listEntries()).toEqual([]);

  await phone.session.start(owner);
  await phone.gifts.sync();

  expect(await listServerGifts(owner)).toHaveLength(1);
  expect(await listServerGifts(otherUser)).toEqual([]);
});

it('removes the ledger from the device when the account is deleted', async () => {
  const { phone } = await launchTwoDevices();
  await phone.gifts.addGifts([buildGiftContent()]);

  await phone.session.end('accountDeleted');

  expect(await phone.gateways.storage.listKeys()).not.toContainEqual(
    expect.stringContaining('gifts'),
  );
});

it('sends an import of 1,200 records in three requests, and another device fetches all', async () => {
  const user = await createUser(server);
  const phone = await launchDevice({ user });
  const requestUrls: (string | undefined)[] = [];
  phone.apiClient.instance.interceptors.request.use((request) => {
    requestUrls.push(request.url);
    return request;
  });

  await phone.gifts.addGifts(buildGifts(1_200));
  await phone.gifts.sync();

  expect(requestUrls.filter((url) => url?.endsWith('/gifts/batch'))).toHaveLength(3);
  expect((await launchDevice({ user })).listEntries()).toHaveLength(1_200);
});

it('splits a batch that exceeds the limit of a JSON body', async () => {
  const user = await createUser(server);
  const phone = await launchDevice({ user });

  await phone.gifts.addGifts(buildGifts(500, { note: '🎉'.repeat(500) }));
  await phone.gifts.sync();

  const { data } = await getGiftSummary({ client: user.client, query: { year: 2024 } });
  expect(data.records).toHaveLength(500);
});
