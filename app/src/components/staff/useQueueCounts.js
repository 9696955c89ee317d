import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND } from '#domain/basics/time.js';
import { api } from '../../redux/api/api';
import { useQueueCountsQuery } from '../../redux/api/staffApi';

const REFRESH_MS = 30 * SECOND;

/** Each queue's counts. While the desk is in view, they and the open queue refresh together. */
export function useQueueCounts(cityId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(() => dispatch(api.util.invalidateTags(['StaffQueue'])), REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch, isFocused]);
  return useQueueCountsQuery({ cityId }).currentData ?? {};
}
