import { dequal } from 'dequal/lite';

type Row = { id: unknown };

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function areRows(value: unknown): value is Row[] {
  return Array.isArray(value) && value.every((each) => isRecord(each) && 'id' in each);
}

const byId = (rows: Row[]): Map<unknown, Row> => new Map(rows.map((row) => [row.id, row]));

function layRowsOver(live: Row[], seen: Row[], typed: Row[]): unknown[] {
  const [liveRows, seenRows, typedRows] = [byId(live), byId(seen), byId(typed)];
  const own = typed.flatMap((row) => {
    if (!seenRows.has(row.id)) return [row];
    return liveRows.has(row.id) ? [layOver(liveRows.get(row.id), seenRows.get(row.id), row)] : [];
  });
  return [...own, ...live.filter(({ id }) => !seenRows.has(id) && !typedRows.has(id))];
}

/**
 * The user was shown `seen` and made `typed` of it. This lays just those differences over the `live` values.
 * Lists whose items have an `id` are matched by it, so that a companion added elsewhere shifts nobody's typing.
 */
export function layOver<Values>(live: Values, seen: unknown, typed: unknown): Values {
  if (dequal(seen, typed)) return live;
  if (areRows(live) && areRows(seen) && areRows(typed)) return layRowsOver(live, seen, typed) as Values;
  if (!isRecord(live) || !isRecord(seen) || !isRecord(typed)) return typed as Values;
  const entries = Object.keys({ ...live, ...typed }).map((key) => [key, layOver(live[key], seen[key], typed[key])]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Values;
}
