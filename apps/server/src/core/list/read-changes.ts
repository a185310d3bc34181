import {
  compareText,
  hostOf,
  versionForLink,
  visibilityFor,
  type Changes,
  type Party,
  type Setup,
  type Viewer,
} from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { cursorFor, type Place } from './cursor';

export const PAGE_PARTIES = 2000;
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export interface PartyRow {
  id: string;
  version: number;
  doc: Party | null;
  /** Every host that it has had. */
  hostIds?: string[] | null;
}

/** A page of changes before it is cut down to what a viewer may see. */
export interface StoredChanges {
  place: Place;
  reset: boolean;
  /** The version up to which the reader holds everything, or 0 if that is not known. */
  held: number;
  setup: Setup;
  setupChanged: boolean;
  rows: PartyRow[];
}

/** A staged party is stored before its version is known. */
export function partyIn({ doc, version }: PartyRow): Party | undefined {
  if (doc) doc.version = version;
  return doc ?? undefined;
}

/** Rows in (version, id) order. Those of a published batch count as having the batch's version. */
async function rowsAfter(
  db: Db,
  eventId: string,
  { version, id }: Required<Place>['after'],
  limit: number,
): Promise<PartyRow[]> {
  const { rows } = await sql<PartyRow>`
    (select id, version, doc, host_ids from parties
     where event_id = ${eventId} and (version, id) > (${version}::int, ${id}::uuid)
     order by version, id limit ${limit})
    union all
    (select staged.id, batch.version, staged.doc, staged.host_ids from staged_batches as batch, lateral (
       select id, doc, host_ids from parties
       where event_id = batch.event_id and version = batch.placeholder
         and id > case when batch.version = ${version} then ${id}::uuid else ${FIRST_ID}::uuid end
       order by id limit ${limit}
     ) as staged
     where batch.event_id = ${eventId} and batch.version >= ${version})
    order by version, id limit ${limit}`.execute(db);
  return rows;
}

/** Picks the next rows for a reader at `known`, and their place after reading those. `head` is the event's own. */
export type Pager = (
  db: Db,
  asked: { eventId: string; setup: Setup; head: Place; known: Place | undefined; limit: number },
) => Promise<Pick<StoredChanges, 'place' | 'held' | 'rows'>>;

const pageByVersion: Pager = async (db, { eventId, head, known, limit }) => {
  const found = await rowsAfter(db, eventId, known?.after ?? { version: known?.version ?? 0, id: LAST_ID }, limit + 1);
  const rows = found.slice(0, limit);
  const last = found.length > limit ? rows.at(-1) : undefined;
  const place = { ...head, after: last && { version: last.version, id: last.id } };
  return { place, held: known && !known.after ? known.version : 0, rows };
};

/** What changed after a place, from one snapshot. It starts afresh if this history does not hold the place. */
export function readChanges(
  db: Db,
  eventId: string,
  from: Place | undefined,
  { limit = PAGE_PARTIES, pager = pageByVersion }: { limit?: number; pager?: Pager } = {},
): Promise<StoredChanges> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    const markAt = sql`select mark from event_versions where event_id = events.id and version =`;
    const head = await transaction
      .selectFrom('events')
      .select(['version', 'setup', 'setupVersion'])
      .select(sql<string>`(${markAt} events.version)`.as('mark'))
      .select(sql<string | null>`(${markAt} ${from?.version ?? 0})`.as('markAtPlace'))
      .where('id', '=', eventId)
      .executeTakeFirst();
    if (!head) throw failure(404, 'not_found');
    const { version, mark, setup } = head;
    const known = from?.mark === head.markAtPlace && from.reloads === setup.reloads ? from : undefined;
    const isCurrent = known?.version === version && !known.after;
    const place = { version, mark, reloads: setup.reloads };
    const page = isCurrent
      ? { place, held: version, rows: [] }
      : await pager(transaction, { eventId, setup, head: place, known, limit });
    return { ...page, reset: !known, setup, setupChanged: head.setupVersion > (known?.version ?? 0) };
  });
}

/** Whether a changed row is any news to a viewer. Even the id of one that is not stays on the server. */
export function isNewsTo(viewer: Viewer, { setup, held }: StoredChanges, row: PartyRow): boolean {
  if (viewer.role !== 'client') return true;
  if (viewer.hostId !== undefined && !row.hostIds?.includes(viewer.hostId)) return false;
  const party = partyIn(row);
  return !party || versionForLink(setup, viewer, party) > held;
}

export function isDeletedHost(viewer: Viewer, setup: Setup): boolean {
  return viewer.hostId !== undefined && !hostOf(setup, viewer);
}

export function changesFor(viewer: Viewer, stored: StoredChanges, now: number): Changes {
  const { place, reset, rows } = stored;
  const { role } = viewer;
  if (isDeletedHost(viewer, stored.setup)) throw failure(404, 'not_found');
  const visible = visibilityFor(viewer, stored.setup);
  const guests: Party[] = [];
  const removed: string[] = [];
  for (const row of rows) {
    if (!isNewsTo(viewer, stored, row)) continue;
    const party = partyIn(row);
    const shown = party && visible.party(party);
    if (shown) guests.push(shown);
    else if (!reset) removed.push(row.id);
  }
  // A stream's rows come in order of their last change, which at an event is the order of arrival.
  if (role === 'client') guests.sort((a, b) => compareText(a.id, b.id));
  const setup = stored.setupChanged ? visible.setup : undefined;
  const more = place.after !== undefined;
  return { cursor: cursorFor(viewer, place), more, version: place.version, reset, role, setup, guests, removed, now };
}
