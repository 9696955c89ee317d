import { useState } from 'react';
import { View } from 'react-native';
import { CATEGORIES, CATEGORY_NAMES } from '#domain/bookings/categories.js';
import { placeText } from '#domain/listings/wording.js';
import { Avatar, Chips, IconButton, PagedList, Row, Screen } from '../../components/kit';
import { CityFilter } from '../../components/staff/CityFilter';
import { useProvidersInfiniteQuery } from '../../redux/api/providersApi';

const TRADES = { all: 'All trades', ...CATEGORY_NAMES };

const ProviderRow = ({ provider, onPress }) => (
  <View className="px-4">
    <Row
      leading={<Avatar icon={CATEGORIES[provider.trades[0]].icon} />}
      title={provider.name}
      detail={`${provider.trades.map((trade) => TRADES[trade]).join(', ')}\n${placeText(provider)}`}
      onPress={onPress}
    />
  </View>
);

export function ProvidersScreen({ navigation }) {
  const [cityId, setCityId] = useState();
  const [trade, setTrade] = useState('all');
  const query = useProvidersInfiniteQuery({ cityId, trade: trade === 'all' ? undefined : trade });
  const adding = { writes: true, onPress: () => navigation.navigate('Provider') };
  const actions = (
    <>
      <CityFilter value={cityId} onChange={setCityId} />
      <IconButton icon="plus" label="Add provider" {...adding} />
    </>
  );
  return (
    <Screen title="Providers" actions={actions}>
      <Chips scrolls label="Trade" options={TRADES} value={trade} onChange={setTrade} />
      <PagedList
        query={query}
        empty={{
          icon: 'users',
          title: 'No providers here yet',
          message: 'Those you add are offered for bookings, nearest first.',
          action: { title: 'Add provider', ...adding },
        }}
        renderItem={({ item }) => (
          <ProviderRow
            provider={item}
            onPress={() => navigation.navigate('Provider', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
