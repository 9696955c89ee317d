import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND } from '#domain/basics/time.js';
import { API_URL } from '../constants/server';
import { checkConnection } from '../redux/slices/connectionSlice';
import { useIsOnline } from './useIsOnline';

const RECHECK_WHILE_OFFLINE = 3 * SECOND;

// By default NetInfo would probe a third party's host.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

/** Asks our server whenever the phone's network changes, and keeps asking while offline. */
export function useConnectionWatch() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();

  useEffect(() => NetInfo.addEventListener(() => dispatch(checkConnection())), [dispatch]);

  useEffect(() => {
    if (isOnline) return undefined;
    const timer = setInterval(() => dispatch(checkConnection()), RECHECK_WHILE_OFFLINE);
    return () => clearInterval(timer);
  }, [dispatch, isOnline]);
}
