// A browser has these already, and is spared react-native-svg.
export const G = 'g';
export const Path = 'path';
export const Svg = 'svg';
export const Text = 'text';
