import { useRef } from 'react';

/** Gives a runner of async work, which drops any that it is given while earlier work goes on. */
export function useOneAtATime() {
  const isRunning = useRef(false);
  return async (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await work();
    } finally {
      isRunning.current = false;
    }
  };
}
