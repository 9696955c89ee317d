import { useFormState, useWatch } from 'react-hook-form';
import { factPrompt } from '#domain/listings/facts.js';
import { TYPES, isOfferedFor } from '#domain/listings/kinds.js';
import { typesOfferedFor } from '#domain/search/changes.js';
import {
  clearedValuesOf,
  filterFormSchema,
  formValuesOf,
  offeredFilters,
} from '#domain/search/filter-form.js';
import { FilterField } from '../components/filters/FilterField';
import { FiltersFooter } from '../components/filters/FiltersFooter';
import { ChipsField, Field, Fold, Sheet, SheetBody } from '../components/kit';
import { PurposeSwitch } from '../components/search/PurposeSwitch';
import { useSchemaForm } from '../hooks/useSchemaForm';

const typeOptionsFor = (purpose) =>
  Object.fromEntries(Object.entries(TYPES).filter(([type]) => isOfferedFor(type, purpose)));

const FilterFields = ({ filters, ...props }) =>
  filters.map((filter) => <FilterField key={filter.param} filter={filter} {...props} />);

function MoreFilters({ filters, ...props }) {
  const { form, search, kind } = props;
  const names = filters.flatMap((filter) => filter.names);
  const { errors } = useFormState({ control: form.control, name: names });
  return (
    <Fold
      title="More filters"
      detail={filters.map(({ fact }) => factPrompt(fact, { purpose: kind.purpose })).join(' · ')}
      isNeeded={names.some((name) => search[name])}
      isHeldOpen={names.some((name) => errors[name])}
    >
      <FilterFields filters={filters} {...props} />
    </Fold>
  );
}

function FiltersForm({ search, onApply }) {
  const form = useSchemaForm(filterFormSchema, formValuesOf(search));
  const { control } = form;
  const [purpose, type] = useWatch({ control, name: ['purpose', 'type'] });
  const { inView, folded } = offeredFilters({ purpose, type });
  const shared = { form, search, kind: { purpose, type } };

  function changePurpose(next) {
    form.setValue('purpose', next);
    form.setValue('type', typesOfferedFor(type, next));
    // A budget typed just now was meant for this search. An earlier one was for the other purpose.
    for (const name of ['priceMin', 'priceMax']) {
      if (!form.getFieldState(name).isDirty) form.setValue(name, '');
    }
  }

  const footer = (
    <FiltersFooter
      control={control}
      onReset={() => form.reset(clearedValuesOf(search))}
      onApply={form.submit(onApply)}
    />
  );
  return (
    <SheetBody footer={footer}>
      <Field label="Purpose">
        <PurposeSwitch value={purpose} onChange={changePurpose} />
      </Field>
      <ChipsField
        control={control}
        name="type"
        label={type.length > 0 ? 'Type' : 'Type: any home'}
        options={typeOptionsFor(purpose)}
      />
      <FilterFields filters={inView} {...shared} />
      {folded.length > 0 && <MoreFilters filters={folded} {...shared} />}
    </SheetBody>
  );
}

export function FiltersSheet({ search, isOpen, onApply, onClose }) {
  return (
    <Sheet isTall title="Filters" isOpen={isOpen} onClose={onClose}>
      <FiltersForm
        search={search}
        onApply={(next) => {
          onClose();
          onApply(next);
        }}
      />
    </Sheet>
  );
}
