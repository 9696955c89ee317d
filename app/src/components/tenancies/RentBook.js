import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRupees } from '#domain/rupees.js';
import { MONTH_STATES, backlogOf } from '#domain/tenancies/book.js';
import { MODES, canConfirm } from '#domain/tenancies/entries.js';
import { backlogSchema } from '#domain/tenancies/input.js';
import { formatDate, formatMonth, istDate } from '#domain/time.js';
import { countOf } from '#domain/words.js';
import { ChipsField, Icon, Pill, Text, Touchable } from '../kit';
import { FormButton } from './ActionButtons';
import { Prompt } from './Prompt';
import { Sharing } from './Sharing';

function Backlog({ tenancy: { id, months, createdAt } }) {
  const backlog = backlogOf(months, istDate(createdAt));
  if (backlog.length === 0) return null;
  const form = {
    message: `Each is recorded as paid in full on its due date: ${backlog.map(({ month }) => formatMonth(month)).join(', ')}.`,
    schema: backlogSchema,
    defaults: { mode: '' },
    submitTitle: `Record ${countOf(backlog.length, 'month')}`,
  };
  return (
    <Prompt
      title="Already paid?"
      message={`${countOf(backlog.length, 'month')} fell due before this book was opened.`}
    >
      <FormButton
        isSmall
        title="Record earlier months"
        form={form}
        action={{ id, path: 'backlog', done: 'Recorded' }}
      >
        {(control) => (
          <ChipsField control={control} name="mode" label="Paid by" isRequired options={MODES} />
        )}
      </FormButton>
    </Prompt>
  );
}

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
  const isWorthSharing = !tenancy.isShared && tenancy.status !== 'ended';
  return (
    <View className="gap-3">
      <Backlog tenancy={tenancy} />
      {isWorthSharing && (tenancy.invitation || tenancy.entries.length === 0) && (
        <Sharing tenancy={tenancy} />
      )}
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
