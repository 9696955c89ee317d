import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { groupDigits } from '#domain/basics/words.js';
import { appliesTo, factPrompt } from '#domain/listings/facts.js';
import { optionsFor } from '#domain/listings/form.js';
import { RESIDENTIAL_TYPES, TYPES, isOfferedFor } from '#domain/listings/kinds.js';
import { CATEGORIES, typesOfferedFor, withoutFilters } from '#domain/search/changes.js';
import { choicesIn } from '#domain/search/comma-lists.js';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { searchSchema } from '#domain/search/filters.js';
import { Button, ChipsField, Field, Sheet, SheetBody } from '../components/kit';
import { FilterField } from '../components/search/FilterField';
import { PurposeSwitch } from '../components/search/PurposeSwitch';
import { useSchemaForm } from '../hooks/useSchemaForm';

const isRange = ({ test }) => test === 'between';

const BENEATH_TYPE = [
  ...FACT_FILTERS.filter(isRange),
  ...FACT_FILTERS.filter((filter) => !isRange(filter) && filter.param !== 'type'),
];

const byParam = (filters, valueOf) =>
  Object.fromEntries(
    filters.flatMap((filter) => filter.names.map((name) => [name, valueOf(name, filter)])),
  );

function formValueOf(filter, text) {
  if (filter.options) return choicesIn(text);
  return isRange(filter) ? groupDigits(text ?? '') : (text ?? '');
}

/** A search of all homes starts with no type ticked, so that one tap narrows it to that type. */
const formValuesOf = (search) => ({
  ...search,
  ...byParam(FACT_FILTERS, (name, filter) => formValueOf(filter, search[name])),
  ...(search.type === CATEGORIES.homes && { type: [] }),
});

const typeOptionsFor = (purpose) =>
  Object.fromEntries(Object.entries(TYPES).filter(([type]) => isOfferedFor(type, purpose)));

/** A filter with only the choices that suit these types: a plot has no lift. */
const suitedTo = (types) => (filter) =>
  filter.fact.suiting ? { ...filter, options: optionsFor(filter.fact, types) } : filter;

function FiltersForm({ search, onApply }) {
  const form = useSchemaForm(searchSchema, formValuesOf(search));
  const { control } = form;
  const [purpose, types] = useWatch({ control, name: ['purpose', 'type'] });
  const typesMeant = types.length > 0 ? types : RESIDENTIAL_TYPES;
  const isAsked = ({ fact }) => typesMeant.some((type) => appliesTo(fact, { type, purpose }));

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
  const asked = BENEATH_TYPE.filter(isAsked).map(suitedTo(typesMeant));
  const apply = form.submit((filters) => {
    const offered = (name, { fact, options }) =>
      fact.suiting ? filters[name]?.filter((key) => key in options) : filters[name];
    onApply({ ...filters, ...byParam(BENEATH_TYPE, () => null), ...byParam(asked, offered) });
  });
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
      {asked.map((filter) => (
        <FilterField
          key={filter.param}
          {...{ form, filter }}
          label={factPrompt(filter.fact, { purpose })}
        />
      ))}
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
