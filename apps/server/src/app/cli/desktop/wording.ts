import { languageOf, translator } from '@guestlist/messages';
import { desktopTexts } from '@guestlist/messages/desktop';

/** Producers read what the shortcuts say, so it is in the computer's language. */
export const say = translator(desktopTexts, languageOf(new Intl.DateTimeFormat().resolvedOptions().locale));
