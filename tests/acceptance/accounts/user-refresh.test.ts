import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import { createUser } from '@/tests/support/users';
import { updateCurrentUser } from '@/types/generated';

const server = setUpTestServer();

it('keeps a change of the user that is saved while an older response is in flight', async () => {
  const user = await createUser(server);
  const { apiClient, session } = (await createTestServices(server, { user })).services;
  const { interceptors } = apiClient.instance;
  const interceptorId = interceptors.response.use(async (response) => {
    if (response.config.url?.endsWith('/me')) {
      interceptors.response.eject(interceptorId);
      const body = { displayName: 'Sora' };
      await session.updateUser((await updateCurrentUser({ client: user.client, body })).data);
    }
    return response;
  });

  await session.refreshUser();

  expect(session.store.getState().user?.displayName).toBe('Sora');
});
