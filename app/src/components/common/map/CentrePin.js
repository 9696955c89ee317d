import { View } from 'react-native';
import { shadows } from '../../../constants/theme';
import { Icon } from '../../kit';

/** A pin whose foot marks the middle of the map beneath it. */
export function CentrePin({ isPlaced = true, icon = 'home' }) {
  const fill = isPlaced ? 'bg-pine' : 'bg-outline';
  return (
    <View className="absolute left-1/2 top-1/2" style={{ pointerEvents: 'none' }}>
      <View className="absolute -left-3 -top-3 h-6 w-6 rounded-full bg-brand/20" />
      <View className="absolute -bottom-1 -left-5 w-10 items-center">
        <View
          className={`h-10 w-10 items-center justify-center rounded-full border-2 border-white ${fill}`}
          style={shadows.photo}
        >
          <Icon name={icon} size={18} color="white" />
        </View>
        <View className={`-mt-0.5 h-2.5 w-0.5 ${fill}`} />
        <View className={`h-2 w-2 rounded-full ${fill}`} />
      </View>
    </View>
  );
}
