import { View } from 'react-native';
import { cityById } from '#domain/basics/cities.js';
import { formatQueueCount } from '#domain/staff/desk.js';
import { useDeskRefresh } from '../../components/common/staff/useDeskRefresh';
import { Screen, Text } from '../../components/kit';
import { CityFilter } from '../../components/staff/CityFilter';
import { DeskTools } from '../../components/staff/DeskTools';
import { QUEUES } from '../../components/staff/queues';
import { QueueTabs } from '../../components/staff/QueueTabs';
import { useQueueCountsQuery } from '../../redux/api/staffApi';

export function StaffDeskScreen({ navigation, route }) {
  const { name, Queue } = QUEUES.find((queue) => queue.name === route.params?.queue) ?? QUEUES[0];
  const cityId = cityById(route.params?.cityId)?.id;
  const counts = useQueueCountsQuery({ cityId }).currentData ?? {};
  const count = counts[name];
  useDeskRefresh();
  return (
    <Screen title="Staff desk" actions={<DeskTools />}>
      <QueueTabs
        counts={counts}
        value={name}
        onChange={(queue) => navigation.setParams({ queue })}
      />
      <View className="flex-row items-center gap-2 px-4 py-1">
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          {count && <Text variant="label">{`${formatQueueCount(count.waiting)} waiting`}</Text>}
          {count?.overdue > 0 && (
            <Text variant="label" color="bad">{`${formatQueueCount(count.overdue)} overdue`}</Text>
          )}
        </View>
        <CityFilter
          value={cityId}
          onChange={(choice) => navigation.setParams({ cityId: choice })}
        />
      </View>
      <Queue cityId={cityId} />
    </Screen>
  );
}
