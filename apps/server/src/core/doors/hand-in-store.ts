import type { HeldWork, Operation } from '@guestlist/domain';
import { sql, type Generated } from 'kysely';
import type { Db, Json } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import type { Receipt } from './receipts';

const MOST_HELD_PER_AUTHOR = 20_000;

export interface HeldOperation {
  position: number;
  userId: string;
  displayName: string;
  operation: Operation;
}

declare module '../../base/database/tables' {
  interface Tables {
    handIns: {
      eventId: string;
      id: string;
      position: Generated<number>;
      userId: string;
      displayName: string;
      operation: Json<Operation>;
    };
  }
}

/** Holds the operations that the list has no outcome for. Handing one in again changes nothing. */
export async function hold(db: Db, receipt: Receipt, operations: readonly Operation[]): Promise<void> {
  const { eventId, userId, displayName } = receipt;
  if (operations.length === 0) return;
  const { held } = await db
    .selectFrom('handIns')
    .select(sql<number>`count(*)::int`.as('held'))
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (held >= MOST_HELD_PER_AUTHOR) throw failure(413, 'too_large', { limit: `${MOST_HELD_PER_AUTHOR} operations` });
  await sql`
    insert into hand_ins (event_id, id, user_id, display_name, operation)
    select ${eventId}, id, ${userId}, ${displayName}, operation
    from unnest(${operations.map(({ deviceOpId }) => deviceOpId)}::uuid[]) with ordinality as ids (id, place)
    join json_array_elements(${JSON.stringify(operations)}::text::json) with ordinality as given (operation, place)
      using (place)
    where not exists (select from operations where event_id = ${eventId} and operations.id = ids.id)
    order by place
    on conflict do nothing`.execute(db);
}

/** In the order handed in. An operation that has since reached the list by the usual way is left out. */
export async function heldOperations(db: Db, eventId: string): Promise<HeldOperation[]> {
  const { rows } = await sql<HeldOperation>`
    select position, user_id, display_name, operation from hand_ins as held
    where event_id = ${eventId} and not exists (select from operations where event_id = held.event_id and id = held.id)
    order by position`.execute(db);
  return rows;
}

export async function releaseDecided(db: Db, eventId: string): Promise<void> {
  await sql`
    delete from hand_ins as held
    where event_id = ${eventId} and exists (select from operations where event_id = held.event_id and id = held.id)
  `.execute(db);
}

function walkInsAddedBy(operation: Operation): number {
  if (operation.kind === 'party.add') return 1 + operation.party.companions.length;
  return operation.kind === 'companion.add' ? 1 : 0;
}

/** What awaits the producer's decision, by author. */
export async function heldWork(db: Db, eventId: string): Promise<HeldWork[]> {
  const byAuthor = new Map<string, HeldWork>();
  for (const { userId, displayName, position, operation } of await heldOperations(db, eventId)) {
    const { at } = operation;
    const before = byAuthor.get(userId) ?? { operations: 0, checkIns: 0, walkIns: 0, from: at, to: at };
    byAuthor.set(userId, {
      userId,
      displayName,
      operations: before.operations + 1,
      checkIns: before.checkIns + Number(operation.kind === 'attendance' && operation.action === 'in'),
      walkIns: before.walkIns + walkInsAddedBy(operation),
      from: Math.min(before.from, at),
      to: Math.max(before.to, at),
      upTo: position,
    });
  }
  return [...byAuthor.values()];
}
