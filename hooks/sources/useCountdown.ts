import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Returns the seconds that remain. It reads the clock, because timers stop while the user is in the mail app. */
export function useCountdown(startTime: number, durationSeconds: number): number {
  const [now, setNow] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.floor(Math.max(now - startTime, 0) / TICK_MS);
  return Math.max(durationSeconds - elapsedSeconds, 0);
}
