import type { ReplacedValue } from '../history/replaced-values';
import type { ImportRecord } from '../imports/import-record';
import type { Intent } from '../operations/operation';
import type { NewPerson, PersonChanges } from '../operations/person-input';
import { ERASED_NAME, isErased, isPersonal, withoutPersonal, type ErasureSource } from './erase-person';

function losesNotes({ losingNotes = [] }: ErasureSource, personId: string): boolean {
  return losingNotes.includes(personId);
}

function stays(list: ErasureSource, personId: string, field: string): boolean {
  return isErased(list, personId) ? !isPersonal(field) : field !== 'notes' || !losesNotes(list, personId);
}

function newPersonWithout(list: ErasureSource, person: NewPerson): NewPerson & { notes?: string } {
  if (!isErased(list, person.id)) return losesNotes(list, person.id) ? { ...person, notes: undefined } : person;
  return { ...withoutPersonal(person), id: person.id, name: person.name && ERASED_NAME };
}

function isAboutErased(list: ErasureSource, personId: string, changes: PersonChanges): boolean {
  if (isErased(list, personId)) return true;
  const reachesGuest = [changes.phone, changes.notes, changes.label].some((value) => value !== undefined);
  return reachesGuest && list.partyOf(personId)?.erased === true;
}

/** An operation without what it says of erased people. It is the same object if it names none. */
export function withoutErased<Op extends Intent>(list: ErasureSource, operation: Op): Op {
  const intent: Intent = operation;
  if (intent.kind === 'party.add') {
    const { party } = intent;
    if (![party, ...party.companions].some(({ id }) => isErased(list, id) || losesNotes(list, id))) return operation;
    const companions = party.companions.map((each) => newPersonWithout(list, each));
    return { ...operation, party: { ...newPersonWithout(list, party), companions } };
  }
  if (intent.kind === 'companion.add' && isErased(list, intent.companion.id)) {
    return { ...operation, companion: newPersonWithout(list, intent.companion) };
  }
  if (intent.kind === 'seat.name' && intent.name !== ERASED_NAME && isErased(list, intent.personId)) {
    return { ...operation, name: ERASED_NAME };
  }
  if (intent.kind === 'people.edit') {
    const { personIds, changes } = intent;
    const isRevealing =
      Object.entries(changes).some(([field, value]) => value !== undefined && isPersonal(field)) &&
      personIds.some((id) => isAboutErased(list, id, changes));
    if (isRevealing) return { ...operation, changes: withoutPersonal(changes) };
    if (changes.notes && personIds.some((id) => losesNotes(list, id))) {
      return { ...operation, changes: { ...changes, notes: undefined } };
    }
  }
  return operation;
}

export function replacedWithoutErased(list: ErasureSource, replaced: ReplacedValue[]): ReplacedValue[] {
  return replaced.filter(({ personId, field }) => stays(list, personId, field));
}

export function recordWithoutErased(list: ErasureSource, record: ImportRecord): ImportRecord {
  const { personId } = record;
  const said = Object.fromEntries(Object.entries(record.said).filter(([field]) => stays(list, personId, field)));
  if (record.said.name) said.name ??= ERASED_NAME;
  return { ...record, said, changes: record.changes?.filter(({ field }) => stays(list, personId, field)) };
}
