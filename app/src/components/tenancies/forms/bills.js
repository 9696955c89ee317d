import { useWatch } from 'react-hook-form';
import { formatRupees } from '#domain/basics/rupees.js';
import { meteredAmount, stands } from '#domain/tenancies/entries.js';
import { billSchema, electricitySchema } from '#domain/tenancies/input.js';
import { AmountField, Fact, FieldPair, TextField } from '../../kit';
import { MonthField } from './fields';

/** A bill falls due with a month's rent, so the next to come is offered: it is not overdue at once. */
function chargeForm({ id, months }, today, defaults, fields) {
  const { month } = months.find(({ dueDate }) => dueDate >= today) ?? months.at(-1);
  return {
    defaults: { month, ...defaults },
    submitTitle: 'Add to the book',
    action: { id, path: 'charges', done: 'Bill added' },
    fields: (control) => (
      <>
        {fields(control)}
        <MonthField control={control} name="month" label="Due with the rent for" months={months} />
      </>
    ),
  };
}

export const billForm = (tenancy, today) => ({
  schema: billSchema,
  ...chargeForm(tenancy, today, { amount: '', note: '' }, (control) => (
    <>
      <TextField control={control} name="note" label="What it is for" isRequired />
      <AmountField control={control} name="amount" label="Amount" isRequired />
    </>
  )),
});

function MeteredAmount({ control }) {
  const { data } = electricitySchema.shape.meter.safeParse(useWatch({ control, name: 'meter' }));
  return <Fact label="Bill" value={data ? formatRupees(meteredAmount(data)) : '–'} isTotal />;
}

/** It goes on from the last reading, at the same price. */
export function electricityForm(tenancy, today) {
  const last = tenancy.entries.filter((entry) => entry.meter && stands(entry)).at(-1)?.meter;
  const meter = { from: String(last?.to ?? ''), to: '', rate: String(last?.rate ?? '') };
  const figure = { isRequired: true, inputMode: 'decimal' };
  return {
    schema: electricitySchema,
    ...chargeForm(tenancy, today, { meter }, (control) => (
      <>
        <FieldPair>
          <TextField {...figure} control={control} name="meter.from" label="Earlier reading" />
          <TextField {...figure} control={control} name="meter.to" label="New reading" />
        </FieldPair>
        <TextField
          {...figure}
          control={control}
          name="meter.rate"
          label="Price of a unit"
          prefix="₹"
        />
        <MeteredAmount control={control} />
      </>
    )),
  };
}
