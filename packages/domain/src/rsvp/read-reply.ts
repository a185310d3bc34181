import { fold } from '../text/fold';
import type { Answer } from './stages';

/** ASCII punctuation, but for signs: "+1" and "-1" change the seats. Then other punctuation, symbols and emoji. */
const DECORATION =
  /-(?!\d)|[\s!-*,./:-@[-`{-~\u00a1-\u00bf\u2000-\u2bff\u3000-\u303f]|\ufe0e|\ufe0f|[\ud83c-\ud83e\udb40][\udc00-\udfff]/g;

const MEANINGS: [RegExp, Answer | 'stop'][] = [
  [/^(yes|sim|1)$/, 'confirmed'],
  [/^(no|nao|2)$/, 'declined'],
  [/^(por favor |please )?(stop|sair|parar|pare|unsubscribe|descadastrar)( por favor| please)?$/, 'stop'],
  [/\b(parem?|parar) de (me )?(mandar|enviar)\b|\bnao quero (mais )?receber (mais )?mensage/, 'stop'],
  [/\bstop (messaging|texting|sending)\b/, 'stop'],
];

/** What a guest's text means. Undefined for anything that a person has to read. */
export function readReply(text: string): Answer | 'stop' | undefined {
  const words = fold(text).replace(DECORATION, ' ').replace(/ +/g, ' ').trim();
  return MEANINGS.find(([pattern]) => pattern.test(words))?.[1];
}
