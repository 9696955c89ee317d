import { searchShare } from '#domain/sharing/messages.js';
import { usePlaces } from '../../hooks/usePlaces';
import { IconButton, useConfirm } from '../kit';
import { useSharing } from './useSharing';

const withoutOwnPlaces = (where) => ({
  title: 'Your own places stay private',
  message: `The link leaves out your saved addresses, pins, position and map area. It keeps your filters, and searches here: ${where}.`,
  confirmTitle: 'Share without them',
});

export function ShareSearchButton({ search }) {
  const { toAnyApp } = useSharing();
  const confirm = useConfirm();
  const saved = usePlaces(search).filter(({ isSaved }) => isSaved);

  // Asked first, since the share sheet would cover anything said along with it.
  async function share() {
    const shared = searchShare(search, saved);
    if (shared.isCutDown && !(await confirm(withoutOwnPlaces(shared.where)))) return;
    await toAnyApp(shared);
  }

  return <IconButton isRaised icon="share-2" label="Share this search" onPress={share} />;
}
