import { palettes, type Palette } from '@guestlist/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export { cornerRadius, iconStroke, space, touchTarget, typeScale } from '@guestlist/theme';
export type Tone = keyof Palette;

/** On a tablet, content keeps to a column that the eye can cross. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

/** Read once at the root: in a browser, `useColorScheme` runs a media query in every render of every caller. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

export function useColours(): Palette {
  return palettes[useContext(SchemeContext)];
}

/** Returns the hook that gives the style sheet for the colour scheme. Each is built when it is first drawn with. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  const sheetFor = (scheme: keyof typeof palettes): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
