import { View } from 'react-native';
import { formatRupees } from '#domain/rupees.js';
import { DUE_WITHIN_DAYS } from '#domain/tenancies/book.js';
import { Text } from '../kit';

const Figure = ({ label, amount, color }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${formatRupees(amount)}`}
    className="gap-0.5"
  >
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text variant="heading" color={amount > 0 ? color : 'ink'}>
      {formatRupees(amount)}
    </Text>
  </View>
);

export function Totals({ totals, role }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-3 rounded-[20px] bg-wash p-4">
      <Figure
        label={role === 'tenant' ? 'Paid' : 'Collected'}
        amount={totals.paid}
        color="forest"
      />
      <Figure label={`Due in ${DUE_WITHIN_DAYS} days`} amount={totals.due} />
      <Figure label="Overdue" amount={totals.overdue} color="bad" />
    </View>
  );
}
