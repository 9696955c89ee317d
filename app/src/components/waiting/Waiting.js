import { memo, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Button, Text, useWidthClass } from '../kit';
import { Line } from './Line';
import { LINES } from './lines';
import { useWaiting } from './useWaiting';

const SHOWN_AT_FIRST = 4;

const keyOf = ({ kind, id, listing }) => `${kind}:${id ?? listing?.id}`;

const Item = memo(function Item({ item, now }) {
  return <Line {...LINES[item.kind](item, now)} />;
});

/** The top of Home: one short list of what waits for the user, or nothing at all. */
export function Waiting() {
  const now = useNow();
  const items = useWaiting(now);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const cell = useWidthClass() === 'laptop' ? 'w-1/2' : 'w-full';
  if (items.length === 0) return null;
  const folds = items.length > SHOWN_AT_FIRST;
  const shown = folds && !isUnfolded ? items.slice(0, SHOWN_AT_FIRST) : items;
  return (
    <View className="rounded-[20px] border border-line pb-1 pt-3.5">
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        weight="semibold"
        color="forest"
        className="px-4"
      >
        Waiting for you
      </Text>
      <View role="list" className="flex-row flex-wrap">
        {shown.map((item) => (
          <View key={keyOf(item)} role="listitem" className={`px-4 ${cell}`}>
            <Item item={item} now={now} />
          </View>
        ))}
      </View>
      {folds && (
        <Button
          kind="quiet"
          isSmall
          title={isUnfolded ? 'Show fewer' : `Show ${items.length - SHOWN_AT_FIRST} more`}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}
