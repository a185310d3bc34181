import type { Access as Requirement, Author, Role, User, Viewer } from '@guestlist/domain';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { prepared } from '../../base/database/prepared';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { membershipStands } from '../events/memberships';
import type { Bearer, Tokens } from './tokens';

export interface Caller extends Omit<User, 'login'> {
  sessionId: string;
  /** Their role on the event asked about, if they have one now. */
  role: Role | null;
  /** The host by whose link they came. */
  hostId: string | null;
}

interface Question {
  sessionId: string;
  eventId: string | undefined;
}

/** Decides who a request comes from and what they may do, from the database every time. */
export class Access {
  /** Requests that arrive together share one query. Nothing is remembered between queries. */
  private readonly callers = new DataLoader((questions: readonly Question[]) => this.lookUp(questions), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  constructor(
    private readonly db: Db,
    private readonly tokens: Tokens,
    private readonly now: () => number,
  ) {}

  async bearerOf(token: string | undefined): Promise<Bearer> {
    const bearer = token === undefined ? undefined : await this.tokens.verify(token);
    if (!bearer) throw failure(401, 'not_signed_in');
    return bearer;
  }

  /** Throws the 401, 403 or 404 that the request deserves. */
  async authorise(
    { sessionId, expiresAt }: Bearer,
    requirement: Requirement,
    eventId?: string,
  ): Promise<{ caller: Caller; eventId?: string; role?: Role; author?: Author; viewer?: Viewer }> {
    const caller = await this.callers.load({ sessionId, eventId });
    if (!caller || expiresAt <= this.now()) throw failure(401, 'not_signed_in');
    const { id, displayName, role } = caller;
    if (typeof requirement === 'string') {
      if (requirement === 'account' && caller.kind !== 'account') throw failure(403, 'forbidden');
      if (requirement === 'administrator' && !caller.administrator) throw failure(403, 'forbidden');
      return { caller };
    }
    if (!role) throw failure(404, 'not_found');
    if (!requirement.includes(role)) throw failure(403, 'forbidden');
    const hostId = caller.hostId ?? undefined;
    const viewer = { role, hostId, byDoorLink: caller.kind === 'door' };
    // Whoever holds a host's link writes as that host.
    return { caller, eventId, role, viewer, author: { id: hostId ?? id, displayName, role, hostId } };
  }

  private async lookUp(questions: readonly Question[]): Promise<(Caller | undefined)[]> {
    const sessionIds = questions.map(({ sessionId }) => sessionId);
    const eventIds = questions.map(({ eventId }) => eventId ?? null);
    const { rows } = await sql<Caller & { place: number }>`${prepared}
      select asked.place::int, asked.session_id, users.id, users.display_name, users.kind, users.administrator,
        membership.role, membership.host_id
      from unnest(${sessionIds}::uuid[], ${eventIds}::uuid[]) with ordinality as asked (session_id, event_id, place)
      join sessions on sessions.id = asked.session_id
      join users on users.id = sessions.user_id and users.disabled_at is null
      left join lateral (
        select memberships.role, memberships.host_id from memberships join events on events.id = memberships.event_id
        where memberships.event_id = asked.event_id and memberships.user_id = users.id
          and ${membershipStands(this.now())} offset 0
      ) as membership on true`.execute(this.db);
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return questions.map((_, index) => byPlace.get(index + 1));
  }
}
