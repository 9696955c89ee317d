import { useConfirmListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { useUnsavedWork } from '../posting/useUnsavedWork';

/** An owner's word that a listing is available, which reopens one that had closed for want of it. */
export function useAvailability({ id, canReopen }) {
  const [confirmListing, { isLoading: isKeeping }] = useConfirmListingMutation();
  const { unlessUnsaved } = useUnsavedWork(id);

  const keep = canReopen
    ? unlessUnsaved(() => withToast(confirmListing(id), 'Your listing is live again'))
    : () => withToast(confirmListing(id), 'Confirmed as available');

  return { keep, isKeeping };
}
