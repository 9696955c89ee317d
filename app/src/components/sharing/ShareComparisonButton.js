import { comparisonShare } from '#domain/sharing/messages.js';
import { IconButton } from '../kit';
import { useSharing } from './useSharing';

export function ShareComparisonButton({ listings }) {
  const { toAnyApp } = useSharing();
  return (
    <IconButton
      icon="share-2"
      label="Share this comparison"
      onPress={() => toAnyApp(comparisonShare(listings))}
    />
  );
}
