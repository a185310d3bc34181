import {
  fold,
  freePlaces,
  hostOf,
  limits,
  type EventList,
  type NewParty,
  type NewPerson,
  type Reading,
  type ReadParty,
  type ReadPerson,
  type Rsvp,
} from '@guestlist/domain';
import { namesOn } from './typed-name';

export interface PastedParty {
  party: NewParty;
  /** Someone on the list, or on an earlier line, already has the guest's name. */
  isListed: boolean;
  /** The line says that they are not coming. Only the guest or the staff can record that as an answer. */
  isDeclined: boolean;
}

/** What was read, cut down to what the client may write: columns count only where the event has a field of that name. */
export function pastedParties(
  { parties, fields }: Pick<Reading, 'parties' | 'fields'>,
  list: EventList,
  newId: () => string,
  wordAnswer: (answer: Rsvp) => string,
): PastedParty[] {
  const names = namesOn(list);
  const matches = fields.flatMap(({ key, label }) => {
    const field = list.setup.fields.find((each) => fold(each.label) === fold(label));
    return field ? [{ key, field }] : [];
  });

  function person({ name, table, band, values = {} }: ReadPerson): NewPerson {
    const filled = matches.flatMap(({ key, field }) => {
      const value = values[key];
      if (value === undefined) return [];
      return [[field.id, field.options.find((option) => fold(option) === fold(value)) ?? value] as const];
    });
    return { id: newId(), name, table, band, values: Object.fromEntries(filled) };
  }

  const notesOf = ({ notes, rsvp }: ReadParty): string | undefined =>
    [rsvp ? wordAnswer(rsvp) : [], notes ?? []].flat().join('\n').slice(0, limits.notesLength) || undefined;

  function isRepeat(party: ReadParty): boolean {
    const isKnown = names.has(fold(party.name));
    for (const { name = '' } of [party, ...party.companions]) names.add(fold(name));
    return isKnown;
  }

  return parties.map((read) => ({
    party: {
      ...person(read),
      name: read.name,
      phone: read.phone,
      notes: notesOf(read),
      companions: read.companions.map(person),
    },
    isListed: isRepeat(read),
    isDeclined: read.rsvp === 'declined',
  }));
}

/** The parties, taken in order, that would put a host past their quota. */
export function leftWithoutPlace(list: EventList, parties: NewParty[]): NewParty[] {
  const host = hostOf(list.setup, list.setup);
  let free = host?.quota === undefined ? Infinity : freePlaces(list, host);
  return parties.filter(({ companions }) => (free -= 1 + companions.length) < 0);
}
