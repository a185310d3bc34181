import type { Language } from '../model/setup';
import { fold } from '../text/fold';

const IN_PORTUGUESE = {
  name: 'nome',
  event: 'evento',
  date: 'data',
  place: 'local',
  occasions: 'ocasiões',
  link: 'link',
  deadline: 'prazo',
  table: 'mesa',
  host: 'anfitrião',
  sender: 'remetente',
} as const;
export type Placeholder = keyof typeof IN_PORTUGUESE;
export const placeholders = Object.keys(IN_PORTUGUESE) as Placeholder[];
export type PlaceholderValues = Record<Placeholder, string | undefined>;

const MARK = /\{\{?([^{}\n]{1,30})\}\}?/g;

export function placeholderMark(placeholder: Placeholder, language: Language): string {
  return `{${language === 'en' ? placeholder : IN_PORTUGUESE[placeholder]}}`;
}

/** Either language's name is read, whatever the event's. */
function placeholderNamed(name = ''): Placeholder | undefined {
  const folded = fold(name.trim());
  return placeholders.find((each) => each === folded || fold(IN_PORTUGUESE[each]) === folded);
}

/** The first mark that stands for nothing, such as a mistyped one. */
export function unknownMarkIn(text: string): string | undefined {
  return [...text.matchAll(MARK)].find(([, name]) => !placeholderNamed(name))?.[0];
}

/**
 * Prepares a text for filling in. A line none of whose placeholders has a value is left out, as "Table: {table}" is for
 * someone with no table. Beside one that has a value, a missing one reads as `unknown`. Values are never read for marks.
 */
export function textFiller(text: string, unknown: string): (values: PlaceholderValues) => string {
  const marks = new Map([...text.matchAll(MARK)].map(([mark, name]) => [mark, placeholderNamed(name)]));
  const lines = text
    .split(/\r?\n/)
    .map((line) => ({ line, used: (line.match(MARK) ?? []).flatMap((mark) => marks.get(mark) ?? []) }));
  return (values) =>
    lines
      .filter(({ used }) => used.length === 0 || used.some((each) => values[each] !== undefined))
      .map(({ line }) =>
        line.replace(MARK, (mark) => {
          const placeholder = marks.get(mark);
          return placeholder ? (values[placeholder] ?? (placeholder === 'link' ? '' : unknown)) : mark;
        }),
      )
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
}
