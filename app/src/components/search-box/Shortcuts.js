import { CITY_NAMES } from '#domain/basics/cities.js';
import { NearMeRow } from './NearMeRow';
import { PlaceRow } from './SuggestionRow';

/** The ways to say where that need no typing. `onArea` takes a map area, or none for the city. */
export function Shortcuts({ cityId, onArea, onEditPlaces }) {
  return (
    <>
      <NearMeRow cityId={cityId} onFound={onArea} />
      <PlaceRow icon="briefcase" title="Near work or college" onPress={onEditPlaces} />
      <PlaceRow
        icon="city-variant-outline"
        title={`All of ${CITY_NAMES[cityId]}`}
        onPress={() => onArea()}
      />
    </>
  );
}
