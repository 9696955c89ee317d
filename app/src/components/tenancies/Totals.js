import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { DUE_WITHIN_DAYS } from '#domain/tenancies/book.js';
import { Text } from '../kit';

/** For a Fact that is drawn only when there is an amount. */
export const ifAny = (amount) => Boolean(amount) && formatRupees(amount);

const Total = ({ label, amount, color }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${formatRupees(amount)}`}
    className="gap-0.5"
  >
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text variant="row" weight="semibold" color={amount > 0 ? color : 'ink'}>
      {formatRupees(amount)}
    </Text>
  </View>
);

export function Totals({ totals, role }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3 rounded-[20px] bg-wash px-3.5 py-4">
      <Total label={role === 'tenant' ? 'Paid' : 'Collected'} amount={totals.paid} color="forest" />
      <Total label={`Due in ${DUE_WITHIN_DAYS} days`} amount={totals.due} />
      <Total label="Overdue" amount={totals.overdue} color="bad" />
      {totals.disputed > 0 && <Total label="Disputed" amount={totals.disputed} color="bad" />}
    </View>
  );
}
