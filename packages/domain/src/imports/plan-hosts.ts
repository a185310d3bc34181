import { HostFinder } from '../hosts/host-labels';
import type { Setup } from '../model/setup';
import type { Intent } from '../operations/operation';
import type { Cell, CellChange } from './cells';
import type { PlannedPerson } from './preview';
import type { Reading } from './reading';

export interface HostPlan {
  /** The reading, with an id for each host that it names. */
  reading: Reading;
  intents: Intent[];
  /** For the preview, which is shown before the new hosts exist. */
  withNames: (person: PlannedPerson) => PlannedPerson;
}

export function planHosts(reading: Reading, setup: Setup, newId: () => string): HostPlan {
  const finder = new HostFinder(setup);
  const parties = reading.parties.map((party) =>
    party.hostName ? { ...party, hostId: finder.findOrAdd(party.hostName, newId) } : party,
  );
  const hosts = [...(setup.hosts ?? []), ...finder.additions.map(({ host }) => host)];
  const names = new Map<Cell | null | undefined, string>(hosts.map(({ id, name }) => [id, name]));
  const named = (change: CellChange): CellChange =>
    change.field === 'hostId'
      ? { ...change, from: names.get(change.from) ?? null, to: names.get(change.to) ?? null }
      : change;

  function withNames(person: PlannedPerson): PlannedPerson {
    if (names.size === 0) return person;
    const name = names.get(person.cells.hostId);
    const cells = name ? { ...person.cells, hostId: name } : person.cells;
    return { ...person, cells, changes: person.changes?.map(named), conflicts: person.conflicts?.map(named) };
  }
  return { reading: { ...reading, parties }, intents: finder.additions, withNames };
}
