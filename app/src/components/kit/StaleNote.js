import { View } from 'react-native';
import { formatAge } from '#domain/time.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { onServerClock } from '../../services/serverClock';
import { Button } from './Button';
import { Text } from './Text';

function Age({ query, hasFailed }) {
  const age = formatAge(onServerClock(query.fulfilledTimeStamp), useNow());
  return (
    <View className="flex-row items-center justify-center bg-wash px-4 py-1.5">
      <Text variant="caption" color="muted" className="shrink">
        {hasFailed ? `Could not refresh. Updated ${age}` : `Updated ${age}`}
      </Text>
      {hasFailed && <Button kind="quiet" isSmall title="Retry" onPress={() => query.refetch()} />}
    </View>
  );
}

/** Says how old a query's data is, when it cannot be refreshed. */
export function StaleNote({ query }) {
  const isOnline = useIsOnline();
  const isStale = query.fulfilledTimeStamp && (!isOnline || query.isError);
  return isStale ? <Age query={query} hasFailed={isOnline} /> : null;
}
