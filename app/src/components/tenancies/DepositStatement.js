import { formatRupees } from '#domain/basics/rupees.js';
import { groupDigits } from '#domain/basics/words.js';
import { depositEntrySchema } from '#domain/tenancies/input.js';
import { writesForLandlord } from '#domain/tenancies/parties.js';
import { Card, Fact, Notice, Section, TextField } from '../kit';
import { FormButton } from './ActionButtons';
import { Entries } from './Entries';
import { AmountAndDate } from './RecordRent';

const ifAny = (amount) => amount !== 0 && formatRupees(amount);

function AddEntry({ id, title, noteLabel, ...defaults }) {
  const form = {
    schema: depositEntrySchema,
    defaults: { amount: '', note: '', ...defaults },
    submitTitle: 'Save entry',
  };
  return (
    <FormButton
      title={title}
      form={form}
      action={{ id, path: 'deposit-entries', done: 'Recorded' }}
    >
      {(control) => (
        <>
          <AmountAndDate control={control} />
          <TextField
            control={control}
            name="note"
            label={noteLabel}
            isRequired={defaults.kind === 'deduction'}
          />
        </>
      )}
    </FormButton>
  );
}

export function DepositStatement({ tenancy, isSettling, today }) {
  const { id, deposit, totals, renewalId } = tenancy;
  const { advance, deducted, returned, balance } = tenancy.depositStatement;
  return (
    <Section title="Deposit">
      <Card isOutlined>
        <Fact label="Deposit paid" value={formatRupees(deposit)} />
        <Fact label="Rent paid past the last day" value={ifAny(advance)} />
        <Fact label="Deductions" value={ifAny(-deducted)} />
        <Fact label="Returned" value={ifAny(-returned)} />
        <Fact
          label={balance < 0 ? 'Owed by the tenant' : 'Left to return'}
          value={formatRupees(Math.abs(balance))}
          isTotal
        />
      </Card>
      {renewalId && <Notice>The renewal carries this deposit over.</Notice>}
      {isSettling && totals.overdue > 0 && (
        <Notice tone="waiting">{`${formatRupees(totals.overdue)} of rent is overdue, and is not counted here.`}</Notice>
      )}
      <Entries tenancy={tenancy} entries={tenancy.entries.filter(({ month }) => !month)} />
      {isSettling && !renewalId && balance > 0 && writesForLandlord(tenancy) && (
        <>
          <AddEntry
            id={id}
            title="Add a deduction"
            noteLabel="What it is for"
            kind="deduction"
            date={today}
          />
          <AddEntry
            id={id}
            title="Record its return"
            noteLabel="Reference"
            kind="deposit_return"
            date={today}
            amount={groupDigits(balance)}
          />
        </>
      )}
    </Section>
  );
}
