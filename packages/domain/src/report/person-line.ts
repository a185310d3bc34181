import * as v from 'valibot';
import { isWalkIn } from '../attendance/invitation';
import { presenceOf } from '../attendance/presence';
import { presentEntranceName } from '../model/entrances';
import { hostOf } from '../model/host';
import { bands, charges, earlierHolders, isListed, origins, rsvps, type Party, type Person } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { chargeOf, staffName, type Setup } from '../model/setup';
import { fold } from '../text/fold';

const text = v.optional(v.string());

/** One person, as every report, screen and paper shows them. Staff are given by display name. */
export const personLineSchema = v.object({
  id: v.string(),
  partyId: v.string(),
  /** Missing on an unnamed seat. */
  name: text,
  /** On a companion: their guest's name. */
  companionOf: text,
  /** On a substitute: whose seat they took. */
  inPlaceOf: text,
  table: text,
  group: text,
  host: text,
  vip: v.boolean(),
  rsvp: v.picklist(rsvps),
  band: v.picklist(bands),
  charge: v.picklist(charges),
  origin: v.picklist(origins),
  deleted: v.boolean(),
  attended: v.boolean(),
  /** The door time of the first standing check-in. A paper mark has none. */
  arrivedAt: v.optional(v.number()),
  leftAt: v.optional(v.number()),
  entrance: text,
  servedBy: text,
  registeredBy: v.string(),
  authorisedBy: text,
});
export type PersonLine = v.InferOutput<typeof personLineSchema>;

export function personLineOf(party: Party, person: Person, setup: Setup): PersonLine {
  const { standing, status } = presenceOf(person);
  const [arrival] = standing;
  const walkedInTogether = person.origin === 'walk_in' && person.createdAt === party.createdAt;
  return {
    id: person.id,
    partyId: party.id,
    name: person.name,
    companionOf: person.id === party.id ? undefined : party.name,
    inPlaceOf: earlierHolders(person),
    table: person.table,
    group: party.group,
    host: hostOf(setup, party)?.name,
    vip: party.vip ?? false,
    rsvp: rsvpOf(person),
    band: person.band,
    charge: chargeOf(person, setup, party),
    origin: isWalkIn(party, person) ? 'walk_in' : person.origin,
    deleted: !isListed(person),
    attended: arrival !== undefined,
    arrivedAt: arrival?.paper ? undefined : arrival?.at,
    leftAt: status === 'left' ? standing[standing.length - 1]?.at : undefined,
    entrance: presentEntranceName(setup, arrival?.entrance),
    servedBy: arrival && staffName(setup, arrival.by),
    registeredBy: staffName(setup, person.inPlaceOf?.[person.inPlaceOf.length - 1]?.by ?? person.createdBy),
    authorisedBy: person.authorisedBy ?? (walkedInTogether ? party.authorisedBy : undefined),
  };
}

/** Sorts A to Z without regard to accents or case. An unnamed seat follows its guest. */
export function nameOrder(party: Party, person: Person): string {
  return person.name === undefined ? `${fold(party.name)}\0${party.id}~` : `${fold(person.name)}\0${person.id}`;
}
