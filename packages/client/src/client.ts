import {
  joinByLink,
  signIn,
  signOut,
  type Endpoint,
  type Language,
  type SessionGrant,
  type User,
} from '@guestlist/domain';
import type { EventDirectory } from './account/event-directory';
import { Session } from './account/session';
import { SignedIn } from './account/signed-in';
import { Http, type Answer, type Call } from './api/http';
import { pendingByEvent } from './outbox/stored-operations';
import type { Platform, TabNews } from './platform';
import { wiping } from './retention/endings';
import { StoredListCheck } from './retention/stored-list-check';
import { loadDeviceId } from './sync/device-id';
import { DoorClock } from './sync/door-clock';
import type { EventSync } from './sync/event-sync';
import { handInLeftBehind } from './sync/hand-in';
import { RetryingTask } from './sync/retrying-task';

export interface ClientOptions {
  platform: Platform;
  /** Without a trailing slash. */
  serverUrl: string;
  language: () => Language;
  /** Lists this device for the producer as a door's whoever holds it. A receptionist's is always listed. */
  atDoor?: boolean;
}

/** All that a device does with one server. Both front ends, the tests and the simulation use this same code. */
export class Client {
  readonly platform: Platform;
  readonly serverUrl: string;
  readonly session: Session;
  readonly doorClock: DoorClock;
  readonly atDoor: boolean;
  /** Resolves once the stored sign-in has been read. */
  readonly ready: Promise<void>;
  private signedIn: SignedIn | undefined;
  private loadedDeviceId: Promise<string> | undefined;
  private wiped = Promise.resolve();
  private readonly handingIn: RetryingTask;
  private readonly storedLists: StoredListCheck;
  private readonly unsubscribes: ((() => void) | undefined)[];

  constructor({ platform, serverUrl, language, atDoor = false }: ClientOptions) {
    this.atDoor = atDoor;
    this.platform = platform;
    this.serverUrl = serverUrl;
    this.session = new Session(new Http(platform, serverUrl, language), platform);
    this.doorClock = new DoorClock(platform.clock, platform.storage);
    this.handingIn = new RetryingTask(platform.clock, () => this.ready.then(() => handInLeftBehind(this)));
    this.storedLists = new StoredListCheck(this, () => this.signedIn, this.handingIn);
    this.unsubscribes = [
      platform.tabs?.listen((news) => this.followTab(news)),
      platform.network.onReconnect(() => void this.reconnect()),
      this.session.state.subscribe(({ user, expired }, before) => {
        if (user?.id !== this.signedIn?.user.id) this.switchTo(user);
        else if (before.expired && !expired) void this.resume();
      }),
    ];
    this.ready = this.doorClock.load().then(() => this.session.load());
    // Loading a sign-in resumes by itself.
    void this.ready.then(() => (this.signedIn ? undefined : this.resume()));
  }

  /** Calls any endpoint as the signed-in user. It needs a connection, and throws `ApiError`. */
  call<E extends Endpoint>(endpoint: E, call: Call<E>): Promise<Answer<E>> {
    return this.session.callAs(this.signedIn?.user.id, endpoint, call);
  }

  async signIn(login: string, password: string, code?: string): Promise<SessionGrant> {
    const grant = await this.call(signIn, { body: { login, password, code } });
    await this.session.begin(grant);
    return grant;
  }

  /** Signs in by a door or client link. `again` asks to stay the user who is signed in, and so to keep their work. */
  async join(secret: string, { displayName, again }: { displayName?: string; again: boolean }): Promise<string> {
    const user = this.signedIn?.user;
    const earlierToken = again && user ? this.session.tokenOf(user.id) : undefined;
    const grant = await this.call(joinByLink, { body: { secret, displayName, earlierToken } });
    if (grant.eventId === undefined) throw new Error('A link that admits someone names its event');
    if (user && user.id !== grant.user.id) await this.signOut();
    await this.session.begin(grant);
    if (user?.id === grant.user.id) void this.event(grant.eventId).sync();
    return grant.eventId;
  }

  /**
   * Removes the user's lists from the device. Unsent work stays, and goes out when the same user signs in again. A
   * receptionist's is also handed in under their name.
   */
  async signOut(): Promise<void> {
    const told = this.call(signOut, {}).catch(() => undefined);
    await this.session.forget();
    void this.handingIn.run();
    await Promise.all([this.wiped, told]);
  }

  get directory(): EventDirectory {
    return this.current().directory;
  }

  event(eventId: string): EventSync {
    return this.current().event(eventId);
  }

  /** How many operations on this device have not reached the server, by event id. */
  async unsentWork(): Promise<Map<string, number>> {
    const work = await pendingByEvent(this.platform.storage, this.current().user.id);
    return new Map([...work].filter(([, unsent]) => unsent > 0));
  }

  deviceId(): Promise<string> {
    return (this.loadedDeviceId ??= loadDeviceId(this.platform));
  }

  close(): void {
    for (const unsubscribe of this.unsubscribes) unsubscribe?.();
    this.handingIn.stop();
    this.storedLists.stop();
    this.closeEvents();
  }

  private current(): SignedIn {
    if (!this.signedIn) throw new Error('Nobody is signed in');
    return this.signedIn;
  }

  private followTab(news: TabNews): void {
    if (news.type === 'session') void this.session.follow();
    else if (news.userId === this.signedIn?.user.id) void this.event(news.eventId).followTab(news);
  }

  private async reconnect(): Promise<void> {
    // A tab that was frozen has heard no news.
    if (this.platform.tabs) await this.session.follow();
    await this.resume();
  }

  private async resume(): Promise<void> {
    void this.handingIn.run();
    await this.signedIn?.resume();
    void this.storedLists.run();
  }

  private switchTo(user: User | undefined): void {
    const leaver = this.signedIn?.user.id;
    this.closeEvents();
    if (leaver !== undefined)
      this.wiped = this.platform.storage.write(wiping('signed_out', leaver)).catch(() => undefined);
    if (user) this.signedIn = new SignedIn(this, user, () => void this.storedLists.run());
    void this.resume();
  }

  private closeEvents(): void {
    this.signedIn?.close();
    this.signedIn = undefined;
  }
}
