import { startsWithGivenName } from '../words/known-names';
import { exactly, startingWith, wordsOf } from '../words/words';
import { readYesNo } from './answers';
import { readCount, type Count } from './counts';
import { isOnePlainName, splitNames } from './names';
import type { Mention } from './mention';

/** What a companions cell says: names, a number or a plain yes. Nothing is set for a no. */
export interface CompanionCell {
  people: Mention[];
  count?: Count;
  yes?: boolean;
  /** Free text that names nobody. */
  unclear?: boolean;
  doubtful?: boolean;
}

const LEADING_YES = /^(?:sim|s[ií]|yes)(?:[\s,.:;!(–-]+|$)/i;
const REFUSAL = startingWith(
  `nao, no, not, none, nenhum, nenhuma, ninguem, ninguno, sem, sin, (?:vou|irei|voy) (?:sozinh[ao]|sol[ao])`,
);
const ALLOWED = exactly(
  'allowed, permitido, liberado, invited, (?:com|con|with)(?: acompanhante| acompanante| guest)?',
);
const UNSURE = startingWith(`talvez, maybe, quizas?, tal vez, ainda nao, nao sei, not sure, no se, perguntar, ver com,
  verificar, ask, pendente, pending, depende, possibly`);
const SENTENCE = /\b(?:vou|irei|levarei|levar|levo|voy|llevo|llevare|will|am|bringing|bring|plus one)\b/;

export function readCompanions(text: string): CompanionCell {
  // Most cells are one whole name.
  if (
    startsWithGivenName(text) &&
    /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)+$/u.test(text) &&
    isOnePlainName(text) &&
    !text.startsWith('Will ')
  ) {
    return { people: [{ name: text }] };
  }
  const count = readCount(text);
  if (count) return { people: [], count };
  const words = wordsOf(text);
  const answer = readYesNo(text) ?? (ALLOWED.test(words) ? true : undefined);
  if (answer !== undefined) return { people: [], yes: answer };
  if (UNSURE.test(words) && words !== 'nao sei o nome') return { people: [], unclear: true };
  if (REFUSAL.test(words) && !/^(?:sem nome|sin nombre|nao sei o nome)$/.test(words)) return { people: [] };
  if (LEADING_YES.test(text)) {
    const rest = text.replace(LEADING_YES, '').replace(/^([^(]*)\)$/, '$1');
    const cell = SENTENCE.test(wordsOf(rest)) ? { people: [], count: countIn(rest) } : readCompanions(rest);
    return { ...cell, yes: true };
  }
  if (SENTENCE.test(words) && !/^will\b/.test(words))
    return { people: [], yes: true, count: countIn(text), unclear: true };
  if (!/\p{L}/u.test(text) || text.includes('@')) return { people: [], unclear: true };
  const list = isOnePlainName(text) ? text : withoutNumbering(text);
  return splitNames(list.replace(/[^\S\n]+/g, ' ').replace(/^(?:and|e|y|com|con|with) (?=\p{L}{3})/u, ''), {
    list: true,
  });
}

function countIn(sentence: string): Count | undefined {
  return readCount(/\b\d{1,2}\b/.exec(sentence)?.[0] ?? '');
}

/** "2 (Nino e Bel)", "1. Nino", "Nino - 5 anos" and "Nino - Bel" all become plain lists. */
function withoutNumbering(text: string): string {
  return text
    .replace(/^\d+ ?\((.*)\)$/, '$1')
    .replace(/(^|\s)(?:\d{1,2} ?[.):-]|[•*]) ?(?=\p{L})|^- ?/gmu, '$1;')
    .replace(/ [-–] ([^,;\n]*)/g, (_, after: string) =>
      /^\p{Lu}\S* \p{Lu}/u.test(after) ? `;${after}` : ` (${after})`,
    );
}
