import { useSetShortlistedMutation, useShortlistedIdsQuery } from '../../../redux/api/shortlistApi';
import { haptics } from '../../../services/haptics';
import { withToast } from '../../../services/toasts';
import { IconButton } from '../../kit';

// Every heart shares one query, which a newly mounted card must not repeat.
const REFRESH_AFTER_SECONDS = 300;

/** Shows a press at once, and falls back to what the server holds if the change fails. */
export function Heart({ listingId }) {
  const { isSaved } = useShortlistedIdsQuery(undefined, {
    refetchOnMountOrArgChange: REFRESH_AFTER_SECONDS,
    selectFromResult: ({ data }) => ({ isSaved: Boolean(data?.includes(listingId)) }),
  });
  const [setShortlisted, { isLoading, originalArgs: asked }] = useSetShortlistedMutation();
  // Lists recycle their rows, so the change under way may be another listing's.
  const isOn = isLoading && asked?.listingId === listingId ? asked.isShortlisted : isSaved;

  function toggle() {
    haptics.medium();
    withToast(setShortlisted({ listingId, isShortlisted: !isOn }));
  }

  return (
    <IconButton
      isRaised
      writes
      icon={isOn ? 'cards-heart' : 'heart'}
      color={isOn ? 'bad' : 'ink'}
      label={isOn ? 'Remove from shortlist' : 'Add to shortlist'}
      onPress={toggle}
    />
  );
}
