import { View } from 'react-native';
import { panSchema } from '#domain/tenancies/input.js';
import { Text, useIsTextLarge } from '../kit';
import { FormButton } from './ActionButtons';
import { sharersForm } from './forms/sharers';
import { PanField } from './TenancyFields';

const panForm = ({ id, landlordPan }) => ({
  schema: panSchema,
  defaults: { landlordPan: landlordPan ?? '' },
  fields: (control) => <PanField control={control} />,
  submitTitle: 'Save PAN',
  action: { id, method: 'PUT', path: 'pan', done: 'Saved' },
});

function Setting({ name, value, ...buttonProps }) {
  const [layout, words] = useIsTextLarge() ? ['', ''] : ['flex-row items-center', 'flex-1'];
  return (
    <View className={`gap-3 py-3 ${layout}`}>
      <View className={words}>
        <Text variant="row">{name}</Text>
        <Text color="muted">{value || 'Not given'}</Text>
      </View>
      <FormButton isSmall {...buttonProps} />
    </View>
  );
}

const namesOf = (people) => people.map(({ name }) => name).join(', ');

/** Whom the receipts are made out to. */
export function ReceiptNames({ tenancy }) {
  const { landlordPan, coTenants, coOwners } = tenancy;
  return (
    <>
      {coOwners.length === 0 && (
        <Setting
          name="PAN on receipts"
          value={landlordPan}
          title={landlordPan ? 'Change PAN' : 'Add PAN'}
          form={() => panForm(tenancy)}
        />
      )}
      <Setting
        name="Co-tenants"
        value={namesOf(coTenants)}
        title={coTenants.length > 0 ? 'Change' : 'Add'}
        label={coTenants.length > 0 ? 'Change co-tenants' : 'Add co-tenants'}
        form={() => sharersForm(tenancy, 'coTenants')}
      />
      <Setting
        name="Joint owners"
        value={namesOf(coOwners)}
        title={coOwners.length > 0 ? 'Change' : 'Add'}
        label={coOwners.length > 0 ? 'Change joint owners' : 'Add joint owners'}
        form={() => sharersForm(tenancy, 'coOwners')}
      />
    </>
  );
}
