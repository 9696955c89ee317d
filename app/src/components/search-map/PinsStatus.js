import { ActivityIndicator, View } from 'react-native';
import { valuesOf } from '#domain/search/comma-lists.js';
import { colors, shadows } from '../../constants/theme';
import { Button, RetryButton, Text } from '../kit';

function describe({ error, currentData, data }, { findsNothing, isEmpty, isClosest, filters }) {
  const { locality, society, near, bbox } = filters;
  const named = [society, ...valuesOf(locality)].filter(Boolean);
  if (error) return error.code === 'offline' ? 'The map needs a connection' : 'Pins did not load';
  if (!currentData) return 'Searching this area';
  if (findsNothing) return 'No matches';
  if (isEmpty && near) return 'Nothing here. The search keeps near your places.';
  if (isEmpty && named.length > 0)
    return `Nothing here. The search is limited to ${named.join(', ')}.`;
  if (isEmpty && bbox) return 'Nothing here. The search is limited to one area.';
  if (isEmpty) return 'Nothing here. Move or zoom out.';
  if (!data.isPartial) return null;
  return isClosest
    ? 'Too many to pin here. The list has them all.'
    : 'Zoom in to see every property';
}

/** Floats over the map while its pins are not the whole story. */
export function PinsStatus({ query, onWiden, ...map }) {
  const message = describe(query, map);
  if (!message) return null;
  const canRetry = query.isError && query.error.code !== 'offline';
  return (
    <View
      role="status"
      className="absolute left-3 top-3 min-h-11 max-w-[76%] flex-row items-center gap-2 rounded-3xl bg-white px-4"
      style={shadows.floating}
    >
      {query.isFetching && <ActivityIndicator aria-hidden color={colors.brand} />}
      <Text weight="medium" className="shrink py-2">
        {message}
      </Text>
      {canRetry && <RetryButton query={query} className="-mr-4" />}
      {map.findsNothing && onWiden && !query.isError && (
        <Button kind="quiet" isSmall title="Widen search" className="-mr-4" onPress={onWiden} />
      )}
    </View>
  );
}
