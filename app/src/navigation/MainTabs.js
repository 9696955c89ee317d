import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { OutboxSender } from '../components/enquiries/OutboxSender';
import { ShortlistKeeper } from '../components/shortlist/ShortlistKeeper';
import { useLiveEvents } from '../hooks/useLiveEvents';
import { useSettingsQuery } from '../redux/api/accountApi';
import { useContactedQuery } from '../redux/api/enquiriesApi';
import { useSavedSearchesQuery } from '../redux/api/savedSearchesApi';
import { guardScreen } from './guardScreen';
import { TABS } from './routes';
import { TabBar } from './TabBar';

const WITHOUT_REDRAWING = { selectFromResult: () => ({}) };

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  useLiveEvents();
  useSettingsQuery(undefined, WITHOUT_REDRAWING);
  useSavedSearchesQuery(undefined, WITHOUT_REDRAWING);
  useContactedQuery(undefined, WITHOUT_REDRAWING);
  return (
    <>
      <ShortlistKeeper />
      <OutboxSender />
      <Tabs.Navigator
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
