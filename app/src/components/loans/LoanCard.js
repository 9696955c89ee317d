import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { LOAN_LIFECYCLE } from '#domain/loans/lifecycle.js';
import { Card, Fact, Notice, Pill, Text } from '../kit';

/** A loan request with the lender's response. */
export function LoanCard({ loan }) {
  const { amount, income, status, lenderName, note, createdAt, respondedAt } = loan;
  return (
    <Card isOutlined>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">{formatRupees(amount)}</Text>
        <Pill {...LOAN_LIFECYCLE.states[status]} />
      </View>
      <Fact label="Income" value={`${formatRupees(income)} a month`} />
      <Fact label="Sent" value={formatDay(createdAt)} />
      {respondedAt ? (
        <Notice icon="message-circle" title={`${lenderName}, ${formatDay(respondedAt)}`}>
          {note}
        </Notice>
      ) : (
        <Notice icon="clock">{`Waiting for ${lenderName} to respond`}</Notice>
      )}
    </Card>
  );
}
