import { mayYetApply, type Outcome, type ReturnedWork, type VenueAuthor } from '@guestlist/domain';
import { sql } from 'kysely';
import { v5 as idFrom } from 'uuid';
import type { Db } from '../../../base/database/tables';
import type { AuthoredOperation, ListTransaction } from '../../../core/list/list-transaction';
import { parseEach } from '../../../core/list/submit-unchecked';
import { noteSetbacks, withOutcomes } from '../setbacks';

export type SentWork = readonly { author: VenueAuthor; operation: unknown }[];
type CheckedWork = AuthoredOperation & { author: VenueAuthor };

/**
 * Each operation with its author, or the outcome of one that is not valid. A laptop's people are its own: one who has
 * the id of a user or host of this server, as on a laptop set up from its backup, gets another, always the same.
 */
export async function checkWork(transaction: ListTransaction, work: SentWork): Promise<(CheckedWork | Outcome)[]> {
  const { db, eventId, draft } = transaction;
  const operations = parseEach(work.map(({ operation }) => operation));
  const authorIds = [...new Set(work.map(({ author }) => author.id))];
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id = any(${authorIds}::uuid[])`)
    .execute();
  const ours = new Set([...users, ...(draft.setup.hosts ?? [])].map(({ id }) => id));
  return work.map(({ author }, index) => {
    const operation = operations[index] ?? { code: 'invalid' };
    if ('code' in operation) return { status: 'refused', refusal: operation };
    return { author: ours.has(author.id) ? { ...author, id: idFrom(author.id, eventId) } : author, operation };
  });
}

/** Applies a laptop's operations by the usual write path, and notes that this commit came from the venue. */
export async function applyVenueWork(transaction: ListTransaction, work: SentWork): Promise<Outcome[]> {
  const { db, eventId, version } = transaction;
  const checked = await checkWork(transaction, work);
  const valid = checked.filter((each) => 'operation' in each);
  const outcomes = await transaction.apply(valid);
  await noteSetbacks(
    db,
    eventId,
    withOutcomes(valid, outcomes).filter(({ outcome }) => !mayYetApply(outcome)),
  );
  if (outcomes.some((outcome) => outcome.status === 'applied' && outcome.version === version)) {
    const authors = JSON.stringify(Object.fromEntries(valid.map(({ author }) => [author.id, author])));
    await db.insertInto('venueCommits').values({ eventId, version, authors }).execute();
  }
  return checked.flatMap((each) => ('operation' in each ? outcomes.splice(0, 1) : each));
}

/** The venue's operations that home applied after one version and up to another, unless there are just `known` of them. */
export async function returnedWork(
  db: Db,
  eventId: string,
  { after, upTo, known }: { after: number; upTo: number; known?: number },
): Promise<ReturnedWork[]> {
  const applied = sql`
    from venue_commits as commits, lateral (
      select * from operations where event_id = commits.event_id and version = commits.version offset 0
    ) as logged
    where commits.event_id = ${eventId} and commits.version > ${after} and commits.version <= ${upTo}
      and outcome->>'status' = 'applied'`;
  const counted = await sql<{ count: number }>`select count(*)::int ${applied}`.execute(db);
  if (counted.rows[0]?.count === known) return [];
  const { rows } = await sql<ReturnedWork>`
    select authors->author_id as author, operation, replaced, commits.version as home_version ${applied}
    order by commits.version, position`.execute(db);
  return rows;
}
