import { disableVenueLink, enableVenueLink, spanOf, type AtHome } from '@guestlist/domain';
import { newSecret } from '../../../base/database/secrets';
import type { Db } from '../../../base/database/tables';
import { RELEASE } from '../../../base/release';
import { readSetup } from '../../../core/events/event-store';
import { presentLink } from '../../../core/links/links';
import { originFor } from '../../../core/links/origin';
import type { Router } from '../../../core/router';
import type { Services } from '../../../core/services';
import { venueFailure } from '../venue-failure';
import { LINK_OUTLIVES_EVENT_MS } from './laptop-access';

export async function standingAtHome(db: Db, eventId: string, readerId: string, origin: string): Promise<AtHome> {
  const link = await db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['links.kind', 'secret', 'userId', 'displayName'])
    .where('eventId', '=', eventId)
    .where('links.kind', '=', 'venue')
    .executeTakeFirst();
  const laptops = db.selectFrom('venueLaptops').select('id').where('eventId', '=', eventId);
  return {
    madeBy: link?.displayName,
    link: link?.userId === readerId ? presentLink(link, origin) : undefined,
    onOtherRelease: (await laptops.where('release', '<>', RELEASE).execute()).map(({ id }) => id),
  };
}

export function venueLinkRoutes(router: Router, { db, settings, now }: Services): void {
  router.serve(enableVenueLink, async ({ eventId, caller, request }) => {
    const { endsAt } = spanOf(await readSetup(db, eventId));
    if (now() >= endsAt + LINK_OUTLIVES_EVENT_MS) throw venueFailure(409, 'event_long_over');
    await db
      .insertInto('links')
      .values([
        { secret: newSecret(), kind: 'venue', eventId, role: 'producer', userId: caller.id },
        { secret: newSecret(), kind: 'door', eventId, role: 'receptionist' },
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { link } = await standingAtHome(db, eventId, caller.id, originFor(request, settings));
    if (!link) throw venueFailure(409, 'anothers_link');
    return link;
  });

  // The link is the laptop's session, so its end is recorded as a session's is.
  router.serve(disableVenueLink, async ({ eventId }) => {
    await db
      .with('ended', (query) =>
        query.deleteFrom('links').where('eventId', '=', eventId).where('kind', '=', 'venue').returning('id'),
      )
      .insertInto('revokedSessions')
      .columns(['id'])
      .expression((query) => query.selectFrom('ended').select('id'))
      .execute();
  });
}
