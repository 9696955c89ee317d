import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatAge } from '#domain/basics/time.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { copyKey, selectCopy } from '../../redux/slices/offlineCopiesSlice';
import { onServerClock } from '../../services/serverClock';
import { RetryButton } from './RetryButton';
import { Text } from './Text';

function Age({ query, canRetry }) {
  const now = useNow();
  const fetchedAt = useSelector(
    (state) => query.fulfilledTimeStamp ?? selectCopy(state, copyKey(query))?.savedAt,
  );
  if (!fetchedAt) return null;
  const age = `Updated ${formatAge(onServerClock(fetchedAt), now)}`;
  return (
    <View className="flex-row items-center justify-center bg-wash px-4 py-1.5">
      <Text variant="caption" color="muted" className="shrink">
        {canRetry ? `Could not refresh. ${age}` : age}
      </Text>
      {canRetry && <RetryButton query={query} />}
    </View>
  );
}

/** Says how old a query's data is, when it cannot be refreshed. */
export function StaleNote({ query }) {
  const isOnline = useIsOnline();
  return !isOnline || query.isError ? <Age query={query} canRetry={isOnline} /> : null;
}
