import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { briefLines } from '#domain/search/brief.js';
import { usePlaces } from '../../hooks/usePlaces';
import {
  recentSearchesCleared,
  searchRan,
  searched,
  selectRecentRuns,
} from '../../redux/slices/recentSearchesSlice';
import { showUndo } from '../../services/toasts';
import { Button, Section, Sideways, Touchable } from '../kit';
import { SearchLines } from '../search/SearchLines';

function RecentSearch({ search, others }) {
  const navigation = useNavigation();
  const placeNames = usePlaces(search).map(({ name }) => name);
  const { where, what } = briefLines(search, placeNames, others);
  return (
    <Touchable
      label={`Search again: ${where}, ${what}`}
      onPress={() => navigation.navigate('Search', search)}
      className="max-w-72 flex-row items-center gap-3 rounded-2xl bg-fill py-2.5 pl-3.5 pr-4"
    >
      <SearchLines icon="clock" title={where} detail={what} lines={3} />
    </Touchable>
  );
}

export function RecentSearches() {
  const dispatch = useDispatch();
  const runs = useSelector(selectRecentRuns);
  if (runs.length === 0) return null;
  const searches = runs.map(({ filters }) => filters);

  function restore() {
    for (const run of [...runs].reverse()) {
      dispatch(searched(run.filters));
      dispatch(searchRan(run));
    }
  }

  function clearAll() {
    dispatch(recentSearchesCleared());
    showUndo('Recent searches cleared', restore);
  }

  const clear = (
    <Button
      kind="quiet"
      isSmall
      title="Clear"
      label="Clear recent searches"
      className="-my-2 -mr-4"
      onPress={clearAll}
    />
  );
  return (
    <Section title="Recent searches" action={clear}>
      <View className="-mx-4">
        <Sideways>
          {searches.map((search) => (
            <RecentSearch
              key={JSON.stringify(search)}
              search={search}
              others={searches.filter((other) => other !== search)}
            />
          ))}
        </Sideways>
      </View>
    </Section>
  );
}
