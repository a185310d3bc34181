import type { ReplacedValue } from '../history/replaced-values';
import type { ImportRecord } from '../imports/import-record';
import { everyoneIn, findPerson } from '../model/party';
import { ERASED_NAME, propertyNamed } from '../model/properties';
import type { Intent } from '../operations/operation';
import type { NewPerson } from '../operations/person-input';
import { isErased, isLostByParty, isPersonal, type ErasureSource } from './erase-person';

/** Whether what was said at `saidAt` of a person, or of their party, may be kept. */
function stays(list: ErasureSource, personId: string, field: string, saidAt = 0): boolean {
  if (!isPersonal(field)) return true;
  const party = list.partyOf(personId);
  if (!party || list.setup.erasure || propertyNamed(field)?.of !== 'party') return !isErased(list, personId);
  if (!isLostByParty(field, party.erased === true)) return true;
  if (list.idsInParty?.includes(personId)) return false;
  // Words about a party are about its guest above all.
  if (party.erased && propertyNamed(field)?.personal === 'shared') return false;
  // Those who are left may be given a phone again, but not by an edit that was made before the erasure.
  return saidAt >= (party.lastErasureAt ?? 0) && everyoneIn(party).some(({ erased }) => !erased);
}

/** The same object if all of it stays. */
function keeping<Fields extends object>(fields: Fields, isKept: (field: string) => boolean): Partial<Fields> {
  const given = Object.entries(fields);
  const kept = given.filter(([field, value]) => value === undefined || isKept(field));
  return kept.length === given.length ? fields : (Object.fromEntries(kept) as Partial<Fields>);
}

function newPersonWithout(list: ErasureSource, person: NewPerson): NewPerson {
  const kept = keeping(person, (field) => stays(list, person.id, field));
  return { ...kept, id: person.id, name: kept.name ?? (person.name && ERASED_NAME) };
}

/** Hosts are erased with the whole event. */
export function erasedHost<Details extends object>(host: Details): Details {
  return { ...host, name: ERASED_NAME, phone: undefined };
}

/** Either the seat's holder, or the second of two people on it, who was moved to another seat and erased there. */
function namesErasedPerson(list: ErasureSource, { personId, name }: { personId: string; name: string }): boolean {
  if (isErased(list, personId)) return true;
  const party = list.partyOf(personId);
  const given = (party && findPerson(party, personId))?.doorNames?.map((each) => each.name) ?? [];
  return given.includes(ERASED_NAME) && !given.includes(name);
}

/** An operation without what it says of erased people. It is the same object if it names none. */
export function withoutErased<Op extends Intent & { at?: number }>(list: ErasureSource, operation: Op): Op {
  const intent: Intent = operation;
  if (intent.kind === 'party.add') {
    const { party } = intent;
    const isTouched = ({ id }: NewPerson): boolean => isErased(list, id) || list.idsInParty?.includes(id) === true;
    if (![party, ...party.companions].some(isTouched)) return operation;
    const companions = party.companions.map((each) => newPersonWithout(list, each));
    return { ...operation, party: { ...newPersonWithout(list, party), companions } };
  }
  if (intent.kind === 'companion.add' && isErased(list, intent.companion.id)) {
    return { ...operation, companion: newPersonWithout(list, intent.companion) };
  }
  if (list.setup.erasure && intent.kind === 'host.add') return { ...operation, host: erasedHost(intent.host) };
  if (list.setup.erasure && intent.kind === 'host.edit' && (intent.changes.name ?? intent.changes.phone)) {
    return { ...operation, changes: erasedHost(intent.changes) };
  }
  const givesName = intent.kind === 'seat.name' || intent.kind === 'people.substitute';
  if (givesName && intent.name !== ERASED_NAME && namesErasedPerson(list, intent)) {
    return { ...operation, name: ERASED_NAME };
  }
  if (intent.kind === 'people.edit') {
    const changes = keeping(intent.changes, (field) =>
      intent.personIds.every((id) => stays(list, id, field, operation.at)),
    );
    if (changes !== intent.changes) return { ...operation, changes };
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
