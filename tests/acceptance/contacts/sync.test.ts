import { waitFor } from '@testing-library/react-native';

import { verifyAccount } from '@/dev/server/accounts';
import { changeSystemSettings, type DeviceState } from '@/dev/stand-ins/device-state';
import { ApiError } from '@/services/api-error';
import { createTestEvent } from '@/tests/support/events';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import { createUser, createVerifiedUser, saveContacts, type TestUser } from '@/tests/support/users';
import { listEvents } from '@/types/generated';

const server = setUpTestServer();

async function launchAndSync(user: TestUser, deviceState?: Partial<DeviceState>) {
  const { device, services } = await createTestServices(server, { user, deviceState });
  await services.contacts.sync();
  return { device, services, getState: services.contacts.store.getState };
}

/** The viewer has saved the number of a host with one public event. */
async function createViewerAndHost() {
  const host = await createVerifiedUser(server, 'Aunt Mina');
  const viewer = await createVerifiedUser(server);
  await saveContacts(viewer, [host]);
  await createTestEvent(host);
  return { host, viewer };
}

async function countFeedEvents({ client }: TestUser) {
  return (await listEvents({ client, query: { tab: 'contacts' } })).data.items.length;
}

describe('Contact sync', () => {
  it('uploads hashes without names or numbers', async () => {
    const { host, viewer } = await createViewerAndHost();
    const { services } = await launchAndSync(viewer);
    const post = jest.spyOn(services.apiClient, 'post');

    await services.contacts.sync();

    const body = { contactHashes: [host.phoneHash], isPartial: false };
    expect(post).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });

  it('learns which contacts are members', async () => {
    const { host, viewer } = await createViewerAndHost();
    viewer.contacts.push({ name: 'Grandma', phoneNumbers: ['010-5550-0170'] });

    const { getState } = await launchAndSync(viewer);

    expect([...getState().memberHashes]).toEqual([host.phoneHash]);
  });

  it('replaces the uploaded set when the contacts change', async () => {
    const { viewer } = await createViewerAndHost();
    const { device } = await launchAndSync(viewer);

    device.setState({ contacts: [] });

    await waitFor(async () => expect(await countFeedEvents(viewer)).toBe(0));
  });

  it('only adds under limited access', async () => {
    const { viewer } = await createViewerAndHost();

    await launchAndSync(viewer, { contactsPermission: 'limited', contacts: [] });

    expect(await countFeedEvents(viewer)).toBe(1);
  });

  it('uploads nothing when the device read fails', async () => {
    const { viewer } = await createViewerAndHost();
    const { device, services } = await launchAndSync(viewer);
    jest
      .spyOn(device.gateways.contacts, 'listContacts')
      .mockRejectedValue(new Error('read failed'));

    await services.contacts.sync();

    expect(await countFeedEvents(viewer)).toBe(1);
  });

  it('repeats a failed sync when the connection returns', async () => {
    const { device, getState } = await launchAndSync(await createUser(server), { isOnline: false });

    device.setState({ isOnline: true });

    await waitFor(() => expect(getState().syncedAt).not.toBeNull());
  });

  it('repeats a sync that got no response when a socket connects', async () => {
    const { services, getState } = await launchAndSync(await createUser(server));
    const error = new ApiError({ code: 'network_unavailable', message: 'injected timeout' });
    jest.spyOn(services.apiClient, 'post').mockRejectedValueOnce(error);
    await services.contacts.sync();
    const { syncedAt } = getState();

    const closeSocket = services.live.start();

    await waitFor(() => expect(getState().syncedAt).not.toBe(syncedAt)).finally(closeSocket);
  });

  it('reads national numbers in the region of the user’s own number', async () => {
    const account = await verifyAccount(server, await createUser(server), '+12025550100');
    const contacts = [{ name: 'Sam', phoneNumbers: ['(202) 555-0123'] }];

    const { getState } = await launchAndSync({ ...account, contacts }, { languageCodes: ['ko'] });

    expect(getState().contacts).toMatchObject([{ phoneE164: '+12025550123' }]);
  });

  it('syncs the first 10,000 of more numbers and reports that', async () => {
    const contacts = Array.from({ length: 10_001 }, (_, index) => ({
      name: `Contact ${index}`,
      phoneNumbers: [`010${70_000_000 + index}`],
    }));

    const { getState } = await launchAndSync(await createUser(server), { contacts });

    const { isTruncated, syncError } = getState();
    expect({ isTruncated, syncError }).toEqual({ isTruncated: true, syncError: null });
  });
});

describe('Contact names', () => {
  it('are available at an offline launch, before the device is read', async () => {
    const { host, viewer } = await createViewerAndHost();
    const { device, services } = await launchAndSync(viewer);
    await services.session.end('unmounted');
    jest.spyOn(device.gateways.contacts, 'listContacts').mockReturnValue(new Promise(jest.fn()));

    const relaunch = await createTestServices(server, { device, deviceState: { isOnline: false } });

    const { contactsByHash } = relaunch.services.contacts.store.getState();
    expect(contactsByHash.get(host.phoneHash)?.name).toBe('Aunt Mina');
  });

  it('are removed when access is revoked', async () => {
    const { viewer } = await createViewerAndHost();
    const { device, getState } = await launchAndSync(viewer);

    changeSystemSettings(device, { contactsPermission: 'denied' });

    await waitFor(() => expect(getState().contacts).toEqual([]));
  });

  it('are removed from storage at sign-out', async () => {
    const { viewer } = await createViewerAndHost();
    const { device, services } = await launchAndSync(viewer);

    await services.session.signOut();

    const { getItem, listKeys } = device.gateways.storage;
    const storedValues = await Promise.all((await listKeys()).map(getItem));
    expect(storedValues.join()).not.toContain('Aunt Mina');
  });
});
