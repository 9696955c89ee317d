import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { pinProblem } from '#domain/listings/input.js';
import { placeText } from '#domain/listings/wording.js';
import { suggestLocalities } from '#domain/localities.js';
import { addressTitle } from '#domain/places/addresses.js';
import { suggestLandmarks } from '#domain/places/landmarks.js';
import { roughly } from '#domain/search/distances.js';
import { pointText } from '#domain/search/near.js';
import { colors } from '../../constants/theme';
import { useAddressesQuery } from '../../redux/api/addressesApi';
import { landmarkIcon } from '../../utils/landmarkIcon';
import { useOwnPosition } from '../common/place/useOwnPosition';
import { FieldError, RetryButton, Text } from '../kit';
import { PlaceRow } from '../search-box/SuggestionRow';

const SHOWN = { landmarks: 8, localities: 3 };

function WhereIAm({ cityId, onChoose }) {
  const { locate, isLocating, problem } = useOwnPosition(cityId, (position) =>
    onChoose(roughly(position)),
  );
  return (
    <>
      <PlaceRow
        icon="navigation"
        title="Where I am now"
        trailing={isLocating && <ActivityIndicator aria-label="Locating" color={colors.brand} />}
        disabled={isLocating}
        onPress={locate}
      />
      <FieldError message={problem && `${problem} Drop a pin instead.`} />
    </>
  );
}

function SavedAddresses({ cityId, typed, isFree, onChoose }) {
  const query = useAddressesQuery(undefined, { refetchOnMountOrArgChange: false });
  if (!query.data && query.isError && !typed) {
    return (
      <View className="flex-row items-center gap-2">
        <Text color="muted" className="flex-1">
          Your saved addresses did not load.
        </Text>
        <RetryButton query={query} />
      </View>
    );
  }
  return query.data?.items
    .filter((address) => isFree(roughly(address)) && !pinProblem(cityId, address))
    .filter((address) => addressTitle(address).toLowerCase().includes(typed.toLowerCase()))
    .map((address) => (
      <PlaceRow
        key={address.id}
        icon="bookmark"
        title={addressTitle(address)}
        detail={placeText(address)}
        onPress={() => onChoose(roughly(address))}
      />
    ));
}

/**
 * What can be a search's next place, narrowed by what has been `typed`.
 * @param {{ chosen: object[], onChoose: (point: object) => void, onPin: (around?: object) => void }} props
 */
export const PlaceChoices = memo(function PlaceChoices({ cityId, typed, chosen, onChoose, onPin }) {
  const isFree = (point) => !chosen.map(pointText).includes(pointText(point));
  const landmarks = suggestLandmarks(cityId, typed, SHOWN.landmarks).filter(isFree);
  const localities = typed ? suggestLocalities(cityId, typed, SHOWN.localities) : [];
  const dropPin = <PlaceRow icon="map-pin" title="Drop a pin" onPress={() => onPin()} />;
  return (
    <View>
      <SavedAddresses {...{ cityId, typed, isFree, onChoose }} />
      {!typed && (
        <>
          {dropPin}
          <WhereIAm {...{ cityId, onChoose }} />
          {landmarks.length > 0 && (
            <Text variant="label" color="muted" role="heading" aria-level={2} className="pb-1 pt-4">
              Well-known places
            </Text>
          )}
        </>
      )}
      {landmarks.map((landmark) => (
        <PlaceRow
          key={`${landmark.name} ${pointText(landmark)}`}
          icon={landmarkIcon(landmark)}
          title={landmark.name}
          onPress={() => onChoose(landmark)}
        />
      ))}
      {localities.map((locality) => (
        <PlaceRow
          key={locality.name}
          icon="map-pin"
          title={`Drop a pin in ${locality.name}`}
          onPress={() => onPin(locality)}
        />
      ))}
      {Boolean(typed) && localities.length === 0 && (
        <>
          <Text color="muted" className="pb-1 pt-3">
            Not in the list? Show it on the map.
          </Text>
          {dropPin}
        </>
      )}
    </View>
  );
});
