import { sql } from 'kysely';
import { FIRST_ID, type Pager, type PartyRow } from '../../core/list/read-changes';

/**
 * Staff read a list in order of last change. For the client, where a page ends would then tell who has checked in
 * since, and so would a cursor of their own making. So they read in rounds: each goes in order of id over the parties
 * that have changed, as the client sees them, since the round before. `after` holds that round's version and the next id.
 */
export const pageForClient: Pager = async (db, { eventId, head, known, limit }) => {
  const { version: held, id } = known?.after ?? { version: known?.version ?? 0, id: FIRST_ID };
  // `offset 0` keeps Postgres from opening the documents of more rows than the page needs.
  const { rows: found } = await sql<PartyRow>`
    select * from (
      select party.id, coalesce(batch.version, party.version) as version, party.doc from parties as party
      left join staged_batches as batch on batch.event_id = party.event_id and batch.placeholder = party.version
      where party.event_id = ${eventId} and party.id >= ${id} and coalesce(batch.version, party.version) > ${held}
      order by party.id offset 0
    ) as changed
    where coalesce((doc->>'clientVersion')::int, version) > ${held}
    order by id limit ${limit + 1}`.execute(db);
  const rows = found.slice(0, limit);
  const next = found[limit];
  const round = known?.after ? known : head;
  if (next) return { place: { ...round, after: { version: held, id: next.id } }, held, rows };
  const after = round.version < head.version ? { version: round.version, id: FIRST_ID } : undefined;
  return { place: { ...head, after }, held, rows };
};
