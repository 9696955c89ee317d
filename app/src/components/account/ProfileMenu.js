import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row, Text } from '../kit';

export function MenuGroup({ title, children }) {
  return (
    <View className="border-t border-line pt-4">
      <Text variant="label" color="muted" role="heading" aria-level={2} className="pb-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A Row that opens the screen named by `to`. */
export function MenuLink({ to, ...rowProps }) {
  const navigation = useNavigation();
  return <Row {...rowProps} onPress={() => navigation.navigate(to)} />;
}
