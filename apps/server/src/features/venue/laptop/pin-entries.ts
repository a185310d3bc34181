import { everyoneIn, withEachLog, type Operation } from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { loadPartiesOf } from '../../../core/list/party-store';

/**
 * A caller that keeps no list leaves to the server which entry it follows or undoes. Home would choose among its own
 * entries, so the laptop's choice is written into the logged operations that `which` picks.
 */
export async function pinEntries(db: Db, eventId: string, which: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; operation: Extract<Operation, { kind: 'attendance' }> }>`
    select id, operation from operations as logged where ${which}
      and (operation->>'seen' = 'latest' or (operation->>'action' = 'undo' and operation->>'undoes' is null))
  `.execute(db);
  if (rows.length === 0) return;
  const parties = await loadPartiesOf(
    db,
    eventId,
    rows.map(({ operation }) => operation.personId),
  );
  const logs = parties.flatMap(everyoneIn).flatMap(withEachLog);
  const entries = new Map(logs.flatMap((log) => log.entries.map((entry) => [entry.id, entry])));
  const pinned = rows.map(({ id, operation }) => {
    const { seen, undoes } = entries.get(id) ?? operation;
    return { id, operation: { ...operation, seen, undoes } };
  });
  await sql`
    update operations as logged set operation = given.operation
    from json_to_recordset(${JSON.stringify(pinned)}::text::json) as given (id uuid, operation json)
    where ${which} and logged.id = given.id`.execute(db);
}
