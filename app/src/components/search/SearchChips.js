import { filterChips, placeChips } from '#domain/search/chips.js';
import { reachOf, reachText } from '#domain/search/near.js';
import { usePlaces } from '../../hooks/usePlaces';
import { Chip } from '../kit';

/** Each locality, place and filter of a search, as a chip that a tap removes. */
export function SearchChips({ search, onRemove, onEditPlaces }) {
  const removable = (chip) => (
    <Chip
      key={`${chip.names} ${chip.value}`}
      icon="x"
      title={chip.text}
      label={`Remove filter: ${chip.text}`}
      onPress={() => onRemove(chip)}
    />
  );
  const reach = search.near && `Within ${reachText(reachOf(search))}`;
  return (
    <>
      {placeChips(search, usePlaces(search)).map(removable)}
      {reach && (
        <Chip
          icon="edit-2"
          title={reach}
          label={`${reach}. Change the places or distance`}
          onPress={onEditPlaces}
        />
      )}
      {filterChips(search).map(removable)}
    </>
  );
}
