import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import type { AppServices } from '@/services/app-services';
import { getOwnRsvp, type RsvpAnswer, updateOwnRsvp } from '@/types/generated';

import { eventKeys } from './use-events';

function createRsvpQueryOptions({ apiClient }: AppServices, eventId: string) {
  return queryOptions({
    queryKey: [...eventKeys.detail(eventId), 'rsvp'],
    queryFn: async () =>
      (await getOwnRsvp({ client: apiClient, path: { id: eventId } })).data.rsvp ?? null,
  });
}

export function useOwnRsvpQuery(eventId: string) {
  return useQuery(createRsvpQueryOptions(useServices(), eventId));
}

/** The fields that the argument omits keep their saved value. */
export function useSaveRsvpMutation(eventId: string) {
  const services = useServices();
  const { apiClient, queryClient } = services;
  const rsvpQueryOptions = createRsvpQueryOptions(services, eventId);

  return useMutation({
    // Requests of one scope run in order, so the last tap is the answer that stays.
    scope: { id: `rsvp/${eventId}` },
    mutationFn: async (changes: RsvpAnswer) => {
      const body = { ...(await queryClient.ensureQueryData(rsvpQueryOptions)), ...changes };
      return (await updateOwnRsvp({ client: apiClient, path: { id: eventId }, body })).data;
    },
    onSuccess: (rsvp) => {
      queryClient.setQueryData(rsvpQueryOptions.queryKey, rsvp);
      void queryClient.invalidateQueries({ queryKey: eventKeys.all });
    },
  });
}
