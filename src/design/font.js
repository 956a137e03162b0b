import { useFonts } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Starts loading the bundled font, and says whether styles may name it yet. */
export const useBundledFont = () => useFonts(FONT_FILES)[0];

export const fontOfWeight = (weight, isLoaded) =>
  isLoaded ? { fontFamily: `Figtree${weight}` } : { fontWeight: String(weight) };

/** The phone applies the user's text size itself. */
export const textUnit = (points) => points;
