import { Pressable } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';

/**
 * The base of everything pressable: a role, a label, a 44-point target and a dim when pressed.
 * One that `writes` to the server is disabled while offline.
 */
export function Touchable({ label, role = 'button', className = '', disabled, writes, ...props }) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (writes && !isOnline));
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`min-h-11 min-w-11 active:opacity-70 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
