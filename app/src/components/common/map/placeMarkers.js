import { memo } from 'react';
import { View } from 'react-native';
import { capitalise } from '#domain/basics/words.js';
import { shadows } from '../../../constants/theme';
import { landmarkIcon } from '../../../utils/landmarkIcon';
import { Icon, Text } from '../../kit';

// A face is centred on its point, so a name beneath the disc needs as much room above it.
const NAME_ROOM = 'h-5';

function Named({ name, color, children }) {
  if (!name) return children;
  return (
    <View className="items-center">
      <View className={NAME_ROOM} />
      {children}
      <View className={`${NAME_ROOM} max-w-36 justify-center rounded-full bg-white/90 px-1.5`}>
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

const PlaceFace = memo(function PlaceFace({ name, icon }) {
  return (
    <Named name={name} color="info">
      <View
        className="h-8 w-8 items-center justify-center rounded-full border-2 border-white bg-info"
        style={shadows.floating}
      >
        <Icon name={icon} size={15} color="white" />
      </View>
    </Named>
  );
});

const StationFace = memo(function StationFace({ name, icon }) {
  return (
    <Named name={name} color="neutral">
      <View className="h-5 w-5 items-center justify-center rounded-md border border-white bg-neutral">
        <Icon name={icon} size={13} color="white" />
      </View>
    </Named>
  );
});

/** One of `usePlaces`' places, as a MapCanvas marker. */
export const placeMarker = ({ lat, lng, name, icon }, isNamed) => ({
  ...{ lat, lng },
  key: ['place', lat, lng, name].join(),
  label: capitalise(name),
  face: <PlaceFace name={isNamed && capitalise(name)} icon={icon} />,
  isBeneath: true,
});

export const stationMarker = (station, isNamed) => ({
  lat: station.lat,
  lng: station.lng,
  key: ['station', station.lat, station.lng, station.name, isNamed].join(),
  label: station.name,
  face: <StationFace name={isNamed && station.name} icon={landmarkIcon(station)} />,
  isBeneath: true,
});
