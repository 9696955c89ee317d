import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { useOwnPosition } from '../common/place/useOwnPosition';
import { Button } from '../kit';
import { MapCard } from './MapCard';

export function NearMe({ cityId, onFound, onPickLocality }) {
  const { locate, isLocating, problem, dismiss } = useOwnPosition(cityId, onFound);
  if (problem) {
    return (
      <MapCard title={problem} onClose={dismiss}>
        <Button
          kind="secondary"
          isSmall
          icon="map-pin"
          title="Pick a locality"
          className="mx-4 mb-2"
          onPress={() => {
            dismiss();
            onPickLocality();
          }}
        />
      </MapCard>
    );
  }
  return (
    <View className="absolute bottom-4 right-3 rounded-full bg-white" style={shadows.floating}>
      <Button
        kind="quiet"
        isSmall
        icon="navigation"
        title="Near me"
        isBusy={isLocating}
        onPress={locate}
      />
    </View>
  );
}
