import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { type ReportRequest, submitReport } from '@/types/generated';

export function useSubmitReportMutation(eventId: string) {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: (body: ReportRequest) =>
      submitReport({ client: apiClient, path: { id: eventId }, body }),
  });
}
