import { hasAttendedAnyOccasion } from '../occasions/places';
import type { Person } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { compareNames, isFullName, type NameLikeness } from './alike-names';
import { cellIn, isAnswer, isSameCell } from './cells';
import { nameKey, type Incoming, type Known } from './sides';

/** Whether a row and someone on the list agree on each detail. It is missing where either of them lacks it. */
interface Evidence {
  phone?: boolean;
  table?: boolean;
  group?: boolean;
  companion?: boolean;
}

/** The cell as last imported and as it is now. */
export function versionsOf({ record, person }: Known, field: string): string[] {
  return [record?.said[field], cellIn(person, field)].filter((cell) => typeof cell === 'string');
}

export function companionKeys({ party }: Incoming): string[] {
  return party.slice(1).flatMap(({ key }) => key || []);
}

export function knownCompanionKeys({ party }: Known): string[] {
  return party.companions.flatMap(({ name }) => nameKey(name) || []);
}

export function evidence(incoming: Incoming, known: Known): Evidence {
  function agreeOn(field: string): boolean | undefined {
    const [cell, versions] = [incoming.cells[field], versionsOf(known, field)];
    return cell && versions.length > 0 ? versions.some((version) => isSameCell(field, cell, version)) : undefined;
  }
  const [inFile, onList] = [companionKeys(incoming), new Set(knownCompanionKeys(known))];
  const companion = inFile.length > 0 && onList.size > 0 ? inFile.some((key) => onList.has(key)) : undefined;
  return { phone: agreeOn('phone'), table: agreeOn('table'), group: agreeOn('group'), companion };
}

export function likenessOf({ key, cells }: Incoming, known: Known): NameLikeness | undefined {
  if (known.keys.includes(key)) return 'respelled';
  return versionsOf(known, 'name')
    .map((name) => compareNames(cells.name, name))
    .find(Boolean);
}

/** Two lists may each have a "Tia Maria", or a João Silva at a table of their own. */
export function mayBeNamesakes(incoming: Incoming, known: Known): boolean {
  const details = Object.values(evidence(incoming, known));
  return details.includes(false) || !(isFullName(incoming.cells.name) || details.includes(true));
}

/** Taking the row for this person would put another name on their check-in. */
export function movesCheckIn({ key }: Incoming, { person, keys }: Known): boolean {
  return (
    key !== '' && person.name !== undefined && !keys.includes(key) && !person.erased && hasAttendedAnyOccasion(person)
  );
}

/** Whoever takes this place inherits no check-in, no answer and nothing that was typed about someone else. */
export function isBarePlace(person: Person): boolean {
  const typedAbout = Object.keys(person.values).some((fieldId) => person.edits?.[fieldId]);
  return !hasAttendedAnyOccasion(person) && !isAnswer(rsvpOf(person)) && !typedAbout;
}
