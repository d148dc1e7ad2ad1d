import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { shareDownload } from '@/services/file-transfer';
import {
  deleteCurrentUser,
  exportUserData,
  type PasswordConfirmation,
  updateCurrentUser,
  type UpdateUserRequest,
} from '@/types/generated';

export function useUpdateUserMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    // Mutations of one scope run in order, so the last edit wins.
    scope: { id: 'current-user' },
    async mutationFn(body: UpdateUserRequest) {
      const { data } = await updateCurrentUser({ client: apiClient, body });
      await session.updateUser(data);
    },
  });
}

export function useExportUserDataMutation() {
  const { apiClient, gateways } = useServices();
  return useMutation({
    mutationFn: () =>
      shareDownload(gateways.files, 'gibyeol-data.json', (options) =>
        exportUserData({ client: apiClient, ...options }),
      ),
  });
}

export function useDeleteAccountMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: PasswordConfirmation) {
      await deleteCurrentUser({ client: apiClient, body });
      await session.end('accountDeleted');
    },
  });
}
