import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { MONTH_STATES, entriesOfMonth, owedFor } from '#domain/tenancies/book.js';
import { Body, Button, Card, Fact, Pill, Section, Text } from '../kit';
import { FormButton } from './ActionButtons';
import { Entries } from './Entries';
import { paymentForm } from './forms/payments';
import { PayRentButton, rentOf } from './PayRentButton';
import { useOpenReceipts } from './Receipts';
import { ifAny } from './Totals';

function Figures({ row }) {
  const { from, to, dueDate, due, charges, maintenance, waived, paid, pending, left } = row;
  return (
    <Card isOutlined>
      {owedFor(row) > 0 && <Pill {...MONTH_STATES[row.state]} />}
      <Fact label="Period" value={`${formatDate(from)} to ${formatDate(to)}`} />
      <Fact label="Due on" value={formatDate(dueDate)} />
      <Fact label={row.isPartMonth ? 'Rent, by the day' : 'Rent'} value={formatRupees(due)} />
      <Fact label="Maintenance" value={ifAny(maintenance)} />
      <Fact label="Bills" value={ifAny(charges - maintenance)} />
      <Fact label="Waived" value={ifAny(-waived)} />
      <Fact label="Paid so far" value={formatRupees(paid)} />
      <Fact label="On its way" value={ifAny(pending)} />
      <Fact label="Left to pay" value={formatRupees(left)} isTotal />
      <Fact label="Of that, disputed" value={ifAny(row.disputed)} color="bad" />
    </Card>
  );
}

export function MonthPage({ tenancy, row }) {
  const [openReceipts, receiptSheet] = useOpenReceipts(tenancy);
  const entries = entriesOfMonth(row, tenancy.entries);
  const isTenant = tenancy.role === 'tenant';
  const actions = (
    <>
      {isTenant && <PayRentButton rent={rentOf(tenancy, row)} title="Pay rent" />}
      <FormButton
        title="Record a payment"
        form={(today) => ({
          title: `Record rent for ${formatMonth(row.month)}`,
          ...paymentForm(tenancy, today, row),
        })}
        kind={isTenant ? 'quiet' : 'primary'}
        isSmall={isTenant}
      />
    </>
  );
  return (
    <Body footer={row.left > 0 && !tenancy.isOffer && actions}>
      <Figures row={row} />
      {row.rentPaid > 0 && (
        <Button
          kind="secondary"
          title="View rent receipt"
          icon="file-text"
          onPress={() => openReceipts('month', row.month)}
        />
      )}
      {receiptSheet}
      <Section title="Entries">
        {entries.length > 0 ? (
          <Entries {...{ tenancy, entries, row }} />
        ) : (
          <Text color="muted">
            Card payments appear here by themselves. Record rent paid any other way, and tax
            withheld.
          </Text>
        )}
      </Section>
    </Body>
  );
}
