import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/timeRange';
import { useForegroundEffect } from './useForegroundEffect';

/** The current time, refreshed at the start of each minute and on returning to the foreground. */
export function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useForegroundEffect(() => setNowMs(Date.now()));

  useEffect(() => {
    const untilNextMinuteMs = MINUTE_MS - (nowMs % MINUTE_MS);
    const timeoutId = setTimeout(() => setNowMs(Date.now()), untilNextMinuteMs);
    return () => clearTimeout(timeoutId);
  }, [nowMs]);

  return nowMs;
}
