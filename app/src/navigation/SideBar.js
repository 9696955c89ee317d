import { StackActions, getFocusedRouteNameFromRoute, useLinkProps } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Logo, Text, Touchable } from '../components/kit';
import { BAR_TEXT_SCALE } from '../constants/theme';
import { PAGES, TABS } from './routes';

/**
 * The tab under whose address the top page lies, or else the one that it was opened from. Home lies
 * beneath any page that a link opened, so it is current only while it shows.
 */
function currentTabOf(routes) {
  const page = PAGES.find(({ name }) => name === routes.at(-1).name);
  const parent = TABS.find(({ path }) => page?.path.startsWith(`${path}/`));
  const tab = parent?.name ?? getFocusedRouteNameFromRoute(routes[0]) ?? 'Home';
  return page && tab === 'Home' ? undefined : tab;
}

function TabLink({ name, tab: { icon, Badge }, isCurrent, isRail }) {
  const link = useLinkProps({
    screen: 'Tabs',
    params: { screen: name },
    // Without `merge`, Search would forget what it was looking for.
    action: StackActions.popTo('Tabs', { screen: name, merge: true }),
  });
  const color = isCurrent ? 'pine' : 'label';
  const shape = isRail ? 'gap-1 py-2.5' : 'flex-row gap-3.5 px-3.5 py-3';
  return (
    <Touchable
      {...link}
      // A browser would follow a second click that was ignored, and load the app afresh.
      isRepeatable
      aria-current={isCurrent ? 'page' : undefined}
      className={`items-center rounded-2xl ${shape} ${isCurrent ? 'bg-mint' : 'web:hover:bg-wash'}`}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant={isRail ? 'caption' : 'row'}
        weight={isCurrent ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {name}
      </Text>
      <View className={isRail ? 'absolute left-1/2 top-1 ml-1' : 'ml-auto'}>
        {Badge && <Badge />}
      </View>
    </Touchable>
  );
}

/** The tabs as links down the side: a narrow rail of icons, or a list under the full logo. */
export function SideBar({ routes, width, isRail }) {
  const { top, bottom } = useSafeAreaInsets();
  const currentTab = currentTabOf(routes);
  return (
    <View
      role="navigation"
      aria-label="Main"
      className="border-r border-line bg-white"
      style={{ width, paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName={`gap-1 pb-3 ${isRail ? 'px-1.5' : 'px-3'}`}>
        <View className={`h-16 justify-center ${isRail ? 'items-center' : 'items-start pl-2'}`}>
          <Logo size={36} isMarkOnly={isRail} />
        </View>
        {TABS.map(({ name, tab }) => (
          <TabLink key={name} {...{ name, tab, isRail }} isCurrent={name === currentTab} />
        ))}
      </ScrollView>
    </View>
  );
}
