/** Also Tailwind's palette: `bg-fill`, `border-line`, `bg-goodTint`. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  ink: '#111827',
  label: '#374151',
  muted: '#656C7A',
  brand: '#0A8763',
  forest: '#20604C',
  pine: '#143D31',
  mint: '#E8F5F0',
  charcoal: '#242424',
  wash: '#F9FAFB',
  fill: '#F3F4F6',
  line: '#E5E7EB',
  disabled: '#D1D5DB',
  outline: '#8F95A0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  good: '#15793A',
  goodTint: '#DCFCE7',
  waiting: '#935E06',
  waitingTint: '#FEF3C7',
  bad: '#BB3333',
  badTint: '#FEE2E2',
  info: '#2C62BA',
  infoTint: '#DBEAFE',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const face = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
});

export const typography = {
  display: face(36, 44, 'bold'),
  title: face(25, 32, 'bold'),
  price: face(24, 30, 'medium'),
  section: face(20, 26, 'semibold'),
  cardTitle: face(18, 24, 'bold'),
  heading: face(17, 23, 'semibold'),
  row: face(16, 22, 'medium'),
  input: face(16, 22, 'regular'),
  label: face(14, 20, 'semibold'),
  body: face(14, 20, 'regular'),
  caption: face(12, 17, 'regular'),
};

const shadow = (opacity) => ({ boxShadow: `0 0 12px rgba(0, 0, 0, ${opacity})` });

export const shadows = { card: shadow(0.08), floating: shadow(0.125), photo: shadow(0.14) };

export const GUTTER = 16;

/** The most that content grows to: a short form or a sheet, reading, a grid of cards, and a map. */
export const WIDTHS = { narrow: 520, column: 720, wide: 1200, full: Infinity };

/** Text in a fixed bar grows only this far, as in the platforms' own bars. Content has no limit. */
export const BAR_TEXT_SCALE = 1.3;
