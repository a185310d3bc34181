import type { Entry, Merge, Person, Place } from '../model/party';
import { withEachLog } from '../occasions/places';
import { withoutChanges } from './merge-changes';

function orNone<Item>(items: Item[] | undefined): Item[] | undefined {
  return items?.length ? items : undefined;
}

function idsOf({ id, aliases = [] }: Person): string[] {
  return [id, ...aliases];
}

/**
 * Divides one occasion's log. The merged person takes the entries that they brought, those that were addressed to them
 * since, and the undos of either. If only they had come, they also take what followed, such as a check-out.
 */
function divideLog(log: Entry[], brought: Entry[], ids: string[]): { stay: Entry[]; go: Entry[] } {
  const [stay, go]: [Entry[], Entry[]] = [[], []];
  const going = new Set<string | undefined>(brought.map(({ id }) => id));
  for (const entry of log) {
    const isTheirs = ids.includes(entry.alias ?? '') || (stay.length === 0 && going.has(entry.seen));
    if (entry.action === 'undo' ? going.has(entry.undoes) : isTheirs) going.add(entry.id);
    (going.has(entry.id) ? go : stay).push(entry);
  }
  return { stay, go };
}

function withLogs<P extends Person>(person: P, holder: Person, was: Person, side: 'stay' | 'go'): P {
  const share = (log: Entry[] = [], brought: Entry[] = []): Entry[] => divideLog(log, brought, idsOf(was))[side];
  const places = Object.keys({ ...holder.occasions, ...person.occasions })
    .map((id): [string, Place] => {
      const entries = orNone(share(holder.occasions?.[id]?.entries, was.occasions?.[id]?.entries));
      return [id, { ...person.occasions?.[id], entries }];
    })
    .filter(([, place]) => Object.values<unknown>(place).some((value) => value !== undefined));
  const occasions = places.length > 0 ? Object.fromEntries(places) : undefined;
  return { ...person, entries: share(holder.entries, was.entries), occasions };
}

function without<P extends Person>(holder: P, merge: Merge): P {
  const ids = idsOf(merge.was);
  const others = holder.merges?.filter(({ was }) => !ids.includes(was.id)) ?? [];
  // Whoever took them in may have been merged in turn, and must not bring them back a second time.
  const takers = others.filter(({ was }) => was.aliases?.includes(merge.was.id));
  const firstTaker = takers[0]?.was ?? holder;
  const left = <Q extends Person>(person: Q): Q => ({
    ...withLogs(withoutChanges(person, person === firstTaker ? merge.changes : []), person, merge.was, 'stay'),
    aliases: orNone(person.aliases?.filter((id) => !ids.includes(id))),
  });
  const merges = others.map((other) => (takers.includes(other) ? { ...other, was: left(other.was) } : other));
  return { ...left(holder), merges: orNone(merges) };
}

/** The way back from `absorbPerson`: the two people that `holder` is without this merge. */
export function separatePerson<P extends Person>(holder: P, merge: Merge): { kept: P; merged: Person } {
  const { was } = merge;
  const merges = orNone(holder.merges?.filter((other) => was.aliases?.includes(other.was.id)));
  const merged = { ...withLogs(was, holder, was, 'go'), merges, undoneRulings: holder.undoneRulings };
  // Any question about the check-ins that leave is void, should an offline producer yet answer it.
  const leaving = withEachLog(merged).flatMap(({ entries }) => entries.filter(({ action }) => action === 'in'));
  const undoneRulings = [...(holder.undoneRulings ?? []), ...leaving.map(({ id }) => id)];
  return { kept: { ...without(holder, merge), undoneRulings: orNone(undoneRulings) }, merged };
}
