import * as v from 'valibot';
import { findHost } from '../model/host';
import { limits } from '../model/limits';
import type { Origin, Person } from '../model/party';
import {
  partyProperties,
  personProperties,
  properties,
  propertyNamed,
  propertyNames,
  type Property,
  type PropertyName,
} from '../model/properties';
import { tableLabel } from '../model/tables';
import { filledTextSchema, idSchema } from '../model/values';
import { holdsMask, isFieldSeenBy } from '../privacy';
import { NOT_THEIR_GUEST, type Refusal } from './outcome';
import type { Workspace } from './workspace';

const valueSchema = filledTextSchema(limits.valueLength);

type Rows = typeof properties;
type Optional<Name extends PropertyName> = v.OptionalSchema<Rows[Name]['schema'], undefined>;
type NewEntries<Names extends PropertyName> = { [Name in Names]: Optional<Name> };
type ChangeEntries = {
  [Name in PropertyName]: Rows[Name] extends { initial: unknown }
    ? Optional<Name>
    : v.NullishSchema<Rows[Name]['schema'], undefined>;
};

function newEntries<Names extends PropertyName>(names: Names[]): NewEntries<Names> {
  return Object.fromEntries(names.map((name) => [name, v.optional(properties[name].schema)])) as NewEntries<Names>;
}

function changeEntries(): ChangeEntries {
  const changeOf = ({ schema, initial }: Property): v.GenericSchema =>
    initial === undefined ? v.nullish(schema) : v.optional(schema);
  return Object.fromEntries(propertyNames.map((name) => [name, changeOf(properties[name])])) as ChangeEntries;
}

export const newPersonSchema = v.object({
  id: idSchema,
  ...newEntries(personProperties),
  values: v.optional(v.record(idSchema, valueSchema)),
});
export type NewPerson = v.InferOutput<typeof newPersonSchema>;

export const newPartySchema = v.object({
  ...newPersonSchema.entries,
  ...newEntries(partyProperties),
  name: properties.name.schema,
  companions: v.array(newPersonSchema),
});
export type NewParty = v.InferOutput<typeof newPartySchema>;

/** Only what changed. Null clears a field. A party's properties go to the person's party. */
export const personChangesSchema = v.object({
  ...changeEntries(),
  values: v.optional(v.record(idSchema, v.nullable(valueSchema))),
});
export type PersonChanges = v.InferOutput<typeof personChangesSchema>;

export { partyProperties, personProperties };

const NUMBER = /^[-+]?\d+(?:[.,]\d+)*$/;

export function isNumberText(value: string): boolean {
  return NUMBER.test(value);
}

/** Checks what is being written to a person against the event's fields and the author's role. */
export function checkPersonInput(work: Workspace, input: NewPerson | PersonChanges): Refusal | undefined {
  const { role } = work.author;
  for (const [field, value] of Object.entries(input)) {
    if (value !== undefined && propertyNamed(field)?.setBy.includes(role) === false)
      return { code: 'forbidden', field };
    // It would replace the phone or e-mail that the mask stands for.
    if (role === 'receptionist' && !('id' in input) && holdsMask(value)) return { code: 'forbidden', field };
  }
  for (const [fieldId, value] of Object.entries(input.values ?? {})) {
    const field = work.list.setup.fields.find(({ id }) => id === fieldId);
    if (!field || !isFieldSeenBy(role, field)) return { code: 'unknown_field' };
    if (value === null) continue;
    if (field.kind === 'number' && !isNumberText(value)) return { code: 'not_a_number', field: field.label };
    if (field.kind === 'choice' && !field.options.includes(value)) return { code: 'not_a_choice', field: field.label };
  }
  return undefined;
}

/** A host can neither give a party away nor learn which other hosts there are. */
export function checkHost({ author, list }: Workspace, hostId: string | null | undefined): Refusal | undefined {
  if (hostId === undefined) return undefined;
  if (author.hostId !== undefined) return hostId === author.hostId ? undefined : NOT_THEIR_GUEST;
  return hostId === null || findHost(list.setup, hostId) ? undefined : { code: 'unknown_host' };
}

/** `invited` is how many more will be invited, since the waiting list takes up none of the client's cap. */
export function checkRoomFor(work: Workspace, listed: number, invited = listed): Refusal | undefined {
  const { counts, sideCounts, setup } = work.list;
  // A host who met the client's cap could count the other hosts' guests by it.
  const isCapped = work.author.role === 'client' && work.author.hostId === undefined;
  const [limit, cap] = [limits.peoplePerEvent, isCapped ? setup.clientHeadCap : undefined];
  if (counts.total + sideCounts.uncounted + listed > limit) return { code: 'too_many_people', limit };
  // Walk-ins are left out, or the client could count them by trying the cap.
  if (cap !== undefined && invited > 0 && counts.total - counts.walkIns + invited > cap)
    return { code: 'head_cap', limit: cap };
  return undefined;
}

export function checkCompanionCount(count: number): Refusal | undefined {
  const limit = limits.companionsPerGuest;
  return count > limit ? { code: 'too_many_companions', limit } : undefined;
}

export function createPerson(work: Workspace, input: NewPerson, origin: Origin): Person {
  return {
    ...input,
    table: input.table === undefined ? undefined : tableLabel(input.table),
    rsvp: input.rsvp ?? properties.rsvp.initial,
    band: input.band ?? properties.band.initial,
    values: input.values ?? {},
    origin,
    ...(work.list.setup.erasure && { erased: true }),
    createdBy: work.author.id,
    createdAt: work.at,
    entries: [],
  };
}
