import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { CURSOR_PAGING } from '@/services/query-client';
import { createBlock, deleteBlock, listBlocks } from '@/types/generated';
import type { SafetyTarget } from '@/types/safety';

export function useBlocksQuery() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: ['blocks'],
    async queryFn({ pageParam: cursor, signal }) {
      const { data } = await listBlocks({ client: apiClient, query: { cursor }, signal });
      return data;
    },
    ...CURSOR_PAGING,
  });
}

// A block affects feeds, events, guestbooks and notifications, so both mutations invalidate all.

export function useCreateBlockMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ eventId, guestbookEntryId }: SafetyTarget) =>
      createBlock({ client: apiClient, path: { id: eventId }, body: { guestbookEntryId } }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useDeleteBlockMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (id: string) => deleteBlock({ client: apiClient, path: { id } }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
