import type { Outcome, Setback } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import type { AuthoredOperation } from '../../core/list/list-transaction';

const MOST_SHOWN = 200;

export type Answered = AuthoredOperation & { outcome: Outcome };

export function withOutcomes(work: readonly AuthoredOperation[], outcomes: readonly Outcome[]): Answered[] {
  return work.map((each, index) => {
    const outcome = outcomes[index];
    if (!outcome) throw new Error('An operation was left unanswered');
    return { ...each, outcome };
  });
}

function isSetback(outcome: Outcome): boolean {
  return outcome.status === 'refused' || (outcome.remarks ?? []).some(({ code }) => code === 'superseded');
}

/** Notes what the producer must be shown. An operation that was blocked, and has now applied, is shown no more. */
export async function noteSetbacks(db: Db, eventId: string, answered: readonly Answered[]): Promise<void> {
  const taken = answered.filter(({ outcome }) => !isSetback(outcome)).map(({ operation }) => operation.deviceOpId);
  const rows = answered
    .filter(({ outcome }) => isSetback(outcome))
    .map(({ author: { displayName }, operation, outcome }) => {
      return { eventId, id: operation.deviceOpId, displayName, outcome: JSON.stringify(outcome) };
    });
  if (taken.length > 0) {
    await db.deleteFrom('venueSetbacks').where('eventId', '=', eventId).where('id', 'in', taken).execute();
  }
  if (rows.length > 0) {
    const insert = db.insertInto('venueSetbacks').values(rows);
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

export function setbacksOf(db: Db, eventId: string): Promise<Setback[]> {
  return db
    .selectFrom('venueSetbacks as setback')
    .innerJoin('operations', (join) =>
      join.onRef('operations.eventId', '=', 'setback.eventId').onRef('operations.id', '=', 'setback.id'),
    )
    .select(['setback.displayName as by', 'operation', 'setback.outcome'])
    .where('setback.eventId', '=', eventId)
    .where('dismissed', '=', false)
    .orderBy('version')
    .orderBy('position')
    .limit(MOST_SHOWN)
    .execute();
}
