import { Platform, ScrollView, View } from 'react-native';
import { StandingRow } from '../common/reporting/StandingRow';
import { StaffHistory } from '../common/staff/StaffHistory';
import { Body, useWidthClass } from '../kit';
import { Changes } from './Changes';
import { PANELS } from './panels';
import { ReviewFacts, ReviewPlace } from './ReviewFacts';
import { ReviewFlags } from './ReviewFlags';
import { ReviewHeading } from './ReviewHeading';
import { ReviewPhotos } from './ReviewPhotos';

const Concerns = ({ listing }) =>
  listing.dueAt && (
    <>
      <ReviewFlags listing={listing} />
      {listing.approved && <Changes listing={listing} />}
    </>
  );

const Extras = ({ listing }) => (
  <>
    {PANELS.map((Panel, position) => (
      <Panel key={position} listing={listing} />
    ))}
    {listing.approved && <StandingRow listingId={listing.id} />}
    <StaffHistory itemId={listing.id} />
  </>
);

const InOneColumn = ({ listing }) => (
  <Body>
    <ReviewHeading listing={listing} />
    <Concerns listing={listing} />
    <ReviewPhotos listing={listing} />
    <ReviewFacts listing={listing} />
    <ReviewPlace listing={listing} />
    <Extras listing={listing} />
  </Body>
);

/** The photos and the map fit the window. Only the words scroll, and only when there are many. */
const SideBySide = ({ listing, reading }) => (
  <View className="flex-1 gap-3 px-4 pt-5">
    <ReviewHeading listing={listing} isDense />
    <View className="flex-1 flex-row gap-5">
      <View className="w-[45%] gap-2 pb-3">
        <ReviewPhotos listing={listing} isDense />
        <ReviewPlace listing={listing} isDense />
      </View>
      <ScrollView
        role="region"
        aria-label="Flags and facts"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        className="flex-1"
        contentContainerClassName="gap-3 px-2 pb-3"
        {...reading.scrollProps}
      >
        <View className="gap-3" {...reading.wordsProps}>
          <Concerns listing={listing} />
          <ReviewFacts listing={listing} isDense />
        </View>
        <Extras listing={listing} />
      </ScrollView>
    </View>
  </View>
);

/** All that staff judge a listing by. `reading` is from `useReading`. */
export function Review({ listing, reading }) {
  const Layout = useWidthClass() === 'laptop' ? SideBySide : InOneColumn;
  return <Layout listing={listing} reading={reading} />;
}
