import { useUser } from '../../hooks/useUser';
import { useVisitSlotsQuery } from '../../redux/api/visitHoursApi';

/** Whether the user, as this thread's seeker, can book one of its listing's slots. */
export function useTakesBookings({ listing, seekerId, status }) {
  const mayBook = useUser().id === seekerId && status !== 'closed' && listing.status === 'live';
  const { currentData } = useVisitSlotsQuery(listing.id, { skip: !mayBook });
  return mayBook && Boolean(currentData?.isOpen);
}
