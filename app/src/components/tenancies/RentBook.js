import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { MONTH_STATES } from '#domain/tenancies/book.js';
import { canConfirm } from '#domain/tenancies/entries.js';
import { Icon, Pill, Text, Touchable } from '../kit';
import { Suggestion } from './Suggestion';

function MonthRow({ tenancy, row: { month, dueDate, due, paid, state } }) {
  const navigation = useNavigation();
  const needsConfirming = tenancy.entries.some(
    (entry) => entry.month === month && canConfirm(tenancy, entry),
  );
  return (
    <Touchable
      className="flex-row items-center gap-2 border-b border-line py-3"
      onPress={() => navigation.navigate('RentMonth', { id: tenancy.id, month })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="row">{formatMonth(month)}</Text>
          <Pill {...MONTH_STATES[state]} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="muted">{`Due ${formatDate(dueDate)}`}</Text>
          <Text
            variant="caption"
            weight="medium"
            color="label"
          >{`${formatRupees(paid)} of ${formatRupees(due)}`}</Text>
        </View>
        {needsConfirming && (
          <Text variant="caption" weight="semibold" color="waiting">
            Waiting for you to confirm
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

export function RentBook({ tenancy }) {
  return (
    <View className="gap-3">
      <Suggestion tenancy={tenancy} />
      <View>
        {tenancy.months.map((row) => (
          <MonthRow key={row.month} tenancy={tenancy} row={row} />
        ))}
      </View>
      {tenancy.months.length === 0 && (
        <Text color="muted">Notice ends this tenancy before any rent falls due.</Text>
      )}
    </View>
  );
}
