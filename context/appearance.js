import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../src/design/colors';
import { useBundledFont } from '../src/design/font';
import { typeStyles } from '../src/design/type';

const appearances = {};

function appearanceFor(scheme, isFontLoaded) {
  const key = `${scheme} ${isFontLoaded}`;
  appearances[key] ??= { colors: PALETTES[scheme], type: typeStyles(isFontLoaded) };
  return appearances[key];
}

const AppearanceContext = createContext(appearanceFor('light', false));

export function AppearanceProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = appearanceFor(scheme, useBundledFont());
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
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
