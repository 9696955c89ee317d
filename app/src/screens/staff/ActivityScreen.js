import { View } from 'react-native';
import { STAFF_ITEMS } from '#domain/notices/staff-items.js';
import { ActivityRow } from '../../components/common/staff/ActivityRow';
import { PagedList, Screen } from '../../components/kit';
import { useStaffActivityInfiniteQuery } from '../../redux/api/staffApi';

export function ActivityScreen({ navigation }) {
  function openerOf({ itemKind, itemId, isItemGone }) {
    const screen = !isItemGone && STAFF_ITEMS[itemKind]?.screen;
    return screen ? () => navigation.navigate(screen, { id: itemId }) : undefined;
  }
  return (
    <Screen title="Who did what">
      <PagedList
        query={useStaffActivityInfiniteQuery({})}
        empty={{
          icon: 'history',
          title: 'Nothing yet',
          message: 'Every staff action is recorded here, newest first.',
        }}
        renderItem={({ item }) => (
          <View className="px-4">
            <ActivityRow namesItem entry={item} onPress={openerOf(item)} />
          </View>
        )}
      />
    </Screen>
  );
}
