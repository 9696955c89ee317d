import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { nearbyBox, searchFromLink } from '#domain/search/changes.js';
import { useCityId } from '../../hooks/useCityId';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useUser } from '../../hooks/useUser';
import { useHighlightsQuery } from '../../redux/api/searchApi';
import { positionIfAllowed } from '../../services/location';
import { ListingStrip } from '../common/listings/ListingStrip';
import { Button } from '../kit';

/** The area around the phone, if location has been allowed, which may happen on another screen. */
function useNearbyBox() {
  const [bbox, setBbox] = useState(null);
  useFocusEffect(
    useCallback(() => {
      positionIfAllowed().then((position) => setBbox(position && nearbyBox(position)));
    }, []),
  );
  return bbox;
}

function Highlight({ title, ...filters }) {
  const navigation = useNavigation();
  const search = searchFromLink(filters, useCityId());
  const query = useHighlightsQuery(search);
  useRefreshOnReturn(query);
  const seeAll = (
    <Button
      kind="quiet"
      isSmall
      title="See all"
      label={`See all: ${title}`}
      className="-my-2 -mr-4"
      onPress={() => navigation.navigate('Search', search)}
    />
  );
  // Without the key, the last city's cards would outlast its name by a frame.
  return <ListingStrip key={search.cityId} title={title} query={query} action={seeAll} />;
}

export function Highlights() {
  const city = CITY_NAMES[useCityId()];
  const bbox = useNearbyBox();
  const isMember = Boolean(useUser());
  return (
    <>
      {bbox && isMember && <Highlight title="Near you" bbox={bbox} />}
      <Highlight title={`New in ${city}`} purpose="rent" />
      <Highlight title="Homes to buy" purpose="sale" />
    </>
  );
}
