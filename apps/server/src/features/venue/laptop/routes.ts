import { carryEvent, createAccount, finishAtVenue, inviteProducersPhone } from '@guestlist/domain';
import { insertLink, presentLink } from '../../../core/links/links';
import { originFor } from '../../../core/links/origin';
import type { Router } from '../../../core/router';
import type { Services } from '../../../core/services';
import { venueFailure } from '../venue-failure';
import { admitAdministrators, readCarried } from './carried-events';
import type { Laptop } from './laptop';
import { staysAtHome } from './stays-at-home';

const PRODUCER_LINK_LIFE_MS = 10 * 60_000;

export function laptopRoutes(router: Router, { db, settings, now }: Services, laptop: Laptop): void {
  async function refuseAtHome(eventId: string): Promise<void> {
    if (!(await readCarried(db, eventId))) throw venueFailure(409, 'not_on_laptop');
  }

  router.eventGuards.push(async (endpoint, eventId) => {
    if (staysAtHome(endpoint) && (await readCarried(db, eventId))) throw venueFailure(409, 'stays_at_home');
  });

  // With `VENUE_LINK`, the event is here before the administrator is.
  router.app.addHook('onSend', async ({ method, url }, { statusCode }) => {
    if (url === createAccount.path && method === createAccount.method && statusCode === 200)
      await admitAdministrators(db);
  });

  router.serve(carryEvent, async ({ body }) => ({ eventId: await laptop.carry(body.url) }));

  router.serve(inviteProducersPhone, async ({ eventId, caller, request }) => {
    await refuseAtHome(eventId);
    const expiresAt = new Date(now() + PRODUCER_LINK_LIFE_MS);
    const link = await insertLink(db, { kind: 'producer', eventId, role: 'producer', userId: caller.id, expiresAt });
    return presentLink(link, originFor(request, settings));
  });

  router.serve(finishAtVenue, async ({ eventId }) => {
    await refuseAtHome(eventId);
    await laptop.finish(eventId);
  });
}
