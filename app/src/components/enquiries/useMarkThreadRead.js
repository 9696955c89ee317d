import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkEnquiryReadMutation } from '../../redux/api/enquiriesApi';

/** Marks a thread and its notifications read, for as long as the user can see it. */
export function useMarkThreadRead({ id, status, listing, messages, otherParty }) {
  const [markRead] = useMarkEnquiryReadMutation();
  const canMark = [useIsFocused(), useIsForeground(), useIsOnline()].every(Boolean);
  const upTo = messages.findLast(({ fromId }) => fromId === otherParty.id)?.number ?? 0;

  // A change of either status comes with a notification but no message.
  useEffect(() => {
    if (canMark) markRead({ id, upTo });
  }, [canMark, id, upTo, status, listing.status, markRead]);
}
