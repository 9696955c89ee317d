import { formatRupees } from '#domain/basics/rupees.js';
import { ENTRY_KINDS, canRecord } from '#domain/tenancies/entries.js';
import { Card, Fact, Notice, Section } from '../kit';
import { FormButton } from './ActionButtons';
import { Entries } from './Entries';
import { deductionForm, depositReturnForm } from './forms/deposit';
import { canTakeFromDeposit, fromDepositForm } from './forms/payments';
import { ifAny } from './Totals';

export function DepositStatement({ tenancy, isSettling }) {
  const { deposit, totals, renewalId, entries } = tenancy;
  const { advance, deducted, returned, usedForRent, carried, disputed, balance } =
    tenancy.depositStatement;
  const isOnOffer = renewalId && !carried;
  const button = (title, form) => (
    <FormButton title={title} form={(today) => form(tenancy, today)} />
  );
  return (
    <Section title="Deposit">
      <Card isOutlined>
        <Fact label="Deposit paid" value={formatRupees(deposit)} />
        <Fact label="Paid beyond what is owed" value={ifAny(advance)} />
        <Fact label="Taken for rent and bills" value={ifAny(-usedForRent)} />
        <Fact label="Deductions" value={ifAny(-deducted)} />
        <Fact label="Returned" value={ifAny(-returned)} />
        <Fact label="Carried to the renewal" value={ifAny(-carried)} />
        <Fact
          label={balance < 0 ? 'Owed by the tenant' : 'Left to return'}
          value={formatRupees(Math.abs(balance))}
          isTotal
        />
        <Fact label="Disputed" value={ifAny(disputed)} color="bad" />
      </Card>
      {isOnOffer && balance > 0 && (
        <Notice>The deposit moves to the renewal once that is accepted.</Notice>
      )}
      {isSettling && totals.overdue > 0 && (
        <Notice tone="waiting">{`${formatRupees(totals.overdue)} is overdue, and is not counted here.`}</Notice>
      )}
      <Entries
        tenancy={tenancy}
        entries={entries.filter(({ kind }) => ENTRY_KINDS[kind].isOfDeposit)}
      />
      {isSettling &&
        canTakeFromDeposit(tenancy) &&
        button('Take rent from the deposit', fromDepositForm)}
      {isSettling && !isOnOffer && balance > 0 && canRecord(tenancy, 'deduction') && (
        <>
          {button('Add a deduction', deductionForm)}
          {button('Record its return', depositReturnForm)}
        </>
      )}
    </Section>
  );
}
