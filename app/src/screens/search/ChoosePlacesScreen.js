import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { cityById } from '#domain/basics/cities.js';
import { findLocality } from '#domain/localities.js';
import { ANYWHERE, searchFromLink, withPlaces } from '#domain/search/changes.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { circlesMeet } from '#domain/search/distances.js';
import { MAX_PLACES, chosenReachOf, placesOf, pointText } from '#domain/search/near.js';
import { Body, Button, Screen, Text } from '../../components/kit';
import { ChosenPlaces } from '../../components/near/ChosenPlaces';
import { DropPin } from '../../components/near/DropPin';
import { PlaceChoices } from '../../components/near/PlaceChoices';
import { ReachField } from '../../components/near/ReachField';
import { ReachMap } from '../../components/near/ReachMap';
import { SearchInput } from '../../components/search-box/SearchInput';
import { ShowResults } from '../../components/search-box/ShowResults';
import { usePlaces } from '../../hooks/usePlaces';
import { useStepBack } from '../../hooks/useStepBack';
import { useUser } from '../../hooks/useUser';

const startingSpotOf = ({ cityId, locality }) =>
  findLocality(cityId, valuesOf(locality)[0] ?? '') ?? cityById(cityId);

function PlacesForm({ search, onDone }) {
  const { cityId } = search;
  const box = useRef(null);
  const [points, setPoints] = useState(() => placesOf(search));
  const [chosenKm, setChosenKm] = useState(() => chosenReachOf(search));
  const [typed, setTyped] = useState('');
  const [pinAround, setPinAround] = useState(null);
  // Places take over from localities, unless the search already has both.
  const base = useMemo(() => (search.near ? search : { ...search, ...ANYWHERE }), [search]);
  const draft = useMemo(() => withPlaces(base, points, chosenKm), [base, points, chosenKm]);
  const places = usePlaces(draft);
  const km = Number(draft.withinKm);
  const isFull = places.length >= MAX_PLACES;
  const othersThan = (place) => points.filter((point) => pointText(point) !== pointText(place));

  function stopChoosing() {
    box.current?.show('');
    setTyped('');
    setPinAround(null);
  }
  const add = useLatestCallback(({ lat, lng }) => {
    // A position can arrive after the last place has been chosen some other way.
    if (isFull) return;
    setPoints([...othersThan({ lat, lng }), { lat, lng }]);
    // Someone who typed the first place can type the second with no tap between.
    if (typed) box.current?.focus();
    stopChoosing();
  });
  const pin = useLatestCallback((around) => setPinAround(around ?? startingSpotOf(search)));
  useStepBack(pinAround ? 1 : 0, stopChoosing);

  if (pinAround) {
    return <DropPin cityId={cityId} around={pinAround} onChoose={add} onCancel={stopChoosing} />;
  }

  const hasAnswer = places.length > 0 || Boolean(search.near);
  const finish = circlesMeet(places, km) ? (
    <ShowResults search={draft} onPress={() => onDone(draft)} />
  ) : (
    <Button disabled title="The circles do not meet" />
  );
  return (
    <>
      {!isFull && (
        <View className="px-4 pb-1 pt-2">
          <SearchInput
            ref={box}
            autoFocus={places.length === 0}
            label="Place"
            accessibilityHint={undefined}
            placeholder={
              places.length > 0 ? 'Add a second place' : 'Office park, college or station'
            }
            onType={(text) => setTyped(text.trim())}
          />
        </View>
      )}
      <Body footer={hasAnswer && !typed && finish}>
        {!typed && places.length === 0 && (
          <Text color="muted" className="-mb-4">
            Choose one place or two, such as your office and your partner’s. The nearest come first.
          </Text>
        )}
        {!typed && places.length > 0 && (
          <>
            <ChosenPlaces places={places} onRemove={(place) => setPoints(othersThan(place))} />
            <ReachField {...{ places, km }} onChange={setChosenKm} />
          </>
        )}
        {isFull ? (
          <ReachMap {...{ cityId, places, km }} />
        ) : (
          <PlaceChoices {...{ cityId, typed }} chosen={places} onChoose={add} onPin={pin} />
        )}
      </Body>
    </>
  );
}

/** Takes a search as its params, and opens it around the places that are chosen. */
export function ChoosePlacesScreen({ route, navigation }) {
  const { cityId } = useUser();
  const search = useMemo(() => searchFromLink(route.params, cityId), [route.params, cityId]);
  return (
    <Screen title="Near where I go">
      <PlacesForm
        key={JSON.stringify(search)}
        search={search}
        onDone={(params) => navigation.popTo('Tabs', { screen: 'Search', params })}
      />
    </Screen>
  );
}
