import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectGuestCityId } from '../redux/slices/guestSlice';
import { screenFor, standingOf } from './audiences';
import { framePages } from './Frame';
import { guardScreen } from './guardScreen';
import { MainTabs } from './MainTabs';
import { PAGES } from './routes';

const Stack = createStackNavigator();

/** The screens that the account's state allows. */
export function AccountStack({ user }) {
  const standing = standingOf(user);
  const hasCity = Boolean(useSelector(selectGuestCityId));
  const first = { guest: hasCity ? 'Tabs' : 'SignIn', newcomer: 'Welcome', member: 'Tabs' };
  const isStill = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      initialRouteName={first[standing]}
      layout={framePages}
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        animation: isStill ? 'none' : 'slide_from_right',
        // Without this a list on the web grows to its full height and mounts every row.
        cardStyle: { flex: 1 },
        // In a browser, Coverable does this job.
        detachPreviousScreen: Platform.OS !== 'web',
      }}
    >
      {standing !== 'newcomer' && <Stack.Screen name="Tabs" component={MainTabs} />}
      {PAGES.map((route) => {
        const screen = screenFor(user, route);
        return screen && <Stack.Screen key={route.name} name={route.name} component={screen} />;
      })}
    </Stack.Navigator>
  );
}
