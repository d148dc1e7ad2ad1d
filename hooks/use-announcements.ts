import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import {
  type AnnouncementAudience,
  createAnnouncement,
  getNoticePreview,
  listAnnouncements,
  type NewAnnouncement,
} from '@/types/generated';

export const announcementKeys = {
  list: (eventId: string) => ['announcements', eventId, 'list'] as const,
  previews: (eventId: string) => ['announcements', eventId, 'preview'] as const,
};

/** Who an announcement to `audience` would reach or, without `audience`, a notice. */
export function useNoticePreviewQuery(eventId: string, audience?: AnnouncementAudience) {
  const { apiClient: client } = useServices();
  return useQuery({
    queryKey: [...announcementKeys.previews(eventId), audience],
    queryFn: async ({ signal }) =>
      (await getNoticePreview({ client, signal, path: { id: eventId }, query: { audience } })).data,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useAnnouncementsQuery(eventId: string) {
  const { apiClient: client } = useServices();
  return useInfiniteQuery({
    queryKey: announcementKeys.list(eventId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAnnouncements({ client, signal, path: { id: eventId }, query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useSendAnnouncementMutation(eventId: string) {
  const { apiClient: client } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: NewAnnouncement) =>
      (await createAnnouncement({ client, body, path: { id: eventId } })).data,
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: announcementKeys.list(eventId) }),
  });
}
