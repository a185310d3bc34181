import type { Language } from '@guestlist/domain';
import { translator, type Texts, type Translate } from '@guestlist/messages';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const languageStore = createStore<Language>(() => 'en');

export function currentLanguage(): Language {
  return languageStore.getState();
}

export function setLanguage(language: Language): void {
  languageStore.setState(language, true);
}

export function useLanguage(): Language {
  return useStore(languageStore);
}

export function useTexts<T extends Texts<unknown>>(texts: T): Translate<T> {
  return translator(texts, useLanguage());
}
