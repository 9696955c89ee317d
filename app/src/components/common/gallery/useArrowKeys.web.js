import { useEffect, useEffectEvent } from 'react';

const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Calls `onStep` with -1 for the left arrow and 1 for the right. */
export function useArrowKeys(onStep) {
  const press = useEffectEvent((event) => {
    // With these, an arrow is the browser's Back or Forward.
    if (!STEPS[event.key] || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(STEPS[event.key]);
  });
  useEffect(() => {
    const listen = (event) => press(event);
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, []);
}
