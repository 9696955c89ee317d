// Forms that lower what is left to pay. Each gives a `Form` for useFormSheet.
import { useWatch } from 'react-hook-form';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { monthToName, usualAmountFor } from '#domain/tenancies/book.js';
import { MODES, RENT_KINDS } from '#domain/tenancies/entries.js';
import { rentEntrySchema } from '#domain/tenancies/input.js';
import { AmountField, ChipsField, TextField } from '../../kit';
import { AmountAndDate, MonthField } from './fields';

const PAID_AS = { outside: RENT_KINDS.outside, tax_withheld: RENT_KINDS.tax_withheld };

function PaymentFields({ control, tenancy, today }) {
  const isPayment = useWatch({ control, name: 'kind' }) === 'outside';
  return (
    <>
      <ChipsField control={control} name="kind" label="Entry" isRequired options={PAID_AS} />
      {isPayment && (
        <ChipsField control={control} name="mode" label="Paid by" isRequired options={MODES} />
      )}
      <AmountAndDate {...{ control, tenancy, today }} />
      <TextField control={control} name="note" label="Reference" autoCorrect={false} />
    </>
  );
}

const entryForm = ({ id }, defaults) => ({
  schema: rentEntrySchema,
  defaults: { note: '', ...defaults, amount: groupDigits(defaults.amount || '') },
  submitTitle: 'Save entry',
  action: { id, path: 'entries', done: 'Recorded' },
});

export const paymentForm = (tenancy, today, row = tenancy.nextDue) => ({
  ...entryForm(tenancy, {
    kind: 'outside',
    amount: row && usualAmountFor(row),
    date: today,
    mode: '',
  }),
  message:
    'A larger amount pays the oldest months and bills first, and any excess stays as credit.',
  fields: (control) => <PaymentFields {...{ control, tenancy, today }} />,
  toBody: (entry) => ({ ...entry, month: monthToName(row, entry, today) }),
});

export const canTakeFromDeposit = ({ renewalId, months, depositStatement }) =>
  !renewalId && depositStatement.balance > 0 && months.some(({ left }) => left > 0);

const withLeft = ({ month, left }) => `${formatMonth(month)}: ${formatRupees(left)} left`;

export function fromDepositForm(tenancy, today) {
  const { months, depositStatement } = tenancy;
  const unpaid = months.filter(({ left }) => left > 0);
  const [row] = unpaid;
  const amount = Math.min(usualAmountFor(row), depositStatement.balance);
  return {
    ...entryForm(tenancy, { kind: 'from_deposit', month: row.month, amount, date: today }),
    message: `${formatRupees(depositStatement.balance)} of the deposit is left. What is taken counts as paid, and gets a receipt.`,
    fields: (control) => (
      <>
        <MonthField
          control={control}
          name="month"
          label="For"
          months={unpaid}
          describe={withLeft}
        />
        <AmountField control={control} name="amount" label="Amount" isRequired />
      </>
    ),
  };
}

export function waiverForm(tenancy, today) {
  const { months, nextDue } = tenancy;
  const { month } = nextDue ?? months.at(-1);
  return {
    ...entryForm(tenancy, { kind: 'waiver', month, date: today }),
    message: 'It is no longer owed, and goes on no receipt.',
    fields: (control) => (
      <>
        <MonthField control={control} name="month" label="For" months={months} />
        <AmountField control={control} name="amount" label="Amount" isRequired />
        <TextField control={control} name="note" label="Reason" />
      </>
    ),
  };
}
