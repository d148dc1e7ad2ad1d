import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/services-provider';
import { shareDownload } from '@/services/file-transfer';
import {
  exportInsights,
  getInsights,
  recordEventView,
  recordRsvp,
  type RecordRsvpRequest,
  removeRsvp,
} from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';

import { useIsOnline } from './use-network';

export const insightKeys = {
  all: ['insights'],
  detail: (eventId: string) => ['insights', eventId],
} as const;

export function useInsightsQuery(eventId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: insightKeys.detail(eventId),
    queryFn: async () => (await getInsights({ client: apiClient, path: { id: eventId } })).data,
  });
}

/** Reports that the user opened the event. The server decides whether the view counts. */
export function useReportEventView(eventId: string): void {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) recordEventView({ client: apiClient, path: { id: eventId } }).catch(ignoreError);
  }, [apiClient, eventId, isOnline]);
}

export function useRecordRsvpMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (body: RecordRsvpRequest) =>
      recordRsvp({ client: apiClient, path: { id: eventId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: insightKeys.detail(eventId) }),
  });
}

export function useRemoveRsvpMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (guestId: string) =>
      removeRsvp({ client: apiClient, path: { id: eventId, guestId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: insightKeys.detail(eventId) }),
  });
}

export function useExportInsightsMutation(eventId: string) {
  const { apiClient, gateways } = useServices();
  return useMutation({
    mutationFn: (fileName: string) =>
      shareDownload(gateways.files, fileName, (options) =>
        exportInsights({ client: apiClient, path: { id: eventId }, ...options }),
      ),
  });
}
