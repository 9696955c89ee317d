import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { groupDigits } from '#domain/basics/words.js';
import { AMENITIES, FURNISHINGS, TYPES, hasRooms, isOfferedFor } from '#domain/listings/kinds.js';
import { CATEGORIES, choicesIn, typesOfferedFor, withoutFilters } from '#domain/search/changes.js';
import { ROOM_CHOICES, searchSchema } from '#domain/search/filters.js';
import {
  AmountField,
  Button,
  ChipsField,
  DateField,
  Field,
  Sheet,
  SheetBody,
  Text,
  TextField,
} from '../components/kit';
import { BudgetBands } from '../components/search/BudgetBands';
import { PurposeSwitch } from '../components/search/PurposeSwitch';
import { RangeFields } from '../components/search/RangeFields';
import { useSchemaForm } from '../hooks/useSchemaForm';

const each = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

/** A search of all homes starts with no type ticked, so that one tap narrows it to that type. */
const formValuesOf = (search) => ({
  availableFrom: '',
  ...search,
  ...each(['priceMin', 'priceMax', 'areaMin', 'areaMax'], (name) =>
    groupDigits(search[name] ?? ''),
  ),
  ...each(['type', 'rooms', 'furnishing', 'amenities'], (name) => choicesIn(search[name])),
  ...(search.type === CATEGORIES.homes && { type: [] }),
});

const typeOptionsFor = (purpose) =>
  Object.fromEntries(Object.entries(TYPES).filter(([type]) => isOfferedFor(type, purpose)));

function FiltersForm({ search, onApply }) {
  const form = useSchemaForm(searchSchema, formValuesOf(search));
  const { control } = form;
  const [purpose, types] = useWatch({ control, name: ['purpose', 'type'] });
  const asksRooms = types.length === 0 || types.some(hasRooms);

  function changePurpose(next) {
    form.setValue('purpose', next);
    form.setValue('type', typesOfferedFor(types, next));
    // A budget typed just now was meant for this search. An earlier one was for the other purpose.
    for (const name of ['priceMin', 'priceMax']) {
      if (!form.getFieldState(name).isDirty) form.setValue(name, '');
    }
  }

  const { locality, bbox } = search;
  const reset = () => form.reset(formValuesOf({ ...withoutFilters(search), locality, bbox }));
  const apply = form.submit((filters) =>
    onApply(asksRooms ? filters : { ...filters, rooms: null }),
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button kind="quiet" title="Reset" onPress={reset} />
      <Button title="Apply" className="flex-1" onPress={apply} />
    </View>
  );
  return (
    <SheetBody footer={footer}>
      <Field label="Purpose">
        <PurposeSwitch value={purpose} onChange={changePurpose} />
      </Field>
      <ChipsField
        control={control}
        name="type"
        label={types.length > 0 ? 'Type' : 'Type: any home'}
        options={typeOptionsFor(purpose)}
      />
      <RangeFields form={form} name="price" noun="budget" as={AmountField}>
        <BudgetBands form={form} />
      </RangeFields>
      <RangeFields
        form={form}
        name="area"
        noun="area"
        as={TextField}
        inputMode="numeric"
        suffix={<Text color="muted">sq ft</Text>}
      />
      {asksRooms && (
        <ChipsField control={control} name="rooms" label="Rooms" options={ROOM_CHOICES} />
      )}
      <ChipsField control={control} name="furnishing" label="Furnishing" options={FURNISHINGS} />
      <ChipsField control={control} name="amenities" label="Amenities" options={AMENITIES} />
      <DateField
        control={control}
        name="availableFrom"
        label="Available from"
        hint="Shows what is free on or before this day."
      />
    </SheetBody>
  );
}

export function FiltersSheet({ search, isOpen, onApply, onClose }) {
  return (
    <Sheet isTall title="Filters" isOpen={isOpen} onClose={onClose}>
      <FiltersForm
        search={search}
        onApply={(filters) => {
          onClose();
          onApply(filters);
        }}
      />
    </Sheet>
  );
}
