import { hostIn } from '../cells/seats';
import { isSameName } from '../words/people-words';
import type { Entry, RowReader } from './entry';
import { readId } from './exported-rows';
import { joinLinked } from './linked-rows';
import { ABOVE, NEW, partyKeys } from './party-keys';
import { rowSummary } from './source-rows';

/** A cell of one of these that is merged down several rows makes them one party. */
const OF_THE_PARTY = ['household', 'label', 'phone', 'partySize', 'adults', 'name', 'lastName'] as const;

/** Gathers the entries of each party, in the order in which the parties first appear. */
export function groupEntries(entries: Entry[], reader: RowReader): Entry[][] {
  const rule = reader.table.parties;
  const keys = partyKeys(
    entries.map(({ source }) => source),
    entries.map(({ people }) => people[0]?.name ?? ''),
    rule,
  );
  const shared = OF_THE_PARTY.flatMap((meaning) => reader.columns(meaning));
  const groups: Entry[][] = [];
  const byKey = new Map<unknown, Entry[]>();
  const byWholeName = new Map<string, Entry[]>();
  const hasPlusOnes = entries.some(({ people }) => isPlusOne(people));
  let previous: Entry[] | undefined;

  for (const [place, entry] of entries.entries()) {
    const { source, people } = entry;
    // A guest's row that was copied within an export, and typed over, is a party of its own.
    const leads = ({ partyId, people: [first] }: Entry): boolean =>
      partyId !== undefined && first?.personId === partyId;
    const isCopy = leads(entry) && byKey.get(entry.partyId)?.some(leads);
    const own = isCopy ? NEW : (entry.partyId ?? readId(reader.text(source, 'partyId')) ?? keys[place]);
    const key = own ?? (source.section?.family ? source.section : undefined);
    const name = people[0]?.name ?? '';
    // "Tess Alder +1" may stand further down than Tess Alder's own row.
    const hosts = key === undefined && isPlusOne(people) && !source.split ? byWholeName.get(name) : undefined;
    const keyed = key === ABOVE ? previous : (byKey.get(key) ?? hosts);
    if (source.role !== 'guest') {
      if (takeSeatIn(keyed ?? (key === undefined ? previous : undefined), entry)) entry.dependent = true;
      // The guest is written again beside each person whom they bring.
      else if (keyed && rule.column === reader.nameColumn?.index && people.length > 1) people.shift();
    }
    const hasNoGuest = key === undefined && !hosts && entry.dependent && people.length > 0;
    const isMerged = source.merged !== undefined && shared.some(({ index }) => source.merged?.has(index));
    let group =
      source.role === 'guest' ? undefined : source.role === 'companion' || isMerged || hasNoGuest ? previous : keyed;
    if (group && hasNoGuest && !isMerged && !source.role) {
      reader.log.warn('joined_above', source.number, rowSummary(source.cells));
    }
    if (!group) {
      groups.push((group = []));
      if (key !== undefined && key !== NEW && !keyed) byKey.set(key, group);
    }
    group.push(entry);
    if (hasPlusOnes && people.length === 1 && name.includes(' ')) byWholeName.set(name, group);
    if (group.length > 1 || people.length > 0 || key !== undefined) previous = group;
  }
  return rule.by === 'link' ? joinLinked(groups, reader) : groups;
}

function isPlusOne(people: Entry['people']): boolean {
  return people.length === 2 && people[1]?.rule === 'seatsInCell' && !people[1].vague;
}

/** "Guest of Tess" or "Tess +1", on a row of its own in Tess's party, is her one seat and not Tess again. */
function takeSeatIn(group: Entry[] | undefined, { people, partyId, source }: Entry): boolean {
  const [first, second] = people;
  if (!group || partyId || !first?.name || people.length > 2 || source.split) return false;
  const host = isPlusOne(people) ? first.name : second ? undefined : hostIn(first.name);
  const isListed =
    host !== undefined &&
    group
      .slice(-20)
      .some(
        (entry) =>
          entry.people.length === 1 && isSameName(entry.people[0]?.name, host) && !hostIn(entry.people[0]?.name ?? ''),
      );
  if (isListed && second) Object.assign(second, { values: people.shift()?.values, band: second.band ?? first.band });
  return isListed;
}
