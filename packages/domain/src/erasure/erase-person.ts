import { findPerson, type Party, type Person } from '../model/party';
import type { ListSource } from '../operations/draft';

/** Stands for a name in every language. It holds no word, so no search or look-alike matches it. */
export const ERASED_NAME = '•••';

/** What the totals rest on. Every other property and every custom field counts as personal. */
const IMPERSONAL = new Set(['id', 'table', 'rsvp', 'rehearsal', 'band', 'charge', 'group', 'vip', 'deletedAt']);

export interface ErasureSource extends Pick<ListSource, 'setup' | 'partyOf'> {
  /** The ids in a party whose notes so far go as well. Later notes are free to be written. */
  losingNotes?: readonly string[];
}

export function isPersonal(field: string): boolean {
  return !IMPERSONAL.has(field);
}

export function withoutPersonal<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => !isPersonal(field))) as Partial<Fields>;
}

/** In an erased event everyone is, those who are yet to be added too. */
export function isErased(list: ErasureSource, personId: string): boolean {
  if (list.setup.erasure) return true;
  const party = list.partyOf(personId);
  return party !== undefined && findPerson(party, personId)?.erased === true;
}

function erasedPerson<P extends Person>(person: P): P {
  return {
    ...person,
    erased: true,
    name: person.name && ERASED_NAME,
    doorNames: person.doorNames?.map(({ by }) => ({ name: ERASED_NAME, by })),
    authorisedBy: undefined,
    values: {},
  };
}

/** The party without the personal data of those chosen. Its phone and label are its guest's; its notes are everyone's. */
export function erasedParty(party: Party, isChosen: (person: Person) => boolean): Party {
  const companions = party.companions.map((each) => (isChosen(each) ? erasedPerson(each) : each));
  if (!isChosen(party)) return { ...party, notes: undefined, companions };
  return { ...erasedPerson(party), phone: undefined, notes: undefined, label: undefined, companions };
}
