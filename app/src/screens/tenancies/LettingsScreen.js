import { CardsSkeleton, PagedList, Screen } from '../../components/kit';
import { TenancyCard } from '../../components/tenancies/TenancyCard';
import { useLettingsInfiniteQuery } from '../../redux/api/tenanciesApi';

const LISTS = {
  overdue: {
    title: 'Overdue to you',
    empty: {
      icon: 'check',
      title: 'Nothing is overdue',
      message: 'Your tenants have paid all that has fallen due.',
    },
  },
  waiting: {
    title: 'Waiting for you',
    empty: {
      icon: 'check',
      title: 'Nothing waits for you',
      message: 'Payments that your tenants record appear here, for you to confirm.',
    },
  },
};

/** Those of a landlord's tenancies that need them. */
export function LettingsScreen({ navigation, route }) {
  const only = route.params?.only === 'waiting' ? 'waiting' : 'overdue';
  const { title, empty } = LISTS[only];
  return (
    <Screen title={title}>
      <PagedList
        query={useLettingsInfiniteQuery(only)}
        skeleton={<CardsSkeleton />}
        empty={empty}
        renderItem={({ item }) => (
          <TenancyCard
            tenancy={item}
            onPress={() => navigation.navigate('Tenancy', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
