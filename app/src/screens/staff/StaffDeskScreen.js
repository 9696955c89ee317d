import { View } from 'react-native';
import { cityById } from '#domain/cities.js';
import { formatQueueCount } from '#domain/staff.js';
import { IconButton, Pill, Screen, StatusTabs, Text } from '../../components/kit';
import { CityFilter } from '../../components/staff/CityFilter';
import { QUEUES } from '../../components/staff/queues';
import { useQueueCounts } from '../../components/staff/useQueueCounts';

const forEachQueue = (valueOf) =>
  Object.fromEntries(QUEUES.map((queue) => [queue.name, valueOf(queue)]));

const TABS = forEachQueue(({ title }) => title);

function tabCount({ waiting, overdue } = {}) {
  if (!waiting) return undefined;
  return formatQueueCount(waiting) + (overdue ? `, ${formatQueueCount(overdue)} overdue` : '');
}

const Tally = ({ waiting, overdue }) => (
  <>
    <Text variant="label">{`${formatQueueCount(waiting)} waiting`}</Text>
    {overdue > 0 && <Pill tone="bad" label={`${formatQueueCount(overdue)} overdue`} />}
  </>
);

export function StaffDeskScreen({ navigation, route }) {
  const { name, Queue } = QUEUES.find((queue) => queue.name === route.params?.queue) ?? QUEUES[0];
  const cityId = cityById(route.params?.cityId)?.id;
  const counts = useQueueCounts(cityId);
  const actions = (
    <>
      <IconButton icon="users" label="Providers" onPress={() => navigation.navigate('Providers')} />
      <IconButton
        icon="history"
        label="Who did what"
        onPress={() => navigation.navigate('StaffActivity')}
      />
    </>
  );
  return (
    <Screen title="Staff desk" actions={actions}>
      <StatusTabs
        tabs={TABS}
        counts={forEachQueue((queue) => tabCount(counts[queue.name]))}
        value={name}
        onChange={(queue) => navigation.setParams({ queue })}
      />
      <View className="flex-row items-center gap-2 px-4 py-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          {counts[name] && <Tally {...counts[name]} />}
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
