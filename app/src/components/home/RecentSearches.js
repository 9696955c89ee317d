import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { activeFilters, whatText, whereText } from '#domain/search/wording.js';
import {
  recentSearchesCleared,
  searched,
  selectRecentSearches,
} from '../../redux/slices/recentSearchesSlice';
import { showUndo } from '../../services/toasts';
import { Button, Section, Sideways, Touchable } from '../kit';
import { SearchLines } from '../search/SearchLines';

function RecentSearch({ search }) {
  const navigation = useNavigation();
  const where = whereText(search);
  const what = [whatText(search), ...activeFilters(search).map(({ text }) => text)].join(' · ');
  return (
    <Touchable
      label={`Search again: ${where}, ${what}`}
      onPress={() => navigation.navigate('Search', search)}
      className="max-w-64 flex-row items-center gap-3 rounded-2xl bg-fill py-2.5 pl-3.5 pr-4"
    >
      <SearchLines icon="clock" title={where} detail={what} detailLines={2} />
    </Touchable>
  );
}

export function RecentSearches() {
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);
  if (searches.length === 0) return null;

  function clearAll() {
    dispatch(recentSearchesCleared());
    showUndo('Recent searches cleared', () =>
      [...searches].reverse().forEach((search) => dispatch(searched(search))),
    );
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
            <RecentSearch key={JSON.stringify(search)} search={search} />
          ))}
        </Sideways>
      </View>
    </Section>
  );
}
