import { View } from 'react-native';
import { capitalise } from '#domain/basics/words.js';
import { Avatar, IconButton, Row } from '../kit';

export const ChosenPlaces = ({ places, onRemove }) => (
  <View className="rounded-[20px] bg-wash pl-3 pr-1">
    {places.map((place) => (
      <Row
        key={[place.lat, place.lng].join()}
        leading={<Avatar icon={place.icon} size={40} />}
        title={capitalise(place.name)}
        trailing={
          <IconButton icon="x" label={`Remove ${place.name}`} onPress={() => onRemove(place)} />
        }
      />
    ))}
  </View>
);
