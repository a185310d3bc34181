import type { Db } from '../../base/database/tables';

declare module '../../base/database/tables' {
  interface Tables {
    revokedSessions: { id: string };
  }
}

type Chosen = { sessionId: string } | { userId: string; except?: string };

/**
 * Ends sessions on purpose, which makes their devices wipe their lists. A session that only ran out, or that a restore
 * lost, leaves no such record. Returns when each would have run out. Send the `access` signal after the commit, to
 * close their streams.
 */
export async function revokeSessions(db: Db, chosen: Chosen): Promise<Date[]> {
  const ended = await db
    .with('ended', (query) => {
      const sessions = query.deleteFrom('sessions').returning(['id', 'expiresAt']);
      if ('sessionId' in chosen) return sessions.where('id', '=', chosen.sessionId);
      const own = sessions.where('userId', '=', chosen.userId);
      return chosen.except === undefined ? own : own.where('id', '<>', chosen.except);
    })
    .with('recorded', (query) =>
      query.insertInto('revokedSessions').columns(['id']).expression(query.selectFrom('ended').select('id')),
    )
    .selectFrom('ended')
    .select('expiresAt')
    .execute();
  return ended.map(({ expiresAt }) => expiresAt);
}

export async function isRevoked(db: Db, sessionId: string): Promise<boolean> {
  return (await db.selectFrom('revokedSessions').select('id').where('id', '=', sessionId).execute()).length > 0;
}
