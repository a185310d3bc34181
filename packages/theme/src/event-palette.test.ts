import { expect, test } from 'vitest';
import { bannerOf, paletteOf } from './event-palette';

/** WCAG 2's formula, apart from the library that the palette uses. */
function contrast(...pair: string[]) {
  const [a, b] = pair.map((hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, place) => {
      const part = parseInt(hex.slice(1 + 2 * place, 3 + 2 * place), 16) / 255;
      return sum + weight * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
    }, 0.05),
  );
  return Math.max(a / b, b / a);
}

const STEPS = ['00', '22', '55', '77', '99', 'bb', 'ee', 'ff'];
const COLOURS = STEPS.flatMap((r) => STEPS.flatMap((g) => STEPS.map((b) => `#${r}${g}${b}`)));

test.each(['light', 'dark'] as const)('any colour gives a legible %s palette', (scheme) => {
  const faint = COLOURS.filter((colour) => {
    const { paper, sheet, wash, edge, ink, faded, accent, onAccent, good, caution, danger } = paletteOf(colour, scheme);
    const { banner, onBanner } = bannerOf(colour);
    const isFaintOn = (ground) =>
      contrast(edge, ground) < 3 ||
      [ink, faded, accent, good, caution, danger].some((text) => contrast(text, ground) < 4.5);
    return [paper, sheet, wash].some(isFaintOn) || contrast(accent, onAccent) < 4.5 || contrast(banner, onBanner) < 4.5;
  });
  expect(faint).toEqual([]);
});

test('a colour that is legible already is used as it is', () => {
  expect(paletteOf('#1d3f8f').accent).toBe('#1d3f8f');
  expect(paletteOf('#d4af37', 'dark').accent).toBe('#d4af37');
});
