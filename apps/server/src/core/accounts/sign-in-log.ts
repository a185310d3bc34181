import { isIP } from 'node:net';
import type { SignInRecord } from '@guestlist/domain';
import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';
import { sql, type Generated } from 'kysely';
import type { Db } from '../../base/database/tables';

export type Attempt = Pick<SignInRecord, 'way' | 'device' | 'address'>;

declare module '../../base/database/tables' {
  interface Tables {
    signIns: Attempt & { id: Generated<number>; userId: string | null; accepted: boolean; at: Date };
  }
}

const LONGEST_AGENT = 300;
const SHOWN = 50;
const KEEP_MS = 180 * 24 * 3_600_000;

export function attemptBy({ headers, ip }: FastifyRequest, way: Attempt['way']): Attempt {
  const agent = headers['user-agent']?.slice(0, LONGEST_AGENT);
  const { browser, os } = agent ? Bowser.parse(agent) : {};
  return { way, device: [browser?.name, os?.name].filter(Boolean).join(', ') || null, address: isIP(ip) ? ip : null };
}

export async function logSignIn(
  db: Db,
  entry: Attempt & { userId: string | undefined; accepted: boolean },
  now: number,
): Promise<void> {
  await db
    .insertInto('signIns')
    .values({ ...entry, at: new Date(now) })
    .execute();
}

/** Refusals are counted apart, here and when pruning, so that a flood of them cannot hide the one that got in. */
export async function recentSignIns(db: Db, userId?: string): Promise<SignInRecord[]> {
  const everyone = db
    .selectFrom('signIns')
    .leftJoin('users', 'users.id', 'signIns.userId')
    .select(['signIns.id', 'at', 'login', 'accepted', 'way', 'device', 'address'])
    .orderBy('signIns.id', 'desc')
    .limit(SHOWN);
  const chosen = userId ? everyone.where('userId', '=', userId) : everyone;
  const rows = await Promise.all([true, false].map((accepted) => chosen.where('accepted', '=', accepted).execute()));
  return rows
    .flat()
    .map((row) => ({ ...row, at: row.at.getTime() }))
    .sort((one, other) => other.id - one.id);
}

export async function pruneSignIns(db: Db, now: number): Promise<void> {
  await sql`
    delete from sign_ins where at < ${new Date(now - KEEP_MS)} or id in (
      select id from (
        select id, row_number() over (partition by user_id, accepted order by id desc) as place from sign_ins
      ) as ranked where place > ${SHOWN})`.execute(db);
}
