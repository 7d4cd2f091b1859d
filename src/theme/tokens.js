import { configureFonts } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { control: 8, card: 12, dialog: 24, round: 999 };
export const size = {
  hairline: 1,
  outline: 2,
  dot: 6,
  bar: 10,
  smallIcon: 18,
  icon: 24,
  target: 48,
  field: 56,
  row: 64,
  emblem: 72,
};

// A grey that shows on every ground, light or dark.
export const RIPPLE_COLOR = '#80808050';

// app.json builds these into the app. Android knows each by its file's name, and iOS by its own.
export const FONT = {
  regular: 'Hind-Regular',
  strong: 'Hind-SemiBold',
  icons: 'MaterialDesignIcons',
};

// Hind sets a decimal point so tight that 0.5 can read as 05. A little spacing opens it up.
const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0.2) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typeScale = {
  figure: face(FONT.strong, 24, 34),
  title: face(FONT.strong, 19, 28),
  heading: face(FONT.strong, 16, 24),
  body: face(FONT.regular, 16, 24),
  digits: face(FONT.regular, 16, 24, 0.8),
  label: face(FONT.strong, 14, 21),
  caption: face(FONT.regular, 14, 21),
  tag: face(FONT.strong, 12, 18),
};

/** How far the words in a header follow the phone's text size. Past it, too few would fit to read. */
export const BAR_TEXT_SCALE = 1.3;

// Each weight is a family of its own, so no style may ask for a heavier one.
const paperFonts = Object.fromEntries(
  Object.entries(configureFonts()).map(([variant, font]) => [
    variant,
    {
      ...font,
      letterSpacing: 0,
      fontWeight: 'normal',
      fontFamily: font.fontWeight === '400' ? FONT.regular : FONT.strong,
    },
  ]),
);

// Importing Paper's own themes would bundle, and run at start-up, every component that it has.
function themeOf(dark, palette) {
  const { text, muted, card, background, tint, onTint, line, raised } = palette;
  return {
    dark,
    fonts: paperFonts,
    colors: {
      ...palette,
      surface: background,
      surfaceVariant: card,
      onSurface: text,
      onBackground: text,
      onSurfaceVariant: muted,
      primaryContainer: tint,
      onPrimaryContainer: onTint,
      secondaryContainer: tint,
      onSecondaryContainer: onTint,
      inverseSurface: text,
      inverseOnSurface: background,
      surfaceDisabled: line,
      onSurfaceDisabled: palette.outline,
      outlineVariant: line,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const THEMES = {
  light: themeOf(false, {
    primary: '#1565C0',
    onPrimary: '#FFFFFF',
    inversePrimary: '#90CAF9',
    success: '#2E7D32',
    warning: '#A85400',
    error: '#C62828',
    text: '#1A1A1A',
    muted: '#555A60',
    outline: '#7A8087',
    line: '#DFE3E8',
    background: '#FEFEFE',
    card: '#F8F9FA',
    raised: '#FFFFFF',
    tint: '#E3F2FD',
    onTint: '#0D47A1',
    warningTint: '#FFF3E0',
    backdrop: '#00000080',
  }),
  dark: themeOf(true, {
    primary: '#90CAF9',
    onPrimary: '#0B1F33',
    inversePrimary: '#0D47A1',
    success: '#81C784',
    warning: '#FFB74D',
    error: '#EF9A9A',
    text: '#EDEDED',
    muted: '#BDC1C6',
    outline: '#8F949A',
    line: '#424242',
    background: '#121212',
    card: '#2D2D2D',
    raised: '#2D2D2D',
    tint: '#16344F',
    onTint: '#E3F2FD',
    warningTint: '#3B2A10',
    backdrop: '#000000B3',
  }),
};

export function navigationThemeOf({ dark, colors }) {
  const { primary, background, text, line, error } = colors;
  const [regular, strong] = [FONT.regular, FONT.strong].map((fontFamily) => ({
    fontFamily,
    fontWeight: 'normal',
  }));
  return {
    dark,
    colors: { primary, background, text, card: background, border: line, notification: error },
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
  };
}
