import { secretSchema } from '@guestlist/domain';
import * as v from 'valibot';
import { Throttle } from '../base/http/throttle';
import type { Router } from '../core/router';
import type { Services } from '../core/services';

const LINK_USES_PER_MINUTE = 600;
const withSecret = v.object({ secret: secretSchema });

/** Rates go by account or by link, never by address: a whole venue shares one. */
export function requestRates({ app }: Router, { settings }: Services): void {
  const accounts = new Throttle(settings.REQUESTS_PER_MINUTE, 60);
  const links = new Throttle(LINK_USES_PER_MINUTE, 60);
  app.addHook('preParsing', async ({ bearer }, reply) => {
    if (bearer) await accounts.spend(bearer.userId, reply);
  });
  app.addHook('preHandler', async ({ bearer, body }, reply) => {
    if (!bearer && v.is(withSecret, body)) await links.spend(body.secret, reply);
  });
}
