import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { shape: 'rounded-xl bg-forest', color: 'white' },
  secondary: { shape: 'rounded-full border border-forest web:hover:bg-mint', color: 'forest' },
  danger: { shape: 'rounded-xl bg-bad', color: 'white' },
  quiet: { shape: 'rounded-xl web:hover:bg-white', color: 'forest' },
  quietDanger: { shape: 'rounded-xl web:hover:bg-white', color: 'bad' },
};

/**
 * @param {object} props Also takes Touchable's `onPress`, `disabled`, `writes` and `label`.
 * @param {keyof KINDS} [props.kind]
 */
export function Button({
  title,
  kind = 'primary',
  icon,
  suffix,
  isBusy,
  isSmall,
  disabled,
  className = '',
  ...props
}) {
  const { shape, color } = KINDS[kind];
  const padding = isSmall ? 'px-4 py-2' : 'min-h-[52px] px-5 py-3';
  return (
    <Touchable
      label={title}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`justify-center overflow-hidden ${shape} ${padding} ${className}`}
      {...props}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={[colors.brand, colors.forest]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="flex-row items-center justify-center gap-2">
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={isSmall ? 'label' : 'row'}
          weight="semibold"
          color={color}
          className="shrink text-center"
        >
          {title}
        </Text>
        {suffix}
      </View>
    </Touchable>
  );
}

/** Buttons side by side, or on a line each when their words need it. Give the main one `grow`. */
export const ButtonRow = ({ children }) => (
  <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-2">{children}</View>
);
