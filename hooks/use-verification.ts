import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/providers/services-provider';
import {
  confirmVerification,
  type ConfirmVerificationRequest,
  startVerification,
} from '@/types/generated';

export function useStartVerificationMutation() {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: (phoneE164: string) =>
      startVerification({ client: apiClient, body: { phoneE164 } }),
  });
}

export function useConfirmVerificationMutation() {
  const { apiClient, queryClient, session } = useServices();
  return useMutation({
    async mutationFn(body: ConfirmVerificationRequest) {
      const { data: user } = await confirmVerification({ client: apiClient, body });
      await session.updateUser(user);
    },
    // The number brings its invitations and shared events to the account.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/**
 * The returned function reports whether the user is verified. If not, it opens the prompt above
 * the current screen, which stays mounted with its input.
 */
export function useRequireVerification(): () => boolean {
  const navigation = useNavigation();
  const { session } = useServices();
  return useCallback(() => {
    if (session.store.getState().user?.verified) return true;
    navigation.navigate('VerifyPhone');
    return false;
  }, [navigation, session]);
}
