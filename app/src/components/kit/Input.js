import { use, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, typography } from '../../constants/theme';
import { InSheet } from './inSheet';
import { SheetInput } from './SheetInput';
import { Text } from './Text';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 12,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    // The box shows focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});

/** An outlined text box, on a page or in a sheet. Takes TextInput's props. */
export function Input({ label, prefix, suffix, isInvalid, onFocus, onBlur, style, ...props }) {
  const Box = use(InSheet) ? SheetInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const border = isInvalid ? 'border-bad' : isFocused ? 'border-brand' : 'border-outline';
  return (
    <View className={`flex-row items-center gap-2 rounded-xl border bg-white px-3.5 ${border}`}>
      {prefix && (
        <Text variant="row" color="label">
          {prefix}
        </Text>
      )}
      <Box
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {suffix}
    </View>
  );
}
