import { useDispatch } from 'react-redux';
import { retryFailedReads } from '../redux/api/api';

/** Reads a query again, and with it every failed read, since a count or a badge has no Retry. */
export function useRetry({ refetch }) {
  const dispatch = useDispatch();
  return () => {
    // A request under way would put the others off until it ends.
    dispatch(retryFailedReads());
    return refetch();
  };
}
