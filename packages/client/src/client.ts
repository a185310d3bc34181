import { signIn, signOut, type Endpoint, type Language, type SessionGrant, type User } from '@guestlist/domain';
import { EventDirectory } from './account/event-directory';
import { Session } from './account/session';
import { Http, type Answer, type Call } from './api/http';
import type { Platform } from './platform';
import { keys } from './replica/keys';
import type { QueueRecord } from './replica/queue';
import { DoorClock } from './sync/door-clock';
import { EventSync } from './sync/event-sync';

export interface ClientOptions {
  platform: Platform;
  /** Without a trailing slash. */
  serverUrl: string;
  language: () => Language;
}

interface SignedIn {
  user: User;
  directory: EventDirectory;
  events: Map<string, EventSync>;
}

/** A device's whole link to one server. Both front ends, the tests and the simulation use this same code. */
export class Client {
  readonly platform: Platform;
  readonly serverUrl: string;
  readonly session: Session;
  readonly doorClock: DoorClock;
  /** Resolves once the stored sign-in has been read. */
  readonly ready: Promise<void>;
  private signedIn: SignedIn | undefined;
  private readonly unsubscribes: (() => void)[];

  constructor({ platform, serverUrl, language }: ClientOptions) {
    this.platform = platform;
    this.serverUrl = serverUrl;
    this.session = new Session(new Http(platform, serverUrl, language), platform.vault);
    this.doorClock = new DoorClock(platform.clock, platform.storage);
    this.unsubscribes = [
      platform.network.onReconnect(() => this.syncAll()),
      this.session.state.subscribe(({ user, expired }, before) => {
        if (user?.id !== this.signedIn?.user.id) this.switchTo(user);
        else if (before.expired && !expired) this.syncAll();
      }),
    ];
    this.ready = this.doorClock.restore().then(() => this.session.restore());
  }

  /** Calls any endpoint as the signed-in user. It needs a connection, and throws `ApiError`. */
  call<E extends Endpoint>(endpoint: E, call: Call<E>): Promise<Answer<E>> {
    return this.session.callAs(this.signedIn?.user.id, endpoint, call);
  }

  async signIn(login: string, password: string): Promise<SessionGrant> {
    const grant = await this.call(signIn, { body: { login, password } });
    await this.session.begin(grant);
    return grant;
  }

  /** Removes the user's lists from the device. Unsent work stays, and goes out when the same user signs in again. */
  async signOut(): Promise<void> {
    const { id } = this.current().user;
    const told = this.call(signOut, {}).catch(() => undefined);
    await this.session.forget();
    const clear = [keys.list(id), keys.notices(id), keys.events(id)];
    await Promise.all([this.platform.storage.write({ clear }).catch(() => undefined), told]);
  }

  get directory(): EventDirectory {
    return this.current().directory;
  }

  event(eventId: string): EventSync {
    const { user, events } = this.current();
    const event = events.get(eventId) ?? new EventSync(this, user, eventId);
    events.set(eventId, event);
    return event;
  }

  /** How many operations on this device have not reached the server, by event id. */
  async unsentWork(): Promise<Map<string, number>> {
    const prefix = keys.queue(this.current().user.id);
    const counts = new Map<string, number>();
    for (const [key, value] of await this.platform.storage.read(prefix).catch(() => [])) {
      const [eventId = ''] = key.slice(prefix.length).split('/');
      const isUnsent = (JSON.parse(value) as QueueRecord).landedVersion === undefined;
      if (isUnsent) counts.set(eventId, (counts.get(eventId) ?? 0) + 1);
    }
    return counts;
  }

  close(): void {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    this.switchTo(undefined);
  }

  private current(): SignedIn {
    if (!this.signedIn) throw new Error('Nobody is signed in');
    return this.signedIn;
  }

  private syncAll(): void {
    for (const event of this.signedIn?.events.values() ?? []) void event.sync();
  }

  private switchTo(user: User | undefined): void {
    this.signedIn?.directory.close();
    for (const event of this.signedIn?.events.values() ?? []) event.close();
    this.signedIn = undefined;
    if (!user) return;
    const directory = new EventDirectory(user.id, this.session, this.platform.storage);
    const signedIn = (this.signedIn = { user, directory, events: new Map() });
    // Opening an event sends its queue, so work left from an earlier visit goes out without being looked for.
    void this.unsentWork().then((unsent) => {
      if (this.signedIn === signedIn) for (const eventId of unsent.keys()) this.event(eventId);
    });
  }
}
