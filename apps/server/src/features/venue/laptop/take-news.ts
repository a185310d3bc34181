import { peopleNamedBy, personIdsIn, type Party } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { eraseFromHandIns, eraseFromHistory } from '../../../core/list/erase-from-log';
import { ListTransaction } from '../../../core/list/list-transaction';
import { updateCarried } from './carried-events';
import { VenueOutbox } from './outbox';
import type { HomeNews } from './pull';

async function storeHomeParties(db: Db, eventId: string, { reset, parties }: HomeNews): Promise<void> {
  if (reset) await db.deleteFrom('homeParties').where('eventId', '=', eventId).execute();
  const rows = JSON.stringify([...parties].map(([id, doc]) => ({ id, doc })));
  await sql`
    insert into home_parties select ${eventId}, id, doc from json_to_recordset(${rows}::text::json) as given (id uuid, doc json)
    on conflict (event_id, id) do update set doc = excluded.doc`.execute(db);
}

/** Home's copy of each party that changed on either side. It is undefined where home has none. */
async function homesCopies(db: Db, eventId: string, news: HomeNews): Promise<Map<string, Party | undefined>> {
  const settled = sql`(select settled_version from carried_events where event_id = ${eventId})`;
  const { rows } = await sql<{ id: string; doc: Party | null }>`
    select id, (select doc from home_parties where event_id = ${eventId} and id = changed.id) from (
      select id from parties where event_id = ${eventId} and version > ${news.reset ? 0 : settled}
      except select unnest(${[...news.parties.keys()]}::uuid[])
    ) as changed`.execute(db);
  return new Map([...news.parties, ...rows.map(({ id, doc }) => [id, doc ?? undefined] as const)]);
}

/** Puts the venue's operations into the laptop's log as home has them, so that a phone which sends one again is not refused. */
async function logReturned({ db, eventId, version, now }: ListTransaction, { returned }: HomeNews): Promise<void> {
  if (returned.length === 0) return;
  const rows = returned.map(({ homeVersion, ...work }, position) => {
    const { deviceOpId: id, at } = work.operation;
    return { ...work, id, at, position, home_version: homeVersion, person_ids: peopleNamedBy(work.operation) };
  });
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
        id uuid, at float8, position int, home_version int, person_ids uuid[], author json, operation json, replaced json)
    ), logged as (
      insert into operations
      select ${eventId}, id, ${version}, position, author->>'id', person_ids, operation,
        ${JSON.stringify({ status: 'applied', version })}::text::json, replaced, ${new Date(now)} from given
      on conflict (event_id, id) do update set replaced = excluded.replaced,
        operation = (excluded.operation::jsonb || jsonb_strip_nulls(jsonb_build_object('seenVersion', operations.operation->'seenVersion')))::json,
        outcome = case when operations.outcome->>'status' = 'applied' then operations.outcome else excluded.outcome end
    )
    insert into venue_outbox select ${eventId}, id, ${version}, position, author, at, 'applied', home_version from given
    on conflict (event_id, id) do update set progress = 'applied', home_version = excluded.home_version`.execute(db);
}

/** Clears from the laptop's log what home has erased since the last pull. */
async function followErasures(transaction: ListTransaction, erased: Party[], isWholeEvent: boolean): Promise<void> {
  const { db, eventId, draft } = transaction;
  for (const idsInParty of isWholeEvent ? [undefined] : erased.map(personIdsIn)) {
    const list = { setup: draft.setup, partyOf: (id: string) => draft.partyOf(id), idsInParty };
    await eraseFromHistory({ db, eventId, list }, idsInParty ? sql`person_ids && ${idsInParty}::uuid[]` : sql`true`);
    await eraseFromHandIns({ db, eventId, list });
  }
}

/** Makes the laptop's list exactly home's. */
async function settle(transaction: ListTransaction, news: HomeNews): Promise<void> {
  const { db, eventId, draft } = transaction;
  await storeHomeParties(db, eventId, news);
  // When the laptop's list starts afresh, so must its phones': their old pages may name someone who was erased.
  if (news.reset) await db.deleteFrom('eventVersions').where('eventId', '=', eventId).execute();
  const copies = await homesCopies(db, eventId, news);
  await transaction.load([...copies.keys()]);
  const parties = [...copies.values()].filter((party) => party !== undefined);
  const erased = parties.filter(
    ({ id, lastErasureAt }) => lastErasureAt && lastErasureAt !== draft.party(id)?.lastErasureAt,
  );
  const staying = new Set(parties.flatMap(personIdsIn));
  const leaving = [...copies.keys()]
    .flatMap((id) => draft.party(id) ?? [])
    .flatMap(personIdsIn)
    .filter((id) => !staying.has(id));
  await sql`delete from people where event_id = ${eventId} and id = any(${leaving}::uuid[])`.execute(db);

  for (const [id, party] of copies) draft.put(id, party);
  // An equal setup is left alone, or every phone would be sent it after every pull.
  const isSetupNew = JSON.stringify(news.setup) !== JSON.stringify(draft.setup);
  if (isSetupNew) draft.setup = news.setup;
  await followErasures(transaction, erased, isSetupNew && news.setup.erasure !== undefined);
  await logReturned(transaction, news);
  transaction.markChanged();
  await transaction.store();
}

/**
 * Takes home's parties as the truth, and replays on top what home has yet to take. `db` is a transaction, so readers
 * see only the result. Send the list's signal after its commit.
 */
export async function takeNews(db: Db, eventId: string, news: HomeNews, now: () => number): Promise<void> {
  const homeVersion = news.pulled.version;
  // Home's parties hold home's versions. Staying ahead of those makes whatever happens here next count as later.
  await sql`update events set version = greatest(version, ${homeVersion}) where id = ${eventId}`.execute(db);
  const outbox = new VenueOutbox(db, eventId);
  await outbox.fill();

  const settling = await ListTransaction.begin(db, eventId, now);
  await settle(settling, news);
  const replaying = await ListTransaction.begin(db, eventId, now);
  await replaying.replay(await outbox.items());
  await replaying.store();

  const { version } = settling;
  await db.insertInto('homePulls').values({ eventId, version, homeVersion }).execute();
  for (const picture of news.pictures) {
    await db
      .insertInto('pictures')
      .values({ ...picture, eventId, createdAt: new Date(now()) })
      .execute();
  }
  await updateCarried(db, eventId, {
    settledVersion: version,
    pulled: JSON.stringify(news.pulled),
    seen: JSON.stringify({ version: homeVersion, mark: news.pulled.mark }),
    homeSetup: JSON.stringify(news.setup),
    caughtUpAt: new Date(now()),
  });
}
