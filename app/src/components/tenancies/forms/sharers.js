import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_SHARERS, sharersSchema } from '#domain/tenancies/shares.js';
import { Button, FieldPair, TextField } from '../../kit';

const LISTS = {
  coTenants: {
    title: 'Co-tenants',
    message:
      'Name everyone who pays, yourself too. Each can then have receipts for their own share.',
    blank: { name: '', share: '' },
    first: ({ tenantName }) => ({ name: tenantName }),
  },
  coOwners: {
    title: 'Joint owners',
    message: 'Receipts name each owner, with their PAN and their share of the rent.',
    blank: { name: '', share: '', pan: '' },
    first: ({ landlordName, landlordPan }) => ({ name: landlordName, pan: landlordPan ?? '' }),
  },
};

function Sharers({ control, list }) {
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const { blank } = LISTS[list];
  const input = (index, name, label) => ({ control, name: `${list}.${index}.${name}`, label });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 border-b border-line pb-2">
          <FieldPair>
            <TextField
              {...input(index, 'name', `Name ${index + 1}`)}
              isRequired
              autoCapitalize="words"
            />
            <TextField
              {...input(index, 'share', `Share ${index + 1} (%)`)}
              inputMode="decimal"
              placeholder="Equal"
            />
          </FieldPair>
          {'pan' in blank && (
            <TextField
              {...input(index, 'pan', `PAN ${index + 1}`)}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <Button
            kind="quietDanger"
            isSmall
            title="Remove"
            label={`Remove person ${index + 1}`}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {fields.length < MAX_SHARERS[list] && (
        <Button
          kind="quiet"
          isSmall
          icon="plus"
          title="Add a person"
          onPress={() => append(blank)}
        />
      )}
    </>
  );
}

/** @param {'coTenants' | 'coOwners'} list */
export function sharersForm(tenancy, list) {
  const { title, message, blank, first } = LISTS[list];
  const people = tenancy[list].length > 0 ? tenancy[list] : [first(tenancy), {}];
  const typed = (person) =>
    Object.fromEntries(Object.keys(blank).map((name) => [name, String(person[name] ?? '')]));
  return {
    title,
    message,
    schema: sharersSchema,
    defaults: { [list]: people.map(typed) },
    fields: (control) => <Sharers control={control} list={list} />,
    submitTitle: 'Save names',
    action: { id: tenancy.id, method: 'PUT', path: 'sharers', done: 'Saved' },
  };
}
