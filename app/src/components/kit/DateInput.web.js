import { colors, fonts, typography } from '../../constants/theme';

export function DateInput({ label, value, onChange, min, max, isInvalid }) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        width: '100%',
        minHeight: 52,
        padding: '0 14px',
        border: `1px solid ${isInvalid ? colors.bad : colors.outline}`,
        borderRadius: 12,
        outlineColor: colors.brand,
        color: value ? colors.ink : colors.muted,
        font: `${typography.input.fontSize}px ${fonts.regular}`,
      }}
    />
  );
}
