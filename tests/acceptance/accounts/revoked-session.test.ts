import { buildGiftContent } from '@/tests/support/gift-builders';
import { createEventWithViewer } from '@/tests/support/guests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import { TEST_PASSWORD } from '@/tests/support/users';
import { deleteCurrentUser } from '@/types/generated';
import { getAccountKey } from '@/utils/storage';

const server = setUpTestServer();

/** Launches a device that has stored contacts, a gift record and its notification state. */
async function launchSyncedDevice() {
  const { viewer } = await createEventWithViewer(server);
  const { device, services } = await createTestServices(server, { user: viewer });
  await services.gifts.addGifts([buildGiftContent()]);
  await Promise.all([
    services.contacts.sync(),
    services.gifts.sync(),
    services.notifications.sync(),
  ]);

  async function deleteAccountElsewhere() {
    await deleteCurrentUser({ client: viewer.client, body: { password: TEST_PASSWORD } });
    await expect(services.session.refreshUser()).rejects.toMatchObject({ status: 401 });
    // Session changes run serially, so this waits for the one that the 401 started.
    await services.session.restore();
  }

  async function listAccountKeys() {
    const prefix = getAccountKey(viewer.user.id, '');
    const keys = await device.gateways.storage.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return { device, services, deleteAccountElsewhere, listAccountKeys };
}

describe('After a 401, a device', () => {
  it('holds only an empty ledger manifest of a synced account', async () => {
    const { deleteAccountElsewhere, listAccountKeys } = await launchSyncedDevice();

    await deleteAccountElsewhere();

    expect(await listAccountKeys()).toEqual(['gifts/manifest']);
  });

  it('removes exported files and cached images', async () => {
    const { deleteAccountElsewhere, device } = await launchSyncedDevice();
    const clearCache = jest.spyOn(device.gateways.files, 'clearCache');

    await deleteAccountElsewhere();

    expect(clearCache).toHaveBeenCalled();
  });

  it('keeps typed numbers, which exist nowhere else', async () => {
    const { deleteAccountElsewhere, listAccountKeys, services } = await launchSyncedDevice();
    await services.contacts.addTypedNumbers(['+821055500170']);

    await deleteAccountElsewhere();

    expect(await listAccountKeys()).toContain('contacts/v1/typedContacts');
  });
});
