import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { takesPapers } from '#domain/trust/papers.js';
import { Row } from '../kit';

/** Invites an owner to earn the mark, on their own listing's page. */
export function OwnPapersRow({ listing }) {
  const navigation = useNavigation();
  if (listing.papersSeenAt || !takesPapers(listing)) return null;
  return (
    <View className="rounded-[20px] bg-wash px-4">
      <Row
        icon="shield"
        title="Owner’s papers"
        detail="Show our staff a tax receipt or power bill, and seekers see that you have."
        onPress={() => navigation.navigate('ListingPapers', { id: listing.id })}
      />
    </View>
  );
}
