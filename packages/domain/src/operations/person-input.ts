import * as v from 'valibot';
import { limits } from '../model/limits';
import { bands, charges, rsvps, type Origin, type Person } from '../model/party';
import { tableLabel } from '../model/tables';
import { e164Schema, filledTextSchema, idSchema, nameSchema, notesSchema, tableSchema } from '../model/values';
import type { Refusal } from './outcome';
import type { Workspace } from './workspace';

const valueSchema = filledTextSchema(limits.valueLength);

export const newPersonSchema = v.object({
  id: idSchema,
  name: v.optional(nameSchema),
  table: v.optional(tableSchema),
  rsvp: v.optional(v.picklist(rsvps)),
  band: v.optional(v.picklist(bands)),
  charge: v.optional(v.picklist(charges)),
  authorisedBy: v.optional(nameSchema),
  values: v.optional(v.record(idSchema, valueSchema)),
});
export type NewPerson = v.InferOutput<typeof newPersonSchema>;

export const newPartySchema = v.object({
  ...newPersonSchema.entries,
  name: nameSchema,
  phone: v.optional(e164Schema),
  notes: v.optional(notesSchema),
  label: v.optional(nameSchema),
  group: v.optional(nameSchema),
  vip: v.optional(v.literal(true)),
  companions: v.array(newPersonSchema),
});
export type NewParty = v.InferOutput<typeof newPartySchema>;

/** Only what changed. Null clears a field. `phone`, `notes`, `label`, `group` and `vip` go to the person's party. */
export const personChangesSchema = v.object({
  name: v.nullish(nameSchema),
  table: v.nullish(tableSchema),
  rsvp: v.optional(v.picklist(rsvps)),
  band: v.optional(v.picklist(bands)),
  charge: v.nullish(v.picklist(charges)),
  authorisedBy: v.nullish(nameSchema),
  values: v.optional(v.record(idSchema, v.nullable(valueSchema))),
  phone: v.nullish(e164Schema),
  notes: v.nullish(notesSchema),
  label: v.nullish(nameSchema),
  group: v.nullish(nameSchema),
  vip: v.nullish(v.literal(true)),
});
export type PersonChanges = v.InferOutput<typeof personChangesSchema>;

export const partyProperties = ['phone', 'notes', 'label', 'group', 'vip'] as const;
export const personProperties = ['name', 'table', 'rsvp', 'band', 'charge', 'authorisedBy'] as const;

const CLIENT_MAY_SET = new Set(['id', 'name', 'phone', 'table', 'band', 'values', 'companions']);
const NUMBER = /^[-+]?\d+(?:[.,]\d+)*$/;

export function isNumberText(value: string): boolean {
  return NUMBER.test(value);
}

/** Checks what is being written to a person against the event's fields and the author's role. */
export function checkPersonInput(work: Workspace, input: NewPerson | PersonChanges): Refusal | undefined {
  const { role } = work.author;
  if (role === 'client') {
    const barred = Object.entries(input).find(([key, value]) => value !== undefined && !CLIENT_MAY_SET.has(key));
    if (barred) return { code: 'forbidden', field: barred[0] };
  }
  for (const [fieldId, value] of Object.entries(input.values ?? {})) {
    const field = work.list.setup.fields.find(({ id }) => id === fieldId);
    if (!field || (field.private && role !== 'producer')) return { code: 'unknown_field' };
    if (value === null) continue;
    if (field.kind === 'number' && !isNumberText(value)) return { code: 'not_a_number', field: field.label };
    if (field.kind === 'choice' && !field.options.includes(value)) return { code: 'not_a_choice', field: field.label };
  }
  return undefined;
}

export function checkRoomFor(work: Workspace, newPeople: number): Refusal | undefined {
  const total = work.list.counts.total + newPeople;
  const cap = work.list.setup.clientHeadCap;
  if (total > limits.peoplePerEvent) return { code: 'too_many_people', limit: limits.peoplePerEvent };
  if (work.author.role === 'client' && cap !== undefined && total > cap) return { code: 'head_cap', limit: cap };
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
    rsvp: input.rsvp ?? 'none',
    band: input.band ?? 'adult',
    values: input.values ?? {},
    origin,
    ...(work.list.setup.erasure && { erased: true }),
    createdBy: work.author.id,
    createdAt: work.at,
    entries: [],
  };
}
