import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { canConfirm, canReverse } from '#domain/tenancies/entries.js';
import { describeEntry, describeSource } from '#domain/tenancies/entry-wording.js';
import { Text } from '../kit';
import { ActionButton } from './ActionButtons';

const REVERSAL_QUESTION = {
  title: 'Take this entry back?',
  message:
    'It stays in the book, beside a correction that cancels it. You can then record the right one.',
  confirmTitle: 'Yes, take it back',
};

function Entry({ tenancy, entry }) {
  const amount = formatRupees(entry.amount);
  const action = (name, done) => ({ id: tenancy.id, path: `entries/${entry.id}/${name}`, done });
  return (
    <View className="gap-0.5 border-b border-line py-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">
          {describeEntry(entry)}
        </Text>
        <Text
          variant="row"
          weight="semibold"
          color={entry.isReversed || entry.reversesId ? 'muted' : 'ink'}
        >
          {amount}
        </Text>
      </View>
      <Text color="label">{[formatDate(entry.date), entry.note].filter(Boolean).join(' · ')}</Text>
      <Text variant="caption" color="muted">
        {describeSource(entry)}
      </Text>
      <View className="flex-row justify-end gap-2 pt-1">
        {canReverse(tenancy, entry) && (
          <ActionButton
            kind="quietDanger"
            isSmall
            title="Take back"
            label={`Take back ${amount}`}
            question={REVERSAL_QUESTION}
            action={action('reverse', 'Entry taken back')}
          />
        )}
        {canConfirm(tenancy, entry) && (
          <ActionButton
            kind="secondary"
            isSmall
            title="Confirm"
            label={`Confirm ${amount}`}
            action={action('confirm', 'Confirmed')}
          />
        )}
      </View>
    </View>
  );
}

export const Entries = ({ tenancy, entries }) => (
  <View>
    {entries.map((entry) => (
      <Entry key={entry.id} tenancy={tenancy} entry={entry} />
    ))}
  </View>
);
