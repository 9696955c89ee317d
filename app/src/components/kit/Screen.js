import { View } from 'react-native';
import { Header } from './Header';

/** A white page under a Header, whose props it takes, or under a `header` of its own. */
export function Screen({ header, children, ...headerProps }) {
  return (
    <View className="flex-1 bg-white">
      {header === undefined ? <Header {...headerProps} /> : header}
      {children}
    </View>
  );
}
