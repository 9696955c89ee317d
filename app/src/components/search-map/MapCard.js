import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { IconButton, Text } from '../kit';

/** A closable card over the foot of the map. */
export function MapCard({ title, onClose, children }) {
  return (
    <View
      className="absolute inset-x-3 bottom-3 max-h-[45%] max-w-[696px] rounded-3xl bg-white pb-2"
      style={shadows.photo}
    >
      <View className="flex-row items-center pl-4 pr-1 pt-1">
        <Text role="heading" aria-level={2} variant="label" className="flex-1">
          {title}
        </Text>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}
