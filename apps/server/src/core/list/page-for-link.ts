import { showsArrivals, type Viewer } from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import { FIRST_ID, type Pager, type PartyRow } from './read-changes';

/** A query for an event's parties, or for those that are or once were one host's. */
export function selectingPublished(eventId: string, hostId: string | undefined): RawBuilder<PartyRow> {
  // `offset 0` keeps to the index of hosts, which the planner drops when an event is newer than its statistics.
  const source =
    hostId === undefined
      ? sql`parties`
      : sql`(select * from parties where host_ids @> array[${hostId}::uuid] offset 0)`;
  return sql`
    select party.id, coalesce(batch.version, party.version) as version, party.doc, party.host_ids from ${source} as party
    left join staged_batches as batch on batch.event_id = party.event_id and batch.placeholder = party.version
    where party.event_id = ${eventId} and coalesce(batch.version, party.version) > 0`;
}

/**
 * Staff read a list in order of last change. For a link, where a page ends would then tell who has checked in
 * since, and so would a cursor of their own making. So they read in rounds: each goes in order of id over the parties
 * that have changed, as the link sees them, since the round before. `after` holds that round's version and the next id.
 */
export function pagerFor(viewer: Viewer): Pager | undefined {
  if (viewer.role !== 'client') return undefined;
  return async (db, { eventId, setup, head, known, limit }) => {
    const { version: held, id } = known?.after ?? { version: known?.version ?? 0, id: FIRST_ID };
    const { hostId } = viewer;
    // The same as `versionForLink`, so that a page holds only rows that will be sent.
    const ownVersion = showsArrivals(setup, viewer)
      ? sql`version`
      : sql`coalesce((doc->>'clientVersion')::int, version)`;
    const seenVersion =
      hostId === undefined
        ? ownVersion
        : sql`case when doc is null or doc->>'hostId' = ${hostId} then ${ownVersion} else (doc->'formerHosts'->>${hostId}::text)::int end`;
    // `offset 0` keeps Postgres from opening the documents of more rows than the page needs.
    const { rows: found } = await sql<PartyRow>`
      select * from (
        select * from (${selectingPublished(eventId, hostId)}) as party
        where id >= ${id} and version > ${held} order by id offset 0
      ) as changed
      where ${seenVersion} > ${held}
      order by id limit ${limit + 1}`.execute(db);
    const rows = found.slice(0, limit);
    const next = found[limit];
    const round = known?.after ? known : head;
    if (next) return { place: { ...round, after: { version: held, id: next.id } }, held, rows };
    const after = round.version < head.version ? { version: round.version, id: FIRST_ID } : undefined;
    return { place: { ...head, after }, held, rows };
  };
}
