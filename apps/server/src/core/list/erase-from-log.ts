import {
  replacedWithoutErased,
  withoutErased,
  type ErasureSource,
  type Operation,
  type ReplacedValue,
} from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';
import { SCOPES } from './logged-operations';

export interface Erasing {
  db: Db;
  eventId: string;
  /** Says who is erased. */
  list: ErasureSource;
}

/** Rewrites the logged operations that `which` picks. */
export async function eraseFromHistory({ db, eventId, list }: Erasing, which: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; operation: Operation; replaced: ReplacedValue[] }>`
    select id, operation, replaced from operations where event_id = ${eventId} and ${SCOPES.list} and ${which}
  `.execute(db);
  const erased = rows.map(({ id, operation, replaced }) => ({
    id,
    operation: withoutErased(list, operation),
    replaced: replacedWithoutErased(list, replaced),
  }));
  await sql`
    update operations set operation = given.operation, replaced = given.replaced
    from json_to_recordset(${JSON.stringify(erased)}::text::json) as given (id uuid, operation json, replaced json)
    where event_id = ${eventId} and operations.id = any(${rows.map(({ id }) => id)}::uuid[]) and operations.id = given.id
  `.execute(db);
}

export async function eraseFromHandIns({ db, eventId, list }: Erasing): Promise<void> {
  const held = await db.selectFrom('handIns').select(['id', 'operation']).where('eventId', '=', eventId).execute();
  for (const { id, operation } of held) {
    const erased = withoutErased(list, operation);
    if (erased === operation) continue;
    const row = db.updateTable('handIns').where('eventId', '=', eventId).where('id', '=', id);
    await row.set({ operation: JSON.stringify(erased) }).execute();
  }
}
