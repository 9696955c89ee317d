import { View } from 'react-native';
import { PagedList, Screen } from '../../components/kit';
import { ActivityRow } from '../../components/shared/staff/ActivityRow';
import { useStaffActivityInfiniteQuery } from '../../redux/api/staffApi';

const SCREEN_OF_KIND = {
  listing: 'ReviewListing',
  agreement: 'Agreement',
  booking: 'StaffBooking',
  'loan request': 'StaffLoan',
  payment: 'StaffPayment',
  provider: 'Provider',
  report: 'Report',
};

export function ActivityScreen({ navigation }) {
  const openerOf = ({ itemKind, itemId }) =>
    SCREEN_OF_KIND[itemKind] &&
    (() => navigation.navigate(SCREEN_OF_KIND[itemKind], { id: itemId }));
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
