import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import { createTheme, type CSSVariablesResolver, type VariantColorsResolver } from '@mantine/core';
import './mantine.css';

const TONES: Record<string, string> = {
  red: 'var(--danger)',
  green: 'var(--good)',
  yellow: 'var(--caution)',
  gray: 'var(--faded)',
};

/** One fill, for the main action. Every other variant is outlined or plain. */
const variantColorResolver: VariantColorsResolver = ({ color = '', variant }) => {
  const tone = TONES[color] ?? 'var(--accent)';
  const plain = { background: 'transparent', hover: 'var(--wash)', color: tone, border: '1px solid transparent' };
  if (variant === 'filled') {
    // Where it is unknown the button would turn transparent under the pointer.
    const canMix = CSS.supports('color', 'color-mix(in srgb, red, red)');
    return {
      ...plain,
      background: tone,
      hover: canMix ? `color-mix(in srgb, ${tone} 88%, var(--ink))` : tone,
      color: 'var(--on-accent)',
    };
  }
  if (variant === 'default') return { ...plain, color: 'var(--ink)', border: '1px solid var(--edge)' };
  return variant === 'outline' || variant === 'light' ? { ...plain, border: `1px solid ${tone}` } : plain;
};

const radius = 'var(--radius)';

export const mantineTheme = createTheme({
  fontFamily: 'system-ui, sans-serif',
  headings: { fontFamily: 'var(--serif)', fontWeight: '600' },
  fontSizes: {
    xs: 'var(--text-label)',
    sm: 'var(--text-small)',
    md: 'var(--text-body)',
    lg: 'var(--text-name)',
    xl: 'var(--text-title)',
  },
  spacing: {
    xs: 'var(--space-sm)',
    sm: 'var(--space-md)',
    md: 'var(--space-lg)',
    lg: 'var(--space-xl)',
    xl: 'var(--space-xxl)',
  },
  radius: { xs: radius, sm: radius, md: radius, lg: radius, xl: radius },
  shadows: { xs: 'none', sm: 'none', md: 'none', lg: 'none', xl: 'none' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver,
  components: {
    Modal: { defaultProps: { centered: true, padding: 'lg', transitionProps: { duration: 0 } } },
    Drawer: { defaultProps: { position: 'right', padding: 'lg', transitionProps: { duration: 0 } } },
    Menu: { defaultProps: { transitionProps: { duration: 0 }, withInitialFocusPlaceholder: false } },
    Checkbox: { defaultProps: { iconColor: 'var(--on-accent)' } },
    Radio: { defaultProps: { iconColor: 'var(--on-accent)' } },
  },
});

const TOKENS: Record<string, string[]> = {
  paper: ['color-body'],
  sheet: ['color-white', 'color-default', 'color-dark-6', 'color-dark-7'],
  wash: [
    'color-default-hover',
    'color-disabled',
    'primary-color-light',
    'color-gray-0',
    'color-gray-1',
    'color-dark-5',
  ],
  ink: [
    'color-text',
    'color-black',
    'color-bright',
    'color-default-color',
    'color-gray-7',
    'color-gray-9',
    'color-dark-0',
  ],
  faded: ['color-dimmed', 'color-placeholder', 'color-disabled-color', 'color-gray-6', 'color-dark-1', 'color-dark-2'],
  rule: ['color-default-border', 'color-disabled-border', 'color-gray-2', 'color-gray-3', 'color-dark-4'],
  edge: ['color-gray-4', 'color-gray-5', 'color-dark-3'],
  accent: [
    'color-anchor',
    'primary-color-filled',
    'primary-color-filled-hover',
    'color-blue-filled',
    'color-blue-text',
    'color-blue-outline',
  ],
  'on-accent': ['primary-color-contrast'],
  danger: ['color-error', 'color-red-filled', 'color-red-text'],
  good: ['color-green-filled', 'color-green-text'],
  caution: ['color-yellow-filled', 'color-yellow-text'],
};

/** Points Mantine's colours at the look's, which already follow the system's scheme. */
export const mantineColours: CSSVariablesResolver = () => {
  const pairs = Object.entries(TOKENS).flatMap(([token, names]) =>
    names.map((name) => [`--mantine-${name}`, `var(--${token})`]),
  );
  const colours = Object.fromEntries(pairs) as Record<string, string>;
  return { variables: {}, light: colours, dark: colours };
};
