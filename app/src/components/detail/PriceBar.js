import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { priceCaption } from '#domain/listings/wording.js';
import { selectEnquiryId } from '../../redux/api/enquiriesApi';
import { ContactOwnerButton } from '../enquiries/ContactOwnerButton';
import { BottomBar, Button, Text } from '../kit';

function MainAction({ listing, isOwn }) {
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
  if (status === 'live' || hasEnquiry) return <ContactOwnerButton listing={listing} />;
  if (!status) return <Button title="Contact owner" disabled />;
  const search = { screen: 'Search', params: { cityId, purpose, type, locality } };
  return (
    <Button title="Find similar" icon="search" onPress={() => navigation.popTo('Tabs', search)} />
  );
}

/** The price and the page's main action, pinned to its foot. A card, having no status, has to wait. */
export function PriceBar({ listing, isOwn }) {
  return (
    <BottomBar>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        {Boolean(listing.price) && (
          <View accessible>
            <Text variant="price" weight="semibold">
              {formatRupeesShort(listing.price)}
            </Text>
            <Text variant="caption" color="muted">
              {priceCaption(listing)}
            </Text>
          </View>
        )}
        <View className="max-w-full grow">
          <MainAction listing={listing} isOwn={isOwn} />
        </View>
      </View>
    </BottomBar>
  );
}
