import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deliver, pauseBefore } from '../../redux/sending';
import { selectNextToSend } from '../../redux/slices/outboxSlice';

/** Sends the outbox, whichever screen shows. Only the oldest is ever tried, so none is overtaken. */
export function OutboxSender() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const next = useSelector(selectNextToSend);

  useEffect(() => {
    if (!next || !isOnline) return undefined;
    const timer = setTimeout(() => dispatch(deliver(next)), pauseBefore(next));
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, next]);

  return null;
}
