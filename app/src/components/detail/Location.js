import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { capitalise } from '#domain/basics/words.js';
import { FURTHEST_STATION_KM, distanceText, distancesFrom } from '#domain/search/distances.js';
import { useMembersOnly } from '../../hooks/useErrand';
import { useLastPlaces } from '../../hooks/usePlaces';
import { useUser } from '../../hooks/useUser';
import { useNearbyQuery } from '../../redux/api/searchApi';
import { showDirections } from '../../services/otherApps';
import { ListingRow } from '../common/listings/ListingRow';
import { PinMap } from '../common/map/PinMap';
import { Button, Fact, Section, Sheet, Text } from '../kit';

const SHOWN = { localities: 4, listings: 3 };

const Subheading = (props) => (
  <Text variant="heading" role="heading" aria-level={3} className="mt-2" {...props} />
);

function GettingAround({ listing }) {
  const { places, station, isFromCentre } = distancesFrom(
    listing,
    useLastPlaces(),
    FURTHEST_STATION_KM,
  );
  const destinations = station ? [...places, station] : places;
  if (destinations.length === 0) return null;
  return (
    <>
      <Subheading>Getting around</Subheading>
      {destinations.map(({ name, distanceKm }, index) => (
        <Fact key={index} label={capitalise(name)} value={distanceText(distanceKm)} />
      ))}
      <Text variant="caption" color="muted">
        {isFromCentre
          ? 'Distances are straight lines from the centre of the locality.'
          : 'Distances are straight lines. The road will be longer.'}
      </Text>
    </>
  );
}

function Nearby({ listing }) {
  const navigation = useNavigation();
  const user = useUser();
  const { currentData: nearby } = useNearbyQuery(listing.id);
  if (!nearby) return null;
  const localities = nearby.localities.filter(({ name }) => name !== listing.locality);
  return (
    <>
      <Subheading>Nearby places</Subheading>
      {localities.slice(0, SHOWN.localities).map(({ name, distanceKm }) => (
        <Fact key={name} label={name} value={distanceText(distanceKm)} />
      ))}
      {nearby.listings.length > 0 && <Subheading>Listed nearby</Subheading>}
      <View>
        {nearby.listings.slice(0, SHOWN.listings).map((neighbour) => (
          <ListingRow
            key={neighbour.id}
            listing={neighbour}
            detail={user ? `${distanceText(neighbour.distanceKm)} away` : neighbour.locality}
            onPress={() => navigation.push('ListingDetail', { id: neighbour.id })}
          />
        ))}
      </View>
    </>
  );
}

/** A guest has no pin. Having signed in for it, they get it at once, since the page starts afresh. */
function ListingMap({ listing: { id, lat, lng, cityId } }) {
  const [isOpen, setIsOpen] = useState(false);
  const showMap = useMembersOnly('map', () => setIsOpen(true), id);
  if (!useUser()) {
    return <Button kind="secondary" icon="map" title="See it on the map" onPress={showMap} />;
  }
  return (
    <>
      <PinMap lat={lat} lng={lng} cityId={cityId} />
      <Sheet title="Location" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PinMap lat={lat} lng={lng} cityId={cityId} />
        <Text color="muted">The pin is approximate until you have the owner’s number.</Text>
      </Sheet>
    </>
  );
}

export function Location({ listing, isOwn }) {
  const isGuest = !useUser();
  const { lat, lng, cityId, address, status, verifiedAt } = listing;
  if (!cityId || !(isGuest || (lat && lng))) return null;
  const directions = address && !isOwn && (
    <Button
      kind="secondary"
      isSmall
      icon="navigation"
      title="Directions"
      onPress={() => showDirections(listing)}
    />
  );
  return (
    <Section title="Location" action={directions}>
      {address ? (
        <Text color="label" selectable>
          {address}
        </Text>
      ) : (
        status !== 'draft' &&
        !isGuest && (
          <Text color="muted">
            {status === 'live'
              ? 'The pin is approximate. You see the exact spot and the street address once you have the owner’s number.'
              : 'The pin is approximate.'}
          </Text>
        )
      )}
      <ListingMap listing={listing} />
      <GettingAround listing={listing} />
      {verifiedAt && <Nearby listing={listing} />}
    </Section>
  );
}
