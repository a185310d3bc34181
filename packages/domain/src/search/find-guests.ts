import { presenceOf } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { isListed, listedIn, type Party, type Person } from '../model/party';
import { tableKey } from '../model/tables';
import { compareText, fold, initialOf } from '../text/fold';
import type { FoundGuests, GuestSearch, NamedPerson, SearchMatch } from './found-guests';

const listed = (list: EventList): Party[] => [...list.parties()].filter(isListed);

export function findGuests(list: EventList, { query = '', letter, table, status, group }: GuestSearch): FoundGuests {
  const typed = fold(query.trim());
  const section = typed.length < 2 ? 'all' : 'name';
  const peopleOf = (party: Party): Person[] =>
    listedIn(party).filter(
      (person) =>
        (!table || tableKey(person.table ?? '') === tableKey(table)) &&
        (!status || presenceOf(person).status === status),
    );
  const matchesOf = (party: Party): SearchMatch[] =>
    listedIn(party).flatMap(({ id, name = '' }): SearchMatch[] => {
      const at = section === 'all' ? -1 : fold(name).indexOf(typed);
      return at < 0 ? [] : [{ personId: id, field: 'name', text: name, ranges: [[at, at + typed.length]] }];
    });
  const matching = listed(list).filter((party) => section === 'all' || matchesOf(party).length > 0);
  const parties = matching
    .filter((party) => (!letter || initialOf(party.name) === letter) && (!group || party.group === group))
    .filter((party) => peopleOf(party).length > 0)
    .sort((a, b) => compareText(fold(a.name), fold(b.name)));
  return {
    length: parties.length,
    rowAt(index) {
      const party = parties[index];
      return party && { party, people: peopleOf(party), section, matches: matchesOf(party) };
    },
    parties: () => parties,
    partyIds: () => parties.map((party) => party.id),
    sections: parties.length > 0 ? [{ section, start: 0, length: parties.length }] : [],
    hiddenByFilters: section === 'all' ? 0 : matching.length - parties.length,
  };
}

export function lettersInUse(list: EventList): string[] {
  return [...new Set(listed(list).map((party) => initialOf(party.name)))].sort();
}

export function groupsInUse(list: EventList): string[] {
  return [...new Set(listed(list).flatMap((party) => party.group ?? []))].sort();
}

export function hasNamesake(list: EventList, party: Party): boolean {
  return listed(list).some((other) => other.id !== party.id && fold(other.name) === fold(party.name));
}

export function similarNames(list: EventList, name: string, limit = 5): NamedPerson[] {
  const typed = fold(name.trim());
  return listed(list)
    .flatMap((party) => listedIn(party).map((person) => ({ party, person })))
    .filter(({ person }) => typed.length >= 2 && fold(person.name ?? '').includes(typed))
    .slice(0, limit);
}
