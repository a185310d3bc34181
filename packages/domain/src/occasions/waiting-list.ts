import { freePlaces as freeInQuota } from '../hosts/quota';
import type { EventList } from '../list/event-list';
import { hostsOf } from '../model/host';
import { isListed, listedIn, type Party } from '../model/party';
import { hasDeclined } from '../model/rsvp';
import { editIntents } from '../operations/intents';
import type { Intent } from '../operations/operation';
import { invitedIn } from '../rsvp/stages';

export interface WaitingList {
  /** Those who have waited longest come first. */
  parties: Party[];
  people: number;
  declined: number;
  /** People who were on the waiting list and have been invited since. */
  promoted: number;
  freePlaces: number;
  /** The first parties that fit, whole, in the free places and in their host's quota. */
  next: Party[];
}

const waitingSince = ({ edits }: Party): number => edits?.waiting?.at ?? 0;

export function waitingListOf(list: EventList): WaitingList {
  const parties: Party[] = [];
  let [people, declined, promoted] = [0, 0, 0];
  for (const party of list.parties()) {
    const invited = invitedIn(party);
    declined += invited.filter(hasDeclined).length;
    if (party.waiting === false) promoted += invited.length;
    if (!party.waiting || !isListed(party)) continue;
    parties.push(party);
    people += listedIn(party).length;
  }
  parties.sort((a, b) => waitingSince(a) - waitingSince(b) || a.name.localeCompare(b.name));
  const freePlaces = Math.max(0, declined - promoted);
  let left = freePlaces;
  const withQuotas = parties.length > 0 ? hostsOf(list.setup).filter(({ quota }) => quota !== undefined) : [];
  const leftByHost = new Map<string | undefined, number>(withQuotas.map((host) => [host.id, freeInQuota(list, host)]));
  const next = parties.filter((party) => {
    const size = listedIn(party).length;
    const leftInQuota = leftByHost.get(party.hostId) ?? Infinity;
    if (size > Math.min(left, leftInQuota)) return false;
    leftByHost.set(party.hostId, leftInQuota - size);
    left -= size;
    return true;
  });
  return { parties, people, declined, promoted, freePlaces, next };
}

/** A party that leaves the waiting list keeps `waiting: false`, which is how the place that it took is known. */
export function waitingIntents(parties: readonly Party[], waiting: boolean, seenVersion: number): Intent[] {
  return editIntents([...new Set(parties.map(({ id }) => id))], { waiting }, seenVersion);
}
