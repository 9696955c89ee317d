import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { capitalise } from '#domain/basics/words.js';
import { FURTHEST_STATION_KM, distanceText, distancesFrom } from '#domain/search/distances.js';
import { useLastPlaces } from '../../hooks/usePlaces';
import { useNearbyQuery } from '../../redux/api/searchApi';
import { showDirections } from '../../services/otherApps';
import { ListingRow } from '../common/listings/ListingRow';
import { PinMap } from '../common/map/PinMap';
import { Button, Fact, Section, Text } from '../kit';

const SHOWN = { localities: 4, listings: 3 };

const Subheading = (props) => (
  <Text variant="heading" role="heading" aria-level={3} className="mt-2" {...props} />
);

function GettingAround({ listing }) {
  const { places, station } = distancesFrom(listing, useLastPlaces(), FURTHEST_STATION_KM);
  const destinations = station ? [...places, station] : places;
  if (destinations.length === 0) return null;
  return (
    <>
      <Subheading>Getting around</Subheading>
      {destinations.map(({ name, distanceKm }, index) => (
        <Fact key={index} label={capitalise(name)} value={distanceText(distanceKm)} />
      ))}
      <Text variant="caption" color="muted">
        Distances are straight lines. The road will be longer.
      </Text>
    </>
  );
}

function Nearby({ listing }) {
  const navigation = useNavigation();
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
            detail={`${distanceText(neighbour.distanceKm)} away`}
            onPress={() => navigation.push('ListingDetail', { id: neighbour.id })}
          />
        ))}
      </View>
    </>
  );
}

export function Location({ listing, isOwn }) {
  const { lat, lng, cityId, address, status, verifiedAt } = listing;
  if (!lat || !lng || !cityId) return null;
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
        status !== 'draft' && (
          <Text color="muted">
            {status === 'live'
              ? 'The pin is approximate. You see the exact spot and the street address once you have the owner’s number.'
              : 'The pin is approximate.'}
          </Text>
        )
      )}
      <PinMap lat={lat} lng={lng} cityId={cityId} />
      <GettingAround listing={listing} />
      {verifiedAt && <Nearby listing={listing} />}
    </Section>
  );
}
