import type { NameWord } from './name-lexicon';
import type { Reading } from './readings';
import { scoreOf, type Scores } from './scores';
import { Fit, type Term } from './terms';
import { Place, PLACE_BITS, type IndexedName, type WordIndex } from './word-index';

export const DOUBT_COST = 8;
const FIT_SPAN = 300;
/** A name's first word is nearly always said, and its last word usually is. */
const Shape = { companion: 1, wordsLeftOver: 2, outOfOrder: 2, lastUnsaid: 6, firstUnsaid: 10 } as const;
/** A companion who is listed by a first name alone, sought with the party's surname, beats every guess. */
export const BY_PARTYS_SURNAME = scoreOf('similar', 0);
const SPREAD_OVER_PARTY = scoreOf('similar', 96);

/** `isPart`: a word that was typed to its end is only a part of the name's word, as "luci" is in "luci silva" of Luciana. */
function nameScore(worstFit: number, cost: number, doubt: number, isPart: boolean): number {
  if (worstFit <= Fit.inside && doubt === 0) {
    return scoreOf(isPart ? 'partOfName' : 'name', (worstFit - Fit.whole) * FIT_SPAN + Math.min(cost, FIT_SPAN - 1));
  }
  const soundsTheSame = worstFit <= Fit.sound && doubt <= 1 && !isPart;
  return scoreOf(soundsTheSame ? 'sameSound' : 'similar', cost + doubt * DOUBT_COST);
}

/** Gives each term the word that it fits best among those left. False if one goes without. */
export function chooseWords(terms: readonly Term[], words: readonly NameWord[], chosen: number[]): boolean {
  for (let t = 0; t < terms.length; t++) {
    const { fits, costs } = terms[t] as Term;
    let best = -1;
    let bestCost = Infinity;
    for (let w = 0; w < words.length; w++) {
      const { id } = words[w] as NameWord;
      const fit = fits[id];
      if (!fit) continue;
      // A lone word inside a name is a name match, so it must not give way to a similar word.
      const cost = terms.length === 1 ? fit : (costs[id] as number) + fit;
      if (cost < bestCost && (t === 0 || chosen.lastIndexOf(w, t - 1) < 0)) {
        best = w;
        bestCost = cost;
      }
    }
    if (best < 0) return false;
    chosen[t] = best;
  }
  return true;
}

/** One person's score, or zero. Leaves in `chosen` the word that each term took, if all took one. */
export function scoreName({ terms, places, text, doubt }: Reading, name: IndexedName, chosen: number[]): number {
  const { words, spots } = name;
  let shape = name.isCompanion ? Shape.companion : 0;
  if (chooseWords(terms, words, chosen)) {
    const last = spots[spots.length - 1] as number;
    let worst = 0;
    let cost = 0;
    let isPart = false;
    let earliest = 0;
    let firstSpot = last;
    let lastSpot = 0;
    for (let t = 0; t < terms.length; t++) {
      const w = chosen[t] as number;
      const { fits, costs } = terms[t] as Term;
      const { id } = words[w] as NameWord;
      // Beside other words, a bit from inside a word makes the name only similar: "ane silva" is hardly Eliane Silva.
      const fit = fits[id] === Fit.inside && terms.length > 1 ? Fit.faint : (fits[id] as number);
      const spot = spots[w] as number;
      cost += costs[id] as number;
      if (fit === Fit.inside || (fit === Fit.start && (places[t] as number) < terms.length - 1)) isPart = true;
      if (fit > worst) worst = fit;
      if (spot > lastSpot) lastSpot = spot;
      if (spot <= firstSpot) {
        firstSpot = spot;
        earliest = t;
      }
    }
    if (firstSpot > 0) shape += Shape.firstUnsaid;
    if (terms.length <= last) shape += Shape.wordsLeftOver;
    if (terms.length > 1 && lastSpot < last) shape += Shape.lastUnsaid;
    if (places[earliest] !== 0) shape += Shape.outOfOrder;
    return nameScore(worst, cost + shape, doubt, isPart);
  }
  return doubt === 0 && name.text.includes(text) ? nameScore(Fit.inside, shape, 0, true) : 0;
}

/** Whether each term starts a word of its own somewhere in the party: Lia, listed with Paulo Reis, is "lia reis". */
export function isSpreadOver({ terms }: Reading, names: readonly IndexedName[]): boolean {
  const words: NameWord[] = [];
  for (const name of names) for (const word of name.words) if (!words.includes(word)) words.push(word);
  const chosen: number[] = [];
  if (!chooseWords(terms, words, chosen)) return false;
  return terms.every(({ fits }, t) => (fits[(words[chosen[t] as number] as NameWord).id] as number) <= Fit.start);
}

export function matchNames(index: WordIndex, reading: Reading, scores: Scores): void {
  const [only] = reading.terms;
  if (only && reading.terms.length === 1) return matchOneWord(only, reading.doubt, scores);
  const chosen: number[] = [];
  for (const slot of slotsWithAll(reading.terms, index.names.length)) {
    const names = index.names[slot] as IndexedName[];
    for (let n = 0; n < names.length; n++) {
      const score = scoreName(reading, names[n] as IndexedName, chosen);
      if (score) scores.offer(slot, score);
    }
    if (scores.bySlot[slot] || names.length === 1 || reading.doubt > 0) continue;
    if (!isSpreadOver(reading, names)) continue;
    const hasFirstName = names.some(({ text }) => reading.text.startsWith(`${text} `));
    scores.offer(slot, hasFirstName ? BY_PARTYS_SURNAME : SPREAD_OVER_PARTY);
  }
}

/** Scores as `scoreName` would, from the mentions alone, since two letters can match half of the list. */
function matchOneWord({ words, fits, costs }: Term, doubt: number, scores: Scores): void {
  const placeMask = (1 << PLACE_BITS) - 1;
  const shapes = Array.from(
    { length: placeMask + 1 },
    (_, place) =>
      (place & Place.companion ? Shape.companion : 0) +
      (place & Place.oneOfSeveral ? Shape.wordsLeftOver : 0) +
      (place & Place.notFirst ? Shape.firstUnsaid : 0),
  );
  for (const { id, holders } of words) {
    const fit = fits[id] as number;
    const score = nameScore(fit, costs[id] as number, doubt, fit === Fit.inside);
    for (let h = 0; h < holders.length; h++) {
      const mention = holders[h] as number;
      scores.offer(mention >> PLACE_BITS, score + (shapes[mention & placeMask] as number));
    }
  }
}

/** The parties in which every term fits some word. */
export function slotsWithAll(terms: readonly Term[], size: number): number[] {
  const slots: number[] = [];
  if (terms.some(({ words }) => words.length === 0)) return slots;
  const met = new Uint8Array(size);
  terms.forEach(({ words }, t) => {
    const isLast = t === terms.length - 1;
    for (const { holders } of words) {
      for (let h = 0; h < holders.length; h++) {
        const slot = (holders[h] as number) >> PLACE_BITS;
        if (met[slot] !== t) continue;
        met[slot] = t + 1;
        if (isLast) slots.push(slot);
      }
    }
  });
  return slots;
}
