import * as v from 'valibot';
import { isListed, type Party, type Person, type Place } from '../model/party';
import { properties, propertyNames, type PropertyName } from '../model/properties';
import { doorStaff, roles } from '../model/roles';
import { hasDeclined } from '../model/rsvp';
import { showsArrivals } from '../model/setup';
import { idSchema, nameSchema } from '../model/values';
import { hasAttendedAnyOccasion } from '../occasions/places';
import { fold } from '../text/fold';
import { mayChange, overwrite } from './edit-people';
import { defineRule } from './rule';
import { nameSeat } from './unnamed-seats';
import type { Workspace } from './workspace';

/** What is said of a person and not of their seat. A party's notes and VIP mark are its guest's, unless it names others. */
function ownDetailsOf(party: Party, person: Person): PropertyName[] {
  const isAlone = !party.companions.some((companion) => isListed(companion) && companion.name !== undefined);
  return propertyNames.filter((name) => {
    const { of, personal } = properties[name];
    if (name === 'name' || Reflect.get(person, name) === undefined) return false;
    return personal === 'own' || (of === 'party' && isAlone && (personal === 'shared' || name === 'vip'));
  });
}

function occasionOf(work: Workspace): string {
  return work.list.setup.occasionId ?? 'main';
}

/** The invitations went to the earlier holder. Returns the occasions that were waiting for their answer. */
function forgetInvitations(work: Workspace, person: Person): string[] | undefined {
  const places = Object.entries<Place>({ ...person.occasions, [occasionOf(work)]: person });
  const sent = places.filter(([, { rsvp, rehearsal }]) => rsvp === 'sent' && !rehearsal);
  for (const [, place] of sent) place.rsvp = 'none';
  return sent.length > 0 ? sent.map(([id]) => id) : undefined;
}

/** An answer given meanwhile stands. */
function recallInvitations(work: Workspace, person: Person, sent: string[] = []): void {
  for (const id of sent) {
    const place: Place = id === occasionOf(work) ? person : ((person.occasions ??= {})[id] ??= {});
    if ((place.rsvp ?? 'none') === 'none') place.rsvp = 'sent';
  }
}

function handOver(work: Workspace, party: Party, person: Person): NonNullable<Person['setAside']>[string] {
  const details: Record<string, unknown> = {};
  const values = { ...person.values };
  for (const field of ownDetailsOf(party, person)) {
    details[field] = Reflect.get(person, field);
    overwrite(work, person, person, field, null);
  }
  for (const fieldId of Object.keys(values)) overwrite(work, person, person.values, fieldId, null);
  const sent = forgetInvitations(work, person);
  if (!hasDeclined(person)) return { details, values, sent };
  // The refusal was the other person's. Left standing, it would report the substitute as come after declining.
  overwrite(work, person, person, 'rsvp', 'confirmed');
  return { details, values, sent, declined: occasionOf(work) };
}

/**
 * Someone else takes a seat, with its table and its charge. The seat keeps its id, so nobody is added and nobody is left
 * absent. The earlier holder's own details are set aside, for an undo.
 */
export const substitute = defineRule(
  'people.substitute',
  {
    personId: idSchema,
    name: nameSchema,
    /** The substitute is being let in. If the holder proves to have come too, the producer is asked "same person or two?". */
    atDoor: v.optional(v.literal(true)),
  },
  {
    roles,
    people: ({ personId }) => [personId],
    apply(work, operation) {
      const { deviceOpId: id, personId, name, atDoor } = operation;
      const found = work.open(personId);
      if (!found) return { code: 'unknown_person' };
      const { party, person } = found;
      const isLink = work.author.role === 'client';
      if (isLink && (atDoor || !mayChange(work, person))) return { code: 'forbidden' };
      if (!isListed(person) && !atDoor) return { code: 'guest_deleted' };
      // A device replays its queue over rows that may already hold this change.
      const isDone = person.inPlaceOf?.some((earlier) => earlier.id === id) || fold(person.name ?? '') === fold(name);
      if (isDone) return undefined;
      // A refusal would tell a link who has come, and it could rename them anyway.
      const mayKnow = !isLink || showsArrivals(work.list.setup, work.author);
      if (person.name === undefined || (mayKnow && hasAttendedAnyOccasion(person))) {
        if (person.name !== undefined && !atDoor) return { code: 'already_came' };
        person.doorNames ??= [];
        return nameSeat.apply(work, { ...operation, kind: 'seat.name' });
      }
      person.inPlaceOf = [...(person.inPlaceOf ?? []), { id, name: person.name, by: work.author.id }];
      person.setAside = { ...person.setAside, [id]: handOver(work, party, person) };
      person.doorNames = [{ name, by: work.author.id }];
      overwrite(work, person, person, 'name', name);
      return undefined;
    },
  },
);

/** Undoes a seat's latest substitution. Its check-ins are left as they are. */
export const reinstate = defineRule(
  'people.reinstate',
  {
    personId: idSchema,
    /** The `deviceOpId` of the substitution. */
    substitutionId: idSchema,
  },
  {
    roles: doorStaff,
    people: ({ personId }) => [personId],
    apply(work, { personId, substitutionId }) {
      const found = work.open(personId);
      if (!found) return { code: 'unknown_person' };
      const { party, person } = found;
      if (!person.inPlaceOf?.some(({ id }) => id === substitutionId)) return undefined;
      const holder = person.inPlaceOf.pop();
      if (holder?.id !== substitutionId) return { code: 'nothing_to_undo' };
      if (person.erased) return { code: 'erased' };
      // A receptionist's device is not sent what was set aside. It gets the details back with the server's answer.
      const { [substitutionId]: aside, ...others } = person.setAside ?? {};
      const cleared = (fields: string[]): object => Object.fromEntries(fields.map((field) => [field, null]));
      const rsvp = aside?.declined === occasionOf(work) ? 'declined' : undefined;
      const substitutesOwn = ownDetailsOf(party, person).filter((field) => properties[field].personal === 'own');
      const details = { ...cleared(substitutesOwn), ...aside?.details, name: holder.name, rsvp };
      const values = { ...cleared(Object.keys(person.values)), ...aside?.values };
      for (const [field, value] of Object.entries(details)) overwrite(work, person, person, field, value);
      for (const [fieldId, value] of Object.entries(values)) overwrite(work, person, person.values, fieldId, value);
      recallInvitations(work, person, aside?.sent);
      person.setAside = others;
      if (person.inPlaceOf.length === 0) Object.assign(person, { inPlaceOf: undefined, setAside: undefined });
      delete person.doorNames;
      return undefined;
    },
  },
);
