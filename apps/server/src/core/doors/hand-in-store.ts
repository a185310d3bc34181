import { peopleNamedBy, withoutErased, type HeldWork, type Operation, type VenueAuthor } from '@guestlist/domain';
import { sql, type Generated } from 'kysely';
import type { Db, Json } from '../../base/database/tables';
import type { ListTransaction } from '../list/list-transaction';

export const HAND_IN_FOR_MS = 30 * 24 * 60 * 60 * 1000;

/** Only work from a venue's laptop comes with a role. */
type HeldRole = VenueAuthor['role'];

export interface HeldOperation {
  position: number;
  userId: string;
  displayName: string;
  role: HeldRole | null;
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
      role: HeldRole | null;
      operation: Json<Operation>;
    };
  }
}

export async function countHeld(db: Db, whose: { eventId: string; userId?: string }): Promise<number> {
  const held = db.selectFrom('handIns').select(sql<number>`count(*)::int`.as('count'));
  return (await held.where((row) => row.and(whose)).executeTakeFirstOrThrow()).count;
}

/** Holds the operations that the list has no outcome for. Handing one in again changes nothing. */
export async function holdWork(
  transaction: ListTransaction,
  work: readonly { author: { id: string; displayName: string; role?: HeldRole }; operation: Operation }[],
): Promise<void> {
  const { db, eventId, draft, now } = transaction;
  await transaction.load(work.flatMap(({ operation }) => peopleNamedBy(operation)));
  const rows = work.map(({ author, operation }) => ({
    id: operation.deviceOpId,
    author,
    operation: withoutErased(draft, { ...operation, at: Math.min(operation.at, now) }),
  }));
  await sql`
    insert into hand_ins (event_id, id, user_id, display_name, role, operation)
    select ${eventId}, id, (author->>'id')::uuid, author->>'displayName', author->>'role', operation
    from rows from (json_to_recordset(${JSON.stringify(rows)}::text::json) as (id uuid, author json, operation json))
      with ordinality as given (id, author, operation, place)
    where not exists (select from operations where event_id = ${eventId} and operations.id = given.id)
    order by place
    on conflict do nothing`.execute(db);
}

/** In the order handed in. An operation that has since reached the list by the usual way is left out. */
export async function heldOperations(db: Db, eventId: string): Promise<HeldOperation[]> {
  const { rows } = await sql<HeldOperation>`
    select position, user_id, display_name, role, operation from hand_ins as held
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
