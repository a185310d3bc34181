import { presenceOf } from '../attendance/presence';
import { placeOfPerson, withPlace } from '../occasions/places';
import { isFieldSeenBy, lastFourOf } from '../privacy';
import { valuesFilter, withoutContacts } from '../privacy/for-the-door';
import { compareText } from '../text/fold';
import { changedPart } from './changed-part';
import { hostOf, hostsOf } from './host';
import { everyoneIn, isListed, placeSchema, wasAddedAtDoor, type Entry, type Party, type Person } from './party';
import { bookkeeping, properties, type Property } from './properties';
import type { Viewer } from './roles';
import { rsvpOf } from './rsvp';
import { newSetup, showsArrivals, type Occasion, type Setup } from './setup';

/** What a viewer may see of an event. Everything that leaves the server passes through it. */
export interface Visibility {
  setup: Setup;
  /** Undefined when the viewer may not know of the party at all. */
  party(party: Party): Party | undefined;
}

const ROWS: [string, Pick<Property, 'seenBy'>][] = Object.entries({ ...properties, ...bookkeeping });

function occasionForClient(occasion: Occasion, seesPlan: boolean): Occasion {
  const { id, name, startsAt, endsAt, venue, everyone, informationOnly, tables, deleted } = occasion;
  const plan = seesPlan ? occasion.plan : undefined;
  return { id, name, startsAt, endsAt, venue, everyone, informationOnly, tables, plan, deleted };
}

function setupFor({ role, hostId, byDoorLink }: Viewer, setup: Setup): Setup {
  if (role === 'producer') return setup;
  const fields = setup.fields.filter((field) => isFieldSeenBy(role, field));
  if (role === 'receptionist') {
    const occasions = setup.occasions?.map((occasion) => ({ ...occasion, billing: undefined }));
    const hosts = setup.hosts?.map((host) =>
      byDoorLink && host.phone ? { ...host, phone: lastFourOf(host.phone) } : host,
    );
    return { ...setup, fields, hosts, billing: undefined, messages: undefined, pairs: undefined, occasions };
  }
  // Named one by one, so that whatever the setup gains later stays hidden from the client.
  const { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap } = setup;
  const details = { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap };
  const { look, mainOccasionName, tables, reloads, erasure } = setup;
  const seesPlan = setup.clientSeesPlan === true && hostId === undefined;
  const room = seesPlan && { clientSeesPlan: true, plan: setup.plan };
  const occasions = setup.occasions?.map((each) =>
    occasionForClient(hostId ? { ...each, tables: [] } : each, seesPlan),
  );
  return { ...newSetup(details), ...room, look, mainOccasionName, fields, tables, occasions, reloads, erasure };
}

/** The client knows each host's name and quota. A host knows of no other, nor of tables, which may bear their names. */
function hostsFor(viewer: Viewer, setup: Setup): Partial<Setup> {
  const { hostId } = viewer;
  if (hostId === undefined) {
    const hosts = setup.hosts && hostsOf(setup).map(({ id, name, quota }) => ({ id, name, quota }));
    return { hosts, clientSeesArrivals: setup.clientSeesArrivals };
  }
  const host = hostOf(setup, viewer);
  const clientClosesAt = host?.closesAt ?? setup.clientClosesAt;
  return { hostId, hosts: host ? [host] : [], clientClosesAt, clientHeadCap: undefined, tables: [] };
}

/** When someone came and left, without who served them or where. */
function arrivalsOf(person: Person): Entry[] {
  return presenceOf(person).standing.map(({ id, action, at, paper }) => ({ id, action, at, paper, by: '' }));
}

export function visibilityFor(viewer: Viewer, whole: Setup): Visibility {
  const isLink = viewer.role === 'client';
  const setup = isLink ? { ...setupFor(viewer, whole), ...hostsFor(viewer, whole) } : setupFor(viewer, whole);
  const isLive = isLink && showsArrivals(whole, viewer);
  const withSeenValues = valuesFilter(viewer, setup);
  const seenKeys = ROWS.flatMap(([key, { seenBy }]) => (seenBy.includes(viewer.role) ? [key] : []));
  if (isLive) seenKeys.push('vip');
  // Groups cut across hosts, and are there for the client's totals.
  if (viewer.hostId !== undefined) seenKeys.splice(seenKeys.indexOf('group'), 1);
  const hiddenKeys = ROWS.map(([key]) => key).filter((key) => !seenKeys.includes(key));

  function withSeenKeys<P extends Person>(person: P): P {
    const seen: Partial<Person> = { createdBy: '', entries: isLive ? arrivalsOf(person) : [] };
    for (const key of seenKeys) if (key in person) Reflect.set(seen, key, Reflect.get(person, key));
    if (!seen.rehearsal) seen.rsvp = rsvpOf(person);
    return seen as P;
  }

  function shown<P extends Person>(person: P): P {
    // Most people hold nothing that is kept from the door, and are not copied for it.
    if (!hiddenKeys.some((key) => key in person || key in placeSchema.entries)) return withSeenValues(person);
    const { occasions, ...seen } = withSeenKeys(withSeenValues(person));
    const places = Object.entries(occasions ?? {})
      .map(([id, place]) => [id, placeOfPerson(withSeenKeys(withPlace(person, place)))] as const)
      // An empty place, or the order in which places were written, would tell of a check-in.
      .filter(([, place]) => Object.keys(place).length > 0)
      .sort(([a], [b]) => compareText(a, b));
    return (places.length > 0 ? { ...seen, occasions: Object.fromEntries(places) } : seen) as P;
  }

  function forStaff(party: Party): Party {
    const seen = { ...shown(party), companions: party.companions.map(shown) };
    return viewer.byDoorLink ? withoutContacts({ ...seen, companions: seen.companions.map(withoutContacts) }) : seen;
  }

  function forClient(party: Party): Party | undefined {
    const isShown = (person: Person): boolean =>
      isKnownToClient(person) || (isLive && person.onFreePlace === true && isListed(person));
    if (!isWithinReach(viewer, party) || !isShown(party)) return undefined;
    const companions = party.companions.filter(isShown).map(shown);
    return { ...shown(party), version: versionForLink(whole, viewer, party), companions };
  }

  return { setup, party: isLink ? forClient : forStaff };
}

/** A host reads and writes only their own parties. */
export function isWithinReach({ hostId }: Pick<Viewer, 'hostId'>, party: Party): boolean {
  return hostId === undefined || party.hostId === hostId;
}

export function clientVersionOf(party: Party): number {
  return party.clientVersion ?? party.version;
}

/** The last version at which the client's link, or a host's, could see a party change or go. */
export function versionForLink(setup: Setup, viewer: Viewer, party: Party): number {
  if (!isWithinReach(viewer, party)) return party.formerHosts?.[viewer.hostId ?? ''] ?? 0;
  return showsArrivals(setup, viewer) ? party.version : clientVersionOf(party);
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
  const [was, is] = changedPart(before, after);
  if (differOnlyInAttendance(was, is)) return clientVersionOf(before);
  const visible = clientViews.get(setup) ?? visibilityFor({ role: 'client' }, setup);
  clientViews.set(setup, visible);
  const looks = (party: Party): string => JSON.stringify({ ...visible.party(party), version: 0 });
  return looks(was) === looks(is) ? clientVersionOf(before) : undefined;
}

/** Someone deleted whom a check-in keeps on the list stays hidden until the producer has reviewed it. */
export function isKnownToClient(person: Person): boolean {
  return isListed(person) && !wasAddedAtDoor(person) && person.revivedAt === undefined;
}
