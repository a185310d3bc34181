import { occasionsWithLists } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';

const DAY_MS = 24 * 3_600_000;
const SESSION_LIFE_MS = 60 * DAY_MS;
/** Around an occasion: the setting up, and the party that runs late. */
const SHIFT_MARGIN_MS = DAY_MS;
/** Without a limit, whoever stole a session could keep it for ever by creating events. */
const LONGEST_POSTPONEMENT_MS = 30 * DAY_MS;

/** An account's session ends at a set age, however much it is used. If its user is then on a shift, it ends after that. */
export async function hasReachedItsEnd(
  db: Db,
  { userId, startedAt }: { userId: string; startedAt: Date | null },
  now: number,
): Promise<boolean> {
  let endsAt = (startedAt?.getTime() ?? now) + SESSION_LIFE_MS;
  if (now < endsAt) return false;
  if (now >= endsAt + LONGEST_POSTPONEMENT_MS) return true;
  const events = await db
    .selectFrom('memberships')
    .innerJoin('events', 'events.id', 'memberships.eventId')
    .select('setup')
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('events.endsAt', '>', new Date(endsAt - SHIFT_MARGIN_MS))
    .execute();
  const shifts = events
    .flatMap(({ setup }) => occasionsWithLists(setup))
    .sort((one, other) => one.startsAt - other.startsAt);
  for (const shift of shifts) {
    if (shift.startsAt - SHIFT_MARGIN_MS <= endsAt) endsAt = Math.max(endsAt, shift.endsAt + SHIFT_MARGIN_MS);
  }
  return now >= endsAt;
}
