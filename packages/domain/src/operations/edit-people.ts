import * as v from 'valibot';
import { limits } from '../model/limits';
import { listedIn, rsvps, wasAddedAtDoor, type Party, type Person } from '../model/party';
import { partyProperties, personProperties } from '../model/properties';
import { roles } from '../model/roles';
import { tableLabel } from '../model/tables';
import { countSchema, idSchema } from '../model/values';
import { isKnownToClient } from '../model/visibility';
import { forgetOldPhone } from '../rsvp/phone-change';
import { checkHost, checkPersonInput, checkRoomFor, personChangesSchema, type PersonChanges } from './person-input';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

export const personIdsSchema = v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(limits.peoplePerEdit));

export function mayChange({ author }: Workspace, person: Person): boolean {
  if (author.role === 'receptionist') return wasAddedAtDoor(person) && person.createdBy === author.id;
  return author.role !== 'client' || isKnownToClient(person);
}

interface Edit {
  work: Workspace;
  seenVersion: number;
}

/** Writes one field of `holder` unless a later edit, which the author had not seen, holds it. */
function write({ work, seenVersion }: Edit, person: Person, holder: object, field: string, value: unknown): boolean {
  if (value === undefined) return false;
  const rival = person.edits?.[field];
  if (rival && rival.version > seenVersion) {
    const superseded = rival.at > work.at;
    if ((Reflect.get(holder, field) ?? null) !== value && (superseded || rival.by !== work.author.id)) {
      const code = superseded ? 'superseded' : 'overwrote';
      work.remark({ code, personId: person.id, field, at: rival.at, by: rival.by });
    }
    if (superseded) return false;
  }
  if (value === null) Reflect.deleteProperty(holder, field);
  else Reflect.set(holder, field, value);
  person.edits = { ...person.edits, [field]: { at: work.at, version: work.version, by: work.author.id } };
  return true;
}

/** Writes one field whatever edits came before. An older edit that arrives later then yields to it. */
export function overwrite(work: Workspace, person: Person, holder: object, field: string, value: unknown): void {
  write({ work, seenVersion: Infinity }, person, holder, field, value);
}

function applyChanges(edit: Edit, party: Party, person: Person, changes: PersonChanges): void {
  const tidy = {
    ...changes,
    table: changes.table && tableLabel(changes.table),
    // False is kept only on a party that has waited: see `waitingIntents`.
    waiting: changes.waiting === false && party.waiting === undefined ? null : changes.waiting,
  };
  // A name does not tell whether two doors used the seat.
  if (changes.name && person.name === undefined) person.namedAt = edit.work.now;
  const oldPhone = party.phone;
  for (const field of partyProperties) write(edit, party, party, field, tidy[field]);
  if (party.phone !== oldPhone) forgetOldPhone(party, oldPhone);
  for (const field of personProperties) {
    if (write(edit, person, person, field, tidy[field]) && field === 'rsvp') delete person.rehearsal;
  }
  for (const [fieldId, value] of Object.entries(tidy.values ?? {})) write(edit, person, person.values, fieldId, value);
}

export const editPeople = defineRule(
  'people.edit',
  {
    personIds: personIdsSchema,
    changes: personChangesSchema,
    /** The list version on the author's screen. An edit always beats those that its author had seen. */
    seenVersion: countSchema,
  },
  {
    roles: [...roles, 'guest'],
    people: ({ personIds }) => personIds,
    apply(work, { personIds, changes, seenVersion }) {
      const refusal = checkPersonInput(work, changes) ?? checkHost(work, changes.hostId);
      if (refusal) return refusal;
      const changesParty = partyProperties.some((field) => changes[field] !== undefined);
      let invited = 0;
      for (const personId of personIds) {
        const found = work.open(personId);
        if (!found) return { code: 'unknown_person' };
        const { party, person } = found;
        if (!mayChange(work, person) || (changesParty && !mayChange(work, party))) return { code: 'forbidden' };
        if (changes.name === null && person === party) return { code: 'name_required' };
        const wasWaiting = party.waiting;
        applyChanges({ work, seenVersion }, party, person, changes);
        if (wasWaiting && !party.waiting) invited += listedIn(party).length;
      }
      return invited > 0 ? checkRoomFor(work, 0, invited) : undefined;
    },
  },
);

/** What the RSVP machinery records. Unlike an edit, it can be flagged as a rehearsal. */
export const recordRsvp = defineRule(
  'rsvp.record',
  { personIds: personIdsSchema, rsvp: v.picklist(rsvps), rehearsal: v.optional(v.literal(true)) },
  {
    roles: ['producer', 'guest'],
    people: ({ personIds }) => personIds,
    apply(work, { personIds, rsvp, rehearsal }) {
      for (const personId of personIds) {
        const person = work.open(personId)?.person;
        if (!person) return { code: 'unknown_person' };
        const isReal = person.rsvp !== 'none' && !person.rehearsal;
        const isAnswered = person.rsvp === 'confirmed' || person.rsvp === 'declined';
        if (rehearsal && isReal) continue;
        if (rsvp === 'sent' && isAnswered && (isReal || rehearsal)) continue;
        if (rehearsal || rsvp === 'sent' || rsvp === 'none') {
          // Only a real answer is stamped, so that nothing else can outrank one that arrives late.
          person.rsvp = rsvp;
        } else if (!write({ work, seenVersion: 0 }, person, person, 'rsvp', rsvp)) continue;
        if (rehearsal) person.rehearsal = true;
        else delete person.rehearsal;
      }
      return undefined;
    },
  },
);
