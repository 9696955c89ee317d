import { View } from 'react-native';
import { kindText, placeText, priceText } from '#domain/listings/wording.js';
import { Photo, Text, Touchable, useIsTextLarge } from '../../kit';

/**
 * A card, a listing or a partial draft in one compact line, with no side padding.
 * @param {object} props
 * @param {import('react').ReactNode} [props.detail] A last line, as text or as an element.
 * @param {import('react').ReactNode} [props.trailing] Sits beside the row, and may be a button.
 */
export function ListingRow({ listing, detail, trailing, onPress }) {
  const Box = onPress ? Touchable : View;
  const hasRoomForPhoto = !useIsTextLarge();
  const price = priceText(listing);
  const place = placeText(listing);
  return (
    <View className="flex-row items-center gap-1">
      <Box className="flex-1 flex-row items-center gap-3.5 py-2" {...(onPress && { onPress })}>
        {hasRoomForPhoto && (
          <Photo url={listing.photo ?? listing.photos?.[0]} className="h-20 w-20 rounded-[20px]" />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="row" weight="semibold" numberOfLines={2}>
            {listing.title ?? kindText(listing) ?? 'Untitled listing'}
          </Text>
          {price && <Text weight="medium">{price}</Text>}
          {place && (
            <Text color="muted" numberOfLines={1}>
              {place}
            </Text>
          )}
          {typeof detail === 'string' ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      </Box>
      {trailing}
    </View>
  );
}
