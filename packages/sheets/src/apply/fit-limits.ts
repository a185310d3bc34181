import { limits, type ReadParty, type ReadPerson } from '@guestlist/domain';
import type { SheetLog } from './sheet-log';
import { shorten } from '../words/shorten';

/** Shortens what is too long to store, keeping the whole text in the notes, and splits a party that is too large. */
export function fitLimits(party: ReadParty, log: SheetLog): ReadParty[] {
  const overflow: string[] = [];
  const fit = (text: string, length: number, row: number): string => {
    if (text.length > length) {
      log.warn('too_long', row, text);
      overflow.push(text);
    }
    return shorten(text, length);
  };
  const fitPerson = (person: ReadPerson): void => {
    const { row, values = {} } = person;
    person.name &&= fit(person.name, limits.nameLength, row);
    person.table &&= fit(person.table, limits.tableLength, row);
    person.authorisedBy &&= fit(person.authorisedBy, limits.nameLength, row);
    for (const [key, value] of Object.entries(values)) values[key] = fit(value, limits.valueLength, row);
  };
  fitPerson(party);
  party.companions.forEach(fitPerson);
  party.label &&= fit(party.label, limits.nameLength, party.row);
  party.hostName &&= fit(party.hostName, limits.nameLength, party.row);
  party.group &&= fit(party.group, limits.nameLength, party.row);
  const notes = [party.notes ?? [], [...new Set(overflow)]].flat().join('\n');
  if (notes) party.notes = fit(notes, limits.notesLength, party.row);

  const { companions, sheet, label, group, hostName, row, name } = party;
  if (companions.length <= limits.companionsPerGuest) return [party];
  log.warn('party_split', party.row, party.name);
  const parties = [{ ...party, companions: companions.slice(0, limits.companionsPerGuest) }];
  for (let start = limits.companionsPerGuest; start < companions.length; start += limits.companionsPerGuest + 1) {
    const [lead, ...others] = companions.slice(start, start + limits.companionsPerGuest + 1);

    parties.push({ sheet, label, group, hostName, row, ...lead, name: lead?.name ?? name, companions: others });
  }
  return parties;
}
