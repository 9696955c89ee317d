import { useController } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';
import { Field } from './Field';
import { Input } from './Input';

/**
 * A form's text field. Like every `…Field`, it takes the form's `control`, a `name` and Field's props.
 * @param {object} props Also takes Input's.
 * @param {(typed: string) => Array<string | RegExp> | undefined} [props.mask] The mask for this
 *   text, or nothing to leave it as typed.
 * @param {(setText: (text: string) => void) => import('react').ReactNode} [props.renderShortcuts]
 *   Other ways to fill it, drawn just beneath the box.
 */
export function TextField({
  control,
  name,
  label,
  isRequired,
  hint,
  className,
  mask,
  renderShortcuts,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...{ label, isRequired, hint, className }} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        isInvalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={(text) => onChange(formatWithMask({ text, mask: mask?.(text) }).masked)}
        onBlur={onBlur}
        {...inputProps}
      />
      {renderShortcuts?.(onChange)}
    </Field>
  );
}
