import type { Person } from '../model/party';
import { staffName } from '../model/setup';
import { fold } from '../text/fold';
import type { Listing } from './directory';
import type { SearchMatch, SearchSection, TextRange } from './found-guests';
import { rangesOf } from './highlight';
import { maskedPhoneIn, phoneDigitsIn, tableNumberIn } from './match-details';
import { BY_PARTYS_SURNAME, chooseWords, isSpreadOver, scoreName } from './match-names';
import { positionOf, type Reading } from './readings';
import type { Findings } from './run-query';
import { sectionOf } from './scores';
import { detailsOf, OWN_FIELDS, searchedFields, staffOf, type Detail } from './searched-texts';
import { Fit, literalFit } from './terms';
import type { IndexedName } from './word-index';
import { wordsOf } from './words';

/** What made a row match, among its `people`. Empty if the query meant someone else in the party. */
export function explain(
  findings: Findings,
  { slot, party }: Listing,
  section: SearchSection,
  people: readonly Person[],
): SearchMatch[] {
  if (section === 'staff') return staffMatches(findings, people);
  const names = findings.index.names[slot] ?? [];
  const isShown = ({ personId }: { personId: string }): boolean => people.some(({ id }) => id === personId);
  /** Of words spread over several names, the first says who is meant: "lia reis" is Lia, and not Paulo Reis. */
  function namesHolding(typed: string[]): SearchMatch[] | undefined {
    const meant = partialNameMatches(findings, names, typed.slice(0, 1));
    const first = meant.find(isShown)?.personId;
    if (meant.length > 0 && !first) return undefined;
    const all = partialNameMatches(findings, names, typed);
    return all.sort((a, b) => Number(b.personId === first) - Number(a.personId === first));
  }

  if (section === 'field') {
    const text = findings.hosts.find(({ id }) => id === party.hostId)?.name;
    if (text && people[0])
      return [{ personId: people[0].id, field: 'hostId', text, ranges: rangesOf(text, findings.words) }];
    const details = detailMatches(findings, detailsOf(party, people));
    const rest = findings.words.filter((word) => !details.some(({ text }) => wordsOf(text).join('').includes(word)));
    const named = details.length > 0 && namesHolding(rest);
    return named ? [...details, ...named] : [];
  }
  const scored = scoredNames(findings.readings, names.filter(isShown)).filter(
    ({ score }) => sectionOf(score) === section,
  );
  if (scored.length === 0 || findings.scores.bySlot[slot] === BY_PARTYS_SURNAME) {
    const spread = findings.readings.find((reading) => isSpreadOver(reading, names));
    return namesHolding(spread ? inTypedOrder(spread) : []) ?? [];
  }
  return scored.map(({ name, reading }) => nameMatch(name, rangesOf(name.written, keysTaken(reading, name))));
}

function inTypedOrder({ terms, places }: Reading): string[] {
  const placed = terms.map(({ text }, at) => ({ text, place: places[at] ?? 0 }));
  return placed.sort((a, b) => a.place - b.place).map(({ text }) => text);
}

export interface ScoredName {
  name: IndexedName;
  reading: Reading;
  score: number;
}

/** The names that match, each with its best reading, best first. */
export function scoredNames(readings: readonly Reading[], names: readonly IndexedName[]): ScoredName[] {
  const byScore = (a: ScoredName, b: ScoredName): number => a.score - b.score;
  return names
    .flatMap((name) =>
      readings
        .map((reading) => ({ name, reading, score: scoreName(reading, name, []) }))
        .filter(({ score }) => score > 0)
        .sort(byScore)
        .slice(0, 1),
    )
    .sort(byScore);
}

/** What was typed where it is there letter for letter, and the whole word where it is only similar. */
function keysTaken({ terms }: Reading, { words }: IndexedName): string[] {
  const chosen: number[] = [];
  if (!chooseWords(terms, words, chosen)) return terms.map(({ text }) => text);
  return terms.map(({ text, fits }, t) => {
    const word = words[chosen[t] ?? 0];
    return word && (fits[word.id] ?? 0) > Fit.inside ? word.text : text;
  });
}

function nameMatch({ personId, written }: IndexedName, ranges: TextRange[]): SearchMatch {
  return { personId, field: 'name', text: written, ranges };
}

function rangesIn({ query, words }: Findings, text: string, keys: readonly string[]): TextRange[] {
  if (words.length > 0) return keys.length > 0 ? rangesOf(text, keys) : [];
  return rangesOf(text, [fold(query)], fold);
}

/** Names that hold only some of the typed words. */
function partialNameMatches(findings: Findings, names: readonly IndexedName[], typed: string[]): SearchMatch[] {
  return names
    .map((name) => {
      const held = typed.filter((each) => name.words.some(({ text }) => text.startsWith(each)));
      return nameMatch(name, rangesIn(findings, name.written, held));
    })
    .filter(({ ranges }) => ranges.length > 0);
}

function detailMatches(findings: Findings, details: Detail[]): SearchMatch[] {
  const { query, words, setup } = findings;
  const fields = new Set(searchedFields(setup));
  const table = tableNumberIn(query);
  const matches: SearchMatch[] = [];
  for (const { personId, field, text } of details) {
    // A party often shares a table, which is worth saying once.
    const isSaid = matches.some((match) => match.text === text && (match.fieldId ?? match.field) === field);
    if (isSaid || !fields.has(field)) continue;
    const own = wordsOf(text);
    const held = words.filter((typed, at) => own.some((word) => literalFit(word, typed, positionOf(at, words))));
    if (field === 'table' && table && own.includes(table)) held.push(table);
    if (field === 'phone') held.push(...phoneDigitsIn(query));
    if (field === 'phone') held.push(...own.filter((word) => word === maskedPhoneIn(query)));
    const ranges = rangesIn(findings, text, held);
    if (ranges.length === 0) continue;
    const ownField = OWN_FIELDS.find((each) => each === field);
    matches.push({ personId, text, ranges, ...(ownField ? { field: ownField } : { field: 'custom', fieldId: field }) });
  }
  const share = ({ text, ranges }: SearchMatch): number =>
    ranges.reduce((sum, [start, end]) => sum + end - start, 0) / text.length;
  return matches.sort((a, b) => share(b) - share(a));
}

function staffMatches(findings: Findings, people: readonly Person[]): SearchMatch[] {
  return findings.staffIds.flatMap((id): SearchMatch[] => {
    const person = people.find((each) => staffOf(each).includes(id));
    const text = staffName(findings.setup, id);
    return person
      ? [{ personId: person.id, field: 'staff', text, ranges: rangesIn(findings, text, findings.words) }]
      : [];
  });
}
