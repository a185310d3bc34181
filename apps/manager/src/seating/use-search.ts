import { useFromList } from '@guestlist/client/react';
import { findGuests, fold, listedIn, tableKey, tablesOf, type EventList, type TableUsage } from '@guestlist/domain';
import { useCallback, useDeferredValue } from 'react';

/** Both are missing while nothing is sought. */
export interface Sought {
  tables?: TableUsage[];
  /** Parties' ids. */
  found?: ReadonlySet<string>;
}

function search(list: EventList, query: string): Sought {
  const [tables, key] = [tablesOf(list), tableKey(query)];
  const named = tables.filter((table) => table.key === key);
  if (named.length > 0) return { tables: named };
  if (query.length < 2) return {};
  const parties = findGuests(list, { query }).parties();
  const labels = new Set(parties.flatMap(listedIn).map(({ table = '' }) => table));
  const keys = new Set([...labels].map(tableKey));
  const matching = tables.filter((table) => keys.has(table.key) || fold(table.label).includes(fold(query)));
  return { tables: matching, found: new Set(parties.map(({ id }) => id)) };
}

/** A table's own name finds just that table. Anything else finds guests, and the tables that they sit at. */
export function useSearch(typed: string): Sought {
  const query = useDeferredValue(typed.trim());
  return useFromList(useCallback((list: EventList) => search(list, query), [query]));
}
