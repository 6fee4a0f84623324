import type { TextStyle } from 'react-native';

/** Red is reserved for clashes, failures and overdue items. */
export const COURSE_TONES = [
  'green',
  'blue',
  'purple',
  'orange',
  'pink',
  'yellow',
  'teal',
] as const;
export type CourseTone = (typeof COURSE_TONES)[number];
export type Tone = CourseTone | 'accent' | 'red' | 'neutral';

export interface ToneColors {
  /** Text and icons. */
  ink: string;
  /** The background behind `ink`. */
  tint: string;
}

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<'page' | 'card' | 'well' | 'line' | 'border' | 'scrim', string>;
  text: Record<'main' | 'soft' | 'quiet' | 'onAccent' | 'onGradient' | 'onGradientSoft', string>;
  tones: Record<Tone, ToneColors>;
  gradient: readonly [string, string];
}

/** A text or icon color: a text role, or the ink of a tone. */
export type ForegroundColor = keyof Theme['text'] | Tone;

export const THEME_COLORS = ['green', 'teal', 'blue', 'purple', 'pink', 'orange'] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

export const THEME_GRADIENTS: Record<ThemeColor, Theme['gradient']> = {
  green: ['#047857', '#0B5563'],
  teal: ['#0E6E85', '#1E3A8A'],
  blue: ['#1D4ED8', '#312E81'],
  purple: ['#7E22CE', '#3730A3'],
  pink: ['#BE185D', '#701A75'],
  orange: ['#B4400B', '#9D174D'],
};

/** The backgrounds of the icons in ios/ and android/. */
export const APP_ICON_GRADIENTS = {
  Default: THEME_GRADIENTS.green,
  Midnight: ['#1F2937', '#0B0F14'],
  Violet: THEME_GRADIENTS.purple,
  Sunset: ['#C2410C', '#9D174D'],
} as const;

const GRADIENT_TEXT = { onGradient: '#FFFFFF', onGradientSoft: '#E3F8EE' };
/** Darkens a panel on the gradient. */
export const GRADIENT_OVERLAY = 'rgba(0, 0, 0, 0.18)';

const LIGHT_GREEN = { ink: '#047857', tint: '#E3F8EE' };
const DARK_GREEN = { ink: '#4ADE9B', tint: '#102E24' };

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: {
      page: '#F9FAFB',
      card: '#FFFFFF',
      well: '#F3F4F6',
      line: '#EEF0F2',
      border: '#D1D5DB',
      scrim: 'rgba(17, 24, 39, 0.45)',
    },
    text: {
      main: '#111827',
      soft: '#4B5563',
      quiet: '#646B78',
      onAccent: '#FFFFFF',
      ...GRADIENT_TEXT,
    },
    tones: {
      accent: LIGHT_GREEN,
      green: LIGHT_GREEN,
      blue: { ink: '#1D4ED8', tint: '#E8F0FE' },
      orange: { ink: '#B4400B', tint: '#FFF1E5' },
      purple: { ink: '#7E22CE', tint: '#F5ECFE' },
      pink: { ink: '#BE185D', tint: '#FDECF4' },
      yellow: { ink: '#854D0E', tint: '#FEF6D4' },
      teal: { ink: '#0E6E85', tint: '#E0F5F9' },
      red: { ink: '#B91C1C', tint: '#FEEBEB' },
      neutral: { ink: '#4B5563', tint: '#EEF0F2' },
    },
    gradient: THEME_GRADIENTS.green,
  },
  dark: {
    scheme: 'dark',
    colors: {
      page: '#0B0F14',
      card: '#161B22',
      well: '#212832',
      line: '#252C36',
      border: '#3D4654',
      scrim: 'rgba(0, 0, 0, 0.65)',
    },
    text: {
      main: '#F3F4F6',
      soft: '#C3C9D2',
      quiet: '#9AA3B0',
      onAccent: '#06281C',
      ...GRADIENT_TEXT,
    },
    tones: {
      accent: DARK_GREEN,
      green: DARK_GREEN,
      blue: { ink: '#8DB4FF', tint: '#15233F' },
      orange: { ink: '#FDB27A', tint: '#35200F' },
      purple: { ink: '#D0A8FB', tint: '#2A1A3D' },
      pink: { ink: '#F9A0C8', tint: '#381628' },
      yellow: { ink: '#F5D36B', tint: '#30280C' },
      teal: { ink: '#6FD6EA', tint: '#0E2B32' },
      red: { ink: '#FCA0A0', tint: '#3A1617' },
      neutral: { ink: '#C3C9D2', tint: '#212832' },
    },
    gradient: THEME_GRADIENTS.green,
  },
};

/** Style sheets are cached per theme object, so memoize the result. */
export function createTheme(scheme: Theme['scheme'], color: ThemeColor): Theme {
  const baseTheme = themes[scheme];
  return {
    ...baseTheme,
    text: {
      ...baseTheme.text,
      onAccent: scheme === 'dark' ? baseTheme.tones[color].tint : baseTheme.text.onAccent,
      onGradientSoft: themes.light.tones[color].tint,
    },
    tones: { ...baseTheme.tones, accent: baseTheme.tones[color] },
    gradient: THEME_GRADIENTS[color],
  };
}

export const RADIUS = { block: 8, field: 12, card: 16, largeCard: 20, pill: 999 };
export const PAGE_MARGIN = 16;
export const SECTION_GAP = 20;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const CARD_SHADOW = '0 1px 2px rgba(17, 24, 39, 0.06)';
export const RAISED_SHADOW = '0 8px 16px rgba(17, 24, 39, 0.14)';

export const WORDMARK_FONT: TextStyle = { fontFamily: 'Montserrat-ExtraBold' };

export const TYPOGRAPHY = {
  wordmark: { fontSize: 30, lineHeight: 36, letterSpacing: -1 },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
