import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import {
  createShareLink,
  getLinkTarget,
  getShareLink,
  revokeShareLink,
  type ShareLink,
} from '@/types/generated';

import { eventKeys } from './use-events';

const linkKeys = {
  shareLink: (eventId: string) => ['links', 'share', eventId],
  target: (token: string) => ['links', 'target', token],
};

export function useShareLinkQuery(eventId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: linkKeys.shareLink(eventId),
    queryFn: async () => (await getShareLink({ client: apiClient, path: { id: eventId } })).data,
  });
}

export function useSetShareLinkMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: async ({ isEnabled }: { isEnabled: boolean }): Promise<ShareLink> => {
      const options = { client: apiClient, path: { id: eventId } };
      if (isEnabled) return (await createShareLink(options)).data;
      await revokeShareLink(options);
      return { url: null };
    },
    onSuccess: (shareLink) => {
      queryClient.setQueryData(linkKeys.shareLink(eventId), shareLink);
      void queryClient.invalidateQueries({ queryKey: eventKeys.detail(eventId) });
    },
  });
}

/** Never cached, because access can change between two openings of a link. */
export function useLinkTargetQuery(token: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: linkKeys.target(token),
    queryFn: async () => (await getLinkTarget({ client: apiClient, path: { token } })).data,
    gcTime: 0,
    meta: { persist: false },
  });
}
