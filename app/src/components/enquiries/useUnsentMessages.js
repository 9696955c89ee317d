import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsent, unsentRemoved } from '../../redux/slices/outboxSlice';

const isAmong = (messages, { clientId }) => messages.some((stored) => stored.clientId === clientId);

/** A thread's outbox, less any message that was stored although its answer never came back. */
export function useUnsentMessages({ id, messages }) {
  const dispatch = useDispatch();
  const unsent = useSelector((state) => selectUnsent(state, id));

  useEffect(() => {
    for (const message of unsent) {
      if (isAmong(messages, message)) dispatch(unsentRemoved(message.clientId));
    }
  }, [dispatch, messages, unsent]);

  return unsent.filter((message) => !isAmong(messages, message));
}
