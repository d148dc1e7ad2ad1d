import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import type { AppServices } from '@/services/app-services';
import { CURSOR_PAGING } from '@/services/query-client';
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
export function createNoticePreviewQueryOptions(
  { apiClient }: AppServices,
  eventId: string,
  audience?: AnnouncementAudience,
) {
  return queryOptions({
    queryKey: [...announcementKeys.previews(eventId), audience],
    queryFn: async ({ signal }) =>
      (
        await getNoticePreview({
          client: apiClient,
          signal,
          path: { id: eventId },
          query: { audience },
        })
      ).data,
    // The host decides by these counts, so an earlier result must never stand in for them.
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useNoticePreviewQuery(eventId: string, audience?: AnnouncementAudience) {
  return useQuery(createNoticePreviewQueryOptions(useServices(), eventId, audience));
}

export function useAnnouncementsQuery(eventId: string) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: announcementKeys.list(eventId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await listAnnouncements({
          client: apiClient,
          signal,
          path: { id: eventId },
          query: { cursor },
        })
      ).data,
    ...CURSOR_PAGING,
  });
}

export function useSendAnnouncementMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: async (body: NewAnnouncement) =>
      (await createAnnouncement({ client: apiClient, body, path: { id: eventId } })).data,
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: announcementKeys.list(eventId) }),
  });
}
