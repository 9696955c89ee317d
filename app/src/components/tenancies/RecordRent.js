import { useWatch } from 'react-hook-form';
import { istDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { MODES, RENT_KINDS } from '#domain/tenancies/entries.js';
import { rentEntrySchema } from '#domain/tenancies/input.js';
import { serverNow } from '../../services/serverClock';
import { AmountField, ChipsField, DateField, TextField } from '../kit';
import { FormButton } from './ActionButtons';

export const AmountAndDate = ({ control }) => (
  <>
    <AmountField control={control} name="amount" label="Amount" isRequired />
    <DateField control={control} name="date" label="Date" isRequired max={istDate(serverNow())} />
  </>
);

function EntryFields({ control }) {
  const isPayment = useWatch({ control, name: 'kind' }) === 'outside';
  return (
    <>
      <ChipsField control={control} name="kind" label="Entry" isRequired options={RENT_KINDS} />
      <AmountAndDate control={control} />
      {isPayment && (
        <ChipsField control={control} name="mode" label="Paid by" isRequired options={MODES} />
      )}
      <TextField control={control} name="note" label="Reference" autoCorrect={false} />
    </>
  );
}

export function RecordRent({ tenancy: { id }, row: { month, left }, ...buttonProps }) {
  const defaults = {
    kind: 'outside',
    month,
    amount: groupDigits(left),
    date: istDate(serverNow()),
    mode: '',
    note: '',
  };
  return (
    <FormButton
      title="Record a payment"
      form={{ schema: rentEntrySchema, defaults, submitTitle: 'Save entry' }}
      action={{ id, path: 'entries', done: 'Recorded' }}
      {...buttonProps}
    >
      {(control) => <EntryFields control={control} />}
    </FormButton>
  );
}
