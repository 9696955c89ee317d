import { useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useCardPhotosQuery } from '../../../redux/api/searchApi';
import { Photo, Text, Touchable } from '../../kit';
import { MouseArrows } from './MouseArrows';

const MOST_DOTS = 5;
const PAGE = 'flex-1 web:snap-start web:snap-always';

/** With more photos than dots, the middle dot stands for all those in the middle. */
function Dots({ count, index }) {
  const dots = Math.min(count, MOST_DOTS);
  const lit = Math.max(Math.min(index, Math.floor(dots / 2)), dots - (count - index));
  return (
    <View
      className="absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-scrim p-1.5"
      style={{ pointerEvents: 'none' }}
    >
      {Array.from({ length: dots }, (_, dot) => (
        <View
          key={dot}
          className={`h-1.5 w-1.5 rounded-full ${dot === lit ? 'bg-white' : 'bg-outline'}`}
        />
      ))}
    </View>
  );
}

/** Every page but the first. Only the neighbours of `index` load their photos. */
function LaterPhotos({ listingId, count, index }) {
  const { currentData, isError } = useCardPhotosQuery(listingId);
  return Array.from({ length: count - 1 }, (_, before) => {
    const position = before + 1;
    if (Math.abs(position - index) > 1) return <View key={position} className={PAGE} />;
    return (
      <Photo key={position} url={currentData?.photos[position]} className={PAGE}>
        {isError && !currentData && (
          <Text color="muted" className="absolute inset-x-4 bottom-10 text-center">
            This photo did not load. Tap to open the listing.
          </Text>
        )}
      </Photo>
    );
  });
}

/**
 * A card's photos, to swipe through. Until the first swipe it is one photo in a plain scroller: a
 * carousel in every card would slow a list, and a card carries no other photo's address.
 */
export function CardPhotos({ listing: { id, photo }, count, className, onPress }) {
  const scroller = useRef(null);
  const [{ swipedId, index, uses }, setSwipe] = useState({ index: 0, uses: 0 });
  // Lists recycle their rows, and the next listing needs a scroller that is at its start.
  if (swipedId && swipedId !== id) setSwipe({ index: 0, uses: uses + 1 });
  const pages = swipedId ? count : Math.min(count, 2);

  function follow({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (!layoutMeasurement.width || (!swipedId && contentOffset.x <= 0)) return;
    const nearest = Math.round(contentOffset.x / layoutMeasurement.width);
    if (!swipedId || nearest !== index) setSwipe({ swipedId: id, index: nearest, uses });
  }

  return (
    <MouseArrows
      {...{ scroller, index, count }}
      className={`overflow-hidden rounded-[25px] bg-fill ${className}`}
    >
      {/* The card's words are its button for keys and screen readers, and its page has the photos. */}
      <ScrollView
        key={uses}
        ref={scroller}
        horizontal
        aria-hidden
        tabIndex={-1}
        // In a browser it would take all the pages for one.
        pagingEnabled={Platform.OS !== 'web'}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={follow}
        className="web:snap-x web:snap-mandatory"
        contentContainerStyle={{ width: `${pages * 100}%` }}
      >
        <Touchable tabIndex={-1} className="flex-1 flex-row" onPress={onPress}>
          <Photo url={photo} className={PAGE} />
          {swipedId ? (
            <LaterPhotos listingId={id} {...{ count, index }} />
          ) : (
            count > 1 && <View className={PAGE} />
          )}
        </Touchable>
      </ScrollView>
      {count > 1 && <Dots {...{ count, index }} />}
    </MouseArrows>
  );
}
