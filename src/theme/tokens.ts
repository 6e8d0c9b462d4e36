import type { TextStyle } from 'react-native';

export interface Tone {
  foreground: string;
  background: string;
}

export type ToneName = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'onPrimary';

const lightColors = {
  primary: '#1344FF',
  primaryText: '#1344FF',
  primaryTint: '#EEF2FF',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#E4EAFF',
  onPrimaryFill: '#0E35D1',
  background: '#F1F3F5',
  card: '#FFFFFF',
  neutralFill: '#F3F4F6',
  text: '#16181D',
  secondaryText: '#5F6673',
  border: '#E3E6EB',
  muted: '#AEB4C0',
  success: '#14763A',
  successTint: '#E9F9EF',
  warning: '#A14A07',
  warningTint: '#FFF6E0',
  danger: '#C62222',
  dangerTint: '#FDEEEE',
  scrim: 'rgba(13, 15, 20, 0.45)',
};

export type ColorName = keyof typeof lightColors;

type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  primary: '#2F5BFF',
  primaryText: '#93ABFF',
  primaryTint: '#1A2344',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#EEF2FF',
  onPrimaryFill: '#2449D6',
  background: '#0D0F14',
  card: '#171A21',
  neutralFill: '#222630',
  text: '#F2F4F8',
  secondaryText: '#9CA4B3',
  border: '#2A2F3A',
  muted: '#5A6272',
  success: '#62D68D',
  successTint: '#12291C',
  warning: '#F5BE5B',
  warningTint: '#2F2410',
  danger: '#FF8F8F',
  dangerTint: '#351819',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const lightAvatarTones: Tone[] = [
  { foreground: '#1F2F8F', background: '#E2E7FC' },
  { foreground: '#0B6B57', background: '#DEF9F1' },
  { foreground: '#85480F', background: '#FDEEDF' },
  { foreground: '#661A8C', background: '#F3E3FC' },
  { foreground: '#8F1746', background: '#FCE3EC' },
  { foreground: '#125F86', background: '#E0F3FD' },
];

const darkAvatarTones: Tone[] = [
  { foreground: '#B4C1FF', background: '#212A52' },
  { foreground: '#86E3CB', background: '#14332D' },
  { foreground: '#F5C48F', background: '#382915' },
  { foreground: '#DDB2F7', background: '#321D40' },
  { foreground: '#F9AECB', background: '#3D1B29' },
  { foreground: '#9AD6F7', background: '#152F3E' },
];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  avatarTones: Tone[];
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    neutral: { foreground: colors.secondaryText, background: colors.neutralFill },
    primary: { foreground: colors.primaryText, background: colors.primaryTint },
    success: { foreground: colors.success, background: colors.successTint },
    warning: { foreground: colors.warning, background: colors.warningTint },
    danger: { foreground: colors.danger, background: colors.dangerTint },
    onPrimary: { foreground: colors.onPrimary, background: colors.onPrimaryFill },
  };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
  avatarTones: lightAvatarTones,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
  avatarTones: darkAvatarTones,
};

/** One family name with a numeric weight, so that Chinese fallback glyphs keep the weight. */
const fontFamily = 'Pretendard';

export const typography = {
  hero: { fontFamily, fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontFamily, fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontFamily, fontSize: 17, lineHeight: 23, fontWeight: '700' },
  cardTitle: { fontFamily, fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontFamily, fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontFamily, fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;

/** System text size is honoured up to 200%, the WCAG requirement. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { badge: 6, tile: 12, button: 16, card: 20, pill: 999 };

export const sizes = { touchTarget: 44, header: 56, button: 52, chip: 36, iconTile: 36 };

export const shadows = {
  floating: '0 6px 20px rgba(13, 15, 20, 0.18)',
  primary: '0 6px 18px rgba(19, 68, 255, 0.32)',
};

export const MOTION_DURATION_MS = 240;
