import { isBlank } from '../cells/answers';
import { shareOf, wordsOf } from '../words/words';
import { keepInNotes, type Entry, type RowReader } from './entry';

export type RowFinder = (text: string) => number | undefined;

/** Finds a row by its whole name, or by a first name that only one row has. */
export function rowFinder(names: string[]): RowFinder {
  const whole = new Map<string, number>();
  const first = new Map<string, number | undefined>();
  for (const [place, name] of names.entries()) {
    const words = wordsOf(name);
    const [start = ''] = words.split(' ', 1);
    if (words && !whole.has(words)) whole.set(words, place);
    if (start) first.set(start, first.has(start) ? undefined : place);
  }
  return (text) => whole.get(wordsOf(text)) ?? first.get(wordsOf(text));
}

export function inFull(find: RowFinder): RowFinder {
  return (text) => (text.trim().includes(' ') ? find(text) : undefined);
}

/** The rows that a cell points to: one, or several with commas between them. */
export function rowsNamedIn(text: string, find: RowFinder): number[] {
  const whole = find(text);
  return whole === undefined ? text.split(/[,;&/]| (?:and|e|y) /, 20).flatMap((part) => find(part) ?? []) : [whole];
}

/** Joins each party to that of the row which its link column names. */
export function joinLinked(groups: Entry[][], { table }: RowReader): Entry[][] {
  const { column: index = -1, ids } = table.parties;
  const column = table.columns.find((each) => each.index === index);
  const entries = groups.flat();
  const groupOf = new Map(groups.flatMap((group) => group.map((entry) => [entry, group])));
  const anyName = rowFinder(
    entries.map(({ source, people }) => (ids === undefined ? people[0]?.name : source.cells[ids]) ?? ''),
  );
  // Among whole names, a companion's first name does not say that they have a row of their own.
  const isStrict =
    column?.meaning === 'companions' && shareOf(entries, ({ people }) => people[0]?.name?.includes(' ')) > 0.5;
  const find = isStrict ? inFull(anyName) : anyName;
  const textOf = ({ source, partyId }: Entry): string => (partyId || source.role ? '' : (source.cells[index] ?? ''));
  const links = entries.map((entry) => (isBlank(textOf(entry)) ? undefined : rowsNamedIn(textOf(entry), find)));

  for (const [place, entry] of entries.entries()) {
    const targets = links[place];
    if (!targets) continue;
    if (targets.length === 0 && column?.meaning === 'companionOf') keepInNotes(entry, column, textOf(entry));
    // A companion who has a row of their own is counted there.
    entry.people = entry.people.filter(
      (person, at) => at === 0 || person.column !== column || find(person.name ?? '') === undefined,
    );
    for (const target of targets) {
      // Of two who name each other, the first leads.
      if (target > place && links[target]?.includes(place)) continue;
      const [from, to] = [groupOf.get(entry), groupOf.get(entries[target] ?? entry)];
      if (!from || !to || from === to) continue;
      const [kept, emptied] = from.length > to.length ? [from, to] : [to, from];
      for (const member of emptied.splice(0)) {
        kept.push(member);
        groupOf.set(member, kept);
      }
    }
  }
  return groups.filter((group) => group.length > 0);
}
