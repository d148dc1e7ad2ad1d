import { useEffect, useEffectEvent } from 'react';

import type { Event } from '@/types/generated';

export const CHECK_INTERVAL_MS = 30_000;

/**
 * Calls `onEnded` at each check while `events` holds one that has ended. The repetition covers a
 * failed refetch, and a device clock that is ahead of the server's.
 */
export function useEndedEventCheck(events: Pick<Event, 'endAt'>[], onEnded: () => void): void {
  const firstEndTime = Math.min(...events.map(({ endAt }) => Date.parse(endAt)));
  const notifyEnded = useEffectEvent(onEnded);

  useEffect(() => {
    if (firstEndTime === Infinity) return;
    const interval = setInterval(() => {
      if (Date.now() > firstEndTime) notifyEnded();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [firstEndTime]);
}
