import { readRoleOrTick } from '../cells/answers';
import type { Column } from '../columns/column';
import { HALF_OF_A_COUPLE, HOST } from '../columns/header-words';
import { rowSummary, type Section } from '../rows/source-rows';
import { hostIn, isSameName } from '../words/people-words';
import { containing, wordsOf } from '../words/words';
import type { Entry, RowReader } from './entry';
import { readId } from './exported-rows';
import { ABOVE, keyReader, NEW } from './household-keys';

const NEVER_ALONE = containing('acomp\\w*, dependent\\w*, companions?, plus ?ones?');

/** Gathers the entries of each party, in the order in which the parties first appear. */
export function groupEntries(entries: Entry[], reader: RowReader): Entry[][] {
  const keyOf = keyReader(entries, reader);
  const shared = (['household', 'label', 'phone', 'partySize', 'adults', 'name', 'lastName'] as const).flatMap(
    (meaning) => reader.columns(meaning),
  );
  const groups: Entry[][] = [];
  const byKey = new Map<string | Section, Entry[]>();
  const byName = new Map<string, Entry[]>();
  const waiting: [Entry, string][] = [];
  const [link] = reader.columns('companionOf');
  let previous: Entry[] | undefined;

  for (const entry of entries) {
    const { source } = entry;
    const host = entry.partyId ? undefined : reader.text(source, 'companionOf');
    const role = host === undefined || link?.idsAt !== undefined ? undefined : readRoleOrTick(host);
    if (isSeatOfSomeoneIn(previous, entry)) entry.dependent = true;
    else if (repeatsHost(previous, entry, reader)) {
      entry.people.shift();
      entry.dependent = true;
    } else if (comesAlone(previous, entry, reader)) entry.dependent = false;
    const own = entry.partyId ?? readId(reader.text(source, 'partyId')) ?? keyOf(entry);
    const name = link ? wordsOf(knownAs(entry, link)) : '';
    if (own === undefined && host && !role && wordsOf(host) !== name && !reader.marksRoles) {
      waiting.push([entry, wordsOf(host)]);
      continue;
    }
    const key = own ?? (source.section?.family ? source.section : undefined);
    const followsAbove =
      key === ABOVE ||
      shared.some(({ index }) => source.merged?.has(index)) ||
      (key === undefined &&
        ((entry.dependent && entry.people.length > 0) ||
          (host !== undefined && role !== 'guest' && reader.marksRoles)));
    let group = followsAbove ? previous : key === undefined || key === NEW ? undefined : byKey.get(key);
    if (!group) {
      group = [];
      groups.push(group);
      if (key !== undefined) byKey.set(key, group);
    }
    if (group === previous && key === undefined && !source.merged && entry.dependent) {
      reader.log.warn('joined_above', source.number, rowSummary(source.cells));
    }
    group.push(entry);
    if (name && !byName.has(name)) byName.set(name, group);
    if (group.length > 1 || entry.people.length > 0 || key !== undefined) previous = group;
  }

  for (const [entry, host] of waiting) {
    const group = byName.get(host);
    if (group) group.push(entry);
    else {
      entry.notes.push(`${link?.header}: ${reader.text(entry.source, 'companionOf')}`);
      groups.push([entry]);
    }
  }
  return groups;
}

/** What a "companion of" column calls this row's person. */
function knownAs({ source, people }: Entry, { idsAt }: Column): string {
  return (idsAt === undefined ? people[0]?.name : source.cells[idsAt]) ?? '';
}

/** "Guest of Tess Alder" under Tess's own row is a seat of hers. The wording stands as its name until there is one. */
function isSeatOfSomeoneIn(group: Entry[] | undefined, { people, partyId }: Entry): boolean {
  const host = partyId ? undefined : hostIn(people[0]?.name ?? '');
  return host !== undefined && group?.[0]?.people.some(({ name }) => isSameName(name, host)) === true;
}

/** An office's list writes the employee again beside each person whom they bring. */
function repeatsHost(group: Entry[] | undefined, { people, phone, partyId }: Entry, reader: RowReader): boolean {
  const [column] = reader.columns('name');
  const first = group?.[0];
  if (!column || !first || partyId || people.length !== 2 || first.people.length !== 2) return false;
  const same = people[0]?.name === first.people[0]?.name && (!phone || phone === first.phone);
  return same && HOST.test(column.clue.words) && reader.log.ask('shared_value_is_party', true, column);
}

/** Beside an empty name, one half of a couple or someone with their own phone is a guest, unless called a companion. */
function comesAlone(group: Entry[] | undefined, { source, people, phone }: Entry, reader: RowReader): boolean {
  const name = reader.columns('name')[0] ?? reader.columns('firstName')[0];
  if (!name || reader.text(source, name.meaning) || !people[0]?.name) return false;
  const [cell] = reader.cells(source, 'companions');
  if (!cell || NEVER_ALONE.test(cell.column.clue.words)) return false;
  return HALF_OF_A_COUPLE.test(name.clue.words) || (phone !== undefined && phone !== group?.[0]?.phone);
}
