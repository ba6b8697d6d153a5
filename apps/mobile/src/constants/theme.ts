import type { TextStyle, ViewStyle } from 'react-native';

export const color = {
  screen: '#f7f7f8',
  card: '#ffffff',
  hairline: '#e1e2e4',
  outline: '#878a93',
  text: '#171719',
  quietText: '#5a5c63',
  brand: '#0066ff',
  onDark: '#ffffff',
  dark: '#171719',
  /** The solid amber of a scan's result, under dark text. */
  caution: '#ffb224',
  scrim: 'rgba(23, 23, 25, 0.56)',
} as const;

/** Each ink keeps a contrast of 4.5 or more on its wash, on a card and on the screen. */
export const tint = {
  blue: { wash: '#eaf2fe', ink: '#0054d1' },
  green: { wash: '#d9f7eb', ink: '#007948' },
  amber: { wash: '#fef4e6', ink: '#9a5600' },
  red: { wash: '#feecec', ink: '#c21a1a' },
  grey: { wash: '#eeeff1', ink: color.quietText },
} as const;
export type Tint = keyof typeof tint;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { label: 6, control: 12, card: 16, round: 999 } as const;

export const size = {
  touch: 44,
  input: 48,
  button: 52,
  initial: 40,
  sidebar: 240,
  formWidth: 640,
  contentWidth: 1400,
  wideFrom: 768,
} as const;

export const opacity = { pressed: 0.72, disabled: 0.45 } as const;

export const font = {
  counter: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1 },
  result: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 33, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export const cardSurface = {
  backgroundColor: color.card,
  borderColor: color.hairline,
  borderRadius: corner.card,
  borderWidth: 1,
  boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)',
} satisfies ViewStyle;

// Below 16 px, Safari zooms the page when a field takes the focus.
export const inputSurface = {
  backgroundColor: color.card,
  borderColor: color.outline,
  borderRadius: corner.control,
  borderWidth: 1,
  color: color.text,
  fontSize: 16,
  minHeight: size.input,
  paddingHorizontal: space.md,
} satisfies TextStyle;
