import { View } from 'react-native';
import { itemsOf } from '../../redux/api/api';
import { useStaffActivityInfiniteQuery } from '../../redux/api/staffApi';
import { Button, Section } from '../kit';
import { ActivityRow } from './ActivityRow';

/** Who did what to one item, as a section of its page. It draws nothing until somebody has acted. */
export function StaffHistory({ itemId }) {
  const query = useStaffActivityInfiniteQuery({ itemId });
  const entries = itemsOf(query.currentData);
  if (entries.length === 0 && !query.isError) return null;
  return (
    <Section title="Who did what">
      <View>
        {entries.map((entry) => (
          <ActivityRow key={entry.id} entry={entry} />
        ))}
        {query.isError && (
          <Button kind="quiet" title="This did not load. Retry" onPress={() => query.refetch()} />
        )}
        {query.hasNextPage && (
          <Button
            kind="quiet"
            title="Show earlier"
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </Section>
  );
}
