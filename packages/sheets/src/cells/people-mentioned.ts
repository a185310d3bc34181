import { startsWithGivenName } from '../words/known-names';
import { containing, remembering, wordsOf } from '../words/words';
import { readCount } from './counts';
import { seatsIn } from './seats';

const BRINGS = '(?:lev|llev|tra[ezgr]|traig|bring)\\p{L}{0,6}|acompa[nñ]h?ad[ao] (?:d[aeo]s?|por)|mais|plus';
const COMES = 'vai|vou|v[aã]o|vem|v?ir[aá]|irei|van?|voy|viene|vendr[aá]|confirm\\p{L}+|comes|coming|going|attending';
/** "Vem com", "leva" and "+" add someone. "Sentar com" and "falar com" do not. */
const ADDS = new RegExp(
  `(?:(?:^|[ (])(?:${BRINGS}) |(?:^|[:(] ?|\\b(?:${COMES}) (?:junto )?)(?:com|con|with|c/) |(?:^|[ (])\\+ ?)([^()]*)`,
  'iu',
);
const COUNTS_PEOPLE = /\b\d\d? (?:pessoas|personas|people|pax|adult[oe]?s|acompa\p{L}+)/iu;
const DENIES = containing('nao, no, not, sem, sin, \\w+n t');
/** An address, or "Lia's +1", which says whose companion the guest is. */
const NOT_THEIRS = /@|['’]s (?:\+|plus)|plus one of/i;
const AND = /, ?| ?[+&] ?| (?:e|y|and) /;
const MOST_IN_A_REMARK = 12;

export interface PeopleMentioned {
  /** Companions without a name. */
  seats: number;
  /** First names, which may be of people who have rows of their own. */
  names: string[];
}

/** Whom free text says that a guest brings: "vai levar o marido", "+1 (Alex)", "3 pessoas". */
export function peopleMentioned(text: string): PeopleMentioned | undefined {
  const start = text.slice(0, 1000);
  return ADDS.test(start) || COUNTS_PEOPLE.test(start) ? readClauses(start) : undefined;
}

const readClauses = remembering((text): PeopleMentioned | undefined => {
  const found: PeopleMentioned = { seats: 0, names: [] };
  for (const clause of text.split(/[.;!\n] /)) {
    const added = NOT_THEIRS.test(clause) ? null : ADDS.exec(clause);
    if (added && DENIES.test(wordsOf(clause.slice(0, added.index).split(',').at(-1) ?? ''))) continue;
    for (const phrase of added?.[1]?.split(AND, MOST_IN_A_REMARK) ?? []) {
      const seats = seatsAtStart(phrase);
      const [, name] = /^(?:[ao] )?(\p{Lu}\p{L}+)/u.exec(phrase) ?? [];
      if (seats > 0) found.seats += seats;
      else if (name && startsWithGivenName(name)) found.names.push(name);
      else break;
    }
    const count = readCount(clause.slice(COUNTS_PEOPLE.exec(clause)?.index ?? Infinity));
    if (count) found.seats = Math.max(found.seats, count.people - Number(count.includesGuest !== false));
  }
  const people = found.seats + found.names.length;
  return people > 0 && people <= MOST_IN_A_REMARK ? found : undefined;
});

/** "2 filhos pequenos" starts with two seats. "2 garrafas" has none, so a number counts only if nothing follows it. */
function seatsAtStart(phrase: string): number {
  const words = phrase.trim().split(' ');
  for (let length = Math.min(words.length, 4); length > 0; length--) {
    const start = words.slice(0, length).join(' ');
    const seats = length === 1 && words.length > 1 && readCount(start) ? undefined : seatsIn(start);
    if (seats) return seats.length;
  }
  return 0;
}
