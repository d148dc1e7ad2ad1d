import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { hasErrorCode } from '@/services/api-error';
import type { AppServices } from '@/services/app-services';
import { CURSOR_PAGING, EVENT_LISTS_KEY } from '@/services/query-client';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  type Event,
  type EventInput,
  getEvent,
  getEventCounts,
  listEvents,
  type SavedEvent,
  updateEvent,
} from '@/types/generated';
import type { HomeTab } from '@/types/navigation/main';

import { useEndedEventCheck } from './use-ended-event-check';

type EventPeriod = 'upcoming' | 'past';
type EventPages = InfiniteData<{ items: Event[] }>;

export const eventKeys = {
  all: ['events'],
  /** The prefix of every query that a saved, cancelled or deleted event invalidates. */
  lists: EVENT_LISTS_KEY,
  counts: [...EVENT_LISTS_KEY, 'counts'],
  feeds: [...EVENT_LISTS_KEY, 'feeds'],
  feed: (tab: HomeTab, period: EventPeriod) => [...EVENT_LISTS_KEY, 'feeds', tab, period],
  detail: (eventId: string) => ['events', 'detail', eventId],
} as const;

export function useEventFeedQuery(tab: HomeTab, period: EventPeriod) {
  const { apiClient, refreshQueries } = useServices();
  const query = useInfiniteQuery({
    queryKey: eventKeys.feed(tab, period),
    queryFn: async ({ pageParam: cursor }) =>
      (await listEvents({ client: apiClient, query: { tab, period, cursor } })).data,
    ...CURSOR_PAGING,
    // The `resync` message after each launch and resume refetches it, once no update can be missed.
    staleTime: period === 'upcoming' ? Infinity : 0,
  });
  const upcomingPages = period === 'upcoming' ? (query.data?.pages ?? []) : [];
  // No message reports that an event has moved to the past.
  useEndedEventCheck(
    upcomingPages.flatMap((page) => page.items),
    () => void refreshQueries(eventKeys.lists),
  );
  return query;
}

export function useEventCountsQuery() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: eventKeys.counts,
    queryFn: async () => (await getEventCounts({ client: apiClient })).data,
  });
}

export function createEventQueryOptions({ apiClient, queryClient }: AppServices, eventId: string) {
  return queryOptions({
    queryKey: eventKeys.detail(eventId),
    queryFn: async () => {
      try {
        return (await getEvent({ client: apiClient, path: { id: eventId } })).data;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) void invalidateEventLists(queryClient);
        // Any other error would bring back the cached copy of an event that is known to be gone.
        const previousError = queryClient.getQueryState(eventKeys.detail(eventId))?.error;
        if (previousError && hasErrorCode(previousError, 'not_found')) throw previousError;
        throw error;
      }
    },
  });
}

/** Starts from the copy in a cached feed, which lacks the fields that only the host receives. */
export function useEventQuery(eventId: string) {
  const services = useServices();
  return useQuery({
    ...createEventQueryOptions(services, eventId),
    initialData: () => findFeedEvent(services.queryClient, eventId)?.event,
    initialDataUpdatedAt: () => findFeedEvent(services.queryClient, eventId)?.updatedAt,
    // After the device clock moves back, a feed's copy counts as fresh but still lacks the lists.
    refetchOnMount: 'always',
  });
}

interface SaveEventVariables {
  id: string;
  input: EventInput;
  /** The version to replace. Without it the event is created. */
  version?: number;
}

export function useSaveEventMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: async ({ id, input, version }: SaveEventVariables): Promise<SavedEvent> => {
      const response =
        version === undefined
          ? await createEvent({ client: apiClient, body: { ...input, id } })
          : await updateEvent({ client: apiClient, path: { id }, body: { ...input, version } });
      return response.data;
    },
    onSuccess: ({ reach, ...event }) => cacheEvent(queryClient, event),
  });
}

export function useCancelEventMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: async (id: string) => (await cancelEvent({ client: apiClient, path: { id } })).data,
    onSuccess: (event) => cacheEvent(queryClient, event),
  });
}

export function useDeleteEventMutation() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (id: string) => deleteEvent({ client: apiClient, path: { id } }),
    onSuccess: () => void invalidateEventLists(queryClient),
  });
}

export function invalidateEventLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.lists });
}

function cacheEvent(queryClient: QueryClient, event: Event): void {
  queryClient.setQueryData(eventKeys.detail(event.id), event);
  void invalidateEventLists(queryClient);
}

function findFeedEvent(queryClient: QueryClient, eventId: string) {
  for (const [queryKey, feed] of queryClient.getQueriesData<EventPages>({
    queryKey: eventKeys.feeds,
  })) {
    const event = feed?.pages.flatMap((page) => page.items).find(({ id }) => id === eventId);
    if (event) return { event, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt };
  }
  return undefined;
}
