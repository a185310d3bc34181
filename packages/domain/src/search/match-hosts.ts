import type { Host } from '../model/host';
import type { Setup } from '../model/setup';
import { wordsOf } from './words';

const wordsByHost = new WeakMap<Host, string[]>();

/** The hosts in whose name each typed word starts a word. On a host's own page, their name would find everyone. */
export function hostsMatching({ hosts, hostId }: Setup, query: string): Host[] {
  const typed = hosts && hostId === undefined ? wordsOf(query) : [];
  if (!hosts || typed.length === 0) return [];
  return hosts.filter((host) => {
    const own = wordsByHost.get(host) ?? wordsOf(host.name);
    wordsByHost.set(host, own);
    return !host.deleted && typed.every((start) => own.some((word) => word.startsWith(start)));
  });
}
