import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = 60_000): Date {
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setTime(new Date());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);

  return time;
}
