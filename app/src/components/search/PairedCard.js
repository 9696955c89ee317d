import { useEffect } from 'react';
import { View } from 'react-native';
import { useChosenIds, usePointAtCard } from '../search-map/Pairing';

/** Around a card beside the map: pointing at it marks its pin, and opening its pin outlines it. */
export function PairedCard({ listing, children }) {
  const point = usePointAtCard();
  const isChosen = useChosenIds().includes(listing.id);
  // A card that is recycled or removed hears nothing of the mouse leaving.
  useEffect(() => () => point((card) => (card === listing ? null : card)), [listing, point]);
  const [mark, unmark] = [() => point(listing), () => point(null)];
  return (
    <View onPointerEnter={mark} onPointerLeave={unmark} onFocus={mark} onBlur={unmark}>
      {isChosen && (
        <View
          role="img"
          aria-label="Chosen on the map"
          className="absolute inset-x-2 inset-y-0 rounded-[32px] border-2 border-ink bg-wash"
        />
      )}
      {children}
    </View>
  );
}
