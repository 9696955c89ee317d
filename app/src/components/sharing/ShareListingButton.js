import { useState } from 'react';
import { isShareable, listingShare } from '#domain/sharing/messages.js';
import { IconButton } from '../kit';
import { OwnerShareSheet } from './OwnerShareSheet';
import { useSharing } from './useSharing';

const LOOK = { icon: 'share-2', label: 'Share this listing' };

function OwnersButton({ listing, isRaised }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...LOOK} isRaised={isRaised} onPress={() => setIsOpen(true)} />
      <OwnerShareSheet listing={listing} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Shows only for a live listing. A card, having no status, has to wait. */
export function ShareListingButton({ listing, isOwn, isRaised = true }) {
  const { toAnyApp } = useSharing();
  if (!listing.status) return <IconButton {...LOOK} isRaised={isRaised} disabled />;
  if (!isShareable(listing)) return null;
  if (isOwn) return <OwnersButton listing={listing} isRaised={isRaised} />;
  return (
    <IconButton {...LOOK} isRaised={isRaised} onPress={() => toAnyApp(listingShare(listing))} />
  );
}
