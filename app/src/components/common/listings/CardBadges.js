import { View } from 'react-native';
import { Pill } from '../../kit';
import { DropPill } from './DropPill';
import { Heart } from './Heart';
import { VERIFIED, useMark } from './marks';

/**
 * What lies over a card's photo: its badge, any drop in price, its mark and its heart.
 * @param {{ listingId: string, badge?: object, drop?: number }} props `badge` is a Pill's props, to show in place
 *   of "Verified".
 */
export function CardBadges({ listingId, badge, drop }) {
  const mark = useMark(listingId);
  return (
    <>
      <View
        className="absolute left-3 right-16 top-3 flex-row flex-wrap gap-1.5"
        style={{ pointerEvents: 'none' }}
      >
        <Pill tone="onPhoto" {...(badge ?? VERIFIED)} />
        <DropPill drop={drop} />
        {mark && <Pill {...mark} />}
      </View>
      <View className="absolute right-2.5 top-2.5">
        <Heart listingId={listingId} isAvailable={!badge} />
      </View>
    </>
  );
}
