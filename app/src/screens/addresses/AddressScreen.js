import { addressSchema } from '#domain/places/addresses.js';
import { placeValues } from '#domain/places/place.js';
import { FormSkeleton, QueryView, Screen, TextField } from '../../components/kit';
import { PlaceEditor } from '../../components/shared/place/PlaceEditor';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import {
  useAddressesQuery,
  useRemoveAddressMutation,
  useSaveAddressMutation,
} from '../../redux/api/addressesApi';

function AddressForm({ address }) {
  const { cityId } = useUser();
  const save = useKeyed(useSaveAddressMutation());
  const [remove] = useRemoveAddressMutation();
  const form = useSchemaForm(addressSchema, {
    label: address?.label ?? '',
    ...placeValues(address ?? { cityId }),
  });
  return (
    <PlaceEditor noun="address" id={address?.id} {...{ form, save, remove }}>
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

export function AddressScreen({ route }) {
  const id = route.params?.id;
  return (
    <Screen title={id ? 'Edit address' : 'Add address'}>
      <QueryView query={useAddressesQuery()} skeleton={<FormSkeleton />}>
        {({ items }) => <AddressForm address={items.find((address) => address.id === id)} />}
      </QueryView>
    </Screen>
  );
}
