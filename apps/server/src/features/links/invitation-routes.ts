import {
  acceptInvitation,
  cancelEventInvitation,
  cancelServerInvitation,
  inviteToEvent,
  inviteToServer,
  listEventInvitations,
  listServerInvitations,
  type Link,
  type OpenInvitation,
} from '@guestlist/domain';
import type { FastifyRequest } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { failure } from '../../base/http/http-error';
import type { Caller } from '../../core/accounts/access';
import { admit } from '../../core/events/memberships';
import { insertLink, presentLink, useUpLink } from '../../core/links/links';
import { originFor } from '../../core/links/origin';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

const INVITATION_LIFE_MS = 14 * 24 * 60 * 60 * 1000;

interface Inviter {
  request: FastifyRequest;
  caller: Caller;
  /** Missing for the administrator's invitations to no event. */
  eventId?: string;
}

function invitesTo(eventId: string | undefined): RawBuilder<boolean> {
  return sql`links.kind = 'invite' and links.event_id is not distinct from ${eventId ?? null}::uuid`;
}

export function invitationRoutes(router: Router, { db, settings, signals, now }: Services): void {
  async function invite({ request, caller, eventId }: Inviter, role?: OpenInvitation['role']): Promise<Link> {
    const expiresAt = new Date(now() + INVITATION_LIFE_MS);
    const link = await insertLink(db, { kind: 'invite', eventId, role, userId: caller.id, expiresAt });
    return presentLink(link, originFor(request, settings));
  }

  async function list({ request, caller, eventId }: Inviter): Promise<{ invitations: OpenInvitation[] }> {
    const rows = await db
      .selectFrom('links')
      .leftJoin('users', 'users.id', 'links.userId')
      .selectAll('links')
      .select('displayName')
      .$narrowType<{ expiresAt: Date; role: Required<OpenInvitation>['role'] | null }>()
      .where(invitesTo(eventId))
      .where('expiresAt', '>', new Date(now()))
      .orderBy('expiresAt', 'desc')
      .execute();
    const invitations = rows.map((row) => ({
      id: row.id,
      role: row.role ?? undefined,
      madeBy: row.displayName ?? undefined,
      expiresAt: row.expiresAt.getTime(),
      link: row.userId === caller.id || !eventId ? presentLink(row, originFor(request, settings)) : undefined,
    }));
    return { invitations };
  }

  async function cancel({ eventId, params }: Inviter & { params: { invitationId: string } }): Promise<void> {
    const cancelling = db.deleteFrom('links').where(invitesTo(eventId)).where('id', '=', params.invitationId);
    if (!(await cancelling.returning('id').executeTakeFirst())) throw failure(404, 'invitation_gone');
  }

  router.serve(inviteToServer, (inviter) => invite(inviter));
  router.serve(inviteToEvent, (inviter) => invite(inviter, inviter.body.role));
  router.serve(listServerInvitations, list);
  router.serve(listEventInvitations, list);
  router.serve(cancelServerInvitation, cancel);
  router.serve(cancelEventInvitation, cancel);

  router.serve(acceptInvitation, async ({ caller, body }) => {
    const eventId = await db.transaction().execute(async (transaction) => {
      const link = await useUpLink(transaction, body.secret, ['invite'], now());
      if (link.eventId && link.role) await admit(transaction, link.eventId, caller.id, link.role);
      return link.eventId ?? undefined;
    });
    signals.send('access');
    return { eventId };
  });
}
