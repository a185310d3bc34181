import {
  editIntents,
  HostFinder,
  hostOf,
  isListed,
  limits,
  type EventList,
  type HostDetails,
  type Intent,
} from '@guestlist/domain';
import { readTypedHosts, type TypedHost } from './typed-hosts';

export interface HostSource {
  /** `pasted`, `group`, or a custom field's id. */
  source: string;
  text: string;
  quota: number | undefined;
}

export interface NewHosts {
  hosts: HostDetails[];
  intents: Intent[];
  /** Lines that name a host who exists, or is on an earlier line. */
  repeated: string[];
  faulty: TypedHost | undefined;
}

/** Hosts made from a column are also given its parties, apart from those that have a host already. */
export function planNewHosts(
  list: EventList,
  version: number,
  { source, text, quota }: HostSource,
  newId: () => string,
): NewHosts {
  const finder = new HostFinder(list.setup);
  const typed = source === 'pasted' ? readTypedHosts(text, list.setup.country) : [];
  const repeated: string[] = [];
  for (const host of typed.filter(({ problem }) => !problem)) {
    if (finder.find(host.name)) repeated.push(host.name);
    else finder.findOrAdd(host.name, newId, { quota: host.quota ?? quota, phone: host.phone });
  }
  const given = new Map<string, string[]>();
  for (const party of source === 'pasted' ? [] : list.parties()) {
    const name = source === 'group' ? party.group : party.values[source]?.slice(0, limits.nameLength);
    if (!name || !isListed(party) || hostOf(list.setup, party)) continue;
    const hostId = finder.findOrAdd(name, newId, { quota });
    if (!given.has(hostId)) given.set(hostId, []);
    given.get(hostId)?.push(party.id);
  }
  const edits = [...given].flatMap(([hostId, partyIds]) => editIntents(partyIds, { hostId }, version));
  const hosts = finder.additions.map(({ host }) => host);
  return { hosts, intents: [...finder.additions, ...edits], repeated, faulty: typed.find(({ problem }) => problem) };
}
