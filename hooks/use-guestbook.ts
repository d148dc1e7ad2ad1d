import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/providers/services-provider';
import { shareDownload } from '@/services/file-transfer';
import { CURSOR_PAGING } from '@/services/query-client';
import {
  createGuestbookEntry,
  deleteGuestbookEntry,
  exportGuestbook,
  listGuestbookEntries,
  type NewGuestbookEntry,
} from '@/types/generated';

export const guestbookKeys = {
  all: ['guestbook'],
  entries: (eventId: string) => ['guestbook', eventId],
} as const;

export function useGuestbookQuery(eventId: string) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: guestbookKeys.entries(eventId),
    queryFn: async ({ pageParam: cursor }) =>
      (await listGuestbookEntries({ client: apiClient, path: { id: eventId }, query: { cursor } }))
        .data,
    ...CURSOR_PAGING,
  });
}

/** Posts one entry. Its fixed ID keeps a retry after a lost response from adding a second. */
export function useSignGuestbookMutation(eventId: string) {
  const { apiClient, gateways, queryClient } = useServices();
  const [id] = useState(gateways.crypto.createUuid);
  return useMutation({
    mutationFn: (entry: NewGuestbookEntry) =>
      createGuestbookEntry({ client: apiClient, path: { id: eventId }, body: { ...entry, id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: guestbookKeys.entries(eventId) }),
  });
}

export function useDeleteGuestbookEntryMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (entryId: string) =>
      deleteGuestbookEntry({ client: apiClient, path: { id: eventId, entryId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: guestbookKeys.entries(eventId) }),
  });
}

export function useExportGuestbookMutation(eventId: string) {
  const { apiClient, gateways } = useServices();
  return useMutation({
    mutationFn: (fileName: string) =>
      shareDownload(gateways.files, fileName, (options) =>
        exportGuestbook({ client: apiClient, path: { id: eventId }, ...options }),
      ),
  });
}
