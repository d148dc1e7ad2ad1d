import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { signIn, type SignInRequest, signUp, type SignUpRequest } from '@/types/generated';

export function useSignInMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    async mutationFn(body: SignInRequest) {
      const { data } = await signIn({ client: apiClient, body });
      await session.start(data);
    },
  });
}

export function useSignUpMutation() {
  const { apiClient, preferences, session } = useServices();
  return useMutation({
    async mutationFn(account: Omit<SignUpRequest, 'language'>) {
      const body = { ...account, language: preferences.getLanguage() };
      const { data } = await signUp({ client: apiClient, body });
      await session.start(data);
    },
  });
}
