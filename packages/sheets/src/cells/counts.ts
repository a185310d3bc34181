import { CHILD, CHILD_WORDS } from '../words/people-words';
import { exactly, LINKING_WORDS, madeOf, wordsOf } from '../words/words';

const NUMBER_WORDS = [
  'zero cero',
  'um uma uno una un one',
  'dois duas dos two',
  'tres three',
  'quatro cuatro four',
  'cinco five',
  'seis six',
  'sete siete seven',
  'oito ocho eight',
  'nove nueve nine',
  'dez diez ten',
];
const NUMBERS = new Map(NUMBER_WORDS.flatMap((words, number) => words.split(' ').map((word) => [word, number])));

export function readNumber(word: string): number | undefined {
  return /^\d+$/.test(word) ? Number(word) : NUMBERS.get(word);
}

const UNIT = madeOf(
  CHILD_WORDS,
  LINKING_WORDS,
  `pessoas?, personas?, people, persons?, pax, p, pp, pess, ppl, x, adult[ao]s?, adults?, convidad[ao]s?, invitad[ao]s?,
  guests?, lugar, lugares, seats?, convites?, senhas?, ingressos?, boletos?, pases?, tickets?, entradas?, cupos?, total,
  acompanhantes?, acomp, acompanantes?, companions?, extras?, filh[ao]s?, hij[ao]s?, party, mais, mas, plus, ate, hasta,
  up, to, apenas, somente, so, solo, only, just, somos, seremos, vamos`,
);

/** "Seat 12" and "P-12" name one thing, where "12 seats" and "12 p" count people. */
const NUMBERED_THING = /^(?:p|seat|lugar|convite|senha|ingresso|boleto|pase|ticket|entrada|cupo) ?\d+$/;

const ALONE = exactly('individual, (?:so|somente|apenas) eu, solo yo, (?:just|only) (?:me|myself)');

export interface Count {
  people: number;
  /** How many of them are said to be children. */
  children: number;
  /** True for "casal" and "eu + 1", false for "+2" and "1 acompanhante", and missing for a bare number. */
  includesGuest?: boolean;
}

/** "3", "2,0", "três", "2 adultos e 1 criança", "+1", "casal". */
export function readCount(text: string): Count | undefined {
  if (/^\d{1,6}(?:[.,]00?)?$/.test(text)) return { people: parseInt(text, 10), children: 0 };
  // A program may write 2 as 2.0E+00.
  if (/^\d(?:[.,]0+)?e\+00?$/i.test(text)) return { people: parseInt(text, 10), children: 0 };
  if (/\d\s?[-.,/:]\s?\d+(?!\d| \p{L})|^-\d|\d[eE][+-]?\d|\d (?:a|to) \d/u.test(text)) return undefined;
  const words = wordsOf(text).replace(/(\d)(?=[a-z])|(x)(?=\d)/g, '$& ');
  if (NUMBERED_THING.test(words) || words.startsWith('no ')) return undefined;
  if (/^(?:casal|couple|matrimonio)$/.test(words)) return { people: 2, children: 0, includesGuest: true };
  if (ALONE.test(words)) return { people: 1, children: 0, includesGuest: true };
  const self = /^(?:eu|me|yo) /.test(words);
  const count: Count = { people: self ? 1 : 0, children: 0 };
  let last: number | undefined;
  for (const word of words.split(' ').slice(self ? 1 : 0)) {
    const number = readNumber(word);
    if (number !== undefined) {
      count.people += number;
      last = number;
    } else if (!UNIT.test(word)) return undefined;
    else if (CHILD.test(word)) count.children += last ?? 0;
  }
  if (last === undefined) return undefined;
  if (self) return { ...count, includesGuest: true };
  const extra = text.startsWith('+') || /^(?:mais|mas|plus) |acompan|companion/.test(words);
  return extra ? { ...count, includesGuest: false } : count;
}
