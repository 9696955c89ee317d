import { skipToken } from '@reduxjs/toolkit/query';
import { formatPhone } from '#domain/accounts/accounts.js';
import { CATEGORY_NAMES } from '#domain/bookings/categories.js';
import { providerSchema } from '#domain/bookings/providers.js';
import { PLACE_PARTS } from '#domain/places/changes.js';
import { placeValues } from '#domain/places/place.js';
import { PlaceEditor } from '../../components/common/place/PlaceEditor';
import {
  ChipsField,
  FormSkeleton,
  QueryView,
  Screen,
  TextField,
  useConfirm,
} from '../../components/kit';
import { useKeyed } from '../../hooks/useKeyed';
import { useEditForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import {
  useProviderQuery,
  useRemoveProviderMutation,
  useSaveProviderMutation,
} from '../../redux/api/providersApi';
import { withToast } from '../../services/toasts';

const schema = providerSchema();

const REMOVAL_QUESTION = {
  title: 'Remove this provider?',
  message: 'Bookings that are already made stay as they are.',
  confirmTitle: 'Yes, remove',
  isDestructive: true,
};

function ProviderForm({ provider }) {
  const confirm = useConfirm();
  const save = useKeyed(useSaveProviderMutation());
  const [removeProvider] = useRemoveProviderMutation();
  const { id, name = '', phoneE164, trades = [] } = provider;
  const stored = { name, phone: formatPhone(phoneE164 ?? ''), trades, ...placeValues(provider) };
  const form = useEditForm(schema, stored, PLACE_PARTS);
  const remove = async () =>
    (await confirm(REMOVAL_QUESTION)) && withToast(removeProvider(id), 'Provider removed');
  const { control } = form;
  return (
    <PlaceEditor noun="provider" {...{ id, form, save, remove }}>
      <TextField isRequired control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="phone"
        label="Mobile number"
        hint="Customers see it once they accept a quote"
        inputMode="tel"
      />
      <ChipsField
        isRequired
        control={control}
        name="trades"
        label="Trades"
        options={CATEGORY_NAMES}
      />
    </PlaceEditor>
  );
}

export function ProviderScreen({ route }) {
  const id = route.params?.id;
  const { cityId } = useUser();
  const query = useProviderQuery(id ?? skipToken);
  const formFor = (provider) => <ProviderForm provider={provider} />;
  return (
    <Screen title={id ? 'Edit provider' : 'Add provider'}>
      {id ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {formFor}
        </QueryView>
      ) : (
        formFor({ cityId })
      )}
    </Screen>
  );
}
