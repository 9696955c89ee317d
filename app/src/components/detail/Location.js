import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNearbyQuery } from '../../redux/api/searchApi';
import { showDirections } from '../../services/otherApps';
import { ListingRow } from '../common/listings/ListingRow';
import { PinMap } from '../common/map/PinMap';
import { Button, Fact, Section, Text } from '../kit';

const SHOWN = { localities: 4, listings: 3 };

/** Pins are rounded, so nothing finer than 100 metres is claimed. */
function distanceText(distanceKm) {
  const tenths = Math.round(distanceKm * 10);
  if (tenths === 0) return 'Under 100 m';
  return tenths < 10 ? `${tenths * 100} m` : `${tenths / 10} km`;
}

const Subheading = (props) => (
  <Text variant="heading" role="heading" aria-level={3} className="mt-2" {...props} />
);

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
      {verifiedAt && <Nearby listing={listing} />}
    </Section>
  );
}
