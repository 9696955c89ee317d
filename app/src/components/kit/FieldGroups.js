import { View } from 'react-native';
import { Section } from './Section';
import { useIsTextLarge } from './useIsTextLarge';

/** A titled part of a form, with room between one field's hint and the next one's label. */
export const FieldSection = ({ title, children }) => (
  <Section title={title}>
    <View className="gap-5 pb-2">{children}</View>
  </Section>
);

/** Two short fields side by side or, in large text, one above the other. */
export function FieldPair({ children: [first, second] }) {
  const [layout, share] = useIsTextLarge() ? ['gap-5', ''] : ['flex-row gap-3', 'flex-1'];
  return (
    <View className={layout}>
      <View className={share}>{first}</View>
      <View className={share}>{second}</View>
    </View>
  );
}
