import '@fontsource/source-serif-4/600.css';
import { cornerRadius, iconStroke, palettes, serifFamily, space, touchTarget, typeScale } from '@guestlist/theme';
import './base.css';
import { variables } from './variables';

const sizes = Object.fromEntries(Object.entries(typeScale).map(([name, { size }]) => [name, size]));
const shapes = {
  radius: cornerRadius,
  touchTarget,
  serif: `'${serifFamily}', Georgia, serif`,
  iconStroke: String(iconStroke),
};

// The theme package's values, as the CSS variables that every style sheet here uses.
document.head.appendChild(document.createElement('style')).textContent = `
  :root { ${variables('', { ...palettes.light, ...shapes })} ${variables('space-', space)} ${variables('text-', sizes)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${variables('', palettes.dark)} } }`;
