import { View } from 'react-native';
import { CardsSkeleton, PagedList, Screen } from '../../components/kit';
import { ReportRow } from '../../components/reports/ReportRow';
import { useAllReportsInfiniteQuery } from '../../redux/api/reportsApi';

const EMPTY = {
  icon: 'flag',
  title: 'No reports yet',
  message: 'Every report stays here once it is decided, so that you can still act on it.',
};

export function AllReportsScreen() {
  return (
    <Screen title="All reports">
      <PagedList
        query={useAllReportsInfiniteQuery({})}
        skeleton={<CardsSkeleton />}
        empty={EMPTY}
        renderItem={({ item }) => (
          <View className="px-4">
            <ReportRow report={item} />
          </View>
        )}
      />
    </Screen>
  );
}
