import { View } from 'react-native';
import { Text } from './Text';

const HEIGHT = { empty: 2, least: 5, most: 88 };

/**
 * Values over time, as upright bars that a screen reader takes one by one.
 * @param {object} props
 * @param {{ name: string, value: number | null }[]} props.bars A null is not known, and has no bar.
 * @param {(value: number) => string} [props.format]
 * @param {number} [props.marked] The index of the bar to pick out.
 */
export function BarChart({ label, bars, format = String, marked = bars.length - 1 }) {
  const highest = Math.max(0, ...bars.map(({ value }) => value ?? 0));
  const heightOf = (value) =>
    value ? Math.max(HEIGHT.least, (HEIGHT.most * value) / highest) : HEIGHT.empty;
  const colourOf = (value, index) =>
    value ? (index === marked ? 'bg-pine' : 'bg-brand') : 'bg-disabled';
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text aria-hidden variant="caption" color="muted">
        {highest > 0 ? format(highest) : ' '}
      </Text>
      <View className="flex-row gap-1 border-t border-line" style={{ height: HEIGHT.most + 1 }}>
        {bars.map(({ name, value }, index) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${value === null ? 'no figure' : format(value)}`}
            className="flex-1 justify-end"
          >
            {value !== null && (
              <View
                className={`rounded-t ${colourOf(value, index)}`}
                style={{ height: heightOf(value) }}
              />
            )}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3">
        {[bars[0], bars.at(-1)].map(({ name }) => (
          <Text key={name} variant="caption" color="muted">
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}
