import { View } from 'react-native';
import { Pill } from '../../kit';
import { Heart } from './Heart';
import { VERIFIED, useMark } from './marks';

/**
 * What lies over a card's photo: its badge, its mark and its heart.
 * @param {{ listingId: string, badge?: object }} props `badge` is a Pill's props, to show in place
 *   of "Verified".
 */
export function CardBadges({ listingId, badge }) {
  const mark = useMark(listingId);
  return (
    <>
      <View
        className="absolute left-3 right-16 top-3 flex-row flex-wrap gap-1.5"
        style={{ pointerEvents: 'none' }}
      >
        <Pill tone="onPhoto" {...(badge ?? VERIFIED)} />
        {mark && <Pill {...mark} />}
      </View>
      <View className="absolute right-2.5 top-2.5">
        <Heart listingId={listingId} isAvailable={!badge} />
      </View>
    </>
  );
}
