import { alpha, colorsTuple, createTheme, defaultVariantColorsResolver, getThemeColor } from '@mantine/core';

/** The colours of LOOK.md. */
export const theme = createTheme({
  colors: {
    // Mantine reads index 0 as text, 2 as muted text, 4 as borders, 6 as surfaces and 7 as the background.
    dark: [
      '#FFFFFF',
      '#D6D4DD',
      '#A9A6B3',
      '#8A8795',
      '#34323C',
      '#29272F',
      '#17161B',
      '#000000',
      '#17161B',
      '#000000',
    ],
    accent: [
      '#F5F1FF',
      '#E9E0FF',
      '#D8C9FF',
      '#C7B2FF',
      '#B79CFF',
      '#A98AFA',
      '#9673EE',
      '#805BD8',
      '#6544B3',
      '#472E85',
    ],
    muted: colorsTuple('#A9A6B3'),
    danger: colorsTuple('#FF6B81'),
    success: colorsTuple('#5FE0A5'),
  },
  primaryColor: 'accent',
  primaryShade: 4,
  black: '#16092E',
  autoContrast: true,
  defaultRadius: 'md',
  radius: { sm: '6px', md: '10px', lg: '18px' },
  respectReducedMotion: true,
  headings: { sizes: { h1: { fontSize: '26px', fontWeight: '800' }, h2: { fontSize: '16px' } } },
  variantColorResolver: (input) => {
    const defaultColors = defaultVariantColorsResolver(input);
    if (input.variant !== 'light') return defaultColors;
    const color = getThemeColor(input.color, input.theme);
    return { ...defaultColors, color, background: alpha(color, 0.14), hover: alpha(color, 0.22) };
  },
  components: {
    Badge: { defaultProps: { variant: 'light', color: 'muted', tt: 'none', miw: 'max-content' } },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 'lg', closeButtonProps: { 'aria-label': 'Close' } },
      styles: { content: { '--mantine-color-body': 'var(--mantine-color-dark-6)' } },
    },
    Text: { styles: { root: { overflowWrap: 'anywhere' } } },
  },
});
