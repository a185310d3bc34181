import type { Remembered } from '@guestlist/domain';
import type { Db } from '../../../base/database/tables';

/** The oldest are dropped. Each reading is given all that its account has. */
const LAYOUTS_PER_ACCOUNT = 100;

/** The corrections that this account made to earlier files. */
export function recallCorrections(db: Db, userId: string): Promise<Remembered[]> {
  return db.selectFrom('importLayouts').select(['headers', 'corrections']).where('userId', '=', userId).execute();
}

/** An entry with no corrections forgets those that were kept for its headers. */
export async function rememberCorrections(db: Db, userId: string, entries: Remembered[], now: number): Promise<void> {
  if (entries.length === 0) return;
  const forget = db.deleteFrom('importLayouts').where('userId', '=', userId);
  for (const { headers, corrections } of entries) {
    const kept = { corrections: JSON.stringify(corrections), confirmedAt: new Date(now) };
    const keep = db
      .insertInto('importLayouts')
      .values({ userId, headers, ...kept })
      .onConflict((row) => row.columns(['userId', 'headers']).doUpdateSet(kept));
    await (corrections.length > 0 ? keep : forget.where('headers', '=', headers)).execute();
  }
  const newestFirst = db
    .selectFrom('importLayouts')
    .select('headers')
    .where('userId', '=', userId)
    .orderBy('confirmedAt', 'desc');
  await forget.where('headers', 'in', newestFirst.offset(LAYOUTS_PER_ACCOUNT)).execute();
}
