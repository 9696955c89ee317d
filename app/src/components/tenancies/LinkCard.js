import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Row } from '../kit';

/** @param {{ opens: [screen: string, params: object] }} props Also takes Row's. */
export function LinkCard({ icon, opens, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <View className="rounded-[20px] border border-line px-4">
      <Row
        leading={<Avatar icon={icon} size={44} />}
        onPress={() => navigation.navigate(...opens)}
        {...rowProps}
      />
    </View>
  );
}
