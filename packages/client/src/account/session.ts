import { refreshSession, type Endpoint, type SessionGrant, type User } from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import { failedWith } from '../api/api-error';
import type { Answer, Call, Http } from '../api/http';
import type { Vault } from '../platform';

export interface SessionState {
  /** False until the vault has been read. */
  restored: boolean;
  user?: User;
  /** The server wants a new sign-in. The device's lists stay usable, and its queues wait. */
  expired: boolean;
}

/** Who is signed in on this device, and their tokens. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ restored: false, expired: false }));
  private grant: SessionGrant | undefined;
  private refreshing: Promise<string> | undefined;

  constructor(
    private readonly http: Http,
    private readonly vault: Vault,
  ) {}

  async restore(): Promise<void> {
    this.hold(await this.stored());
  }

  /** Takes up the answer of any route that signs someone in. */
  async begin(grant: SessionGrant): Promise<void> {
    // Without storage the sign-in lasts for this visit, and the list says that it cannot be saved.
    await this.vault.set(JSON.stringify(grant)).catch(() => undefined);
    this.hold(grant);
  }

  async forget(): Promise<void> {
    this.hold(undefined);
    await this.vault.set(null).catch(() => undefined);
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
      if (this.grant === held) await (isOurs ? this.begin(grant) : this.hold(grant));
      return grant.token;
    } catch (error) {
      if (failedWith(error, 401) && this.grant === held) this.state.setState({ expired: true });
      throw error;
    }
  }

  private grantOf(userId: string | undefined): SessionGrant {
    if (!this.grant || this.grant.user.id !== userId) throw this.http.failure(401, 'not_signed_in');
    return this.grant;
  }

  private async stored(): Promise<SessionGrant | undefined> {
    const text = await this.vault.get().catch(() => null);
    return text === null ? undefined : (JSON.parse(text) as SessionGrant);
  }

  private hold(grant: SessionGrant | undefined): void {
    this.grant = grant;
    this.state.setState({ restored: true, user: grant?.user, expired: false });
  }
}
