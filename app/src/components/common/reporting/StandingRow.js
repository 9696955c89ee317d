import { useNavigation } from '@react-navigation/native';
import { Row } from '../../kit';

/** The way for staff from a listing that has been public to its reports and penalties. */
export function StandingRow({ listingId }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="shield"
      title="Reports and penalties"
      detail="For staff: take it down, or suspend its owner."
      onPress={() => navigation.navigate('ListingStanding', { id: listingId })}
    />
  );
}
