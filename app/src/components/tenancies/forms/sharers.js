import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_SHARERS, sharersSchema } from '#domain/tenancies/shares.js';
import { Button, FieldPair, IconButton, TextField } from '../../kit';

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

function Sharer({ control, list, index, onRemove }) {
  const input = (name, label) => ({ control, name: `${list}.${index}.${name}`, label });
  const number = index + 1;
  const share = (
    <TextField {...input('share', `Share ${number} (%)`)} inputMode="decimal" placeholder="Equal" />
  );
  return (
    <View className="gap-3 border-b border-line pb-4">
      <View className="flex-row gap-1">
        <View className="flex-1">
          <TextField {...input('name', `Name ${number}`)} isRequired autoCapitalize="words" />
        </View>
        <IconButton
          icon="trash-2"
          color="muted"
          className="mt-8"
          label={`Remove person ${number}`}
          onPress={onRemove}
        />
      </View>
      {'pan' in LISTS[list].blank ? (
        <FieldPair>
          <TextField
            {...input('pan', `PAN ${number}`)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {share}
        </FieldPair>
      ) : (
        share
      )}
    </View>
  );
}

function Sharers({ control, list }) {
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const { blank } = LISTS[list];
  return (
    <>
      {fields.map(({ id }, index) => (
        <Sharer key={id} {...{ control, list, index }} onRemove={() => remove(index)} />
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
