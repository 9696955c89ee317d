import { useEffect, useState } from 'react';

/** A string or number, once it has stopped changing for a moment. */
export function useSettled(value, quietMs) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, quietMs, value);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
