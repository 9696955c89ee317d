import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth, istDate } from '#domain/basics/time.js';
import { monthsOfEntry } from '#domain/tenancies/book.js';
import { isDenied, stands, totalOf } from '#domain/tenancies/entries.js';
import { describeEntry, describeMeter, describeSource } from '#domain/tenancies/entry-wording.js';
import { serverNow } from '../../services/serverClock';
import { Text } from '../kit';
import { EntryActions } from './EntryActions';

/** On a month's page, how much of the entry went there. Elsewhere, which months it is for. */
function reachOf(entry, { months }, row) {
  if (row) {
    const here = totalOf(row.payments.filter(({ entryId }) => entryId === entry.id));
    return here > 0 && here < entry.amount && `${formatRupees(here)} of it pays this month`;
  }
  const named = monthsOfEntry(entry, months).map(formatMonth);
  return named.length > 1
    ? `For ${named[0]} to ${named.at(-1)}`
    : named.length > 0 && `For ${named[0]}`;
}

function Entry({ tenancy, entry, row }) {
  const { amount, date, note, meter, status, disputeNote } = entry;
  const isPostDated = stands(entry) && date > istDate(serverNow());
  const isVoid = entry.isReversed || entry.reversesId || isDenied(entry) || isPostDated;
  const details = [
    isPostDated ? `Counts from ${formatDate(date)}` : formatDate(date),
    reachOf(entry, tenancy, row),
    meter && describeMeter(meter),
    note,
  ];
  return (
    <View className="gap-0.5 border-b border-line py-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">
          {describeEntry(entry)}
        </Text>
        <Text variant="row" weight="semibold" color={isVoid ? 'muted' : 'ink'}>
          {formatRupees(amount)}
        </Text>
      </View>
      <Text color="label">{details.filter(Boolean).join(' · ')}</Text>
      <Text variant="caption" color={status === 'disputed' ? 'bad' : 'muted'}>
        {describeSource(entry)}
      </Text>
      {status === 'disputed' && <Text color="label">{`“${disputeNote}”`}</Text>}
      <View className="flex-row flex-wrap justify-end gap-2 pt-1">
        <EntryActions tenancy={tenancy} entry={entry} />
      </View>
    </View>
  );
}

/** @param {{ row?: object }} props The month whose page lists them, if any. */
export const Entries = ({ tenancy, entries, row }) => (
  <View>
    {entries.map((entry) => (
      <Entry key={entry.id} {...{ tenancy, entry, row }} />
    ))}
  </View>
);
