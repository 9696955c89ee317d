import { memo, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { capitalise } from '#domain/basics/words.js';
import { similarOnes } from '#domain/estimates/market.js';
import { freeTextsOf } from '#domain/listings/facts.js';
import { useUser } from '../../hooks/useUser';
import { useSimilarQuery } from '../../redux/api/searchApi';
import { listingSeen } from '../../redux/slices/browsingSlice';
import { GetHelp } from '../common/GetHelp';
import { Heart } from '../common/listings/Heart';
import { HiddenNumbersNotice } from '../common/listings/HiddenNumbersNotice';
import { ListingStrip } from '../common/listings/ListingStrip';
import { ReportListingRow } from '../common/reporting/ReportListingRow';
import { ContactSheet } from '../enquiries/ContactSheet';
import { useContactSheet } from '../enquiries/useContactSheet';
import { MarketNote } from '../estimates/MarketNote';
import { Screen, StaleNote } from '../kit';
import { Pending } from '../kit/QueryView';
import { OwnPapersRow } from '../papers/OwnPapersRow';
import { SuggestedPlace } from '../place-suggestions/SuggestedPlace';
import { ShareListingButton } from '../sharing/ShareListingButton';
import { ContactCard } from './ContactCard';
import { Costs } from './Costs';
import { Description } from './Description';
import { Features } from './Features';
import { FloatingHeader } from './FloatingHeader';
import { Headline } from './Headline';
import { KeyFacts } from './KeyFacts';
import { ListingLayout } from './ListingLayout';
import { ListingPhotos } from './ListingPhotos';
import { Location } from './Location';
import { MainAction } from './MainAction';
import { NextSteps } from './NextSteps';
import { OtherFacts } from './OtherFacts';
import { OwnerCard } from './OwnerCard';
import { PriceBar } from './PriceBar';
import { RoomTypes } from './RoomTypes';
import { StatusNotice } from './StatusNotice';
import { usePhotosHeight } from './usePhotosHeight';
import { VisitHours } from './VisitHours';

function Similar({ listing }) {
  return (
    <ListingStrip
      title={capitalise(similarOnes(listing.type))}
      query={useSimilarQuery(listing.id)}
    />
  );
}

const Particulars = memo(function Particulars({ listing, isOwn }) {
  return (
    <View className="gap-7 px-4 pb-5">
      <Costs listing={listing}>
        <MarketNote listing={listing} />
      </Costs>
      {listing.type === 'pg' && <RoomTypes listing={listing} />}
      <OtherFacts listing={listing} />
      <Description text={listing.description} />
      {isOwn && <HiddenNumbersNotice texts={freeTextsOf(listing)} />}
      {listing.ownerName && !isOwn && <OwnerCard listing={listing} />}
      {listing.status === 'live' && <VisitHours listing={listing} isOwn={isOwn} />}
      {isOwn && <OwnPapersRow listing={listing} />}
      <Features listing={listing} />
      <Location listing={listing} isOwn={isOwn} />
      <NextSteps listing={listing} isOwn={isOwn} />
      {listing.verifiedAt && !isOwn && <ReportListingRow listing={listing} />}
      <View className="-my-4">
        <GetHelp about="listing" id={listing.id} />
      </View>
      {listing.verifiedAt && !isOwn && <Similar listing={listing} />}
    </View>
  );
});

/** Until `query` answers, `listing` is only a card, which is enough for the top of the page. */
export function ListingPage({ listing, query }) {
  const user = useUser();
  const isOwn = Boolean(user) && user.id === listing.ownerId;
  const isWhole = listing === query.currentData;
  // The first frame holds only what is in view.
  const beneath = useDeferredValue(query.currentData, null);
  const { photosHeight, titleFrom } = usePhotosHeight();
  const [isOverPhotos, setIsOverPhotos] = useState(true);
  const dispatch = useDispatch();
  const isSeen = Boolean(beneath) && !isOwn;
  useEffect(() => {
    if (isSeen) dispatch(listingSeen(listing.id));
  }, [dispatch, isSeen, listing.id]);
  const heart = (!isOwn || listing.status === 'live') && (
    <Heart listingId={listing.id} isAvailable={!isWhole || listing.status === 'live'} />
  );
  const actions = (
    <>
      <ShareListingButton listing={listing} isOwn={isOwn} />
      {heart}
    </>
  );

  const [contactSheet, onContacted] = useContactSheet();
  const action = <MainAction {...{ listing, isOwn, onContacted }} />;

  return (
    <Screen
      width="wide"
      pageTitle={listing.title ?? 'Untitled draft'}
      header={<FloatingHeader title={listing.title} isOverPhotos={isOverPhotos} action={actions} />}
    >
      <ListingLayout
        photos={<ListingPhotos listing={listing} height={photosHeight} />}
        card={<ContactCard {...{ listing, isOwn, action }} />}
        bar={<PriceBar {...{ listing, action }} />}
        onScroll={({ nativeEvent }) => setIsOverPhotos(nativeEvent.contentOffset.y < titleFrom)}
      >
        <View className="gap-5 p-4 pb-6">
          <StaleNote query={query} />
          {listing.status && <StatusNotice listing={listing} isOwn={isOwn} />}
          {isOwn && listing.status && <SuggestedPlace listing={listing} />}
          <Headline listing={listing} />
          <KeyFacts listing={listing} />
        </View>
        {beneath === undefined && <Pending query={query} />}
        {beneath && <Particulars listing={beneath} isOwn={isOwn} />}
      </ListingLayout>
      {listing.status && <ContactSheet {...contactSheet} />}
    </Screen>
  );
}
