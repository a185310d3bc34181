import type { Language } from '@guestlist/domain';
import { languageOf, translator, type Translate } from '@guestlist/messages';
import { guestPageTexts } from '@guestlist/messages/guest-page';

document.documentElement.lang = languageOf(navigator.language);

/** The browser's, until the event's is known. */
export const language = (): Language => languageOf(document.documentElement.lang);

export const t: Translate<typeof guestPageTexts> = (key, values) => translator(guestPageTexts, language())(key, values);
