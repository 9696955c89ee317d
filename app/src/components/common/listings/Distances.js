import { createContext, use, useMemo } from 'react';
import { View } from 'react-native';
import { stationsOf } from '#domain/places/landmarks.js';
import { NEARBY_STATION_KM, distanceText, distancesFrom } from '#domain/search/distances.js';
import { usePlaces } from '../../../hooks/usePlaces';
import { useUser } from '../../../hooks/useUser';
import { landmarkIcon } from '../../../utils/landmarkIcon';
import { Icon, Text } from '../../kit';

const Measuring = createContext({ places: [] });

/** Cards within it give their distances from this search's places. */
export function DistancesFor({ search, children }) {
  const { cityId } = search;
  const places = usePlaces(search);
  const stationKm = Math.max(NEARBY_STATION_KM, Number(search.stationKm ?? 0));
  const measuring = useMemo(() => ({ cityId, places, stationKm }), [cityId, places, stationKm]);
  return <Measuring value={measuring}>{children}</Measuring>;
}

export function useDistances(listing) {
  const { places, stationKm } = use(Measuring);
  return useMemo(() => distancesFrom(listing, places, stationKm), [listing, places, stationKm]);
}

/** Goes once above cards that may give distances, so that no card has to say it. */
export function StraightLines(textProps) {
  const { cityId, places } = use(Measuring);
  const user = useUser();
  if (places.length === 0 && stationsOf(cityId).length === 0) return null;
  return (
    <Text variant="caption" color="muted" {...textProps}>
      {user
        ? 'Distances are straight lines'
        : 'Distances are straight lines from each locality’s centre'}
    </Text>
  );
}

/** The distance comes first, so that only a long name is ever cut short. */
export function DistanceLine({ to, icon = to.icon, color = 'info', variant = 'caption', ...text }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={variant === 'caption' ? 13 : 17} color={color} />
      <Text variant={variant} color="label" className="shrink" {...text}>
        {`${distanceText(to.distanceKm)} from ${to.name}`}
      </Text>
    </View>
  );
}

/** A line for each place, and one for the station. `text` goes to each line's Text. */
export function Distances({ listing, className = '', ...text }) {
  const { places, station } = useDistances(listing);
  if (places.length === 0 && !station) return null;
  return (
    <View className={`gap-0.5 ${className}`}>
      {places.map((place, index) => (
        <DistanceLine key={index} to={place} {...text} />
      ))}
      {station && (
        <DistanceLine to={station} icon={landmarkIcon(station)} color="neutral" {...text} />
      )}
    </View>
  );
}
