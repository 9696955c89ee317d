import { View } from 'react-native';
import { Icon, Text, Touchable, useWidthClass } from '../components/kit';
import { TABS } from './routes';

/** A phone's tabs. A wider screen has the SideBar in their place. */
export function TabBar({ state, navigation, insets }) {
  if (useWidthClass() !== 'phone') return null;

  function open(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { icon, Badge } = TABS[index].tab;
        const isActive = index === state.index;
        const color = isActive ? 'ink' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => open(route)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2.5"
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="caption"
              weight={isActive ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {route.name}
            </Text>
            <View className="absolute left-1/2 top-1 ml-1">{Badge && <Badge />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}
