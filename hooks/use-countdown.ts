import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  /** The remaining time as `m:ss`. */
  remainingTime: string;
  restart: () => void;
}

/** Starts at mount. It reads the clock, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.round((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return {
    remainingSeconds,
    remainingTime: `${Math.floor(remainingSeconds / 60)}:${seconds}`,
    restart: () => setStartTime(Date.now()),
  };
}
