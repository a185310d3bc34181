import * as v from 'valibot';
import { bands, charges, rsvps, type Party } from './party';
import { doorStaff, listEditors, producers, roles, type Author, type Role } from './roles';
import { e164Schema, emailSchema, idSchema, nameSchema, notesSchema, tableSchema } from './values';

/** Stands for a name in every language. It holds no word, so no search or look-alike matches it. */
export const ERASED_NAME = '•••';

export interface Property<Value = unknown> {
  /** What may be written to it. */
  schema: v.GenericSchema<Value>;
  /** Its value until someone sets it. A property that has one cannot be cleared. */
  initial?: Value;
  of: 'person' | 'party';
  seenBy: readonly Role[];
  setBy: readonly Author['role'][];
  /** `own` is erased with its person, or a party's with its guest. `shared` may name anyone in the party, and is erased with any of them. */
  personal: 'no' | 'own' | 'shared';
  /**
   * When two people turn out to be one. `fill`: the kept one's value, or else the other's. `fill-or-note`: the same, and
   * a second value goes into the notes. `join`: both, a line each. `surer`: the more telling answer. `both`: it
   * holds only if it held for both, a walk-in aside.
   */
  merge: 'fill' | 'fill-or-note' | 'join' | 'surer' | 'both';
}

const anyone = [...roles, 'guest'] as const;

/** What users say of a person or a party. Edits, visibility, merges, erasure, history and exports all read this table. */
// prettier-ignore
export const properties = {
  name:         { of: 'person', seenBy: roles,     setBy: anyone,    personal: 'own',    merge: 'fill',         schema: nameSchema },
  table:        { of: 'person', seenBy: roles,     setBy: roles,     personal: 'no',     merge: 'fill',         schema: tableSchema },
  rsvp:         { of: 'person', seenBy: roles,     setBy: [...doorStaff, 'guest'], personal: 'no', merge: 'surer', schema: v.picklist(rsvps), initial: 'none' },
  band:         { of: 'person', seenBy: roles,     setBy: roles,     personal: 'no',     merge: 'fill',         schema: v.picklist(bands), initial: 'adult' },
  charge:       { of: 'person', seenBy: doorStaff, setBy: doorStaff, personal: 'no',     merge: 'fill',         schema: v.picklist(charges) },
  authorisedBy: { of: 'person', seenBy: doorStaff, setBy: doorStaff, personal: 'own',    merge: 'fill',         schema: nameSchema },
  phone:        { of: 'party',  seenBy: roles,     setBy: roles,     personal: 'own',    merge: 'fill-or-note', schema: e164Schema },
  email:        { of: 'party',  seenBy: doorStaff, setBy: doorStaff, personal: 'own',    merge: 'fill-or-note', schema: emailSchema },
  notes:        { of: 'party',  seenBy: doorStaff, setBy: doorStaff, personal: 'shared', merge: 'join',         schema: notesSchema },
  label:        { of: 'party',  seenBy: doorStaff, setBy: doorStaff, personal: 'shared', merge: 'fill',         schema: nameSchema },
  group:        { of: 'party',  seenBy: roles,     setBy: doorStaff, personal: 'no',     merge: 'fill',         schema: nameSchema },
  vip:          { of: 'party',  seenBy: doorStaff, setBy: doorStaff, personal: 'no',     merge: 'fill',         schema: v.literal(true) },
  waiting:      { of: 'party',  seenBy: roles,     setBy: listEditors, personal: 'no',   merge: 'both',         schema: v.boolean() },
  hostId:       { of: 'party',  seenBy: roles,     setBy: roles,     personal: 'no',     merge: 'fill',         schema: idSchema },
} as const satisfies { [Name in keyof Party]?: Property<NonNullable<Party[Name]>> };

export type PropertyName = keyof typeof properties;
export type PropertyOf<Owner extends Property['of']> = {
  [Name in PropertyName]: (typeof properties)[Name]['of'] extends Owner ? Name : never;
}[PropertyName];

export interface Bookkeeping<Value> {
  seenBy: readonly Role[];
  /** What erasure leaves of it: all of it, if it holds nothing personal. */
  erased: 'kept' | ((value: Value) => Value | undefined);
}

/** All else that a person or a party holds, which only the rules write. A key that is in neither table is a type error. */
export const bookkeeping: { [Key in Exclude<keyof Party, PropertyName>]: Bookkeeping<NonNullable<Party[Key]>> } = {
  id: { seenBy: roles, erased: 'kept' },
  companions: { seenBy: roles, erased: 'kept' },
  values: { seenBy: roles, erased: () => ({}) },
  invited: { seenBy: roles, erased: 'kept' },
  occasions: { seenBy: roles, erased: 'kept' },
  origin: { seenBy: roles, erased: 'kept' },
  onFreePlace: { seenBy: roles, erased: 'kept' },
  createdAt: { seenBy: roles, erased: 'kept' },
  erased: { seenBy: roles, erased: 'kept' },
  version: { seenBy: roles, erased: 'kept' },
  clientVersion: { seenBy: doorStaff, erased: 'kept' },
  formerHosts: { seenBy: doorStaff, erased: 'kept' },
  rehearsal: { seenBy: doorStaff, erased: 'kept' },
  createdBy: { seenBy: doorStaff, erased: 'kept' },
  deletedAt: { seenBy: doorStaff, erased: 'kept' },
  revivedAt: { seenBy: doorStaff, erased: 'kept' },
  lastErasureAt: { seenBy: doorStaff, erased: 'kept' },
  aliases: { seenBy: doorStaff, erased: 'kept' },
  merges: { seenBy: producers, erased: () => undefined },
  undoneRulings: { seenBy: doorStaff, erased: 'kept' },
  namedAt: { seenBy: doorStaff, erased: 'kept' },
  doorNames: { seenBy: doorStaff, erased: (given) => given.map(({ by }) => ({ name: ERASED_NAME, by })) },
  inPlaceOf: { seenBy: doorStaff, erased: (holders) => holders.map((each) => ({ ...each, name: ERASED_NAME })) },
  setAside: { seenBy: producers, erased: () => undefined },
  settledEntries: { seenBy: doorStaff, erased: 'kept' },
  entries: { seenBy: doorStaff, erased: 'kept' },
  edits: { seenBy: doorStaff, erased: 'kept' },
};

export const propertyNames = Object.keys(properties) as PropertyName[];
export const personProperties = propertyNames.filter(
  (name): name is PropertyOf<'person'> => properties[name].of === 'person',
);
export const partyProperties = propertyNames.filter(
  (name): name is PropertyOf<'party'> => properties[name].of === 'party',
);

/** Undefined for anything else, such as a custom field's id. */
export function propertyNamed(field: string): Property | undefined {
  return (properties as Record<string, Property>)[field];
}
