import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../src/design/colors';
import { useBundledFont } from '../src/design/font';
import { typeStyles } from '../src/design/type';

const appearances = {};

/** The navigator paints its own background, which shows between screens as they move. */
function navigatorThemeFor(scheme) {
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: PALETTES[scheme].page } };
}

function appearanceFor(scheme, isFontLoaded) {
  const key = `${scheme} ${isFontLoaded}`;
  appearances[key] ??= {
    colors: PALETTES[scheme],
    type: typeStyles(isFontLoaded),
    navigatorTheme: navigatorThemeFor(scheme),
  };
  return appearances[key];
}

const AppearanceContext = createContext(appearanceFor('light', false));

export function AppearanceProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = appearanceFor(scheme, useBundledFont());
  return (
    <AppearanceContext value={appearance}>
      <ThemeProvider value={appearance.navigatorTheme}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}

export const useColors = () => useContext(AppearanceContext).colors;

/** Makes a hook for `define(colors, type)`'s styles, which are built once for each appearance. */
export function themedStyles(define) {
  const sheets = new Map();
  const sheetFor = (appearance) => {
    if (!sheets.has(appearance)) {
      sheets.set(appearance, StyleSheet.create(define(appearance.colors, appearance.type)));
    }
    return sheets.get(appearance);
  };
  return function useStyles() {
    return sheetFor(useContext(AppearanceContext));
  };
}
