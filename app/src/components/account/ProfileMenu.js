import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row, Section } from '../kit';

export function MenuGroup({ title, children }) {
  return (
    <Section title={title}>
      <View className="-mt-1">{children}</View>
    </Section>
  );
}

/** A Row that opens the screen named by `to`. */
export function MenuLink({ to, ...rowProps }) {
  const navigation = useNavigation();
  return <Row {...rowProps} onPress={() => navigation.navigate(to)} />;
}
