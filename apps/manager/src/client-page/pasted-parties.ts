import {
  fold,
  listedIn,
  type EventList,
  type NewParty,
  type NewPerson,
  type Reading,
  type ReadPerson,
} from '@guestlist/domain';

export interface PastedParty {
  party: NewParty;
  /** Someone on the list already has the guest's name. */
  isListed: boolean;
}

/** What was read, cut down to what the client may write: columns count only where the event has a field of that name. */
export function pastedParties(
  { parties, fields }: Pick<Reading, 'parties' | 'fields'>,
  list: EventList,
  newId: () => string,
): PastedParty[] {
  const names = new Set([...list.parties()].flatMap(listedIn).map(({ name = '' }) => fold(name)));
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

  return parties.map((read) => ({
    party: { ...person(read), name: read.name, phone: read.phone, companions: read.companions.map(person) },
    isListed: names.has(fold(read.name)),
  }));
}
