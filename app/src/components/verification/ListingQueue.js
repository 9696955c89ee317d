import { useNavigation } from '@react-navigation/native';
import { FLAGS } from '#domain/flags/rules.js';
import { SUBMISSIONS } from '#domain/listings/lifecycle.js';
import { placeText, priceText } from '#domain/listings/wording.js';
import { useUser } from '../../hooks/useUser';
import { useListingQueueInfiniteQuery } from '../../redux/api/verificationApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList, Pill } from '../kit';

const EMPTY = {
  icon: 'check-circle',
  title: 'No listings to verify',
  message: 'New and edited listings arrive here, earliest deadline first.',
};

export function ListingQueue({ cityId }) {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <PagedList
      query={useListingQueueInfiniteQuery({ cityId })}
      skeleton={<CardsSkeleton />}
      empty={EMPTY}
      renderItem={({ item: listing }) => (
        <QueueCard
          id={listing.id}
          photo={listing.photos[0]}
          title={listing.title}
          detail={`${priceText(listing)}\n${placeText(listing)}`}
          since={listing.submittedAt}
          isOverdue={listing.overdue}
          isOwn={listing.ownerId === user.id}
          onPress={() => navigation.navigate('ReviewListing', { id: listing.id })}
        >
          <Pill tone="info" label={SUBMISSIONS[listing.submission]} />
          {listing.flags.map((flag) => (
            <Pill key={flag} tone="waiting" icon="flag" label={FLAGS[flag]} />
          ))}
        </QueueCard>
      )}
    />
  );
}
