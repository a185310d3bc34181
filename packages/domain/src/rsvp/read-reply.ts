import { fold } from '../text/fold';
import type { Answer } from './stages';

/** ASCII punctuation, but for signs: "+1" and "-1" change the seats. Then other punctuation, symbols and emoji. */
const DECORATION =
  /-(?!\d)|[\s!-*,./:-@[-`{-~\u00a1-\u00bf\u2000-\u2bff\u3000-\u303f]|\ufe0e|\ufe0f|[\ud83c-\ud83e\udb40][\udc00-\udfff]/g;

/** A question, or "Não, vou", whose comma turns it into "No, I am going". */
const DOUBTFUL = /[?¿？⁇⁈⁉❓❔]|nao ?[,.!;]+ ?vou/;

/** The answers are the specification's words, and those on the message's buttons. */
const MEANINGS: [RegExp, Answer | 'stop'][] = [
  [/^(yes|sim|sim vou|1)$/, 'confirmed'],
  [/^(no|nao|nao vou|2)$/, 'declined'],
  [/^(por favor |please )?(stop|sair|parar|pare|unsubscribe|descadastrar)( por favor| please)?$/, 'stop'],
  [/\b(parem?|parar) de (me )?(mandar|enviar)\b|\bnao quero (mais )?receber (mais )?mensage/, 'stop'],
  [/\bstop (messaging|texting|sending)\b/, 'stop'],
];

function wordsOf(text: string): string {
  return fold(text).replace(DECORATION, ' ').replace(/ +/g, ' ').trim();
}

/** What a guest's text means. Undefined for anything that a person has to read, such as a question. */
export function readReply(text: string): Answer | 'stop' | undefined {
  const words = wordsOf(text);
  const meaning = MEANINGS.find(([pattern]) => pattern.test(words))?.[1];
  return meaning !== 'stop' && DOUBTFUL.test(fold(text)) ? undefined : meaning;
}

/** "1" and "2" mean yes and no, but from a party of several they may be how many are coming. */
export function isBareNumber(text: string): boolean {
  return /^\d+$/.test(wordsOf(text));
}

/** How a guest who asked to stop takes that back. */
export function asksToResume(text: string): boolean {
  return /^(start|voltar)$/.test(wordsOf(text));
}
