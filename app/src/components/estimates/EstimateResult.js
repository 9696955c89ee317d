import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatRupees, formatRupeesShort } from '#domain/basics/rupees.js';
import { countOf, groupDigits } from '#domain/basics/words.js';
import { TYPES, isOfferedFor } from '#domain/listings/kinds.js';
import { canonicalLocality } from '#domain/localities.js';
import { unbroken } from '../../utils/unbroken';
import { Card, Pill, Section, Text } from '../kit';
import { MarketSummary } from './MarketNote';

function basisOf({ comparables, confidence, market }, purpose, { cityId, locality, type }) {
  const [place, city] = [canonicalLocality(cityId, locality), CITY_NAMES[cityId]];
  const basedOn = `Based on ${countOf(comparables, 'comparable listing')}`;
  if (!isOfferedFor(type, purpose)) return `${TYPES[type]} listings are for rent only`;
  if (confidence === 'none' && market)
    return `No listings of this size in ${city} in the last 12 months`;
  if (confidence === 'none') return `No comparable listings in ${city} in the last 12 months`;
  if (confidence === 'low') return `${basedOn} across ${city}, as ${place} has too few`;
  return `${basedOn} in ${place}`;
}

/** A sale's exact figures are too long for one line of a small phone, so lakhs and crores lead. */
function Range({ purpose, low, high }) {
  const exact = `${formatRupees(low)}–${groupDigits(high)}`;
  const rounded = [low, high].map((end) => unbroken(formatRupeesShort(end))).join(' to ');
  const [headline, detail] = purpose === 'rent' ? [exact, 'a month'] : [rounded, exact];
  return (
    <View>
      <Text variant="section" weight="bold" selectable>
        {headline}
      </Text>
      <Text color="muted" selectable>
        {detail}
      </Text>
    </View>
  );
}

function RangeCard({ title, purpose, low, high, basis, input }) {
  const hasRange = basis.confidence !== 'none';
  return (
    <Card isOutlined>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="label" role="heading" aria-level={3}>
          {title}
        </Text>
        {basis.confidence === 'low' && <Pill tone="waiting" label="low confidence" />}
      </View>
      {hasRange ? (
        <Range {...{ purpose, low, high }} />
      ) : (
        <Text variant="section">Not enough data</Text>
      )}
      <Text color="label">{basisOf(basis, purpose, input)}</Text>
      {basis.market && (
        <View className="border-t border-line pt-3">
          <MarketSummary view={basis} property={input} />
        </View>
      )}
    </Card>
  );
}

export function EstimateResult({ estimate }) {
  const { input, rent, rentLow, rentHigh, value, valueLow, valueHigh } = estimate;
  return (
    <Section title={`${TYPES[input.type]}, ${groupDigits(input.areaSqft)} sq ft`}>
      <RangeCard
        title="Estimated rent"
        purpose="rent"
        low={rentLow}
        high={rentHigh}
        basis={rent}
        input={input}
      />
      <RangeCard
        title="Estimated value"
        purpose="sale"
        low={valueLow}
        high={valueHigh}
        basis={value}
        input={input}
      />
      <Text variant="caption" color="muted">
        These figures come from what owners asked on Chaabi, and are not a formal valuation.
      </Text>
    </Section>
  );
}
