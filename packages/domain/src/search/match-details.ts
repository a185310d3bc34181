import { listedIn } from '../model/party';
import type { Setup } from '../model/setup';
import { tableLabel } from '../model/tables';
import { fold } from '../text/fold';
import { positionOf, type QueryReader } from './readings';
import { scoreOf, type Scores } from './scores';
import { detailsOf, searchedFields } from './searched-texts';
import { Fit, literalFit, type Position } from './terms';
import { PLACE_BITS, type WordIndex } from './word-index';
import { wordsOf } from './words';

const PRINTED_PHONE = /^[\d\s()+.\-\u2010-\u2015]+$/;
const SUBSCRIBER_DIGITS = 8;

/** By `Fit`, the holders of each word that a typed word fits. */
function holdersByFit(index: WordIndex, fields: readonly string[], typed: string, position: Position): number[][][] {
  const byFit: number[][][] = [[], [], [], []];
  for (const field of fields) {
    if (field === 'phone' && /\D/.test(typed)) continue;
    for (const { text, holders } of index.details.get(field)?.containing(typed) ?? []) {
      // A phone's start is its country code, which says no more than any other of its digits.
      const fit = field === 'phone' && position === 'only' ? Fit.inside : literalFit(text, typed, position);
      if (fit && holders.length > 0) byFit[fit]?.push(holders);
    }
  }
  return byFit;
}

/** Parties in which every word is in some field or starts a name, and at least one is in a field: "ana acme". */
export function matchFields(index: WordIndex, reader: QueryReader, setup: Setup, scores: Scores): void {
  const { words } = reader;
  const fields = searchedFields(setup);
  const found = words.map((word, at) => holdersByFit(index, fields, word, positionOf(at, words)));
  if (found.every((byFit) => byFit.every((lists) => lists.length === 0))) return;

  const size = index.names.length;
  const met = new Uint8Array(size);
  const worstFits = new Uint8Array(size);
  const best = scoreOf('field', 0);
  words.forEach((word, at) => {
    const isLast = at === words.length - 1;
    function meet(slot: number, fit: number): void {
      met[slot] = at + 1;
      const worst = (worstFits[slot] = Math.max(worstFits[slot] as number, fit));
      if (isLast && worst > 0) scores.offer(slot, best + worst);
    }
    found[at]?.forEach((lists, fit) => {
      for (const slots of lists) for (const slot of slots) if (met[slot] === at) meet(slot, fit);
    });
    if (words.length === 1) return;
    const term = reader.term(word, positionOf(at, words));
    for (const { id, holders } of term.words) {
      if ((term.fits[id] as number) > Fit.start) continue;
      for (const mention of holders) if (met[mention >> PLACE_BITS] === at) meet(mention >> PLACE_BITS, 0);
    }
  });
}

/** The digits to look for in phones when a query is a number as printed, with its spaces or a dialling prefix. */
export function phoneDigitsIn(query: string): string[] {
  if (!PRINTED_PHONE.test(query)) return [];
  const digits = query.replace(/\D/g, '');
  const national = digits.replace(/^0+/, '');
  const forms = [digits];
  if (national.length > 3) forms.push(national);
  // A carrier's code or Brazil's ninth digit may be there or not, so a whole number is also known by its end.
  if (national.length >= SUBSCRIBER_DIGITS + 2) forms.push(national.slice(-SUBSCRIBER_DIGITS));
  return digits.length > 1 ? [...new Set(forms)] : [];
}

/** What a door link's list holds of a number that was typed whole. */
export function maskedPhoneIn(query: string): string | undefined {
  const [digits = ''] = phoneDigitsIn(query);
  return digits.length >= SUBSCRIBER_DIGITS ? digits.slice(-4) : undefined;
}

/** The number of the table that a query such as "mesa 4" or "04" names. */
export function tableNumberIn(query: string): string | undefined {
  const label = tableLabel(query);
  return /^\d+$/.test(label) ? label : undefined;
}

export function matchNumbers(index: WordIndex, query: string, scores: Scores): void {
  const seated = index.details.get('table')?.get(tableNumberIn(query) ?? '');
  for (const slot of seated?.holders ?? []) scores.offer(slot, scoreOf('field', 0));
  const masked = index.details.get('phone')?.get(maskedPhoneIn(query) ?? '');
  for (const slot of masked?.holders ?? []) scores.offer(slot, scoreOf('field', Fit.inside));
  phoneDigitsIn(query).forEach((digits, doubt) => {
    if (digits === query) return;
    const score = scoreOf('field', Fit.inside + doubt);
    for (const { holders } of index.details.get('phone')?.containing(digits) ?? []) {
      for (const slot of holders) scores.offer(slot, score);
    }
  });
}

/** Ids of the staff whose names hold the query. */
export function staffMatching(setup: Setup, query: string, words: readonly string[]): string[] {
  return Object.entries(setup.staffNames)
    .filter(([, name]) => {
      if (words.length === 0) return fold(name).includes(fold(query));
      const own = wordsOf(name);
      return words.every((typed, at) => own.some((word) => literalFit(word, typed, positionOf(at, words))));
    })
    .map(([id]) => id);
}

export function matchStaff(index: WordIndex, staffIds: readonly string[], scores: Scores): void {
  const score = scoreOf('staff', 0);
  for (const id of staffIds) index.served.get(id)?.forEach((slot) => scores.offer(slot, score));
}

/** The index holds no punctuation, so a query of nothing else ("??") reads the whole list. */
export function matchPunctuation(index: WordIndex, query: string, setup: Setup, scores: Scores): void {
  const fields = new Set(searchedFields(setup));
  const typed = fold(query);
  const holds = (text = ''): boolean => fold(text).includes(typed);
  for (const { slot, party, listed } of index.directory.listings) {
    if (!listed) continue;
    if (listedIn(party).some(({ name }) => holds(name))) scores.offer(slot, scoreOf('name', 0));
    else if (detailsOf(party).some(({ field, text }) => fields.has(field) && holds(text))) {
      scores.offer(slot, scoreOf('field', 0));
    }
  }
}
