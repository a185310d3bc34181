import {
  editIntents,
  formatPhone,
  isListed,
  type Band,
  type Intent,
  type NewPerson,
  type Party,
  type Person,
  type PersonChanges,
} from '@guestlist/domain';

/** A person as typed. Blank text stands for no value. */
export interface PersonDraft {
  id: string;
  name: string;
  table: string;
  band: Band;
  values: Record<string, string>;
}

export interface PartyDraft {
  guest: PersonDraft;
  phone: string;
  companions: PersonDraft[];
}

export function blankPerson(id: string): PersonDraft {
  return { id, name: '', table: '', band: 'adult', values: {} };
}

function personDraft({ id, name = '', table = '', band, values }: Person): PersonDraft {
  return { id, name, table, band, values };
}

export function draftOf(party: Party, country: string): PartyDraft {
  const phone = party.phone === undefined ? '' : formatPhone(party.phone, country);
  return { guest: personDraft(party), phone, companions: party.companions.filter(isListed).map(personDraft) };
}

function newPerson({ id, name, table, band, values }: PersonDraft): NewPerson {
  const filled = Object.entries(values).filter(([, value]) => value.trim() !== '');
  return {
    id,
    name: name.trim() || undefined,
    table: table.trim() || undefined,
    band,
    values: Object.fromEntries(filled),
  };
}

export function addingIntents({ guest, companions }: PartyDraft, phone: string | undefined): Intent[] {
  const party = { ...newPerson(guest), name: guest.name, phone, companions: companions.map(newPerson) };
  return [{ kind: 'party.add', party, origin: 'client' }];
}

function changesTo(before: PersonDraft, after: PersonDraft): PersonChanges {
  const changed = (old = '', typed = ''): string | null | undefined =>
    typed.trim() === old ? undefined : typed.trim() || null;
  const values = Object.entries(after.values).flatMap(([fieldId, typed]) => {
    const value = changed(before.values[fieldId], typed);
    return value === undefined ? [] : [[fieldId, value] as const];
  });
  return {
    name: changed(before.name, after.name),
    table: changed(before.table, after.table),
    band: after.band === before.band ? undefined : after.band,
    values: values.length > 0 ? Object.fromEntries(values) : undefined,
  };
}

/** Only what was changed in the form, so that whatever someone else changed meanwhile survives. */
export function editingIntents(
  before: PartyDraft,
  after: PartyDraft,
  phone: string | undefined,
  seenVersion: number,
): Intent[] {
  const edit = (id: string, changes: PersonChanges): Intent[] =>
    Object.values(changes).some((value) => value !== undefined) ? editIntents([id], changes, seenVersion) : [];
  const guestId = before.guest.id;
  const newPhone = after.phone === before.phone ? undefined : (phone ?? null);
  const leaving = before.companions.filter(({ id }) => !after.companions.some((kept) => kept.id === id));
  return [
    ...edit(guestId, { ...changesTo(before.guest, after.guest), phone: newPhone }),
    // Before the additions, so that a swap fits under the head cap.
    ...leaving.map(({ id }): Intent => ({ kind: 'people.delete', personIds: [id] })),
    ...after.companions.flatMap((companion): Intent[] => {
      const earlier = before.companions.find(({ id }) => id === companion.id);
      if (earlier) return edit(companion.id, changesTo(earlier, companion));
      return [{ kind: 'companion.add', guestId, companion: newPerson(companion), origin: 'client' }];
    }),
  ];
}
