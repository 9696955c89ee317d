// Lengths are in points.

export const PAGE = { width: 595.28, height: 841.89, margin: 60 };
export const COLUMN = { x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin };

export const COLORS = { ink: '#111827', muted: '#565D6B', line: '#D1D5DB', brand: '#0A8763' };

// Lines are generous, since Indian scripts stack marks above and below their letters.
const style = (size, rest) => ({ size, lineHeight: size * 1.55, color: COLORS.ink, ...rest });

export const STYLES = {
  brand: style(20, { isBold: true, color: COLORS.brand }),
  title: style(19, { isBold: true }),
  heading: style(11, { isBold: true }),
  body: style(10),
  label: style(10, { color: COLORS.muted }),
  note: style(8.5, { color: COLORS.muted }),
};
