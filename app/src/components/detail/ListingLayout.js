import { ScrollView, View } from 'react-native';
import { useBleed, useWidthClass } from '../kit';

const CARD_WIDTHS = { phone: 0, tablet: 312, laptop: 392 };
const STANDING = { phone: [], tablet: [1], laptop: [1] };

/**
 * Photos above the facts. Where there is room `card` stands beside the facts as they scroll, and on
 * a phone `bar` lies beneath them. Photos and facts keep their place in the tree at every width.
 */
export function ListingLayout({ photos, card, bar, onScroll, children }) {
  const widthClass = useWidthClass();
  const cardWidth = CARD_WIDTHS[widthClass];
  const bleed = useBleed();
  return (
    <>
      <ScrollView
        style={bleed.outer}
        contentContainerStyle={{ paddingBottom: 24, ...bleed.inner }}
        stickyHeaderIndices={STANDING[widthClass]}
        scrollEventThrottle={32}
        onScroll={onScroll}
      >
        {photos}
        {/* A sticky row of no height, from which the card hangs beside the facts. */}
        {cardWidth > 0 && (
          <View>
            <View className="absolute right-0 top-0 p-4" style={{ width: cardWidth }}>
              {card}
            </View>
          </View>
        )}
        <View style={{ marginRight: cardWidth }}>{children}</View>
      </ScrollView>
      {cardWidth === 0 && bar}
    </>
  );
}
