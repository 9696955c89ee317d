import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Button } from '../kit';

/** Offered once the map has been moved away from what the list beside it shows. */
export const SearchHere = ({ onPress }) => (
  <View className="absolute bottom-4 left-3 rounded-full bg-white" style={shadows.floating}>
    <Button kind="quiet" isSmall icon="search" title="Search here" onPress={onPress} />
  </View>
);
