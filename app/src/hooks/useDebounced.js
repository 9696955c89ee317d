import { useEffect, useState } from 'react';

/** A value, once it has stopped changing for a moment. Until then it is `first`. */
export function useDebounced(value, quietMs, first = value) {
  const [debounced, setDebounced] = useState(first);
  useEffect(() => {
    const timer = setTimeout(setDebounced, quietMs, value);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return debounced;
}
