import type { EventList } from '../list/event-list';
import { isListed, listedIn, type Party } from '../model/party';
import { propertyNames } from '../model/properties';
import type { NamedPerson } from '../search/found-guests';
import { compareText } from '../text/fold';
import { Census, file, type Name } from './census';

const REASONS = ['same_phone', 'same_name', 'similar_name'] as const;
export type DuplicateReason = (typeof REASONS)[number];

export interface LikelyDuplicate {
  /** The same for as long as the same people are in it. */
  key: string;
  reason: DuplicateReason;
  /** Two or more, the one added first first. */
  people: NamedPerson[];
}

/** A likeness is reported while fewer people than this would share it by chance. */
const MOST_BY_CHANCE = { same_name: 0.1, similar_name: 0.01 };
/** Different phones speak for different people. */
const WITH_OWN_PHONES = 5;
/** About how many people one meets at a table or in a party. */
const NEIGHBOURS = 10;

export function keyOfPeople(people: readonly NamedPerson[]): string {
  const ids = people.map(({ person }) => person.id);
  return ids.sort(compareText).join('+');
}

function sharing(people: readonly NamedPerson[], trait: (each: NamedPerson) => string | undefined): NamedPerson[][] {
  const byTrait = new Map<string, NamedPerson[]>();
  for (const each of people) {
    const value = trait(each);
    if (value !== undefined) file(byTrait, value, each);
  }
  return [...byTrait.values()].filter((group) => group.length > 1);
}

function haveOwnPhones(people: readonly NamedPerson[]): boolean {
  const phones = new Set(people.map(({ party, person }) => (person === party ? party.phone : undefined)));
  return !phones.has(undefined) && phones.size === people.length;
}

/** All that a party's row says. Its answers are left out, since only one of two copies may have been asked. */
function cellsOf(party: Party): string {
  const cells = propertyNames.filter((name) => name !== 'rsvp');
  const rows = listedIn(party).map((person) => [
    cells.map((name): unknown => Reflect.get(person, name)),
    Object.entries(person.values).sort(([a], [b]) => compareText(a, b)),
  ]);
  return JSON.stringify(rows);
}

/** Rows that are the same in every cell, however common the name. A first name with nothing beside it says too little. */
function identicalRows({ words, bearers }: Name): NamedPerson[][] {
  const saysEnough = ({ table, notes, label, companions }: Party): boolean =>
    words.length > 1 || (table ?? notes ?? label ?? companions[0]?.name) !== undefined;
  return sharing(bearers, ({ party, person }) => (person === party && saysEnough(party) ? cellsOf(party) : undefined));
}

/** People who may be listed twice, likeliest first. It reads the whole list, so call it on demand. */
export function likelyDuplicates(list: EventList): LikelyDuplicate[] {
  const census = new Census(list);
  const found = new Map<string, LikelyDuplicate & { chance: number }>();

  function report(reason: DuplicateReason, group: readonly NamedPerson[], chance: number): void {
    const key = keyOfPeople(group);
    const people = [...group].sort(
      (a, b) => a.person.createdAt - b.person.createdAt || compareText(a.person.id, b.person.id),
    );
    if (!found.has(key)) found.set(key, { key, reason, people, chance });
  }

  /** Bearers of a common name count only when they also share a table or, unseated, a party. */
  function unlikelyGroups(people: NamedPerson[], chance: number, most: number): NamedPerson[][] {
    const isUnlikely = (group: NamedPerson[], odds: number): boolean =>
      odds * (haveOwnPhones(group) ? WITH_OWN_PHONES : 1) < most;
    if (isUnlikely(people, chance)) return [people];
    const neighbours = sharing(people, ({ party, person }) => person.table ?? party.id);
    return neighbours.filter((group) => isUnlikely(group, (chance * NEIGHBOURS) / census.people));
  }

  const guests = [...list.parties()].filter(isListed).map((party) => ({ party, person: party }));
  for (const group of sharing(guests, ({ party }) => party.phone)) report('same_phone', group, 0);

  for (const { words, bearers } of census.names) {
    if (bearers.length < 2) continue;
    const chance = census.chanceBearers(words, words);
    // A first name alone says too little, unless it is twice in one party.
    const groups =
      words.length > 1
        ? unlikelyGroups(bearers, chance, MOST_BY_CHANCE.same_name)
        : sharing(bearers, ({ party }) => party.id);
    const isAmongGroups = (rows: NamedPerson[]): boolean =>
      groups.some((group) => rows.every((row) => group.includes(row)));
    const copies = identicalRows({ words, bearers }).filter((rows) => !isAmongGroups(rows));
    for (const group of [...groups, ...copies]) report('same_name', group, chance);
  }

  for (const [shorter, longer] of census.similarPairs()) {
    // The rarer spelling is the surprise, unless the longer name only adds words.
    const rival =
      longer.words.length > shorter.words.length ? Infinity : census.chanceBearers(longer.words, shorter.words);
    const chance = Math.min(census.chanceBearers(shorter.words, longer.words), rival);
    const isByNickname = census.likeness.areNameAndNickname(shorter.words[0] ?? '', longer.words[0] ?? '');
    for (const group of unlikelyGroups([...shorter.bearers, ...longer.bearers], chance, MOST_BY_CHANCE.similar_name)) {
      // Whoever lists Elizabeth and Lisa Wright together means two relatives.
      if (isByNickname && group.every(({ party }) => party === group[0]?.party)) continue;
      const ofShorter = group.filter((each) => shorter.bearers.includes(each));
      if (ofShorter.length > 0 && ofShorter.length < group.length) report('similar_name', group, chance);
    }
  }

  return [...found.values()]
    .sort(
      (a, b) =>
        REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) || a.chance - b.chance || compareText(a.key, b.key),
    )
    .map(({ key, reason, people }) => ({ key, reason, people }));
}
