import type { Entry, Person } from '../model/party';
import { compareText } from '../text/fold';

export type Status = 'not_arrived' | 'present' | 'left';

export interface Presence {
  status: Status;
  /** The `in` and `out` entries that count, oldest first. They alternate, and the first is the arrival. */
  standing: readonly Entry[];
  /** Check-ins made while the person was already inside, and not undone. */
  repeated: readonly Entry[];
}

/** How long a door that is offline is taken to go on seeing a seat as unnamed, after an edit has named it. */
const UNHEARD_FOR_MS = 48 * 60 * 60 * 1000;

const NOT_ARRIVED: Presence = { status: 'not_arrived', standing: [], repeated: [] };

export function compareEntries(a: Entry, b: Entry): number {
  return a.at - b.at || compareText(a.id, b.id);
}

/** The check-ins and check-outs that nobody has undone, whether they count or not. */
export function liveEntries(entries: readonly Entry[]): Entry[] {
  const undone = new Set(entries.map((entry) => entry.undoes));
  return entries.filter((entry) => entry.action !== 'undo' && !undone.has(entry.id));
}

/** Folds a person's log. The result depends only on which entries exist, not on the order they arrived in. */
export function presenceOf({ entries }: Pick<Person, 'entries'>): Presence {
  if (entries.length === 0) return NOT_ARRIVED;
  const live = liveEntries(entries);
  const cameByDoor = live.some((entry) => entry.action === 'in' && !entry.paper);
  const standing: Entry[] = [];
  const repeated: Entry[] = [];
  for (const entry of live) {
    const inside = standing.length % 2 === 1;
    // A paper mark says only that the person came, so it yields to any other proof of that.
    const redundantMark = entry.paper && (cameByDoor || standing.length > 0);
    if (entry.action === (inside ? 'out' : 'in') && !redundantMark) standing.push(entry);
    else if (entry.action === 'in') repeated.push(entry);
  }
  const status = standing.length === 0 ? 'not_arrived' : standing.length % 2 === 1 ? 'present' : 'left';
  return { status, standing, repeated };
}

export function hasAttended(person: Person): boolean {
  return presenceOf(person).standing.length > 0;
}

/** The standing check-in that made `repeat` count for nothing. */
export function checkInBefore(person: Pick<Person, 'entries'>, repeat: Entry): Entry | undefined {
  const checkIns = presenceOf(person).standing.filter((entry) => entry.action === 'in');
  return checkIns.filter((entry) => compareEntries(entry, repeat) < 0).pop() ?? checkIns[0];
}

/** Of someone inside: the check-in that counts, then those that repeated it. */
export function checkInsOfStay(person: Person): Entry[] {
  const { status, standing, repeated } = presenceOf(person);
  const counted = standing[standing.length - 1];
  if (status !== 'present' || !counted) return [];
  return [counted, ...repeated.filter((repeat) => checkInBefore(person, repeat) === counted)];
}

/** On a seat that held two people, whether `entry` is about the same one as `earlier`: its undo, or its door's next step. */
export function followsOn(entry: Entry, earlier: Entry): boolean {
  if (entry.action === 'undo') return entry.undoes === earlier.id;
  return entry.seen === earlier.id && entry.by === earlier.by && entry.action !== earlier.action;
}

/** Repeated check-ins of an unnamed seat, about each of which the producer is asked "same person or two?". */
export function disputedEntries(person: Person): Entry[] {
  const { name, doorNames, namedAt, entries } = person;
  const mayHaveSeemedUnnamed = namedAt !== undefined && entries.some(({ at }) => at < namedAt + UNHEARD_FOR_MS);
  if (name !== undefined && !doorNames && !mayHaveSeemedUnnamed) return [];
  const { standing, repeated } = presenceOf(person);
  // What stands as a return may be a newcomer, if its door took the seat for unused.
  const unaware = standing.slice(1).filter(({ action, seen }) => action === 'in' && seen === undefined);
  return [...repeated, ...unaware].filter((entry) => !entry.paper && !person.settledEntries?.includes(entry.id));
}
