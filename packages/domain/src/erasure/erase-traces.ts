import type { ReplacedValue } from '../history/replaced-values';
import type { ImportRecord } from '../imports/import-record';
import type { Intent } from '../operations/operation';
import type { NewPerson, PersonChanges } from '../operations/person-input';
import { ERASED_NAME, isErased, isPersonal, withoutPersonal, type ErasureSource } from './erase-person';

function newPersonWithout(list: ErasureSource, person: NewPerson): NewPerson {
  if (!isErased(list, person.id)) return person;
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
    if (![party, ...party.companions].some(({ id }) => isErased(list, id))) return operation;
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
  }
  return operation;
}

export function replacedWithoutErased(list: ErasureSource, replaced: ReplacedValue[]): ReplacedValue[] {
  return replaced.filter(({ personId, field }) => !isPersonal(field) || !isErased(list, personId));
}

export function recordWithoutErased(list: ErasureSource, record: ImportRecord): ImportRecord {
  if (!isErased(list, record.personId)) return record;
  const said = { ...withoutPersonal(record.said), ...(record.said.name && { name: ERASED_NAME }) };
  return { ...record, said, changes: record.changes?.filter(({ field }) => !isPersonal(field)) };
}
