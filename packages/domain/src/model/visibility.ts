import { everyoneIn, isListed, type Party, type Person } from './party';
import type { Role } from './roles';
import { newSetup, type Setup } from './setup';

/** What a role may see of an event. Everything that leaves the server passes through it. */
export interface Visibility {
  setup: Setup;
  /** Undefined when the role may not know of the party at all. */
  party(party: Party): Party | undefined;
}

export function visibilityFor(role: Role, setup: Setup): Visibility {
  const fields = role === 'producer' ? setup.fields : setup.fields.filter((field) => !field.private);
  const fieldIds = new Set(fields.map((field) => field.id));

  function withVisibleValues<P extends Person>(person: P): P {
    if (Object.keys(person.values).every((id) => fieldIds.has(id))) return person;
    const values = Object.fromEntries(Object.entries(person.values).filter(([id]) => fieldIds.has(id)));
    return { ...person, values };
  }

  function forStaff(party: Party): Party {
    return { ...withVisibleValues(party), companions: party.companions.map(withVisibleValues) };
  }

  // Named field by field, so that whatever the model gains later stays hidden from the client.
  function personForClient(person: Person): Person {
    const { id, name, table, band, origin, values, createdAt, erased } = withVisibleValues(person);
    const rsvp = person.rehearsal ? 'none' : person.rsvp;
    return { id, name, table, band, rsvp, origin, values, createdAt, erased, createdBy: '', entries: [] };
  }

  function forClient(party: Party): Party | undefined {
    if (!isKnownToClient(party)) return undefined;
    const { name, phone } = party;
    const companions = party.companions.filter(isKnownToClient).map(personForClient);
    return { ...personForClient(party), name, phone, version: clientVersionOf(party), companions };
  }

  if (role === 'producer') return { setup, party: forStaff };
  if (role === 'receptionist') return { setup: { ...setup, fields, billing: undefined }, party: forStaff };
  const { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap } = setup;
  const details = { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap };
  return {
    setup: { ...newSetup(details), fields, tables: setup.tables, reloads: setup.reloads, erasure: setup.erasure },
    party: forClient,
  };
}

export function clientVersionOf(party: Party): number {
  return party.clientVersion ?? party.version;
}

/** A quick test by identity, for the commonest change of all. */
function differOnlyInAttendance(before: Party, after: Party): boolean {
  const [was, is] = [everyoneIn(before), everyoneIn(after)];
  const isSame = (person: Person, earlier: Person | undefined): boolean =>
    earlier !== undefined &&
    [...Object.keys(person), ...Object.keys(earlier)].every(
      (key) => key === 'entries' || key === 'companions' || Reflect.get(person, key) === Reflect.get(earlier, key),
    );
  return was.length === is.length && is.every((person, place) => person === was[place] || isSame(person, was[place]));
}

/** A bulk edit asks once for each party, with the same setup. */
const clientViews = new WeakMap<Setup, Visibility>();

/** A changed party's `clientVersion`. Sending the client a party at its check-in would tell them who has come. */
export function clientVersionAfter(setup: Setup, before: Party | undefined, after: Party): number | undefined {
  if (!before) return isKnownToClient(after) ? undefined : 0;
  if (differOnlyInAttendance(before, after)) return clientVersionOf(before);
  const visible = clientViews.get(setup) ?? visibilityFor('client', setup);
  clientViews.set(setup, visible);
  const looks = (party: Party): string => JSON.stringify({ ...visible.party(party), version: 0 });
  return looks(before) === looks(after) ? clientVersionOf(before) : undefined;
}

export function isKnownToClient(person: Person): boolean {
  return isListed(person) && person.origin !== 'walk_in';
}
