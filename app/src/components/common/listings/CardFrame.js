import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { noteCard } from '../../../services/seenCards';
import { Bone, Photo, Pill, Touchable } from '../../kit';
import { Heart } from './Heart';

const VERIFIED = { label: 'Verified', icon: 'check-decagram' };

/** What every card shares: a photo with its badge and heart, above words that open the listing. */
export function CardFrame({ listing, badge, photoClassName, className, children }) {
  const navigation = useNavigation();
  const pill = typeof badge === 'string' ? { label: badge } : badge || VERIFIED;

  function open() {
    noteCard(listing);
    navigation.push('ListingDetail', { id: listing.id });
  }

  return (
    <View className={className}>
      <Touchable onPress={open}>
        <Photo url={listing.photo} className={`w-full rounded-[25px] ${photoClassName}`}>
          <View className="absolute left-3 right-16 top-3">
            <Pill tone="onPhoto" {...pill} />
          </View>
        </Photo>
        {children}
      </Touchable>
      <View className="absolute right-2.5 top-2.5">
        <Heart listingId={listing.id} isAvailable={!badge} />
      </View>
    </View>
  );
}

/** Three cards' worth of a Skeleton. */
export const CardBones = ({ photoClassName, className = '' }) =>
  [1, 2, 3].map((card) => (
    <View key={card} className={`gap-2.5 ${className}`}>
      <Bone className={`w-full rounded-[25px] ${photoClassName}`} />
      <Bone className="h-4 w-2/5 rounded-lg" />
      <Bone className="h-3.5 w-4/5 rounded-lg" />
      <Bone className="h-3.5 w-3/5 rounded-lg" />
    </View>
  ));
