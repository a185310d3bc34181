import type { SessionGrant } from '@guestlist/domain';
import type { Database } from '../../../apps/server/src/base/database/database';
import { insertUser, type UserRow } from '../../../apps/server/src/core/accounts/users';
import { VirtualServer, type Request } from './virtual-server';
import { Wire } from './wire';
import { HOUR, type World } from './world';

/** A second server, which carries the world's event at the venue. */
export class VenueLaptop {
  readonly uplink: Wire;
  readonly server: VirtualServer;
  private administrator!: UserRow;

  private constructor(
    private readonly world: World,
    database: Database,
  ) {
    const { server: home, timeline, dice } = world;
    this.uplink = new Wire(home, timeline, dice);
    const clockError = dice.pick([0, HOUR, -HOUR]);
    this.server = new VirtualServer(database, timeline, {
      clockError,
      network: (isRunning) => this.uplink.network(isRunning),
    });
  }

  /** It empties the database first. */
  static async carry(world: World, database: Database): Promise<VenueLaptop> {
    const laptop = new VenueLaptop(world, database);
    const { server } = laptop;
    await server.empty();
    await server.start();
    const user = { kind: 'account', displayName: 'Vera', administrator: true, createdAt: new Date(0) } as const;
    laptop.administrator = (await insertUser(server.services.db, user))!;
    const { url } = await world.ask('PUT', '/links/venue');
    const pasted = server.request(laptop.administrator, 'POST', '/venue/events', { url });
    await laptop.uplink.firstRequest;
    await world.timeline.wait(pasted);
    return laptop;
  }

  /** A request about the event, as the laptop's administrator, that no fault touches. */
  ask(method: Request['method'], path: string, body?: object) {
    return this.server.request(this.administrator, method, `/events/${this.world.eventId}${path}`, body);
  }

  /** By the laptop's code for a producer, or by home's door link. */
  async join(role: 'producer' | 'door', displayName: string): Promise<SessionGrant> {
    const { secret } = await (role === 'door'
      ? this.world.ask('PUT', '/links/door')
      : this.ask('POST', '/venue/producer-links'));
    return this.server.request(undefined, 'POST', '/links/join', { secret, displayName });
  }
}
