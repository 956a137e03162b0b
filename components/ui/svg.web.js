// The browser draws these itself, which keeps react-native-svg out of the web bundle.
export const Svg = 'svg';
export const Path = 'path';
export const Line = 'line';
export const Rect = 'rect';
