import { View } from 'react-native';
import { canConfirm } from '#domain/tenancies/entries.js';
import { useTenancyQuery } from '../../redux/api/tenanciesApi';
import { shownData } from '../kit/QueryView';
import { EntryActions } from './EntryActions';

/** Goes beneath a notification. It reads the book, since the landlord may have answered elsewhere. */
export function InboxEntry({ notification: { tenancyId, entryId } }) {
  const tenancy = shownData(useTenancyQuery(tenancyId, { skip: !entryId }));
  const entry = entryId && tenancy?.entries.find(({ id }) => id === entryId);
  if (entry?.status !== 'recorded' || !canConfirm(tenancy, entry)) return null;
  return (
    <View className="flex-row flex-wrap justify-end gap-2 px-4 pb-3">
      <EntryActions tenancy={tenancy} entry={entry} />
    </View>
  );
}
