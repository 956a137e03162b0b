import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { FONT_FILES } from './fontFiles';

const SOURCES = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** The browser swaps the font in when it arrives, so styles may name it from the start. */
export function useBundledFont() {
  useEffect(() => {
    loadAsync(SOURCES).catch(() => {});
  }, []);
  return true;
}

export const fontOfWeight = (weight) => ({
  fontFamily: `Figtree${weight}, system-ui, sans-serif`,
});

/** In rem, so that text follows the browser's font size. */
export const textUnit = (points, maxScale) => `min(${points / 16}rem, ${points * maxScale}px)`;
