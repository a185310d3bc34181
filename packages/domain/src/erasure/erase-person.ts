import { everyoneIn, findPerson, type Party, type Person } from '../model/party';
import { bookkeeping, ERASED_NAME, partyProperties, personProperties, propertyNamed } from '../model/properties';
import type { ListSource } from '../operations/draft';

export interface ErasureSource extends Pick<ListSource, 'setup' | 'partyOf'> {
  /** While someone is being erased, the ids in their party. What was said of it so far goes too; later words may stay. */
  idsInParty?: readonly string[];
}

const KEPT = new Set(Object.entries(bookkeeping).flatMap(([key, { erased }]) => (erased === 'kept' ? [key] : [])));

/** Every custom field counts as personal. */
export function isPersonal(field: string): boolean {
  return propertyNamed(field)?.personal !== 'no' && !KEPT.has(field);
}

export function withoutPersonal<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => !isPersonal(field))) as Partial<Fields>;
}

/** Whether a party loses this property of its own when one of its people is erased. */
export function isLostByParty(field: string, isGuestErased: boolean): boolean {
  const property = propertyNamed(field);
  return property?.of === 'party' && (property.personal === 'shared' || (property.personal === 'own' && isGuestErased));
}

/** In an erased event everyone is, those who are yet to be added too. */
export function isErased(list: ErasureSource, personId: string): boolean {
  if (list.setup.erasure) return true;
  const party = list.partyOf(personId);
  return party !== undefined && findPerson(party, personId)?.erased === true;
}

function erasedPerson<P extends Person>(person: P): P {
  const left: P = { ...person, erased: true };
  for (const name of personProperties) if (isPersonal(name)) Reflect.deleteProperty(left, name);
  for (const [key, { erased }] of Object.entries(bookkeeping)) {
    const value: unknown = Reflect.get(person, key);
    if (erased !== 'kept' && value !== undefined) Reflect.set(left, key, erased(value as never));
  }
  return { ...left, name: person.name && ERASED_NAME };
}

/** What was set aside when a substitute took the guest's seat may name a companion too. */
function withoutShared(setAside: NonNullable<Person['setAside']>): Person['setAside'] {
  const left = Object.entries(setAside).map(([id, aside]) => {
    const details = Object.entries(aside.details).filter(([field]) => !isLostByParty(field, false));
    return [id, { ...aside, details: Object.fromEntries(details) }] as const;
  });
  return Object.fromEntries(left);
}

/** The party without the personal data of those chosen. */
export function erasedParty(party: Party, isChosen: (person: Person) => boolean, now: number): Party {
  const names = new Set(
    everyoneIn(party)
      .filter(isChosen)
      .map(({ name }) => name),
  );
  function leftOf<P extends Person>(person: P): P {
    if (isChosen(person)) return erasedPerson(person);
    // The record of anyone's merge holds the party's earlier notes and label, which may name those chosen.
    const left = { ...person, merges: undefined };
    // A seat that held two people lists the names that doors gave to both.
    const doorNames = person.doorNames?.map(({ name, by }) => ({
      name: names.has(name) && name !== person.name ? ERASED_NAME : name,
      by,
    }));
    return { ...left, doorNames };
  }
  const left = { ...leftOf(party), companions: party.companions.map(leftOf), lastErasureAt: now };
  for (const name of partyProperties) if (isLostByParty(name, left.erased === true)) Reflect.deleteProperty(left, name);
  return left.setAside ? { ...left, setAside: withoutShared(left.setAside) } : left;
}
