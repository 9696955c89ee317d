import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { View } from 'react-native';
import { searchesNextDoor } from '#domain/search/next-door.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useNextDoorQuery } from '../../redux/api/searchApi';
import { OtherSearches } from './OtherSearches';

/** What neighbouring cities have. The server is asked only if there could be something to say. */
export function NextDoor({ search, total, onChange, className }) {
  const isWorthAsking = useMemo(() => searchesNextDoor(search, total).length > 0, [search, total]);
  const query = useNextDoorQuery(isWorthAsking ? search : skipToken);
  useRefreshOnReturn(query);
  const offers = query.currentData?.items ?? [];
  if (offers.length === 0) return null;
  return (
    <View className={className}>
      <OtherSearches offers={offers} icon="map-pin" onChoose={onChange} />
    </View>
  );
}
