import { dealFor } from '#domain/listings/lifecycle.js';
import { useCloseListingMutation, useConfirmListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { useConfirm } from '../kit';
import { useUnsavedWork } from '../posting/useUnsavedWork';

const CLOSING_WORDS = {
  rented: {
    action: 'Mark rented',
    answer: 'No, rented',
    question: 'Mark as rented?',
    consent: 'Yes, it is rented',
    done: 'Marked as rented',
  },
  sold: {
    action: 'Mark sold',
    answer: 'No, sold',
    question: 'Mark as sold?',
    consent: 'Yes, it is sold',
    done: 'Marked as sold',
  },
};

/** An owner's two answers to whether a listing is available. Closing asks first, as it tells others. */
export function useAvailability({ id, purpose, canReopen }) {
  const confirm = useConfirm();
  const [confirmListing, { isLoading: isKeeping }] = useConfirmListingMutation();
  const [closeListing] = useCloseListingMutation();
  const { unlessUnsaved } = useUnsavedWork(id);
  const closingWords = CLOSING_WORDS[dealFor(purpose)];

  const keep = canReopen
    ? unlessUnsaved(() => withToast(confirmListing(id), 'Your listing is live again'))
    : () => withToast(confirmListing(id), 'Confirmed as available');

  async function close() {
    const isSure = await confirm({
      title: closingWords.question,
      message:
        'It will not show in search, and we tell everyone who enquired. You can relist it later.',
      confirmTitle: closingWords.consent,
    });
    if (isSure) await withToast(closeListing(id), closingWords.done);
  }

  return { closingWords, keep, isKeeping, close };
}
