import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { isKeyTaken } from '../redux/api/keyedPost';

/**
 * Wraps a mutation hook's result, so that every try at sending one form carries the same `key`. A
 * try that follows a lost answer then creates nothing twice. The key goes when the form does.
 */
export function useKeyed([start]) {
  const key = useRef(null);
  return (values) => {
    key.current ??= nanoid();
    const sending = start({ ...values, key: key.current });
    sending.then(({ error }) => {
      if (!error || isKeyTaken(error)) key.current = null;
    });
    return sending;
  };
}
