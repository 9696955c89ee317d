import { useState } from 'react';
import { View } from 'react-native';
import { formatDayAndMonth } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { CHARTED_DAYS, MEASURES } from '#domain/listing-stats/advice.js';
import { BarChart, Card, Text, Touchable, useIsTextLarge } from '../kit';

const MEANINGS = {
  views: 'Each person counts once a day. Your own visits while signed in do not.',
  saves: 'People who have it on their shortlist, by the day they saved it.',
  contacts: 'People who have contacted you about it.',
};

/** A listing's three totals, each of which shows its days in the chart. */
export function Interest({ stats }) {
  const [shown, setShown] = useState('views');
  const bars = stats.days.map(({ day, ...counts }) => ({
    name: formatDayAndMonth(day),
    value: counts[shown],
  }));
  const title = `${MEASURES[shown]}, last ${CHARTED_DAYS} days`;
  return (
    <View className="gap-3">
      <View
        role="radiogroup"
        aria-label="Totals"
        className={`gap-2 ${useIsTextLarge() ? '' : 'flex-row'}`}
      >
        {Object.entries(MEASURES).map(([measure, name]) => (
          <Touchable
            key={measure}
            role="radio"
            aria-checked={measure === shown}
            onPress={() => setShown(measure)}
            className={`min-w-[30%] grow rounded-[20px] border-2 p-3 ${measure === shown ? 'border-brand bg-mint' : 'border-wash bg-wash'}`}
          >
            <Text variant="section">{groupDigits(stats[measure])}</Text>
            <Text color="label">{name}</Text>
          </Touchable>
        ))}
      </View>
      <Card isOutlined>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{title}</Text>
          <Text color="muted">{`Today: ${groupDigits(bars.at(-1).value)}`}</Text>
        </View>
        <BarChart label={title} bars={bars} format={groupDigits} />
        <Text variant="caption" color="muted">
          {MEANINGS[shown]}
        </Text>
      </Card>
    </View>
  );
}
