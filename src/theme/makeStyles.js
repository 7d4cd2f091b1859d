import { createContext, use } from 'react';
import { PixelRatio, StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from './tokens.js';

// Paper's own hook merges themes on every call, which adds up over a list of rows.
export const ThemeContext = createContext(THEMES.light);

export const useSystemTheme = () => THEMES[useColorScheme()] ?? THEMES.light;

export const useColors = () => use(ThemeContext).colors;

/** Whether the phone's text is set so large that two fields no longer fit side by side. */
export const isTextLarge = () => PixelRatio.getFontScale() > 1.3;

/** A hook that gives a style sheet built once for each theme. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    'use no memo';
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}

const TONES = ['text', 'muted', 'primary', 'success', 'warning', 'error', 'onPrimary', 'onTint'];

/** A style for each colour that words and icons take. */
export const useTones = makeStyles((colors) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
);
