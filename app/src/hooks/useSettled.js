import { useEffect, useState } from 'react';

/** A string or number, once it has stopped changing for a moment. Until then it is `first`. */
export function useSettled(value, quietMs, first = value) {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    const timer = setTimeout(setSettled, quietMs, value);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
