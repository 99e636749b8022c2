export const COLORS = {
  primary: '#FF8C42',
  primaryEdge: '#D9640F',
  primaryShade: '#F57C2E',
  primaryTint: '#FFE9D6',
  primaryText: '#B23A09',
  primaryTitle: '#E2620E',
  secondary: '#5F49C4',
  secondaryEdge: '#43309E',
  secondaryShade: '#6C57CF',
  success: '#1B7F4B',
  successEdge: '#125A34',
  successText: '#166B3F',
  danger: '#C62828',
  dangerEdge: '#8E1B1B',
  dangerText: '#B71C1C',
  info: '#125E9E',
  warning: '#7A5200',
  like: '#B8134B',
  highlight: '#FFD45E',
  text: '#2C2C2C',
  textSecondary: '#6B6560',
  textInverse: '#FFFFFF',
  border: '#ECE7E2',
  borderStrong: '#D3CCC5',
  background: '#FFFFFF',
  surface: '#F5F2EF',
  warm: '#FFF8F1',
  scrim: '#1E160F8C',
  shadow: '#2C2C2C1F',
  transparent: '#FFFFFF00',
  peach: '#FFE3CC',
  peachShade: '#FFC9A0',
  blue: '#D5EEFE',
  violet: '#E9E3FA',
  green: '#DAF3E3',
  pink: '#FFDFE9',
  yellow: '#FFF1C2',
  peachGradientStart: '#FEDEBF',
  peachGradientEnd: '#F9A55F',
  blueGradientStart: '#CBEBFE',
  blueGradientEnd: '#62BDF8',
  violetGradientStart: '#E6DFF7',
  violetGradientEnd: '#A194E2',
  greenGradientStart: '#DDF1E4',
  greenGradientEnd: '#7CCB96',
};

export type Colors = typeof COLORS;
export type ColorName = keyof Colors;

/** Each pastel background, with the text or icon color that keeps 4.5:1 contrast on it. */
export const TINT_FOREGROUNDS = {
  peach: 'primaryText',
  blue: 'info',
  violet: 'secondary',
  green: 'successText',
  pink: 'dangerText',
  yellow: 'warning',
} as const satisfies Partial<Record<ColorName, ColorName>>;

export type TintName = keyof typeof TINT_FOREGROUNDS;
export type GradientName = 'peach' | 'blue' | 'violet' | 'green';

const FONTS = { regular: 'Lexend_400Regular', semiBold: 'Lexend_600SemiBold', bold: 'Lexend_700Bold' };

export const TYPOGRAPHY = {
  score: { fontFamily: FONTS.bold, fontSize: 56, lineHeight: 64 },
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADIUS = { small: 12, control: 16, card: 22, sheet: 28, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  control: 56,
  /** The bottom edge of a raised button or tile. */
  edge: 4,
  border: 1.5,
  /** Content is centered at this width on a tablet. */
  maxContentWidth: 600,
};

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;
export const MAX_FONT_SCALE = 1.6;
