import { useContactNameResolver } from '@/hooks/use-contacts';
import { useEventFeedQuery } from '@/hooks/use-events';
import type { Event } from '@/types/generated';
import { createNamePattern } from '@/utils/name-search';

/** Contact names stay on the device, so this searches the loaded pages of the feeds. */
export function useEventsByContactName(text: string): Event[] {
  const resolveName = useContactNameResolver();
  const pattern = createNamePattern(text);
  const feeds = [
    useEventFeedQuery('contacts', 'upcoming'),
    useEventFeedQuery('invited', 'upcoming'),
    useEventFeedQuery('invited', 'past'),
  ];

  const matches = feeds
    .flatMap(({ data }) => data?.pages.flatMap((page) => page.items) ?? [])
    .filter(({ host }) => pattern?.test(resolveName(host.phoneHash)));
  return [...new Map(matches.map((event) => [event.id, event])).values()];
}
