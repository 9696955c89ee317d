import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { useRentRollQuery } from '../../redux/api/tenanciesApi';
import { Card, PendingPart, Text } from '../kit';
import { StatementsButton } from './Statements';
import { Totals } from './Totals';

const CHART_HEIGHT = 96;
const FILLS = {
  Collected: 'bg-brand',
  Overdue: 'border border-bad bg-badTint',
  'To come': 'bg-line',
};

function Bar({ row: { month, owed, paid, overdue }, tallest }) {
  const parts = { Collected: paid, Overdue: overdue, 'To come': owed - paid - overdue };
  const spoken = `${formatMonth(month)}: ${formatRupees(paid)} collected, ${formatRupees(overdue)} overdue`;
  return (
    <View accessible role="img" aria-label={spoken} className="flex-1 items-center gap-1.5">
      <View className="w-7 flex-col-reverse" style={{ height: CHART_HEIGHT }}>
        {Object.entries(parts)
          .filter(([, amount]) => amount > 0)
          .map(([name, amount]) => (
            <View
              key={name}
              className={`rounded ${FILLS[name]}`}
              style={{ height: (CHART_HEIGHT * amount) / tallest }}
            />
          ))}
      </View>
      <Text variant="caption" color="muted">
        {formatMonth(month).slice(0, 3)}
      </Text>
    </View>
  );
}

function MonthlyChart({ months }) {
  const tallest = Math.max(...months.map(({ owed }) => owed));
  if (tallest === 0) return null;
  return (
    <Card isOutlined>
      <View className="gap-1">
        <View className="flex-row items-baseline justify-between">
          <Text variant="label">Rent by month</Text>
          <Text variant="caption" color="muted">
            {formatRupees(tallest)}
          </Text>
        </View>
        <View className="flex-row border-t border-line">
          {months.map((row) => (
            <Bar key={row.month} row={row} tallest={tallest} />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {Object.entries(FILLS).map(([name, fill]) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-sm ${fill}`} />
            <Text variant="caption" color="label">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** All of a landlord's tenancies at a glance. */
export function RentRoll() {
  const query = useRentRollQuery();
  if (!query.data) return <PendingPart name="Your totals" query={query} />;
  return (
    <View className="gap-3">
      <Totals totals={query.data.totals} role="landlord" />
      <MonthlyChart months={query.data.months} />
      <StatementsButton />
    </View>
  );
}
