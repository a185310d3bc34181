import { isInvited } from '../attendance/invitation';
import { hostOf, type Host } from '../model/host';
import { everyoneIn, isListed, type Party, type Person } from '../model/party';
import type { Author } from '../model/roles';
import { hasDeclined, rsvpOf } from '../model/rsvp';
import type { Occasion, Setup } from '../model/setup';
import { findOccasion } from '../occasions/occasions';
import { withPlace } from '../occasions/places';
import { partyAt, storedParty } from '../occasions/projection';
import type { Draft, ListSource } from '../operations/draft';
import type { Refusal } from '../operations/outcome';

/** A party as it is at each occasion that has a list, whichever one `setup` shows. */
function atEachOccasion(setup: Setup, party: Party): [Party, Occasion?][] {
  if (!setup.occasions) return [[party]];
  const shown = findOccasion(setup, setup.occasionId);
  const stored = shown ? storedParty(party, shown) : party;
  const others = setup.occasions.filter(({ deleted, informationOnly }) => !deleted && !informationOnly);
  return [[stored], ...others.map((occasion): [Party, Occasion] => [partyAt(stored, occasion), occasion])];
}

/** Leaving out those whom a check-in brought back keeps a host from learning of it by trying the quota. */
function isExpected(party: Party, person: Person): boolean {
  const isOnList = isListed(person) && person.origin !== 'walk_in' && person.revivedAt === undefined;
  return isOnList && isInvited(party, person) && !hasDeclined(person);
}

/** A plain "no" answers for the main occasion alone. It must free the place although a ceremony invites everyone. */
function isOnlyNominallyAwaited(person: Person, occasion: Occasion | undefined): boolean {
  const main = person.occasions?.main;
  return occasion?.everyone === true && rsvpOf(person) !== 'confirmed' && hasDeclined(withPlace(person, main));
}

/** A person takes one place in the whole event, for as long as some occasion expects them. */
export function placesTakenBy(setup: Setup, party: Party, isChosen: (person: Person) => boolean = () => true): number {
  const holders = atEachOccasion(setup, party).flatMap(([shown, occasion]) =>
    everyoneIn(shown).filter(
      (person) => isExpected(shown, person) && !isOnlyNominallyAwaited(person, occasion) && isChosen(person),
    ),
  );
  return new Set(holders.map(({ id }) => id)).size;
}

type Hosted = Pick<ListSource, 'setup' | 'hostedBy'>;

export function placesTaken(list: Hosted, hostId: string): number {
  return list.hostedBy(hostId).reduce((sum, party) => sum + placesTakenBy(list.setup, party), 0);
}

/** A host with no quota has no places set aside, and so none free. */
export function freePlaces(list: Hosted, host: Host | undefined): number {
  return host?.quota === undefined ? 0 : Math.max(host.quota - placesTaken(list, host.id), 0);
}

/** Staff are never stopped by a quota. The producer is told of any host who is past theirs. */
export function isBoundByQuotas({ hosts }: Setup, { role }: Author): boolean {
  return hosts !== undefined && (role === 'client' || role === 'guest');
}

/** Refuses changes that add to a host's people and leave them past the quota. One who is past it can still edit. */
export function checkQuotas(before: ListSource, after: Draft): Refusal | undefined {
  const { setup } = after;
  for (const [partyId, party] of after.changed) {
    const host = party && hostOf(setup, party);
    if (!party || host?.quota === undefined) continue;
    const earlier = before.party(partyId);
    const hasGrown = placesTakenBy(setup, party) > (earlier?.hostId === host.id ? placesTakenBy(setup, earlier) : 0);
    if (hasGrown && placesTaken(after, host.id) > host.quota) return { code: 'head_cap', limit: host.quota };
  }
  return undefined;
}
