import { secretSchema } from '@guestlist/domain';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import { Throttle } from '../base/http/throttle';
import type { Router } from '../core/router';
import type { Services } from '../core/services';

/** A request by a link costs one point, and more by the work that it causes. */
const LINK_POINTS_PER_MINUTE = 600;
const PER_POINT = { bytesSent: 2000, bytesAnswered: 100_000, peopleStored: 50 };
const withSecret = v.object({ secret: secretSchema });

/** Rates go by account or by link, never by address: a whole venue shares one. */
export function requestRates({ app }: Router, { db, settings }: Services): void {
  const accounts = new Throttle(settings.REQUESTS_PER_MINUTE, 60);
  const links = new Throttle(LINK_POINTS_PER_MINUTE, 60);
  const payers = new WeakMap<FastifyRequest, string>();
  /** All who joined by the client's link, or by one host's, share its points. Door staff count as accounts. */
  const linksJoined = new LRUCache<string, { link?: string }>({
    max: 10_000,
    async fetchMethod(userId) {
      const memberships = db.selectFrom('memberships').select(['eventId', 'hostId']).where('userId', '=', userId);
      const joined = await memberships.where('role', '=', 'client').executeTakeFirst();
      return { link: joined && `${joined.eventId} ${joined.hostId}` };
    },
  });

  async function linkOf({ bearer, body }: FastifyRequest): Promise<string | undefined> {
    if (bearer) return (await linksJoined.fetch(bearer.userId))?.link;
    return v.is(withSecret, body) ? `secret ${body.secret}` : undefined;
  }

  app.addHook('preParsing', async ({ bearer }, reply) => {
    if (bearer) await accounts.spend(bearer.userId, reply);
  });
  app.addHook('preHandler', async (request, reply) => {
    const link = await linkOf(request);
    if (link === undefined) return;
    // A laptop at the venue counts as its producer's account would, or a whole night could not go home at once.
    if (request.routeOptions.url?.startsWith('/venue/')) return accounts.spend(link, reply);
    await links.spend(link, reply);
    const { body = '' } = request;
    await links.charge(
      link,
      Buffer.byteLength(Buffer.isBuffer(body) ? body : JSON.stringify(body)) / PER_POINT.bytesSent,
    );
    payers.set(request, link);
  });
  app.addHook('onSend', (request, _, payload, done) => {
    const link = payers.get(request);
    if (link !== undefined) {
      const bytes = typeof payload === 'string' || Buffer.isBuffer(payload) ? payload.length : 0;
      void links.charge(link, bytes / PER_POINT.bytesAnswered + (request.peopleStored ?? 0) / PER_POINT.peopleStored);
    }
    done();
  });
}
