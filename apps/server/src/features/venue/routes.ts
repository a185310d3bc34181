import { systemClock } from '@guestlist/client/http';
import { dismissSetback, readVenue } from '@guestlist/domain';
import { originFor } from '../../core/links/origin';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { exchangeRoutes } from './home/exchange-routes';
import { standingAtHome, venueLinkRoutes } from './home/link-routes';
import type { Outside } from './laptop/home-line';
import { Laptop } from './laptop/laptop';
import { laptopRoutes } from './laptop/routes';
import { setbacksOf } from './setbacks';

const THE_INTERNET: Outside = { network: { fetch: (url, init) => fetch(url, init) }, clock: systemClock };

/** Any server can be the home of its own events, and the laptop that carries another server's. */
export async function venueRoutes(router: Router, services: Services, outside = THE_INTERNET): Promise<void> {
  const { db, settings } = services;
  const laptop = new Laptop(services, outside);
  venueLinkRoutes(router, services);
  exchangeRoutes(router, services);
  laptopRoutes(router, services, laptop);

  router.serve(readVenue, async ({ eventId, caller, request }) => {
    const onLaptop = await laptop.standingOf(eventId);
    const atHome = onLaptop ? undefined : await standingAtHome(db, eventId, caller.id, originFor(request, settings));
    return { onLaptop, atHome, setbacks: await setbacksOf(db, eventId) };
  });

  router.serve(dismissSetback, async ({ eventId, params }) => {
    const setback = db.updateTable('venueSetbacks').where('eventId', '=', eventId).where('id', '=', params.deviceOpId);
    await setback.set({ dismissed: true }).execute();
  });

  router.app.addHook('preClose', async () => laptop.stop());
  await laptop.start();
}
