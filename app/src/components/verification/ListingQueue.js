import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FLAGS } from '#domain/flags/rules.js';
import { SUBMISSIONS } from '#domain/listings/lifecycle.js';
import { placeText, priceText } from '#domain/listings/wording.js';
import { useUser } from '../../hooks/useUser';
import { itemsOf } from '../../redux/api/api';
import { useListingQueueInfiniteQuery } from '../../redux/api/verificationApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList, Pill, useWidthClass } from '../kit';
import { StartReviewing } from './StartReviewing';

const EMPTY = {
  icon: 'check-circle',
  title: 'No listings to verify',
  message: 'New and edited listings arrive here, earliest deadline first.',
};

function QueuedListing({ listing, ...cardProps }) {
  const user = useUser();
  return (
    <QueueCard
      id={listing.id}
      photo={listing.photos[0]}
      title={listing.title}
      detail={`${priceText(listing)}\n${placeText(listing)}`}
      since={listing.submittedAt}
      isOverdue={listing.overdue}
      isOwn={listing.ownerId === user.id}
      {...cardProps}
    >
      <Pill tone="info" label={SUBMISSIONS[listing.submission]} />
      {listing.flags.map((flag) => (
        <Pill key={flag} tone="waiting" icon="flag" label={FLAGS[flag]} />
      ))}
    </QueueCard>
  );
}

const LIST = { skeleton: <CardsSkeleton />, empty: EMPTY };

export function ListingQueue({ cityId }) {
  const navigation = useNavigation();
  const query = useListingQueueInfiniteQuery({ cityId });
  const offersStart = useWidthClass() === 'laptop' && itemsOf(query.currentData).length > 0;
  return (
    <PagedList
      {...LIST}
      query={query}
      header={offersStart ? <StartReviewing cityId={cityId} /> : undefined}
      renderItem={({ item }) => (
        <QueuedListing
          listing={item}
          onPress={() => navigation.navigate('ReviewListing', { id: item.id })}
        />
      )}
    />
  );
}

/** The same queue beside the listing that is open, which it marks and keeps in view. */
export function SideListingQueue({ cityId, openId, onOpen }) {
  const list = useRef(null);
  const query = useListingQueueInfiniteQuery({ cityId });
  const index = itemsOf(query.currentData).findIndex(({ id }) => id === openId);
  useEffect(() => {
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [index]);
  return (
    <PagedList
      {...LIST}
      ref={list}
      query={query}
      extraData={openId}
      renderItem={({ item }) => (
        <QueuedListing
          listing={item}
          isNarrow
          isCurrent={item.id === openId}
          onPress={() => onOpen(item.id)}
        />
      )}
    />
  );
}
