import type { Language } from '@guestlist/domain';

interface TextTree {
  readonly [key: string]: string | TextTree;
}

type Translated<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : Translated<Tree[Key]> };

export interface Texts<Tree = TextTree> {
  en: Tree;
  'pt-BR': Translated<Tree>;
}

/** One i18next namespace in both languages. A key missing from either fails the type check. */
export function defineTexts<const Tree extends TextTree>(en: Tree, ptBR: NoInfer<Translated<Tree>>): Texts<Tree> {
  return { en, 'pt-BR': ptBR };
}

/** The nearest language that we have to a locale such as "pt-PT". */
export function languageOf(locale: string | undefined): Language {
  return locale?.toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}
