import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatQueueCount } from '#domain/staff/desk.js';
import { useQueueCountsQuery } from '../../redux/api/staffApi';
import { Screen, Text, TopBar } from '../kit';
import { SideListingQueue } from './ListingQueue';

/** What is left to verify, beside the listing that is open. Takes SideListingQueue's props. */
export function QueuePane({ cityId, ...queueProps }) {
  const count = useQueueCountsQuery({ cityId }).currentData?.listings;
  const header = (
    <TopBar>
      <View className="min-h-[52px] flex-row items-center justify-between gap-2 px-4">
        <Text variant="heading">
          {count ? `${formatQueueCount(count.waiting)} waiting` : 'Waiting'}
        </Text>
        <Text color="muted">{CITY_NAMES[cityId] ?? 'All cities'}</Text>
      </View>
    </TopBar>
  );
  return (
    <Screen header={header}>
      <SideListingQueue cityId={cityId} {...queueProps} />
    </Screen>
  );
}
