import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import {
  changePassword,
  type ChangePasswordRequest,
  confirmPasswordReset,
  type ConfirmPasswordResetRequest,
  createRecoveryCode,
  type PasswordConfirmation,
  recoverAccount,
  type RecoverAccountRequest,
  startPasswordReset,
} from '@/types/generated';

import { useCurrentUser } from './use-session';

export function useChangePasswordMutation() {
  const { apiClient, session } = useServices();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body: ChangePasswordRequest) => changePassword({ client: apiClient, body }),
    onSuccess: () => session.updateUser({ ...user, hasRecoveryCode: false }),
  });
}

export function useCreateRecoveryCodeMutation() {
  const { apiClient, session } = useServices();
  const user = useCurrentUser();
  return useMutation({
    async mutationFn(body: PasswordConfirmation) {
      const { data } = await createRecoveryCode({ client: apiClient, body });
      return data.recoveryCode;
    },
    onSuccess: () => session.updateUser({ ...user, hasRecoveryCode: true }),
  });
}

export function useStartPasswordResetMutation() {
  const { apiClient, preferences } = useServices();
  return useMutation({
    mutationFn: (phoneE164: string) =>
      startPasswordReset({
        client: apiClient,
        body: { phoneE164, language: preferences.getLanguage() },
      }),
  });
}

export function useConfirmPasswordResetMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: ConfirmPasswordResetRequest) {
      const { data } = await confirmPasswordReset({ client: apiClient, body });
      await session.start(data);
    },
  });
}

export function useRecoverAccountMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: RecoverAccountRequest) {
      const { data } = await recoverAccount({ client: apiClient, body });
      await session.start(data);
      return data.user;
    },
  });
}
