import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { searchFromLink } from '#domain/search/changes.js';
import { suggestAtRest } from '#domain/search/place-suggestions.js';
import { anywhereIn, readBox, withSuggestion } from '#domain/search/search-box.js';
import { activeFilters } from '#domain/search/wording.js';
import { BackButton, Body, FieldError, Screen, Text, TopBar } from '../../components/kit';
import { SearchInput } from '../../components/search-box/SearchInput';
import { Shortcuts } from '../../components/search-box/Shortcuts';
import { ShowResults } from '../../components/search-box/ShowResults';
import { Suggestions } from '../../components/search-box/Suggestions';
import { Understood } from '../../components/search-box/Understood';
import { useSearchBox } from '../../components/search-box/useSearchBox';
import { useCityId } from '../../hooks/useCityId';

function Example({ search }) {
  const [{ name }] = suggestAtRest({ cityId: search.cityId }).suggestions;
  return (
    <Text color="muted" className="py-1.5">
      {`Type a locality, landmark or society, or what you need: “2\u00A0BHK in ${name} under 30k”.`}
    </Text>
  );
}

function SearchBox({ opened, navigation }) {
  const { input, box, reading, suggestions, refusal, type, change, refuse } = useSearchBox(opened);
  const { search } = reading;
  const atRest = box.text.trim() ? undefined : suggestAtRest(search);
  const isAsOpened = JSON.stringify(box.base) === JSON.stringify(opened);
  const isUntouched = atRest && isAsOpened;
  // With nothing understood, the count and the results would look like an answer to the words.
  const isLost = ({ filters, unused }) =>
    isAsOpened && Object.keys(filters).length === 0 && unused.length > 0;

  const open = useLatestCallback((params) => {
    // A position can arrive after the user has given up on it and left.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Search', params });
  });
  const editPlaces = () => navigation.navigate('ChoosePlaces', search);

  function submit(text) {
    const read = readBox({ ...box, text });
    if (!isLost(read) && !read.refusal && read.problems.length === 0) open(read.search);
  }

  function take(suggestion, options, onTaken) {
    const taken = withSuggestion(box, suggestion, options);
    if (taken.refusal) refuse(taken.refusal);
    else onTaken(taken.box);
  }

  const header = (
    <TopBar>
      <View className="flex-row items-center gap-1 py-3 pl-1 pr-4">
        <BackButton />
        <View className="flex-1">
          <SearchInput ref={input} cityId={search.cityId} onType={type} onSubmit={submit} />
        </View>
      </View>
    </TopBar>
  );
  const footer = (!(isUntouched || isLost(reading)) || refusal) && (
    <>
      <FieldError message={refusal} />
      <ShowResults search={search} onPress={() => open(search)} />
    </>
  );
  return (
    <Screen header={header} pageTitle="Choose a locality">
      <Body footer={footer}>
        <View className="-mt-3">
          <Understood {...{ box, reading }} onChange={change} onEditPlaces={editPlaces} />
          {isUntouched && activeFilters(search).length === 0 && <Example search={search} />}
          {atRest && (
            <>
              <Shortcuts
                cityId={search.cityId}
                onArea={(bbox) => open(anywhereIn(search, bbox))}
                onEditPlaces={editPlaces}
              />
              <Text
                variant="label"
                color="muted"
                role="heading"
                aria-level={2}
                className="pb-1 pt-4"
              >
                {atRest.around ? `Around ${atRest.around}` : 'Well-known localities'}
              </Text>
            </>
          )}
          <Suggestions
            suggestions={atRest?.suggestions ?? suggestions}
            chosen={box.base}
            onChoose={(suggestion) => take(suggestion, {}, ({ base }) => open(base))}
            onAdd={(suggestion) => take(suggestion, { keepsOthers: true }, change)}
            onRemove={({ removed }, { rest }) => change({ ...box, base: removed, text: rest })}
          />
        </View>
      </Body>
    </Screen>
  );
}

/** Takes a search as its params, and opens it as the words and taps here change it. */
export function SearchBoxScreen({ route, navigation }) {
  const cityId = useCityId();
  const opened = searchFromLink(route.params, cityId);
  return <SearchBox key={JSON.stringify(opened)} {...{ opened, navigation }} />;
}
