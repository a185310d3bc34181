import { presenceOf } from '../attendance/presence';
import { listedIn, type Party } from '../model/party';
import { tableKey } from '../model/tables';
import { compareText } from '../text/fold';
import type { EventList, ListIndex } from './event-list';

export interface TableUsage {
  key: string;
  label: string;
  capacity?: number;
  /** Everyone listed at the table. */
  seated: number;
  /** Of those, the ones who need their seat: all but those who declined and have not come. */
  expected: number;
  arrived: number;
}

function usageIndex(parties: Iterable<Party>): ListIndex & { byLabel: Map<string, TableUsage> } {
  const byLabel = new Map<string, TableUsage>();
  function tally(party: Party, sign: 1 | -1): void {
    for (const person of listedIn(party)) {
      const label = person.table;
      if (label === undefined) continue;
      const usage = byLabel.get(label) ?? { key: tableKey(label), label, seated: 0, expected: 0, arrived: 0 };
      const arrived = presenceOf(person).status !== 'not_arrived';
      usage.seated += sign;
      if (arrived) usage.arrived += sign;
      if (arrived || person.rsvp !== 'declined' || person.rehearsal) usage.expected += sign;
      if (usage.seated > 0) byLabel.set(label, usage);
      else byLabel.delete(label);
    }
  }
  for (const party of parties) tally(party, 1);
  return {
    byLabel,
    update(before, after) {
      if (before) tally(before, -1);
      if (after) tally(after, 1);
    },
  };
}

/** Every table that is declared or has someone at it, in natural order. */
export function tablesOf(list: EventList): TableUsage[] {
  const tables = new Map<string, TableUsage>();
  for (const { label, capacity } of list.setup.tables) {
    const key = tableKey(label);
    tables.set(key, { key, label, capacity, seated: 0, expected: 0, arrived: 0 });
  }
  for (const usage of list.index(usageIndex).byLabel.values()) {
    const table = tables.get(usage.key);
    if (table) {
      table.seated += usage.seated;
      table.expected += usage.expected;
      table.arrived += usage.arrived;
    } else tables.set(usage.key, { ...usage });
  }
  return [...tables.values()].sort((a, b) => compareText(a.key, b.key));
}
