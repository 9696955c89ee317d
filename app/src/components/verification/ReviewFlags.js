import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { similarOnes, standingOf } from '#domain/estimates/market.js';
import { FLAGS, OWNER_LISTINGS } from '#domain/flags/rules.js';
import { quotePhrases } from '#domain/flags/text.js';
import { priceText } from '#domain/listings/wording.js';
import { REPORT_KINDS } from '#domain/reports/rules.js';
import { Notice, Photo, Section, Text, Touchable } from '../kit';

const { countedUpTo } = OWNER_LISTINGS;

const EXPLANATIONS = {
  taken_down: ({ takeDown: { at, reason } }) =>
    `It was taken down on ${formatDay(at)}: “${reason}”`,
  reported: ({ reports }) =>
    reports.map(({ reason, count }) => `${REPORT_KINDS[reason]} (${count})`).join(', '),
  owner_taken_down: ({ otherTakeDown: { at, reason } }) =>
    `Another of their listings was taken down on ${formatDay(at)}: “${reason}”`,
  reused_photo: ({ reusedPhotos }) =>
    `Another owner’s listing shows ${reusedPhotos.length} of these photos.`,
  low_price: ({ marketMid: mid }, listing) =>
    `${standingOf(listing.price, { mid })} ${similarOnes(listing.type)}, which ask about ${priceText({ ...listing, price: mid })}.`,
  many_listings: ({ ownerListingCount: count }) =>
    `This owner has ${count > countedUpTo ? `over ${countedUpTo}` : count} listings live or pending.`,
  suspect_text: ({ phrases }) => `The text has ${quotePhrases(phrases)}.`,
  unfair_condition: ({ conditions }) =>
    `The text has ${quotePhrases(conditions)}. A listing may not choose people by religion, caste or diet.`,
};

function PhotoPair({ pair: { url, otherUrl, otherListingId }, number }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1 gap-1">
        <Photo url={url} className="aspect-[4/3] rounded-2xl" />
        <Text variant="caption" color="muted">{`Photo ${number} here`}</Text>
      </View>
      <Touchable
        className="flex-1 gap-1"
        onPress={() => navigation.navigate('ListingDetail', { id: otherListingId })}
      >
        <Photo url={otherUrl} className="aspect-[4/3] rounded-2xl" />
        <Text variant="caption" weight="semibold" color="forest">
          See the other listing
        </Text>
      </Touchable>
    </View>
  );
}

export function ReviewFlags({ listing }) {
  const { flags, evidence, photos } = listing;
  if (flags.length === 0) return null;
  return (
    <Section title="Worth a closer look">
      {flags.map((flag) => (
        <View key={flag} className="gap-3">
          <Notice tone="waiting" icon="flag" title={FLAGS[flag]}>
            {EXPLANATIONS[flag](evidence, listing)}
          </Notice>
          {flag === 'reused_photo' &&
            evidence.reusedPhotos.map((pair) => (
              <PhotoPair key={pair.url} pair={pair} number={photos.indexOf(pair.url) + 1} />
            ))}
        </View>
      ))}
    </Section>
  );
}
