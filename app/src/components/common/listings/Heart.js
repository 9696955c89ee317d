import { useAskToSignIn } from '../../../hooks/useErrand';
import { useUser } from '../../../hooks/useUser';
import { useSetShortlistedMutation, useShortlistedIdsQuery } from '../../../redux/api/shortlistApi';
import { haptics } from '../../../services/haptics';
import { showUndo, withToast } from '../../../services/toasts';
import { IconButton, useConfirm } from '../../kit';

// Every heart shares one query, which a newly mounted card must not repeat.
const REFRESH_AFTER_SECONDS = 300;

const REMOVE_FOR_GOOD = {
  title: 'Remove it from your shortlist?',
  message: 'It is not in search now, so you cannot add it back.',
  confirmTitle: 'Yes, remove',
  isDestructive: true,
};

/** Shows a press at once, and falls back to what the server holds if the change fails. */
export function Heart({ listingId, isAvailable = true, isRaised = true }) {
  const confirm = useConfirm();
  const isGuest = !useUser();
  const askToSignIn = useAskToSignIn('shortlist', listingId);
  const { isSaved } = useShortlistedIdsQuery(undefined, {
    skip: isGuest,
    refetchOnMountOrArgChange: REFRESH_AFTER_SECONDS,
    selectFromResult: ({ data }) => ({ isSaved: Boolean(data?.includes(listingId)) }),
  });
  const [setShortlisted, { isLoading, originalArgs: asked }] = useSetShortlistedMutation();
  // Lists recycle their rows, so the change under way may be another listing's.
  const isOn = isLoading && asked?.listingId === listingId ? asked.isShortlisted : isSaved;

  const change = (isShortlisted) => withToast(setShortlisted({ listingId, isShortlisted }));

  async function toggle() {
    haptics.medium();
    if (isOn && !isAvailable && !(await confirm(REMOVE_FOR_GOOD))) return;
    if ((await change(!isOn)) && isOn && isAvailable) {
      showUndo('Removed from your shortlist', () => change(true));
    }
  }

  return (
    <IconButton
      isRaised={isRaised}
      writes
      icon={isOn ? 'cards-heart' : 'heart'}
      color={isOn ? 'bad' : 'ink'}
      label={isOn ? 'Remove from shortlist' : 'Add to shortlist'}
      onPress={isGuest ? askToSignIn : toggle}
    />
  );
}
