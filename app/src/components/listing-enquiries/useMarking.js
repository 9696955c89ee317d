import { useActOnSeveralMutation } from '../../redux/api/listingEnquiriesApi';
import { withToast } from '../../services/toasts';

/** Gives a function that sets or clears the mark of some of a listing's enquiries. */
export function useMarking(listingId) {
  const [actOnSeveral] = useActOnSeveralMutation();
  return (enquiries, mark) => {
    const enquiryIds = enquiries.map(({ id }) => id);
    return withToast(actOnSeveral({ listingId, action: 'mark', enquiryIds, mark }));
  };
}
