import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

const lightColors = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECE4',
  surfaceSelected: '#FFFFFF',
  border: '#E2DED3',
  inputBorder: '#7C8580',
  text: '#15211E',
  textMuted: '#59635F',
  primary: '#0E4B42',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E1EEE9',
  banner: '#0E3F38',
  onBanner: '#FFFFFF',
  onBannerMuted: '#B5D0C8',
  bannerOverlay: '#FFFFFF26',
  bannerUrgent: '#9E241C',
  onBannerUrgentMuted: '#FBD9D4',
  accent: '#F6CD5B',
  highlightBorder: '#C98500',
  onAccent: '#15211E',
  issue: '#7A4A00',
  issueMuted: '#FCEEC4',
  unclear: '#39527A',
  unclearMuted: '#E5EBF5',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerMuted: '#FBE7E4',
  paper: '#FFFEFB',
  paperInk: '#15211E',
  penInk: '#27428F',
  camera: '#000000',
  scrim: '#08100E99',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#0E1513',
  surface: '#18211E',
  surfaceMuted: '#222D29',
  surfaceSelected: '#3A4843',
  border: '#2D3935',
  text: '#F0EFE9',
  textMuted: '#A2AEA9',
  primary: '#8ED1BF',
  onPrimary: '#06231E',
  primaryMuted: '#17332D',
  banner: '#143F38',
  bannerUrgent: '#86211A',
  issue: '#F6CD5B',
  issueMuted: '#3A2F10',
  unclear: '#ABC2E8',
  unclearMuted: '#1E2A3D',
  danger: '#FFA69C',
  onDanger: '#3D0B07',
  dangerMuted: '#3D1A17',
  paper: '#F0EFE9',
  scrim: '#000000B3',
};

export const themes = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
} as const;

type ColorScheme = keyof typeof themes;
type Theme = (typeof themes)[ColorScheme];

/** The colour pairs of badges, icon tiles and notices. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  issue: { foreground: 'issue', background: 'issueMuted' },
  unclear: { foreground: 'unclear', background: 'unclearMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  accent: { foreground: 'onAccent', background: 'accent' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  onBanner: { foreground: 'onBanner', background: 'bannerOverlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  SourceSerif4_600SemiBold,
  ...Feather.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
} as const;

export const typography = {
  numeral: { fontFamily: fonts.serif, fontSize: 56, lineHeight: 62 },
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 39, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 35, letterSpacing: -0.4 },
  title: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  section: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 30 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 20 } as const;

export const radius = {
  tile: 12,
  input: 14,
  button: 16,
  card: 20,
  banner: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, input: 52, button: 54 } as const;

export const shadows = {
  control: '0 1px 3px rgba(0, 0, 0, 0.18)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.18)',
} as const;

export const MOTION_DURATION_MS = 200;

/** Overrides the system's scheme for a subtree, such as the camera, which is always dark. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[use(ColorSchemeContext) ?? systemScheme];
}

export const MAX_FONT_SCALE = 2;

/** The factor by which the system's text size scales body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether the system's text size is so large that rows should stack their content. */
export function useIsLargeText(): boolean {
  return useFontScale() >= 1.4;
}

/** Below this width, rows with two controls or a badge need a tighter layout. */
export const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Whether the screen is so low that decoration would push the essentials out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}
