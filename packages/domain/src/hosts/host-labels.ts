import { hostsOf } from '../model/host';
import { limits } from '../model/limits';
import type { Setup } from '../model/setup';
import type { Intent } from '../operations/operation';
import { fold } from '../text/fold';

/** What stands for each host in a cell, by host id. Namesakes are numbered, so that a cell leads back to one. */
export function hostLabels(setup: Pick<Setup, 'hosts'>): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    hostsOf(setup).map(({ id, name }) => {
      let label = name;
      for (let number = 2; taken.has(fold(label)); number++) label = `${name} (${number})`;
      taken.add(fold(label));
      return [id, label];
    }),
  );
}

/** Finds hosts by what a cell calls them, and plans one for each name that is new. */
export class HostFinder {
  readonly additions: Extract<Intent, { kind: 'host.add' }>[] = [];
  private readonly ids: Map<string, string>;

  constructor(setup: Pick<Setup, 'hosts'>) {
    this.ids = new Map([...hostLabels(setup)].map(([id, label]) => [fold(label), id]));
  }

  find(name: string): string | undefined {
    return this.ids.get(fold(name));
  }

  findOrAdd(name: string, newId: () => string, details: { quota?: number; phone?: string } = {}): string {
    const known = this.find(name);
    if (known) return known;
    const id = newId();
    this.ids.set(fold(name), id);
    // One past the limit is enough to be refused.
    if (this.additions.length <= limits.hostsPerEvent)
      this.additions.push({ kind: 'host.add', host: { id, name, ...details } });
    return id;
  }
}
