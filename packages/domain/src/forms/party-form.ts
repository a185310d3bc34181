import * as v from 'valibot';
import type { EventList } from '../list/event-list';
import { limits } from '../model/limits';
import { bands, charges, isListed, rsvps, type Origin, type Party, type Person } from '../model/party';
import type { Field, Setup } from '../model/setup';
import { tableLabel } from '../model/tables';
import { emailSchema, nameSchema, textSchema } from '../model/values';
import { deleteIntents, editIntents } from '../operations/intents';
import type { Intent } from '../operations/operation';
import { isNumberText, type NewParty, type NewPerson } from '../operations/person-input';
import { formatPhone } from '../phones/format-phone';

/** A person as a form holds them: what is not given is empty text. */
export const personFormSchema = v.object({
  id: v.string(),
  name: textSchema(limits.nameLength),
  table: textSchema(limits.tableLength),
  /** Not given for someone new until it is chosen. */
  rsvp: v.optional(v.picklist(rsvps)),
  band: v.picklist(bands),
  charge: v.optional(v.picklist(charges)),
  authorisedBy: textSchema(limits.nameLength),
  values: v.record(v.string(), textSchema(limits.valueLength)),
});
export type PersonForm = v.InferOutput<typeof personFormSchema>;

export interface PartyForm extends PersonForm {
  phone: string;
  email: string;
  notes: string;
  label: string;
  group: string;
  hostId?: string;
  vip: boolean;
  companions: PersonForm[];
}

function valueSchema({ kind }: Field): v.GenericSchema<string | undefined, string> {
  const fits = (text: string): boolean => kind !== 'number' || text === '' || isNumberText(text);
  return v.optional(v.pipe(textSchema(limits.valueLength), v.check(fits)), '');
}

/** The phone is left as typed: reading it takes a large library, so the caller does that before building intents. */
export function partyFormSchema(fields: readonly Field[]): v.GenericSchema<PartyForm> {
  return v.object({
    ...personFormSchema.entries,
    name: nameSchema,
    phone: v.pipe(v.string(), v.trim()),
    email: v.pipe(
      v.string(),
      v.trim(),
      v.check((typed) => typed === '' || v.is(emailSchema, typed)),
    ),
    notes: textSchema(limits.notesLength),
    label: textSchema(limits.nameLength),
    group: textSchema(limits.nameLength),
    hostId: v.optional(v.string()),
    vip: v.boolean(),
    values: v.object(Object.fromEntries(fields.map((field) => [field.id, valueSchema(field)]))),
    companions: v.array(personFormSchema),
  }) as v.GenericSchema<PartyForm>;
}

export function personFormOf(person: Partial<Person> & { id: string }): PersonForm {
  const { id, name = '', table = '', band = 'adult', charge, authorisedBy = '', values = {} } = person;
  const rsvp = person.rehearsal ? 'none' : person.rsvp;
  return { id, name, table, rsvp, band, charge, authorisedBy, values };
}

export function partyFormOf(party: Partial<Party> & { id: string }, setup: Setup): PartyForm {
  const { phone, notes = '', label = '', group = '', vip = false, values = {}, companions = [] } = party;
  return {
    ...personFormOf(party),
    phone: phone === undefined ? '' : formatPhone(phone, setup.country),
    email: party.email ?? '',
    notes,
    label,
    group,
    hostId: party.hostId ?? '',
    vip,
    values: Object.fromEntries(setup.fields.map(({ id }) => [id, values[id] ?? ''])),
    // Those who sit with the guest show no table of their own, and move when the guest does.
    companions: companions
      .filter(isListed)
      .map((each) => personFormOf(each.table === party.table ? { ...each, table: '' } : each)),
  };
}

function given<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Values>;
}

export function newPersonFrom(form: PersonForm): NewPerson {
  return { ...given(form), id: form.id, values: given(form.values) as Record<string, string> };
}

export function newPartyFrom({ companions, ...form }: PartyForm): NewParty {
  return { ...newPersonFrom(form), name: form.name, companions: companions.map(newPersonFrom) };
}

/** What differs, with null for what was emptied. */
function differences(before: object, after: object, keys: string[]): Record<string, unknown> {
  const read = (form: object, key: string): unknown => Reflect.get(form, key) || null;
  const changed = keys.filter((key) => read(before, key) !== read(after, key));
  return Object.fromEntries(changed.map((key) => [key, read(after, key)]));
}

export function personEditIntents(opened: PersonForm, saved: PersonForm, seenVersion: number): Intent[] {
  const ownKeys = Object.keys({ ...opened, ...saved }).filter((key) => key !== 'values' && key !== 'companions');
  const changes = differences(opened, saved, ownKeys);
  // A field deleted while the form was open is in `opened` alone, and is not to be written.
  const values = differences(opened.values, saved.values, Object.keys(saved.values));
  if (Object.keys(values).length > 0) changes.values = values;
  return Object.keys(changes).length > 0 ? editIntents([saved.id], changes, seenVersion) : [];
}

/** Carries only what the user changed since the form was `opened`, so that others' edits in that time survive. */
export function partyEditIntents(
  list: EventList,
  opened: PartyForm,
  saved: PartyForm,
  seenVersion: number,
  origin: Origin = 'list',
): Intent[] {
  const seated = (companion: PersonForm, guest: PartyForm): PersonForm => ({
    ...companion,
    table: tableLabel(companion.table || guest.table),
  });
  const removed = opened.companions.filter(({ id }) => !saved.companions.some((kept) => kept.id === id));
  return [
    ...personEditIntents(opened, saved, seenVersion),
    // Before the additions, so that a swap fits under a head cap.
    ...deleteIntents(
      list,
      removed.map(({ id }) => id),
    ),
    ...saved.companions.flatMap((companion): Intent[] => {
      const before = opened.companions.find(({ id }) => id === companion.id);
      if (before) return personEditIntents(seated(before, opened), seated(companion, saved), seenVersion);
      return [{ kind: 'companion.add', guestId: saved.id, companion: newPersonFrom(companion), origin }];
    }),
  ];
}
