import { View } from 'react-native';
import { Sideways } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ tabs: Record<string, string>, counts?: Record<string, number | string> }} props */
export function StatusTabs({ tabs, counts, value, onChange }) {
  return (
    <Sideways role="tablist">
      {Object.entries(tabs).map(([key, title]) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          className="grow justify-center"
        >
          <View
            className={`items-center rounded-full px-4 py-2.5 ${key === value ? 'bg-ink' : 'bg-fill'}`}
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
