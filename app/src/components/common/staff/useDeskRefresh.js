import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND } from '#domain/basics/time.js';
import { api } from '../../../redux/api/api';

const REFRESH_MS = 30 * SECOND;

/** While the screen is in view, the queues, their counts and their claims refresh together. */
export function useDeskRefresh() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(() => dispatch(api.util.invalidateTags(['StaffQueue'])), REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch, isFocused]);
}
