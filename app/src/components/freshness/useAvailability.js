import { dealFor } from '#domain/listings/lifecycle.js';
import { useCloseListingMutation, useConfirmListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { useConfirm } from '../kit';
import { useUnsavedWork } from '../posting/useUnsavedWork';

/** An owner's two answers to whether a listing is available. Closing asks first, as it tells others. */
export function useAvailability({ id, purpose, canReopen }) {
  const confirm = useConfirm();
  const [confirmListing, { isLoading: isKeeping }] = useConfirmListingMutation();
  const [closeListing] = useCloseListingMutation();
  const { unlessUnsaved } = useUnsavedWork(id);
  const deal = dealFor(purpose);

  const keep = canReopen
    ? unlessUnsaved(() => withToast(confirmListing(id), 'Your listing is live again'))
    : () => withToast(confirmListing(id), 'Confirmed as available');

  async function close() {
    const isSure = await confirm({
      title: `Mark as ${deal}?`,
      message:
        'It will not show in search, and we tell everyone who enquired. You can relist it later.',
      confirmTitle: `Yes, it is ${deal}`,
    });
    if (isSure) await withToast(closeListing(id), `Marked as ${deal}`);
  }

  return { deal, keep, isKeeping, close };
}
