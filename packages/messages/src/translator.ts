import type { Language } from '@guestlist/domain';
import { createInstance } from 'i18next';
import type { Texts } from './define-texts';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type Translate<T extends Texts<unknown>> = (
  key: Paths<T['en']>,
  values?: Record<string, string | number | undefined>,
) => string;

const i18n = createInstance();
let namespaces = 0;
const translators = new Map<unknown, Partial<Record<Language, unknown>>>();

/**
 * Looks up one set of texts in one language. Each screen or module imports just the set that it shows, so a page
 * carries no text that it does not use. Values are inserted as they are: escaping is the renderer's job.
 */
export function translator<T extends Texts<unknown>>(texts: T, language: Language): Translate<T> {
  let byLanguage = translators.get(texts);
  if (!byLanguage) translators.set(texts, (byLanguage = {}));
  return (byLanguage[language] ??= build(texts, language)) as Translate<T>;
}

const isSmallNumber = (value: unknown): boolean => /^\d{1,3}$/.test(String(value));

function build(texts: Texts<unknown>, language: Language): (key: string, values?: object) => string {
  if (!i18n.isInitialized)
    void i18n.init({
      lng: language,
      fallbackLng: false,
      resources: {},
      initAsync: false,
      interpolation: { escapeValue: false },
    });
  const namespace = `texts${++namespaces}`;
  const t = i18n.addResourceBundle(language, namespace, texts[language]).getFixedT(language, namespace);
  // Lists ask for the same few words, and the same small counts and table numbers, in every row.
  const known = Object.create(null) as Record<string, string>;
  return (key, values) => {
    if (!values) return (known[key] ??= t(key));
    const fill = (): string => t(key, { count: Reflect.get(values, 'count'), replace: values });
    return Object.values(values).every(isSmallNumber) ? (known[key + JSON.stringify(values)] ??= fill()) : fill();
  };
}
