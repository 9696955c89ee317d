import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Sideways } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How much of the tab before the selected one stays in view.
const PEEK = 96;

/** @param {{ tabs: Record<string, string>, counts?: Record<string, number | string> }} props */
export function StatusTabs({ tabs, counts, value, onChange }) {
  const row = useRef(null);
  const [starts, setStarts] = useState({});
  const selectedStart = starts[value] ?? 0;
  useEffect(() => {
    row.current.scrollTo({ x: Math.max(0, selectedStart - PEEK), animated: false });
  }, [selectedStart]);

  return (
    <Sideways ref={row} role="tablist">
      {Object.entries(tabs).map(([key, title]) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          onLayout={({ nativeEvent: { layout } }) =>
            setStarts((known) => ({ ...known, [key]: layout.x }))
          }
          className="grow justify-center"
        >
          <View
            className={`items-center rounded-full px-3 py-2.5 ${key === value ? 'bg-ink' : 'bg-fill'}`}
          >
            <Text variant="caption" weight="semibold" color={key === value ? 'white' : 'label'}>
              {counts?.[key] ? `${title} (${counts[key]})` : title}
            </Text>
          </View>
        </Touchable>
      ))}
    </Sideways>
  );
}
