// A version means something on one server only, so what an author had seen is said again in home's versions.
import { findPerson, withEachLog, type Operation } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { SCOPES } from '../../../core/list/logged-operations';
import { loadPartiesOf } from '../../../core/list/party-store';
import type { OutboxItem } from './outbox';

async function pulledBy(db: Db, eventId: string, version: number): Promise<number> {
  const pulls = db.selectFrom('homePulls').select('homeVersion').where('eventId', '=', eventId);
  const last = await pulls
    .where('version', '<=', sql<number>`${version}::bigint`)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.homeVersion ?? 0;
}

async function hasEntries(db: Db, eventId: string, personId: string): Promise<boolean> {
  const [party] = await loadPartiesOf(db, eventId, [personId]);
  const person = party && findPerson(party, personId);
  return person !== undefined && withEachLog(person).some(({ entries }) => entries.length > 0);
}

/** It has seen what the laptop had pulled by then, and no more. A closed statement also counted the venue's own work. */
export async function inHomesTerms(db: Db, eventId: string, operation: Operation): Promise<Operation> {
  // Home may have deleted the guest meanwhile, and a companion who came must still count.
  if (operation.kind === 'companion.add' && (await hasEntries(db, eventId, operation.companion.id))) {
    return { ...operation, hasCome: true };
  }
  if (!('seenVersion' in operation)) return operation;
  const seenVersion = await pulledBy(db, eventId, operation.seenVersion);
  if (operation.kind !== 'statement.close') return { ...operation, seenVersion };
  const { rows } = await sql<{ homeVersion: number }>`
    select distinct home_version from venue_outbox
    where event_id = ${eventId} and progress = 'applied'
      and version <= ${operation.seenVersion}::bigint and home_version > ${seenVersion}
    order by home_version`.execute(db);
  return { ...operation, seenVersion, alsoSeen: rows.map(({ homeVersion }) => homeVersion) };
}

/** A batch becomes one commit at home. It must hold either only work that a statement's closer saw, or none. */
export async function cutAtClosings(db: Db, eventId: string, batch: OutboxItem[]): Promise<OutboxItem[]> {
  if (!batch[0]) return batch;
  const { rows } = await sql<{ seen: number | null }>`
    select min(seen) as seen from (
      select (operation->>'seenVersion')::float8 as seen from operations
      where event_id = ${eventId} and version >= ${batch[0].version} and ${SCOPES.list}
        and operation->>'kind' = 'statement.close'
    ) as closings where seen >= ${batch[0].version}::int`.execute(db);
  return batch.filter(({ version }) => version <= (rows[0]?.seen ?? Infinity));
}
