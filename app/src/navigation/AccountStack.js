import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isOnboarded, isStaff } from '#domain/accounts/accounts.js';
import { framePages } from './Frame';
import { guardScreen } from './guardScreen';
import { MainTabs } from './MainTabs';
import { PAGES } from './routes';

const Stack = createStackNavigator();

function audiencesOf(user) {
  if (!user) return ['visitor'];
  if (!isOnboarded(user)) return ['newcomer'];
  return isStaff(user) ? ['member', 'staff'] : ['member'];
}

/** The screens that the account's state allows. The first one listed opens. */
export function AccountStack({ user }) {
  const audiences = audiencesOf(user);
  const isStill = useReducedMotion() || Platform.OS === 'web';
  const screensFor = (...wanted) =>
    PAGES.filter(({ audience = 'member' }) => wanted.includes(audience)).map(
      ({ name, component }) => <Stack.Screen key={name} name={name} component={component} />,
    );
  return (
    <Stack.Navigator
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
      {audiences.includes('member') && <Stack.Screen name="Tabs" component={MainTabs} />}
      {screensFor(...audiences)}
      <Stack.Group navigationKey={audiences[0]}>{screensFor('anyone')}</Stack.Group>
    </Stack.Navigator>
  );
}
