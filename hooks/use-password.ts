import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/use-session';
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

export function useChangePassword() {
  const { apiClient, session } = useServices();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body: ChangePasswordRequest) => changePassword({ client: apiClient, body }),
    onSuccess: () => session.updateUser({ ...user, hasRecoveryCode: false }),
  });
}

export function useCreateRecoveryCode() {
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

export function useStartPasswordReset() {
  const { apiClient, preferences } = useServices();
  return useMutation({
    mutationFn: (phoneE164: string) =>
      startPasswordReset({
        client: apiClient,
        body: { phoneE164, language: preferences.getLanguage() },
      }),
  });
}

export function useConfirmPasswordReset() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: ConfirmPasswordResetRequest) {
      const { data } = await confirmPasswordReset({ client: apiClient, body });
      await session.start(data);
    },
  });
}

export function useRecoverAccount() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: RecoverAccountRequest) {
      const { data } = await recoverAccount({ client: apiClient, body });
      await session.start(data);
      return data.user;
    },
  });
}
