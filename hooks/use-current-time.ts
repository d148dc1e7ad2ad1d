import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** Returns a timestamp that is recent enough to show the minute. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return currentTime;
}
