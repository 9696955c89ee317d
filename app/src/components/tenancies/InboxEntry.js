import { View } from 'react-native';
import { formatDate } from '#domain/basics/time.js';
import { describeEntry } from '#domain/tenancies/entry-wording.js';
import { useUnconfirmedEntriesQuery } from '../../redux/api/tenanciesApi';
import { Text, useIsTextLarge } from '../kit';
import { ConfirmButton, DisputeButton } from './EntryActions';

/** Goes beneath a notification, while its entry waits for the landlord. All share one read. */
export function InboxEntry({ notification: { tenancyId, entryId } }) {
  const { currentData } = useUnconfirmedEntriesQuery(undefined, { skip: !entryId });
  const entry = currentData?.entries.find(({ id }) => id === entryId);
  const indent = useIsTextLarge() ? 'pl-4' : 'pl-[72px]';
  if (!entry) return null;
  const { tenantName, date, paidTo, note } = entry;
  const details = [tenantName, describeEntry(entry), formatDate(date), paidTo ?? note];
  const tenancy = { id: tenancyId, role: 'landlord' };
  return (
    <View className={`gap-2 pb-3 pr-4 ${indent}`}>
      <Text variant="label">{details.filter(Boolean).join(' · ')}</Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <DisputeButton tenancy={tenancy} entry={entry} />
        <ConfirmButton tenancy={tenancy} entry={entry} />
      </View>
    </View>
  );
}
