import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#17161B',
  surfaceRaised: '#29272F',
  border: '#34323C',
  text: '#FFFFFF',
  textMuted: '#A9A6B3',
  accent: '#B79CFF',
  onAccent: '#16092E',
  danger: '#FF6B81',
  coin: '#FFD166',
  success: '#5FE0A5',
  /** Behind sheets, and behind controls over video. */
  scrim: 'rgba(0, 0, 0, 0.55)',
  scrimStrong: 'rgba(0, 0, 0, 0.85)',
  /** The unfilled part of a progress bar over video. */
  track: 'rgba(255, 255, 255, 0.3)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 6, md: 10, lg: 18, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** Controls over video have no room to scroll, so their text scales less. */
export const MAX_FONT_SCALE = { default: 2, overVideo: 1.3 };

export const overVideoShadow: TextStyle = {
  textShadowColor: colors.scrim,
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 3,
};
