import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUser } from '../hooks/useUser';
import { useSettingsQuery } from '../redux/api/accountApi';
import { screenFor } from './audiences';
import { guardScreen } from './guardScreen';
import { MemberServices } from './MemberServices';
import { TABS } from './routes';
import { TabBar } from './TabBar';

const WITHOUT_REDRAWING = { selectFromResult: () => ({}) };

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const user = useUser();
  useSettingsQuery(undefined, WITHOUT_REDRAWING);
  return (
    <>
      {user && <MemberServices />}
      <Tabs.Navigator
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map((route) => (
          <Tabs.Screen key={route.name} name={route.name} component={screenFor(user, route)} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
