import { countedIn } from '../attendance/invitation';
import { hasAttended } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { hostsOf, type Host } from '../model/host';
import type { Party } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import type { Setup } from '../model/setup';
import { invitedIn } from '../rsvp/stages';
import { placesTakenBy } from './quota';

export interface HostCounts {
  host: Host;
  /** Places in use, with or without a name. */
  taken: number;
  named: number;
  /** At the occasion shown. */
  confirmed: number;
  /** Missing without a quota, and negative past it. */
  free?: number;
  /** At the occasion shown. */
  arrived: number;
}

/** A host's parties are the same array until one of them changes, so a check-in recounts one host. */
const counted = new WeakMap<readonly Party[], { setup: Setup; counts: HostCounts }>();

export function hostCountsOf(list: EventList, host: Host): HostCounts {
  const { setup } = list;
  const parties = list.hostedBy(host.id);
  const known = counted.get(parties);
  if (known?.setup === setup) return known.counts;
  const sum = (count: (party: Party) => number): number => parties.reduce((total, party) => total + count(party), 0);
  const taken = sum((party) => placesTakenBy(setup, party));
  const counts = {
    host,
    taken,
    named: sum((party) => placesTakenBy(setup, party, ({ name }) => name !== undefined)),
    confirmed: sum((party) => invitedIn(party).filter((person) => rsvpOf(person) === 'confirmed').length),
    free: host.quota === undefined ? undefined : host.quota - taken,
    arrived: sum((party) => countedIn(party).filter(hasAttended).length),
  };
  counted.set(parties, { setup, counts });
  return counts;
}

export function countsByHost(list: EventList): HostCounts[] {
  return hostsOf(list.setup).map((host) => hostCountsOf(list, host));
}

export function hostsPastQuota(list: EventList): HostCounts[] {
  return countsByHost(list).filter(({ free = 0 }) => free < 0);
}
