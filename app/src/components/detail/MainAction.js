import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectEnquiryId } from '../../redux/api/enquiriesApi';
import { ContactOwnerButton } from '../enquiries/ContactOwnerButton';
import { Button } from '../kit';

/** The page's one primary button. A card, having no status, has to wait. */
export function MainAction({ listing, isOwn, onContacted }) {
  const navigation = useNavigation();
  const { id, status, cityId, purpose, type, locality } = listing;
  const hasEnquiry = useSelector((state) => Boolean(selectEnquiryId(state, id)));
  if (isOwn) {
    return (
      <Button
        title="Edit"
        icon="edit-2"
        writes
        onPress={() => navigation.navigate('PostListing', { id })}
      />
    );
  }
  if (status === 'live' || hasEnquiry) return <ContactOwnerButton {...{ listing, onContacted }} />;
  if (!status) return <Button title="Contact owner" disabled />;
  const search = { screen: 'Search', params: { cityId, purpose, type, locality } };
  return (
    <Button title="Find similar" icon="search" onPress={() => navigation.popTo('Tabs', search)} />
  );
}
