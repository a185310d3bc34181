import {
  CHILD,
  FAMILY_SEATS,
  LEADING_POSSESSIVE,
  MANY_SEATS,
  NAME_TO_COME,
  ONE_SEAT,
  isTitle,
} from '../words/people-words';
import { wordsOf } from '../words/words';
import { readCount, readNumber } from './counts';
import type { Mention } from './mention';

export const MAX_SEATS = 500;
/** Without their accents, or with a capital, these words for relatives are names. */
const ALSO_A_NAME = /^(?:[Nn]in[oa]|NIN[OA]|Irma|IRMA|Hermano|Net[oa]|Mae|Son|Primo)$/;

/** The seats that "2", "esposa", "dois filhos" or "família" stand for. */
export function seatsIn(text: string): Mention[] | undefined {
  if (ALSO_A_NAME.test(text)) return undefined;
  const words = wordsOf(text);
  const band = CHILD.test(words) ? (/\b(?:bebes?|baby)\b/.test(words) ? 'infant' : 'child') : undefined;
  const seats = (length: number, seat: Mention): Mention[] => Array.from({ length }, () => ({ ...seat }));
  if (ONE_SEAT.test(words.replace(/ \d$/, '')) || NAME_TO_COME.test(words) || /^\?+$/.test(text)) return [{ band }];
  if (FAMILY_SEATS.test(words)) return [{ vague: true }];
  if (MANY_SEATS.test(words)) return seats(2, { band, vague: true });
  const [first = '', ...others] = words
    .replace(LEADING_POSSESSIVE, '')
    .replace(/^(\d+) ?x /, '$1 ')
    .split(' ');
  const unit = others.join(' ');
  const number =
    ONE_SEAT.test(unit) || NAME_TO_COME.test(unit) || MANY_SEATS.test(unit)
      ? readNumber(first)
      : readCount(text)?.people;
  return number === undefined || number > MAX_SEATS ? undefined : seats(number, { band });
}

/** "esposa Maria" is Maria, but "Marido da Ada" and "Sra. Prado" are all the name there is. */
export function withoutRelation(text: string): string {
  const [, relation = '', name] = /^((?:\p{Ll}+ )?\p{L}+):? (\p{Lu}.*)$/u.exec(text) ?? [];
  const words = wordsOf(relation);
  return name && ONE_SEAT.test(words) && !isTitle(words) && words !== 'padre' && !ALSO_A_NAME.test(relation)
    ? name
    : text;
}

/** Whom "Guest of Tess Alder", "Tess's plus one" or "Acompanhante da Lia" comes with. */
export function hostIn(name: string): string | undefined {
  if (name.length > 120 || !/guest|plus|comp|date/i.test(name)) return undefined;
  const before = /^(?:guest|plus[ -]one|companion|acompanhante|acomp\.?|acompa[nñ]ante) (?:of |d[aeo] )?(.+)/i;
  return (before.exec(name) ?? /^(.+?)(?:['’]s?)? (?:guest|plus[ -]one|date)(?: \d)?$/i.exec(name))?.[1];
}
