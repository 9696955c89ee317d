import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { SECOND } from '#domain/basics/time.js';
import { selectIsSignedIn } from '../redux/slices/sessionSlice';
import { sendSignOuts } from '../services/signOuts';
import { useIsOnline } from './useIsOnline';

const RETRY_AFTER = 30 * SECOND;

/** Tells the server of sign-outs: at once, at each launch, on reconnecting, and until it has heard. */
export function useSignOutDelivery({ skip }) {
  const isOnline = useIsOnline();
  const isSignedIn = useSelector(selectIsSignedIn);

  useEffect(() => {
    if (skip) return undefined;
    let isStopped = false;
    let timer;
    async function deliver() {
      if (!(await sendSignOuts()) && !isStopped) timer = setTimeout(deliver, RETRY_AFTER);
    }
    deliver();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [skip, isOnline, isSignedIn]);
}
