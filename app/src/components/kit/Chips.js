import { Platform, ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useWidthClass } from './useWidthClass';

/** `isMuted` marks a choice that is not on offer but explains itself when pressed. */
export function Chip({ title, icon, prefix, isSelected, isMuted, ...props }) {
  const restingLook = isMuted ? 'border-fill bg-fill' : 'border-disabled bg-white';
  const color = isSelected ? 'white' : isMuted ? 'muted' : 'label';
  return (
    <Touchable label={title} className="max-w-full justify-center py-1" {...props}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-[28px] border px-3.5 py-[7px] ${isSelected ? 'border-pine bg-pine' : restingLook}`}
      >
        {prefix}
        {icon && <Icon name={icon} size={15} color={color} />}
        {title !== null && (
          <Text weight="medium" color={color} className="shrink">
            {title}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A chip beside a line of text. It keeps only its `icon` when that text is large. */
export function SideChip({ title, ...props }) {
  return <Chip title={useIsTextLarge() ? null : title} {...props} />;
}

/**
 * A row that scrolls sideways, with the page's gutter at both ends. One that `mayWrap` takes more
 * lines instead on a wide screen, where there may be only a mouse.
 */
export function Sideways({ ref, mayWrap, children, ...rowProps }) {
  const wraps = useWidthClass() !== 'phone' && mayWrap;
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        // A mouse cannot swipe.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={wraps ? 'w-full' : 'grow'}
      >
        <View
          className={`flex-row gap-x-2 px-4 ${wraps ? 'flex-1 flex-wrap' : 'grow'}`}
          {...rowProps}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const Wrapping = (props) => <View className="flex-row flex-wrap gap-x-2" {...props} />;

/**
 * A choice among chips: of several when `value` is an array, and otherwise of one.
 * @param {{ options: Record<string, string>, label: string, scrolls?: boolean }} props
 */
export function Chips({ options, value, onChange, label, scrolls }) {
  const isMultiple = Array.isArray(value);
  const chosen = [value].flat().map(String);
  const toggled = (key) =>
    chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key];
  const Group = scrolls ? Sideways : Wrapping;
  return (
    <Group
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      {...(scrolls && { mayWrap: true })}
    >
      {Object.entries(options).map(([key, title]) => (
        <Chip
          key={key}
          title={title}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={chosen.includes(key)}
          isSelected={chosen.includes(key)}
          onPress={() => onChange(isMultiple ? toggled(key) : key)}
        />
      ))}
    </Group>
  );
}
