import { useController } from 'react-hook-form';
import { AmountField, Chips, ChipsField, DateField, Field, Text, TextField } from '../kit';
import { BudgetBands } from './BudgetBands';
import { RangeFields } from './RangeFields';

const LEAST_COUNTS = { 1: '1+', 2: '2+', 3: '3+', 4: '4+' };

const Choices = ({ form: { control }, filter: { param, options }, label }) => (
  <ChipsField {...{ control, label, options }} name={param} />
);

const Day = ({ form: { control }, filter: { param, hint }, label }) => (
  <DateField {...{ control, label, hint }} name={param} />
);

function Range({ form, filter: { fact, param, noun, unit } }) {
  const ends = fact.isAmount
    ? { as: AmountField }
    : { as: TextField, inputMode: 'numeric', suffix: <Text color="muted">{unit}</Text> };
  return (
    <RangeFields form={form} name={param} noun={noun} {...ends}>
      {fact.name === 'price' && <BudgetBands form={form} />}
    </RangeFields>
  );
}

function Least({ form: { control }, filter: { names }, label }) {
  const { field, fieldState } = useController({ control, name: names[0] });
  const toggle = (least) => field.onChange(least === field.value ? '' : least);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Chips label={label} options={LEAST_COUNTS} value={field.value} onChange={toggle} />
    </Field>
  );
}

const CONTROLS = {
  anyOf: Choices,
  allOf: Choices,
  between: Range,
  atLeast: Least,
  onOrBefore: Day,
};

/** @param {{ filter: import('#domain/search/fact-filters.js').FactFilter }} props */
export function FilterField(props) {
  const Control = CONTROLS[props.filter.test];
  return Control ? <Control {...props} /> : null;
}
