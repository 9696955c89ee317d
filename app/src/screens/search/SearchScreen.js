import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '#domain/listings/card-wording.js';
import { activeFilters, whatText, whereText } from '#domain/search/wording.js';
import { SignInPage } from '../../components/account/SignInPage';
import { DistancesFor } from '../../components/common/listings/Distances';
import { Room, Screen, useRoom } from '../../components/kit';
import { ResultsList } from '../../components/search/ResultsList';
import { SearchHeader } from '../../components/search/SearchHeader';
import { usePanes } from '../../components/search/usePanes';
import { useSearch } from '../../components/search/useSearch';
import { Pairing } from '../../components/search-map/Pairing';
import { ResultsMap } from '../../components/search-map/ResultsMap';
import { useMembersOnly } from '../../hooks/useErrand';
import { useUser } from '../../hooks/useUser';
import { FiltersSheet } from '../../modals/FiltersSheet';

/** It goes into the browser's history, so a saved address does not get its own label. */
const titleOf = (search) =>
  dotted(whatText(search), whereText(search), ...activeFilters(search).map(({ text }) => text));

function Results({ route, navigation }) {
  const { search, query, view, onChange, onView } = useSearch(route, navigation);
  const { hasList, hasMap, listWidth, otherView } = usePanes(view);
  const room = useRoom();
  const [isFiltering, setIsFiltering] = useState(false);
  const isPaired = hasList && hasMap;
  const onPickLocality = () => navigation.navigate('ChooseLocality', search);
  const showMap = useMembersOnly('map', () => onView(hasMap ? view : otherView), 'results');
  const onToggleMap = hasMap ? () => onView(otherView) : showMap;

  const header = (
    <SearchHeader
      {...{ search, onChange, hasList, hasMap, onPickLocality, onToggleMap }}
      onEditPlaces={() => navigation.navigate('ChoosePlaces', search)}
      onFilter={() => setIsFiltering(true)}
    />
  );
  return (
    <Screen width="full" pageTitle={titleOf(search)} header={header}>
      <DistancesFor search={search}>
        <Pairing>
          <View className="flex-1 flex-row">
            {hasList && (
              <View style={isPaired ? { width: listWidth } : { flex: 1 }}>
                <ResultsList {...{ search, query, onChange, isPaired }} width={listWidth} />
              </View>
            )}
            {hasMap && (
              <Room value={isPaired ? room - listWidth : room}>
                <ResultsMap
                  filters={search}
                  onPickLocality={onPickLocality}
                  {...(isPaired ? { onChange } : { onShowList: onToggleMap })}
                />
              </Room>
            )}
          </View>
        </Pairing>
      </DistancesFor>
      <FiltersSheet
        search={search}
        isOpen={isFiltering}
        onApply={onChange}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
}

/** An area of the map could narrow a pin down, so a guest's link to one waits for sign-in. */
export function SearchScreen({ route, navigation }) {
  const { bbox, ...wholeCity } = route.params ?? {};
  if (useUser() || !bbox) return <Results {...{ route, navigation }} />;
  const otherWay = {
    title: 'Search the whole city instead',
    onPress: () => navigation.replaceParams(wholeCity),
  };
  return <SignInPage purpose="map" otherWay={otherWay} />;
}
