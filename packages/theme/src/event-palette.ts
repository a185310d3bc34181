import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { palettes, type Palette } from './colours';

extend([a11y]);

type Scheme = keyof typeof palettes;

/** A start for a colour picker. */
// prettier-ignore
export const suggestedColours = [
  '#7a1626', '#c9788a', '#b9603c', '#d4af37', '#7d8f69', '#14573f',
  '#0e7c86', '#14284b', '#2244dd', '#7b5ea7', '#e0257b', '#222222',
];

/** WCAG's least contrasts. */
const FOR_TEXT = 4.5;
const FOR_OUTLINES = 3;

/** The most saturation, and the lightness, of each tone that only hints at the event's colour. */
const TINTS = {
  light: {
    paper: [45, 97],
    sheet: [45, 99],
    wash: [40, 92],
    rule: [25, 83],
    edge: [12, 52],
    faded: [12, 38],
    ink: [25, 12],
  },
  dark: {
    paper: [30, 7],
    sheet: [26, 11],
    wash: [22, 15],
    rule: [18, 22],
    edge: [12, 46],
    faded: [14, 70],
    ink: [35, 93],
  },
} as const;

/**
 * A whole palette from an event's colour, legible whatever that is: a tone that would be hard to read keeps its hue and
 * is darkened, or lightened, until it is not. With no colour it is the product's own.
 */
export function paletteOf(colour: string | undefined, scheme: Scheme = 'light'): Palette {
  const own = palettes[scheme];
  if (colour === undefined) return own;
  const { h, s } = colord(colour).toHsl();

  function tint(name: keyof typeof TINTS.light): string {
    const [most, l] = TINTS[scheme][name];
    return colord({ h, s: Math.min(s, most), l }).toHex();
  }

  /** Of the three grounds, the wash gives the least contrast. */
  function legible(wanted: string, contrast = FOR_TEXT): string {
    let tone = wanted;
    for (let step = 0.01; colord(tone).contrast(tint('wash')) < contrast; step += 0.01) {
      tone = colord(wanted)
        .lighten(scheme === 'dark' ? step : -step)
        .toHex();
    }
    return tone;
  }

  return {
    paper: tint('paper'),
    sheet: tint('sheet'),
    wash: tint('wash'),
    rule: tint('rule'),
    ink: tint('ink'),
    faded: legible(tint('faded')),
    edge: legible(tint('edge'), FOR_OUTLINES),
    accent: legible(colour),
    onAccent: tint('sheet'),
    good: legible(own.good),
    caution: legible(own.caution),
    danger: legible(own.danger),
  };
}

/** The event's colour exactly as chosen, as a ground, with the text that reads best on it. */
export function bannerOf(colour = palettes.light.accent): { banner: string; onBanner: string } {
  return { banner: colour, onBanner: colord(colour).contrast('#ffffff') >= FOR_TEXT ? '#ffffff' : '#000000' };
}
