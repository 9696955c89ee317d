import { View } from 'react-native';
import { Text } from './Text';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" color="bad">
      {message}
    </Text>
  );
}

/** A control with its label above, and its error or hint beneath. */
export function Field({ label, isRequired, hint, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && (
        <Text variant="label" color="label">
          {label}
          {isRequired && (
            <Text aria-hidden variant="label" color="bad">
              {'\u00A0*'}
            </Text>
          )}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
