import { memo } from 'react';
import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { Avatar, IconButton, Row } from '../kit';

const LOOKS = {
  locality: { icon: 'map-pin', canGather: true },
  landmark: { icon: 'flag', detail: 'Search near here', canGather: true },
  society: { icon: 'home-city-outline', detail: 'Society' },
  unlisted: { icon: 'search', detail: 'As the name of a locality', canGather: true },
};

export const PlaceRow = ({ icon, ...row }) => (
  <Row leading={<Avatar icon={icon} size={40} />} trailing={null} {...row} />
);

/**
 * The row searches there at once, and its button gathers the place with others. It takes only plain
 * values, so that a keystroke redraws just the rows that change.
 */
export const SuggestionRow = memo(function SuggestionRow({
  id,
  kind,
  name,
  otherCityId,
  isChosen,
  onChoose,
  onToggle,
}) {
  const { icon, detail, canGather } = LOOKS[kind];
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <PlaceRow
          icon={icon}
          title={kind === 'unlisted' ? `Search for “${name}”` : name}
          detail={otherCityId ? `In ${CITY_NAMES[otherCityId]}. Search there` : detail}
          onPress={() => onChoose(id)}
        />
      </View>
      {canGather && !otherCityId && (
        <IconButton
          icon={isChosen ? 'check-circle' : 'plus-circle'}
          color={isChosen ? 'brand' : 'muted'}
          label={isChosen ? `Leave out ${name}` : `Add ${name}`}
          className="-mr-2"
          onPress={() => onToggle(id)}
        />
      )}
    </View>
  );
});
