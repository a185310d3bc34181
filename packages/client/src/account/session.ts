import { refreshSession, type Endpoint, type SessionGrant, type User } from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import { failedWith } from '../api/api-error';
import type { Answer, Call, Http } from '../api/http';
import type { Platform } from '../platform';

export interface SessionState {
  /** False until the vault has been read. */
  loaded: boolean;
  user?: User;
  /** The sign-in has lapsed, and the server wants a new one. The device's lists stay usable, and its outboxes wait. */
  expired: boolean;
  /** Nobody is signed in because the server revoked the session, as a change of password does. */
  revoked: boolean;
}

/** Who is signed in on this device, and their tokens. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ loaded: false, expired: false, revoked: false }));
  private grant: SessionGrant | undefined;
  /** False while the vault lacks this tab's sign-in. */
  private isStored = true;
  private refreshing: Promise<string> | undefined;

  constructor(
    private readonly http: Http,
    private readonly platform: Pick<Platform, 'vault' | 'tabs'>,
  ) {}

  async load(): Promise<void> {
    this.hold(await this.stored());
  }

  /** Takes up the answer of any route that signs someone in. */
  async begin(grant: SessionGrant): Promise<void> {
    await this.store(JSON.stringify(grant));
    this.hold(grant);
  }

  async forget(): Promise<void> {
    this.hold(undefined);
    await this.store(null);
  }

  /** Follows a sign-in or sign-out made in another tab. A vault that cannot be read signs nobody out. */
  async follow(): Promise<void> {
    const held = this.grant;
    const stored = await this.read().catch(() => held);
    if (this.isStored && this.grant === held && stored?.token !== held?.token) this.hold(stored);
  }

  /** Here or in another tab. */
  async isSignedIn(userId: string): Promise<boolean> {
    return (await this.read())?.user.id === userId || this.grant?.user.id === userId;
  }

  /** Calls as `userId` or not at all, so that one person's work never goes out under another's name. */
  async callAs<E extends Endpoint>(userId: string | undefined, endpoint: E, call: Call<E>): Promise<Answer<E>> {
    if (endpoint.access === 'anyone') return this.http.send(endpoint, call);
    const token = this.tokenOf(userId);
    try {
      return await this.http.send(endpoint, call, token);
    } catch (error) {
      if (!failedWith(error, 401)) throw error;
      return this.http.send(endpoint, call, await this.renew(userId, token));
    }
  }

  tokenOf(userId: string | undefined): string {
    return this.grantOf(userId).token;
  }

  /** Returns a token to use in place of one that the server refused. */
  async renew(userId: string | undefined, refused: string): Promise<string> {
    if (this.tokenOf(userId) === refused) {
      this.refreshing ??= this.refresh(this.grantOf(userId)).finally(() => (this.refreshing = undefined));
      await this.refreshing;
    }
    return this.tokenOf(userId);
  }

  private async refresh(held: SessionGrant): Promise<string> {
    // Another tab may have rotated the refresh token, or signed someone else in.
    const stored = await this.stored();
    const isOurs = stored?.user.id === held.user.id;
    const { refreshToken } = isOurs ? stored : held;
    try {
      const grant = await this.http.send(refreshSession, { body: { refreshToken } });
      if (this.grant !== held) return grant.token;
      // Held before it is stored, so that a sign-out meanwhile has the last word.
      this.hold(grant);
      if (isOurs) await this.store(JSON.stringify(grant));
      return grant.token;
    } catch (error) {
      if (failedWith(error, 401) && this.grant === held) {
        if (error.body.reason === 'revoked') await this.dropRevoked(held, refreshToken);
        else this.state.setState({ expired: true });
      }
      throw error;
    }
  }

  private async dropRevoked(held: SessionGrant, refreshToken: string): Promise<void> {
    const stored = await this.stored();
    if (this.grant !== held) return;
    // Another tab has signed in since, as a password reset does.
    if (stored && stored.refreshToken !== refreshToken) return this.hold(stored);
    this.hold(undefined, true);
    await this.store(null);
  }

  private grantOf(userId: string | undefined): SessionGrant {
    if (!this.grant || this.grant.user.id !== userId) throw this.http.failure(401, 'not_signed_in');
    return this.grant;
  }

  private async store(text: string | null): Promise<void> {
    const { vault, tabs } = this.platform;
    // Without storage a sign-in lasts for this visit, and the list says that it cannot be saved.
    this.isStored = false;
    this.isStored = await vault.set(text).then(
      () => true,
      () => false,
    );
    if (this.isStored) tabs?.announce({ type: 'session' });
  }

  private stored(): Promise<SessionGrant | undefined> {
    return this.read().catch(() => undefined);
  }

  private async read(): Promise<SessionGrant | undefined> {
    const text = await this.platform.vault.get();
    return text === null ? undefined : (JSON.parse(text) as SessionGrant);
  }

  private hold(grant: SessionGrant | undefined, revoked = false): void {
    this.grant = grant;
    this.state.setState({ loaded: true, user: grant?.user, expired: false, revoked });
  }
}
