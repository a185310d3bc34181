import { Client, failedWith, type ApiError } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';
import { currentLanguage } from '@guestlist/client/react';
import { createStore } from 'zustand/vanilla';

const EVENT_KEY = 'linked-event';

/** Gets in by a client's link, at once and whenever the sign-in that it gave runs out. */
export class LinkSession {
  readonly client: Client;
  /** Empty while it is entering. */
  readonly entry = createStore<{ eventId?: string; error?: ApiError }>(() => ({}));

  constructor(private readonly secret: string) {
    // Each link has storage of its own, so it touches neither a producer's sign-in in this browser nor another link's.
    const platform = browserPlatform(`guestlist-client-${secret}`);
    this.client = new Client({ platform, serverUrl: location.origin, language: currentLanguage });
    this.client.session.state.subscribe(({ expired, revoked }, before) => {
      const hasEnded = revoked || (expired && !before.expired);
      if (hasEnded && this.entry.getState().eventId !== undefined) void this.enter();
    });
    void this.enter();
  }

  async enter(): Promise<void> {
    this.entry.setState({}, true);
    const { client } = this;
    const earlier = await this.earlierEvent();
    try {
      const isIn = earlier !== undefined && !client.session.state.getState().expired;
      this.entry.setState({ eventId: isIn ? earlier : await this.join() });
    } catch (error) {
      if (earlier === undefined || !failedWith(error, 404)) return this.entry.setState({ error: error as ApiError });
      await client.event(earlier).wipe('removed');
      this.entry.setState({ eventId: earlier });
    }
  }

  /** A later visit carries on as the same user, and so needs no connection and keeps its unsent changes. */
  private async earlierEvent(): Promise<string | undefined> {
    const { ready, platform, session } = this.client;
    const [[stored]] = await Promise.all([platform.storage.read(EVENT_KEY).catch(() => []), ready]);
    return session.state.getState().user && stored?.[1];
  }

  private async join(): Promise<string> {
    const { client, secret } = this;
    const eventId = await client.join(secret, { again: true });
    // Without storage the list still opens, and says that it cannot save.
    client.platform.storage.write({ put: [[EVENT_KEY, eventId]] }).catch(() => undefined);
    return eventId;
  }
}
