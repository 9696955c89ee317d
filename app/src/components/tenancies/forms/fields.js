import { useWatch } from 'react-hook-form';
import { formatMonth } from '#domain/basics/time.js';
import { entryDateRange } from '#domain/tenancies/entries.js';
import { AmountField, DateField, SelectField } from '../../kit';

/** @param {{ months: { month: string }[], describe?: (row: object) => string }} props Also takes SelectField's. */
export const MonthField = ({ months, describe = ({ month }) => formatMonth(month), ...props }) => (
  <SelectField
    isRequired
    options={Object.fromEntries(months.map((row) => [row.month, describe(row)]))}
    {...props}
  />
);

export function AmountAndDate({ control, tenancy, today }) {
  const mode = useWatch({ control, name: 'mode' });
  return (
    <>
      <AmountField control={control} name="amount" label="Amount" isRequired />
      <DateField
        control={control}
        name="date"
        label="Date"
        isRequired
        hint={mode === 'cheque' ? 'A post-dated cheque counts from its date' : undefined}
        {...entryDateRange(tenancy, today, mode)}
      />
    </>
  );
}
