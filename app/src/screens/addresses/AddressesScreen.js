import { View } from 'react-native';
import { placeText } from '#domain/listings/wording.js';
import { MAX_SAVED_ADDRESSES, addressTitle } from '#domain/places/addresses.js';
import {
  Avatar,
  Body,
  Button,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  Skeleton,
} from '../../components/kit';
import { useAddressesQuery } from '../../redux/api/addressesApi';

function AddressList({ addresses, onOpen }) {
  const adding = { title: 'Add address', writes: true, onPress: () => onOpen() };
  if (addresses.length === 0) {
    return (
      <EmptyState
        icon="map-pin"
        title="No saved addresses"
        message="Save one, and booking a service takes a few taps."
        action={adding}
      />
    );
  }
  const isFull = addresses.length >= MAX_SAVED_ADDRESSES;
  return (
    <Body footer={<Button {...adding} disabled={isFull} />}>
      {isFull && (
        <Notice>{`You have saved ${MAX_SAVED_ADDRESSES}. Remove one to add another.`}</Notice>
      )}
      <View>
        {addresses.map((address) => (
          <Row
            key={address.id}
            leading={<Avatar icon="map-pin" />}
            title={addressTitle(address)}
            detail={`${address.address}\n${placeText(address)}`}
            onPress={() => onOpen({ id: address.id })}
          />
        ))}
      </View>
    </Body>
  );
}

export function AddressesScreen({ navigation }) {
  return (
    <Screen title="Saved addresses">
      <QueryView query={useAddressesQuery()} skeleton={<Skeleton />}>
        {({ items }) => (
          <AddressList
            addresses={items}
            onOpen={(params) => navigation.navigate('Address', params)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
