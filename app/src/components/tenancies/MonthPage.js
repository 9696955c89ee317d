import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { MONTH_STATES } from '#domain/tenancies/book.js';
import { Body, Button, Card, Fact, Pill, Section, Text } from '../kit';
import { Entries } from './Entries';
import { PayRentButton } from './PayRentButton';
import { useOpenReceipts } from './Receipts';
import { RecordRent } from './RecordRent';

export function MonthPage({ tenancy, row }) {
  const { month, from, to, dueDate, due, paid, pending, left, state } = row;
  const openReceipts = useOpenReceipts(tenancy);
  const entries = tenancy.entries.filter((entry) => entry.month === month);
  const isTenant = tenancy.role === 'tenant';
  const actions = (
    <>
      {isTenant && <PayRentButton tenancyId={tenancy.id} month={month} />}
      <RecordRent
        tenancy={tenancy}
        row={row}
        kind={isTenant ? 'quiet' : 'primary'}
        isSmall={isTenant}
      />
    </>
  );
  return (
    <Body footer={left > 0 && actions}>
      <Card isOutlined>
        <Pill {...MONTH_STATES[state]} />
        <Fact label="Period" value={`${formatDate(from)} to ${formatDate(to)}`} />
        <Fact label="Due on" value={formatDate(dueDate)} />
        <Fact
          label={due < tenancy.rent ? 'Rent until the last day' : 'Rent'}
          value={formatRupees(due)}
        />
        <Fact label="Paid so far" value={formatRupees(paid)} />
        <Fact label="On its way" value={pending > 0 && formatRupees(pending)} />
        <Fact label="Left to pay" value={formatRupees(left)} isTotal />
      </Card>
      {paid > 0 && (
        <Button
          kind="secondary"
          title="View rent receipt"
          icon="file-text"
          onPress={() => openReceipts('month', month)}
        />
      )}
      <Section title="Entries">
        {entries.length > 0 ? (
          <Entries tenancy={tenancy} entries={entries} />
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
