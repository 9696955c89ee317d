import { View } from 'react-native';
import { formatDate, istDate } from '#domain/basics/time.js';
import { termsOf } from '#domain/enquiries/fit.js';
import { HOUSEHOLD_CHOICES } from '#domain/listings/kinds.js';
import { Text } from '../kit';

function wordsFor({ households, allowsPets, freeFrom }) {
  const terms = [
    households?.map((household) => HOUSEHOLD_CHOICES[household].label).join(', '),
    allowsPets && 'Pets allowed',
    freeFrom && `From ${formatDate(freeFrom)}`,
  ].filter(Boolean);
  return terms.length > 0
    ? `Your terms: ${terms.join(' · ')}`
    : 'This listing states no terms to compare with.';
}

/** The listing, and the terms against which its enquiries are compared. */
export function StatedTerms({ listing, now }) {
  return (
    <View className="px-4 pb-1">
      <Text variant="label" numberOfLines={1}>
        {listing.title}
      </Text>
      <Text variant="caption" color="muted">
        {wordsFor(termsOf(listing, istDate(now)))}
      </Text>
    </View>
  );
}
