import { useEffect, useState } from 'react';
import { MINUTE } from '#domain/basics/time.js';
import { serverNow } from '../services/serverClock';

/** The server's time. The component redraws as it passes. */
export function useNow(everyMs = MINUTE) {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
