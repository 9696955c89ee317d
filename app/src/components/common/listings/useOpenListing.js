import { useNavigation } from '@react-navigation/native';
import { noteCard } from '../../../services/seenCards';

/** Opens a card's page, which is drawn from that card until the rest has loaded. */
export function useOpenListing() {
  const navigation = useNavigation();
  return (card) => {
    noteCard(card);
    navigation.push('ListingDetail', { id: card.id });
  };
}
