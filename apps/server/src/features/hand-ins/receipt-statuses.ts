import type { ReceiptStatus } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';
import type { Receipt } from '../../core/doors/receipts';
import { membershipStands } from '../../core/events/memberships';

/** Someone whom a restore lost was never removed, so their door goes on working until the event's end. */
export async function receiptStatuses(db: Db, receipts: readonly Receipt[], now: number): Promise<ReceiptStatus[]> {
  const { rows } = await sql<ReceiptStatus>`
    select asked.event_id, asked.user_id,
      case
        when exists (select from deleted_events where id = asked.event_id) then 'deleted'
        when users.id is null and (events.id is null or events.ends_at > ${new Date(now)}) then 'open'
        when memberships.user_id is not null and ${membershipStands(now)} then 'open'
        else 'removed'
      end as access,
      events.setup ->> 'erasure' is not null as erased,
      coalesce((events.setup ->> 'reloads')::int, 0) as reloads
    from unnest(${receipts.map(({ eventId }) => eventId)}::uuid[], ${receipts.map(({ userId }) => userId)}::uuid[])
      as asked (event_id, user_id)
    left join events on events.id = asked.event_id
    left join users on users.id = asked.user_id
    left join memberships on memberships.event_id = asked.event_id and memberships.user_id = asked.user_id`.execute(db);
  return rows;
}
