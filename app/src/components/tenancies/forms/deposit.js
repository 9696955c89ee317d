import { groupDigits } from '#domain/basics/words.js';
import { depositEntrySchema } from '#domain/tenancies/input.js';
import { TextField } from '../../kit';
import { AmountAndDate } from './fields';

const depositForm = (tenancy, today, { kind, amount = '', noteLabel }) => ({
  schema: depositEntrySchema,
  defaults: { kind, amount: groupDigits(amount), date: today, note: '' },
  submitTitle: 'Save entry',
  action: { id: tenancy.id, path: 'deposit-entries', done: 'Recorded' },
  fields: (control) => (
    <>
      <AmountAndDate {...{ control, tenancy, today }} />
      <TextField
        control={control}
        name="note"
        label={noteLabel}
        isRequired={kind === 'deduction'}
      />
    </>
  ),
});

const returnForm = (tenancy, today, amount) =>
  depositForm(tenancy, today, { kind: 'deposit_return', amount, noteLabel: 'Reference' });

export const deductionForm = (tenancy, today) =>
  depositForm(tenancy, today, { kind: 'deduction', noteLabel: 'What it is for' });

export const depositReturnForm = (tenancy, today) =>
  returnForm(tenancy, today, tenancy.depositStatement.balance);

export const creditReturnForm = (tenancy, today) => returnForm(tenancy, today, tenancy.credit);
