import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { canonicalLocality, suggestLocalities } from '#domain/localities.js';
import { searchFromLink } from '#domain/search/changes.js';
import { queryOf } from '#domain/search/filters.js';
import { Avatar, BackButton, Body, Row, Screen, Text, TopBar } from '../../components/kit';
import { LocalityBox } from '../../components/search/LocalityBox';
import { NearMeRow } from '../../components/search/NearMeRow';
import { useUser } from '../../hooks/useUser';

const SUGGESTIONS = 10;

const PlaceRow = ({ icon, ...row }) => (
  <Row leading={<Avatar icon={icon} size={40} />} trailing={null} {...row} />
);

const Choices = memo(function Choices({ cityId, typed, onChoose }) {
  const names = suggestLocalities(cityId, typed, SUGGESTIONS).map(({ name }) => name);
  const typedName = canonicalLocality(cityId, typed);
  return (
    <Body>
      <View className="-mt-3">
        {!typed && (
          <>
            <NearMeRow cityId={cityId} onFound={(bbox) => onChoose({ bbox })} />
            <PlaceRow
              icon="city-variant-outline"
              title={`All of ${CITY_NAMES[cityId]}`}
              onPress={() => onChoose({})}
            />
            <Text variant="label" color="muted" role="heading" aria-level={2} className="pb-1 pt-4">
              Well-known localities
            </Text>
          </>
        )}
        {names.map((locality) => (
          <PlaceRow
            key={locality}
            icon="map-pin"
            title={locality}
            onPress={() => onChoose({ locality })}
          />
        ))}
        {Boolean(typedName) && !names.includes(typedName) && (
          <PlaceRow
            icon="search"
            title={`Search for “${typedName}”`}
            onPress={() => onChoose({ locality: typedName })}
          />
        )}
      </View>
    </Body>
  );
});

/** Takes a search as its params, and opens it in the place that is chosen. */
export function ChooseLocalityScreen({ route, navigation }) {
  const user = useUser();
  const search = useMemo(
    () => searchFromLink(route.params, user.cityId),
    [route.params, user.cityId],
  );
  const { cityId } = search;
  const [settled, setSettled] = useState(search.locality ?? '');

  const choose = useLatestCallback((place) => {
    // A position can arrive after the user has given up on it and left.
    if (!navigation.isFocused()) return;
    const params = queryOf({ ...search, locality: null, bbox: null, ...place });
    navigation.popTo('Tabs', { screen: 'Search', params });
  });

  const header = (
    <TopBar>
      <View className="flex-row items-center gap-1 py-3 pl-1 pr-4">
        <BackButton />
        <View className="flex-1">
          <LocalityBox
            {...{ cityId, settled }}
            onSettle={setSettled}
            onSubmit={(typed) => choose({ locality: canonicalLocality(cityId, typed) })}
          />
        </View>
      </View>
    </TopBar>
  );
  return (
    <Screen header={header}>
      <Choices cityId={cityId} typed={settled} onChoose={choose} />
    </Screen>
  );
}
