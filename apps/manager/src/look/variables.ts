/** Declares CSS variables. Numbers are points, and become rems. */
export function variables(prefix: string, values: Record<string, string | number>): string {
  const declare = ([name, value]: [string, string | number]): string =>
    `--${prefix}${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${typeof value === 'number' ? `${value / 16}rem` : value};`;
  return Object.entries(values).map(declare).join('');
}
