import { countedIn } from '../attendance/invitation';
import { presenceOf } from '../attendance/presence';
import type { Party, Person } from '../model/party';
import { hasDeclined } from '../model/rsvp';
import type { Setup } from '../model/setup';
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

/** Someone who declined frees their seat, unless they came after all. */
export function needsSeat(person: Person): boolean {
  return !hasDeclined(person) || presenceOf(person).status !== 'not_arrived';
}

type Seats = Pick<TableUsage, 'seated' | 'expected' | 'arrived'>;

const NOBODY: Seats = { seated: 0, expected: 0, arrived: 0 };

function withSeats(table: TableUsage, { seated, expected, arrived }: Seats): TableUsage {
  return {
    ...table,
    seated: table.seated + seated,
    expected: table.expected + expected,
    arrived: table.arrived + arrived,
  };
}

class UsageIndex implements ListIndex {
  private readonly byLabel = new Map<string, TableUsage>();
  /** Kept while the same tables exist, so that a check-in changes one entry and sorts nothing. */
  private plan: { declared: Setup['tables']; tables: TableUsage[]; places: Map<string, number> } | undefined;

  update(before: Party | undefined, after: Party | undefined): void {
    // In this order, a party that sits alone does not empty its table on the way.
    if (after) this.tally(after, 1);
    if (before) this.tally(before, -1);
  }

  tables(declared: Setup['tables']): TableUsage[] {
    if (this.plan?.declared !== declared) {
      const byKey = new Map<string, TableUsage>();
      for (const { label, capacity } of declared) {
        const key = tableKey(label);
        byKey.set(key, { key, label, capacity, ...NOBODY });
      }
      for (const usage of this.byLabel.values()) {
        const table = byKey.get(usage.key);
        byKey.set(usage.key, table ? withSeats(table, usage) : usage);
      }
      const tables = [...byKey.values()].sort((a, b) => compareText(a.key, b.key));
      this.plan = { declared, tables, places: new Map(tables.map(({ key }, place) => [key, place])) };
    }
    return this.plan.tables.slice();
  }

  private tally(party: Party, sign: 1 | -1): void {
    for (const person of countedIn(party)) {
      if (person.table === undefined) continue;
      const arrived = presenceOf(person).status !== 'not_arrived';
      this.add(person.table, { seated: sign, expected: needsSeat(person) ? sign : 0, arrived: arrived ? sign : 0 });
    }
  }

  private add(label: string, seats: Seats): void {
    const known = this.byLabel.get(label);
    const usage = withSeats(known ?? { key: tableKey(label), label, ...NOBODY }, seats);
    if (usage.seated > 0) this.byLabel.set(label, usage);
    else this.byLabel.delete(label);
    if (!known || usage.seated === 0) this.plan = undefined;
    const place = this.plan?.places.get(usage.key) ?? -1;
    const table = this.plan?.tables[place];
    if (this.plan && table) this.plan.tables[place] = withSeats(table, seats);
  }
}

function usageIndex(parties: Iterable<Party>): UsageIndex {
  const index = new UsageIndex();
  for (const party of parties) index.update(undefined, party);
  return index;
}

/** Every table that is declared or has someone at it, in natural order. */
export function tablesOf(list: EventList): TableUsage[] {
  return list.index(usageIndex).tables(list.setup.tables);
}
