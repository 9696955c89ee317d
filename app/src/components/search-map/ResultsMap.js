import { useState } from 'react';
import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { countOf } from '#domain/basics/words.js';
import { reachOf } from '#domain/search/near.js';
import { usePlaces } from '../../hooks/usePlaces';
import { usePinsQuery } from '../../redux/api/searchApi';
import { MapCanvas } from '../common/map/MapCanvas';
import { placeMarker } from '../common/map/placeMarkers';
import { circlesAround } from '../common/map/viewport/circles';
import { useSize } from '../common/map/viewport/useSize';
import { ZOOM } from '../common/map/viewport/views';
import { ZoomButtons } from '../common/map/ZoomButtons';
import { partingZoom, pinsOf } from './clusters';
import { MarkerFace, PositionFace } from './MarkerFace';
import { NearMe } from './NearMe';
import { PinsStatus } from './PinsStatus';
import { searchedBox } from './searchedBox';
import { SpotPreview } from './SpotPreview';
import { usePinGroups } from './usePinGroups';
import { useResultsView } from './useResultsView';
import { useStationMarkers } from './useStationMarkers';

function PinnedResults({ filters, onPickLocality, onShowList }) {
  const [size, onLayout] = useSize();
  const whole = usePinsQuery({ ...filters, bbox: searchedBox(filters).join() });
  const places = usePlaces(filters);
  const circles = filters.near ? circlesAround(places, reachOf(filters)) : [];
  const [view, setView] = useResultsView(whole, filters, circles, size);
  const stations = useStationMarkers(filters.cityId, places, view, size);
  const [spot, setSpot] = useState(null);
  const [position, setPosition] = useState(null);
  const { query, index, groups } = usePinGroups(whole, filters, view, size);
  const isPartial = query.data?.isPartial;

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
      {spot ? (
        <SpotPreview filters={filters} pins={spot.pins} onClose={() => setSpot(null)} />
      ) : (
        <NearMe cityId={filters.cityId} onFound={showPosition} onPickLocality={onPickLocality} />
      )}
    </View>
  );
}

/**
 * A search's results as price pins, refreshed as the map moves.
 * @param {{ filters: Record<string, string>, onPickLocality: () => void, onShowList: () => void }} props
 */
export function ResultsMap(props) {
  const { cityId, locality, society, bbox, near, withinKm } = props.filters;
  const where = JSON.stringify([cityId, locality, society, bbox, near, withinKm]);
  return <PinnedResults key={where} {...props} />;
}
