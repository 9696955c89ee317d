import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth, istDate } from '#domain/basics/time.js';
import { MONTH_STATES, owedFor } from '#domain/tenancies/book.js';
import { awaitsAnswerFrom } from '#domain/tenancies/entries.js';
import { useNow } from '../../hooks/useNow';
import { Button, Icon, Pill, Section, Text, Touchable } from '../kit';
import { Entries } from './Entries';
import { Suggestion } from './Suggestion';

const MONTHS_AT_A_TIME = 12;
const PAID_MONTHS_SHOWN = 3;
const MOST_WAITING_SHOWN = 5;

function MonthRow({ id, row }) {
  const { month, dueDate, paid, charges, maintenance, state } = row;
  const navigation = useNavigation();
  const due = formatDate(dueDate);
  return (
    <Touchable
      className="flex-row items-center gap-2 border-b border-line py-3"
      onPress={() => navigation.navigate('RentMonth', { id, month })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="row">{formatMonth(month)}</Text>
          {owedFor(row) > 0 ? (
            <Pill {...MONTH_STATES[state]} />
          ) : (
            <Pill label="Nothing owed" tone="neutral" />
          )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="muted">
            {charges > maintenance ? `Due ${due}, with bills` : `Due ${due}`}
          </Text>
          <Text variant="caption" weight="medium" color="label">
            {`${formatRupees(paid)} of ${formatRupees(owedFor(row))}`}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

/** A long tenancy opens at the months around the next one to pay. */
function firstShownOf({ months, nextDue }, today) {
  if (months.length <= MONTHS_AT_A_TIME) return 0;
  const at = months.findIndex(({ month, to }) => month === nextDue?.month || to >= today);
  return Math.max(0, (at < 0 ? months.length : at) - PAID_MONTHS_SHOWN);
}

function Months({ tenancy, today }) {
  const { id, months } = tenancy;
  const [more, setMore] = useState({ earlier: 0, later: 0 });
  const first = firstShownOf(tenancy, today);
  const [start, end] = [Math.max(0, first - more.earlier), first + MONTHS_AT_A_TIME + more.later];
  const show = (which) => () => setMore({ ...more, [which]: more[which] + MONTHS_AT_A_TIME });
  return (
    <View>
      {start > 0 && (
        <Button kind="quiet" isSmall title="Show earlier months" onPress={show('earlier')} />
      )}
      {months.slice(start, end).map((row) => (
        <MonthRow key={row.month} id={id} row={row} />
      ))}
      {end < months.length && (
        <Button kind="quiet" isSmall title="Show later months" onPress={show('later')} />
      )}
      {months.length === 0 && (
        <Text color="muted">This tenancy ends before any rent falls due.</Text>
      )}
    </View>
  );
}

export function RentBook({ tenancy }) {
  const { id, role, entries } = tenancy;
  const navigation = useNavigation();
  const today = istDate(useNow());
  const waiting = entries.filter((entry) => awaitsAnswerFrom(role, entry, today));
  return (
    <View className="gap-3">
      {waiting.length > 0 ? (
        <Section title="Waiting for you">
          <Entries tenancy={tenancy} entries={waiting.slice(-MOST_WAITING_SHOWN).reverse()} />
        </Section>
      ) : (
        <Suggestion tenancy={tenancy} />
      )}
      <Months tenancy={tenancy} today={today} />
      {entries.length > 0 && (
        <Button
          kind="quiet"
          isSmall
          title="See every entry"
          onPress={() => navigation.navigate('RentEntries', { id })}
        />
      )}
    </View>
  );
}
