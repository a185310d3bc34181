import {
  describeLink,
  disableEventLink,
  enableEventLink,
  hostOf,
  joinByLink,
  linkKinds,
  readEventLink,
  spanOf,
  standingLinkKindSchema,
  type Link,
  type LinkKind,
  type Setup,
  type User,
} from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { newSecret } from '../../base/database/secrets';
import { failure } from '../../base/http/http-error';
import { readSetup } from '../../core/events/event-store';
import { admit } from '../../core/events/memberships';
import { endLinkAccess, presentLink, readLink, useUpLink, type LinkRow } from '../../core/links/links';
import { originFor } from '../../core/links/origin';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { linkUser } from './link-user';

/** A producer who joins at the venue gets an account with no login. */
const JOINS_AS: Partial<Record<LinkKind, User['kind']>> = { host: 'client', producer: 'account' };

function standingKind(kind: string): 'door' | 'client' {
  if (!v.is(standingLinkKindSchema, kind)) throw failure(404, 'not_found');
  return kind;
}

export function linkRoutes(router: Router, { db, sessions, settings, signals, tokens, now }: Services): void {
  const present = (link: LinkRow, request: FastifyRequest): Link => presentLink(link, originFor(request, settings));
  const isOver = (kind: string, setup: Setup): boolean => kind === 'door' && now() >= spanOf(setup).endsAt;

  function standingLink(eventId: string, kind: string): Promise<LinkRow | undefined> {
    const links = db.selectFrom('links').selectAll().where('eventId', '=', eventId);
    return links.where('kind', '=', standingKind(kind)).executeTakeFirst();
  }

  router.serve(readEventLink, async ({ request, eventId, params }) => {
    const link = await standingLink(eventId, params.kind);
    const ended = isOver(params.kind, await readSetup(db, eventId)) || undefined;
    return { link: link && present(link, request), ended };
  });

  router.serve(enableEventLink, async ({ request, eventId, params }) => {
    const kind = standingKind(params.kind);
    if (isOver(kind, await readSetup(db, eventId))) throw failure(409, 'event_ended');
    await db
      .insertInto('links')
      .values({ secret: newSecret(), kind, eventId, role: kind === 'door' ? 'receptionist' : 'client' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const link = await standingLink(eventId, kind);
    if (!link) throw failure(404, 'not_found');
    return present(link, request);
  });

  router.serve(disableEventLink, async ({ eventId, params }) => {
    const kind = standingKind(params.kind);
    await db.transaction().execute((transaction) => endLinkAccess(transaction, eventId, kind, now()));
    signals.send('access');
  });

  router.serve(describeLink, async ({ body }) => {
    const { kind, eventId, role } = await readLink(db, body.secret, linkKinds, now());
    if (eventId === null) return { kind };
    const setup = await readSetup(db, eventId);
    const { name } = setup;
    if (isOver(kind, setup)) throw failure(404, 'link_invalid');
    return { kind, eventId, eventName: name, role: role ?? undefined };
  });

  router.serve(joinByLink, async ({ body }) => {
    const earlier = body.earlierToken === undefined ? undefined : await tokens.formerBearer(body.earlierToken);
    const { user, eventId } = await db.transaction().execute(async (transaction) => {
      const link = await readLink(transaction, body.secret, ['door', 'client', 'host', 'producer'], now());
      if (link.kind === 'producer') await useUpLink(transaction, body.secret, [link.kind], now());
      const kind = JOINS_AS[link.kind] ?? standingKind(link.kind);
      if (!link.eventId || !link.role) throw failure(404, 'link_invalid');
      const setup = await readSetup(transaction, link.eventId);
      const { language } = setup;
      if (isOver(kind, setup)) throw failure(404, 'link_invalid');
      if (link.hostId && !hostOf(setup, { hostId: link.hostId })) throw failure(404, 'link_invalid');
      // A host's own name stays in the setup alone, where it is corrected and erased.
      const { role, property } = vocabulary[language];
      const displayName = kind === 'client' ? (link.hostId ? property.hostId : role.client) : body.displayName;
      if (displayName === undefined)
        throw failure(400, 'invalid', { field: 'displayName', detail: 'A door link needs a name' });
      const joiner = { kind, displayName, createdAt: new Date(now()) };
      const joined = await linkUser(transaction, link, joiner, earlier);
      await admit(transaction, link.eventId, joined.id, link.role, link.hostId);
      return { user: joined, eventId: link.eventId };
    });
    return { ...(await sessions.start(user)), eventId };
  });
}
