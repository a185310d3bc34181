import type { LaptopPass } from '@guestlist/domain';
import { RELEASE } from '../../../base/release';
import { isRevoked } from '../../../core/accounts/revocations';
import { HAND_IN_FOR_MS } from '../../../core/doors/hand-in-store';
import { membershipStands } from '../../../core/events/memberships';
import type { Services } from '../../../core/services';
import { venueFailure } from '../venue-failure';

export const LINK_OUTLIVES_EVENT_MS = 7 * 24 * 60 * 60 * 1000;

/** With `ended`, a laptop may only hand work in. */
export interface Admitted {
  access: 'open' | 'ended';
  eventId: string;
  receipt: string;
  /** Who made the link, while they produce the event. */
  maker?: { id: string; displayName: string };
}

/** A link that is missing with no record of why is `unknown`, as after a restore: the laptop then keeps everything. */
export async function accessOf(
  { db, tokens, now }: Services,
  pass: LaptopPass,
): Promise<Admitted | { access: 'deleted' | 'unknown' }> {
  const links = db.selectFrom('links').selectAll().where('kind', '=', 'venue');
  const link = await links.where('secret', '=', pass.secret).executeTakeFirst();
  const receipt = link ? tokens.seal('venue', [link.eventId, link.userId, link.id].join('.')) : (pass.receipt ?? '');
  const [eventId, makerId, linkId] = tokens.unseal('venue', receipt)?.split('.') ?? [];
  if (!eventId || !makerId || !linkId) return { access: 'unknown' };

  const event = await db.selectFrom('events').select('endsAt').where('id', '=', eventId).executeTakeFirst();
  if (!event) {
    const deleted = await db.selectFrom('deletedEvents').select('id').where('id', '=', eventId).executeTakeFirst();
    return { access: deleted ? 'deleted' : 'unknown' };
  }
  const sinceEnd = now() - event.endsAt.getTime();
  if (sinceEnd >= HAND_IN_FOR_MS) return { access: 'unknown' };
  const maker = await db
    .selectFrom('memberships')
    .innerJoin('events', 'events.id', 'memberships.eventId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'displayName'])
    .where((row) => row.and({ eventId, userId: makerId, role: 'producer' }))
    .where(membershipStands(now()))
    .executeTakeFirst();
  const hasEnded = !maker || sinceEnd >= LINK_OUTLIVES_EVENT_MS || (!link && (await isRevoked(db, linkId)));
  if (!link && !hasEnded) return { access: 'unknown' };
  return { access: hasEnded ? 'ended' : 'open', eventId, receipt, maker };
}

/** Throws unless the laptop runs this release and has one of these kinds of access. */
export async function admitLaptop(
  services: Services,
  pass: LaptopPass,
  ...allowed: Admitted['access'][]
): Promise<Admitted> {
  const found = await accessOf(services, pass);
  if (!('eventId' in found) || !allowed.includes(found.access)) throw venueFailure(404, 'unknown_link');
  if (pass.release !== RELEASE) throw venueFailure(409, 'other_release');
  return found;
}
