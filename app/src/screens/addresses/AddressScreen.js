import { addressSchema } from '#domain/places/addresses.js';
import { PLACE_PARTS } from '#domain/places/changes.js';
import { placeValues } from '#domain/places/place.js';
import { PlaceEditor } from '../../components/common/place/PlaceEditor';
import { EmptyState, FormSkeleton, QueryView, Screen, TextField } from '../../components/kit';
import { useKeyed } from '../../hooks/useKeyed';
import { useEditForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import {
  useAddressesQuery,
  useRemoveAddressMutation,
  useSaveAddressMutation,
} from '../../redux/api/addressesApi';
import { showUndo, withToast } from '../../services/toasts';

const valuesOf = (address) => ({ label: address.label ?? '', ...placeValues(address) });

function AddressForm({ address }) {
  const save = useKeyed(useSaveAddressMutation());
  const [removeAddress] = useRemoveAddressMutation();
  const form = useEditForm(addressSchema, valuesOf(address), PLACE_PARTS);

  async function remove() {
    const removed = await withToast(removeAddress(address.id));
    if (removed) showUndo('Address removed', () => withToast(save(valuesOf(removed))));
    return removed;
  }

  return (
    <PlaceEditor noun="address" id={address.id} {...{ form, save, remove }}>
      <TextField
        control={form.control}
        name="label"
        label="Name"
        placeholder="Home, Office"
        autoCapitalize="words"
      />
    </PlaceEditor>
  );
}

export function AddressScreen({ navigation, route }) {
  const id = route.params?.id;
  const { cityId } = useUser();

  function formAmong({ items }) {
    const address = id ? items.find((saved) => saved.id === id) : { cityId };
    if (address) return <AddressForm address={address} />;
    return (
      <EmptyState
        icon="map-pin"
        title="This address has been removed"
        action={{ title: 'See saved addresses', onPress: () => navigation.popTo('Addresses') }}
      />
    );
  }

  return (
    <Screen title={id ? 'Edit address' : 'Add address'}>
      <QueryView query={useAddressesQuery()} skeleton={<FormSkeleton />}>
        {formAmong}
      </QueryView>
    </Screen>
  );
}
