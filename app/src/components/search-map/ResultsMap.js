import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { countOf } from '#domain/basics/words.js';
import { queryOf } from '#domain/search/filters.js';
import { reachOf } from '#domain/search/near.js';
import { usePlaces } from '../../hooks/usePlaces';
import { usePinsQuery } from '../../redux/api/searchApi';
import { MapCanvas } from '../common/map/MapCanvas';
import { placeMarker } from '../common/map/placeMarkers';
import { circlesAround } from '../common/map/viewport/circles';
import { useSize } from '../common/map/viewport/useSize';
import { ZOOM, boxOf, isSameView } from '../common/map/viewport/views';
import { ZoomButtons } from '../common/map/ZoomButtons';
import { partingZoom, pinsOf } from './clusters';
import { MarkerFace, PositionFace } from './MarkerFace';
import { NearMe } from './NearMe';
import { useChooseIds, usePointedCard } from './Pairing';
import { PinsStatus } from './PinsStatus';
import { pointedMarker } from './pointedMarker';
import { movedTo, searchedBox } from './searchedBox';
import { SearchHere } from './SearchHere';
import { SpotPreview } from './SpotPreview';
import { usePinGroups } from './usePinGroups';
import { useResultsView } from './useResultsView';
import { useStationMarkers } from './useStationMarkers';

function PinnedResults({ filters, onPickLocality, onShowList, onSearchHere }) {
  const [size, onLayout] = useSize();
  const whole = usePinsQuery({ ...filters, bbox: searchedBox(filters).join() });
  const places = usePlaces(filters);
  const circles = filters.near ? circlesAround(places, reachOf(filters)) : [];
  const [view, setView, isMoved] = useResultsView(whole, filters, circles, size);
  const stations = useStationMarkers(filters.cityId, places, view, size);
  const [spot, setSpot] = useState(null);
  const [position, setPosition] = useState(null);
  const { query, index, groups } = usePinGroups(whole, filters, view, size);
  const isPartial = query.data?.isPartial;
  const pointed = usePointedCard();
  const choose = useChooseIds();
  useEffect(() => {
    choose(spot?.pins.map(({ id }) => id));
    return () => choose(null);
  }, [choose, spot]);

  const [searchedView, setSearchedView] = useState(null);
  const isElsewhere = searchedView ? !isSameView(view, searchedView) : isMoved;
  // A search near places would lose them, and its distances and order with them.
  const canSearchHere = onSearchHere && isElsewhere && !filters.near;

  function searchHere() {
    setSearchedView(view);
    onSearchHere(movedTo(boxOf(view, size), filters));
  }

  function showPosition(found) {
    setPosition(found);
    setView({ ...found, zoom: ZOOM.locality + 1 });
  }

  function open(group) {
    const zoom = partingZoom(index, group);
    setSpot(zoom ? null : { ...group, pins: pinsOf(index, group) });
    if (zoom) setView({ lat: group.lat, lng: group.lng, zoom: Math.max(zoom, view.zoom + 1) });
  }

  const markers = groups.map((group) => {
    const { lat, lng, count, price } = group;
    const isChosen = spot?.lat === lat && spot.lng === lng;
    const label = count ? countOf(count, 'property', 'properties') : formatRupeesShort(price);
    return {
      ...{ lat, lng, label },
      key: [lat, lng, label, isChosen, isPartial].join(),
      face: <MarkerFace {...{ group, isChosen, isPartial }} />,
      onPress: () => open(group),
    };
  });
  if (position) {
    const onPress = () => showPosition(position);
    markers.unshift({
      ...position,
      key: 'me',
      label: 'You are here',
      face: <PositionFace />,
      onPress,
      isBeneath: true,
    });
  }
  markers.unshift(...stations, ...places.map((place) => placeMarker(place, true)));
  if (pointed) markers.push(pointedMarker(pointed, view, size));

  return (
    <View className="flex-1 overflow-hidden" onLayout={onLayout}>
      <MapCanvas
        mode="page"
        label="Map of results"
        cityId={filters.cityId}
        {...{ view, markers, circles }}
        onSettle={setView}
        onPress={() => setSpot(null)}
      />
      <PinsStatus
        query={query}
        findsNothing={whole.currentData?.items.length === 0}
        isEmpty={groups.length === 0}
        isClosest={Math.round(view.zoom) >= ZOOM.closest}
        filters={filters}
        onWiden={onShowList}
      />
      <ZoomButtons zoom={view.zoom} onChange={(zoom) => setView({ ...view, zoom })} />
      {canSearchHere && !spot && <SearchHere onPress={searchHere} />}
      {spot ? (
        <SpotPreview filters={filters} pins={spot.pins} onClose={() => setSpot(null)} />
      ) : (
        <NearMe cityId={filters.cityId} onFound={showPosition} onPickLocality={onPickLocality} />
      )}
    </View>
  );
}

const whereOf = ({ cityId, locality, society, bbox, near, withinKm }) =>
  JSON.stringify([cityId, locality, society, bbox, near, withinKm]);

/**
 * A search's results as price pins, refreshed as the map moves.
 * @param {object} props
 * @param {Record<string, string>} props.filters
 * @param {() => void} props.onPickLocality
 * @param {() => void} [props.onShowList] Where the list is out of sight.
 * @param {(search: object) => void} [props.onChange] Where the list is beside it, to follow a move.
 */
export function ResultsMap({ onChange, ...props }) {
  const where = whereOf(props.filters);
  // Another place gets a fresh map, unless this map chose it.
  const [map, setMap] = useState({ where, key: 0 });
  if (where !== map.where) setMap({ where, key: where === map.chosen ? map.key : map.key + 1 });

  function searchHere(search) {
    setMap({ ...map, chosen: whereOf(queryOf(search)) });
    onChange(search);
  }

  return <PinnedResults key={map.key} {...props} onSearchHere={onChange && searchHere} />;
}
