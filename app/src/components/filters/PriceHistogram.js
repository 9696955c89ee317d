import { skipToken } from '@reduxjs/toolkit/query';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { readAmount } from '#domain/input/amounts.js';
import { filterFormSchema } from '#domain/search/filter-form.js';
import { BAR_STARTS } from '#domain/search/price-bars.js';
import { usePricesQuery } from '../../redux/api/searchApi';
import { Text, useIsTextLarge } from '../kit';
import { useSettledValues } from './useSettledValues';

const HEIGHT = { empty: 2, least: 5, most: 40 };
const NO_BUDGET = { priceMin: '', priceMax: '', totalMax: '' };

/** The price at each quarter of the width or, in large text, only at the middle. */
function Scale({ starts }) {
  const marks = useIsTextLarge() ? [1 / 2] : [1 / 4, 1 / 2, 3 / 4];
  return (
    <View className="flex-row px-[12.5%]">
      {marks.map((share) => (
        <Text key={share} variant="caption" color="muted" className="flex-1 text-center">
          {formatRupeesShort(starts[Math.round(share * starts.length)])}
        </Text>
      ))}
    </View>
  );
}

/** With no answer it draws a flat line, so that the fields beneath never move. */
const Chart = memo(function Chart({ values }) {
  const search = useMemo(
    () => filterFormSchema.safeParse({ ...values, ...NO_BUDGET }).data,
    [values],
  );
  const { data, isError } = usePricesQuery(search ?? skipToken);
  const bars = data && !isError ? data.bars : [];
  const starts = BAR_STARTS[values.purpose];
  const tallest = Math.max(...bars.map(({ count }) => count));
  const min = readAmount(values.priceMin).value ?? 0;
  const max = readAmount(values.priceMax).value ?? Infinity;
  return (
    <View aria-hidden className="gap-0.5">
      <View className="flex-row items-end gap-0.5" style={{ height: HEIGHT.most }}>
        {starts.map((from, at) => {
          const { count, to } = bars[at] ?? {};
          const isInBudget = count > 0 && from < max && (to ?? Infinity) > min;
          const height = count
            ? Math.max(HEIGHT.least, (HEIGHT.most * count) / tallest)
            : HEIGHT.empty;
          return (
            <View
              key={from}
              className={`flex-1 rounded-t-sm ${isInBudget ? 'bg-brand' : 'bg-disabled'}`}
              style={{ height }}
            />
          );
        })}
      </View>
      <Scale starts={starts} />
    </View>
  );
});

/** What the sheet's other filters find at each price, green within the budget. */
export function PriceHistogram({ control }) {
  const { settled } = useSettledValues(control);
  // The last bars stay until the next arrive, but never over the other purpose's scale.
  return <Chart key={settled.purpose} values={settled} />;
}
