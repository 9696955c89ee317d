import { Pressable } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeliberatePress } from './useDeliberatePress';

/**
 * The base of everything pressable: a role, a label, a 44-point target, and a dim when pressed
 * or under a mouse. One that `writes` to the server is disabled while offline. Two quick taps count
 * as one, unless it `isRepeatable`, as a zoom button is.
 */
export function Touchable({
  label,
  role = 'button',
  className = '',
  disabled,
  writes,
  isRepeatable,
  onPress,
  ...props
}) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (writes && !isOnline));
  const pressOnce = useDeliberatePress(onPress, isDisabled || label);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={isRepeatable ? onPress : pressOnce}
      // Without this VoiceOver sends a touch, which could be taken for a second tap.
      onAccessibilityTap={isDisabled ? undefined : onPress}
      className={`min-h-11 min-w-11 active:opacity-70 ${isDisabled ? 'opacity-40' : 'web:hover:brightness-95'} ${className}`}
      {...props}
    />
  );
}
