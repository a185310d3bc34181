import '@fontsource/archivo-black/400.css';
import '@fontsource/cinzel/600.css';
import '@fontsource/cormorant-garamond/600-italic.css';
import type { Look } from '@guestlist/domain';
import { bannerOf, paletteOf } from '@guestlist/theme/event-palette';
import './event-look.css';
import { variables } from './variables';

const colours = document.head.appendChild(document.createElement('style'));

/** Dresses the whole page as the event. A browser fetches only the lettering that the style uses. */
export function wearLook(eventName: string, { style = 'classic', colour }: Look = {}): void {
  const dark = `color-scheme: dark; ${variables('', paletteOf(colour, 'dark'))}`;
  const byDay = style === 'formal' ? dark : variables('', paletteOf(colour));
  const longestWord = Math.max(1, ...eventName.split(/[\s-]/).map(({ length }) => length));
  document.documentElement.dataset.style = style;
  colours.textContent = `
    :root[data-style] { ${byDay} ${variables('', bannerOf(colour))} --longest-word: ${longestWord}; }
    @media screen and (prefers-color-scheme: dark) { :root[data-style] { ${dark} } }`;
}
