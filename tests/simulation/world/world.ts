import { newSetup, type NewParty, type Operation, type Role, type SessionGrant } from '@guestlist/domain';
import type { Database } from '../../../apps/server/src/base/database/database';
import { insertUser, type UserRow } from '../../../apps/server/src/core/accounts/users';
import { insertEvent } from '../../../apps/server/src/core/events/event-store';
import { admit } from '../../../apps/server/src/core/events/memberships';
import { Device } from './device';
import { Dice } from './dice';
import { Timeline } from './timeline';
import { VirtualServer, type Request } from './virtual-server';
import { Wire } from './wire';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** One event that is starting now, its server and its devices, all in virtual time. */
export class World {
  readonly timeline = new Timeline();
  readonly dice: Dice;
  readonly server: VirtualServer;
  eventId = '';
  producer!: UserRow;

  private constructor(database: Database, seed: number) {
    this.dice = new Dice(seed);
    this.server = new VirtualServer(database, this.timeline);
  }

  /** It empties the database first. */
  static async create(database: Database, seed: number, guests: NewParty[]): Promise<World> {
    const world = new World(database, seed);
    const { server, timeline, dice } = world;
    await server.empty();
    await server.start();
    const { id, displayName } = (world.producer = await world.newUser('Paula', 'account'));
    const setup = newSetup({ name: 'Casamento de Lia e Rui', startsAt: timeline.now });
    world.eventId = await insertEvent(database.db, id, setup, timeline.now);
    const stamp = () => ({ deviceOpId: dice.id(), at: timeline.now - 48 * HOUR });
    const additions = guests.map((party): Operation => ({ kind: 'party.add', party, origin: 'list', ...stamp() }));
    await server.services.writer.submit(world.eventId, { id, displayName, role: 'producer' }, additions);
    return world;
  }

  /** `door` is a receptionist who came by the door link. */
  async hire(displayName: string, role: Role | 'door' = 'receptionist'): Promise<UserRow> {
    const user = await this.newUser(displayName, role === 'door' ? 'door' : 'account');
    await admit(this.server.services.db, this.eventId, user.id, role === 'door' ? 'receptionist' : role);
    return user;
  }

  signIn(user: UserRow): Promise<SessionGrant> {
    return this.server.services.sessions.start(user);
  }

  newDevice(server = this.server): Device {
    const { eventId, timeline, dice } = this;
    return new Device(eventId, timeline, new Wire(server, timeline, dice), dice);
  }

  /** A request about the event, as the producer, that no fault touches. */
  ask(method: Request['method'], path: string, body?: object) {
    return this.server.request(this.producer, method, `/events/${this.eventId}${path}`, body);
  }

  async listAsSeenBy(userId: string, server = this.server) {
    const users = server.services.db.selectFrom('users').selectAll();
    return server.request(
      await users.where('id', '=', userId).executeTakeFirstOrThrow(),
      'GET',
      `/events/${this.eventId}/guests`,
    );
  }

  async joinByLink(kind: 'door' | 'client', displayName?: string): Promise<SessionGrant> {
    const { url } = await this.ask('PUT', `/links/${kind}`);
    return this.server.request(undefined, 'POST', '/links/join', { secret: new URL(url).hash.slice(1), displayName });
  }

  private async newUser(displayName: string, kind: UserRow['kind']): Promise<UserRow> {
    return (await insertUser(this.server.services.db, { kind, displayName, createdAt: new Date(this.timeline.now) }))!;
  }
}
