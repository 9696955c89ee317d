import { View } from 'react-native';
import { Body, EmptyState, Notice, QueryView, Screen, Skeleton } from '../../components/kit';
import { SavedSearchRow } from '../../components/saved-searches/SavedSearchRow';
import { useSavedSearchesQuery } from '../../redux/api/savedSearchesApi';

function SavedSearches({ searches, onOpen }) {
  if (searches.length === 0) {
    return (
      <EmptyState
        icon="bell"
        title="No saved searches"
        message="Save a search, and we will tell you of each new listing that matches it."
        action={{ title: 'Start a search', onPress: () => onOpen() }}
      />
    );
  }
  return (
    <Body>
      <Notice icon="bell">New matches reach your inbox as soon as they are verified.</Notice>
      <View className="-mt-3">
        {searches.map((saved) => (
          <SavedSearchRow key={saved.id} saved={saved} onOpen={onOpen} />
        ))}
      </View>
    </Body>
  );
}

export function SavedSearchesScreen({ navigation }) {
  const openSearch = (params) => navigation.popTo('Tabs', { screen: 'Search', params });
  return (
    <Screen title="Saved searches">
      <QueryView query={useSavedSearchesQuery()} skeleton={<Skeleton />}>
        {({ items }) => <SavedSearches searches={items} onOpen={openSearch} />}
      </QueryView>
    </Screen>
  );
}
