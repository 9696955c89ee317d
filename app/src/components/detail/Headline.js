import { View } from 'react-native';
import { TYPES } from '#domain/listings/kinds.js';
import { priceDropOf } from '#domain/listings/price-history.js';
import { placeText } from '#domain/listings/wording.js';
import { absenceOf } from '#domain/shortlist/rules.js';
import { DropPill } from '../common/listings/DropPill';
import { Freshness } from '../common/listings/Freshness';
import { Icon, Pill, Text } from '../kit';
import { Verified } from './Verified';

export function Headline({ listing }) {
  const { title, type, purpose, verifiedAt, confirmedAt, status } = listing;
  const isVerified = verifiedAt && !['reverifying', 'paused'].includes(absenceOf(listing));
  const place = [listing.society, placeText(listing)].filter(Boolean).join(', ');
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {type && purpose && <Pill label={`${TYPES[type]} for ${purpose}`} />}
        {isVerified && <Verified listing={listing} />}
        <DropPill drop={priceDropOf(listing)} />
        {isVerified && status !== 'closed' && <Freshness confirmedAt={confirmedAt} />}
      </View>
      <Text variant="title" role="heading" aria-level={1} selectable>
        {title ?? 'Untitled draft'}
      </Text>
      {place !== '' && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="map-pin" size={16} color="muted" />
          <Text variant="input" color="muted" className="shrink">
            {place}
          </Text>
        </View>
      )}
    </View>
  );
}
