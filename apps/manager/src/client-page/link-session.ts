import { Client, type ApiError } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';
import { currentLanguage } from '@guestlist/client/react';
import { joinByLink } from '@guestlist/domain';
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
    this.client.session.state.subscribe(({ expired }) => {
      if (expired && this.entry.getState().eventId !== undefined) void this.enter();
    });
    void this.enter();
  }

  async enter(): Promise<void> {
    this.entry.setState({}, true);
    try {
      const eventId = (await this.earlierEvent()) ?? (await this.join());
      this.entry.setState({ eventId });
    } catch (error) {
      this.entry.setState({ error: error as ApiError });
    }
  }

  /** A later visit carries on as the same user, and so needs no connection and keeps its queue. */
  private async earlierEvent(): Promise<string | undefined> {
    const { ready, platform, session } = this.client;
    const [[stored]] = await Promise.all([platform.storage.read(EVENT_KEY).catch(() => []), ready]);
    const { user, expired } = session.state.getState();
    return user && !expired ? stored?.[1] : undefined;
  }

  private async join(): Promise<string> {
    const { client, secret } = this;
    const grant = await client.call(joinByLink, { body: { secret } });
    const { eventId } = grant;
    if (eventId === undefined) throw new Error('A link that admits someone names its event');
    // Without storage the list still opens, and says that it cannot save.
    const remembering = client.platform.storage.write({ put: [[EVENT_KEY, eventId]] }).catch(() => undefined);
    await Promise.all([remembering, client.session.begin(grant)]);
    return eventId;
  }
}
