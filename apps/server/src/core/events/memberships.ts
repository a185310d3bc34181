import type { Role } from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';

/** For a query over `memberships`, `events` and `users`. Those who came by door link stay until the event ends. */
export function membershipLasts(now: number): RawBuilder<boolean> {
  return sql`(memberships.ended_at is null and (users.kind <> 'door' or events.ends_at > ${new Date(now)}))`;
}

/** The same, and it gives access now. A disabled account keeps its memberships, and cannot use them. */
export function membershipStands(now: number): RawBuilder<boolean> {
  return sql`(${membershipLasts(now)} and users.disabled_at is null)`;
}

/** Gives a user a role on an event. It never demotes a producer, and returns the role that they now have. */
export async function admit(
  db: Db,
  eventId: string,
  userId: string,
  role: Role,
  hostId: string | null = null,
): Promise<Role> {
  const isProducer = sql`memberships.role = 'producer' and memberships.ended_at is null`;
  const membership = await db
    .insertInto('memberships')
    .values({ eventId, userId, role, hostId })
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'userId'])
        .doUpdateSet({ role: sql`case when ${isProducer} then 'producer' else excluded.role end`, endedAt: null }),
    )
    .returning('role')
    .executeTakeFirstOrThrow();
  return membership.role;
}
