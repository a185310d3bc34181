import { setLanguage } from '@guestlist/client/react';
import type { Language } from '@guestlist/domain';
import { languageOf } from '@guestlist/messages';

const KEY = 'language';

function show(language: Language): void {
  setLanguage(language);
  document.documentElement.lang = language;
}

export function restoreLanguage(): void {
  show(languageOf(navigator.language));
  try {
    show(languageOf(localStorage.getItem(KEY) ?? navigator.language));
  } catch {
    // Storage is blocked, so the browser's language stands.
  }
}

export function chooseLanguage(language: Language): void {
  show(language);
  localStorage.setItem(KEY, language);
}
