import type { Language, Look } from '@guestlist/domain';
import { lookTexts } from '@guestlist/messages/look';

/** In one line, for History. */
export function describeLook({ style = 'classic', coverId, logoId, ...written }: Look, language: Language): string {
  const { styles, cover, logo } = lookTexts[language];
  return [styles[style], coverId && cover, logoId && logo, ...Object.values(written)].filter(Boolean).join(' · ');
}
