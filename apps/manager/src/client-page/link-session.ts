import { Client } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';
import { currentLanguage } from '@guestlist/client/react';
import { joinByLink } from '@guestlist/domain';

const EVENT_KEY = 'linked-event';

/** Each link has storage of its own, so it touches neither a producer's sign-in in this browser nor another link's. */
export function clientForLink(secret: string): Client {
  const platform = browserPlatform(`guestlist-client-${secret}`);
  return new Client({ platform, serverUrl: location.origin, language: currentLanguage });
}

/** The link's event. A later visit carries on as the same user, and so needs no connection and keeps its queue. */
export async function enterByLink(client: Client, secret: string): Promise<string> {
  await client.ready;
  const { storage } = client.platform;
  const { user, expired } = client.session.state.getState();
  const [stored] = await storage.read(EVENT_KEY).catch(() => []);
  if (user && !expired && stored) return stored[1];

  const grant = await client.call(joinByLink, { body: { secret } });
  const { eventId } = grant;
  if (eventId === undefined) throw new Error('A link that admits someone names its event');
  // Without storage the list still opens, and says that it cannot save.
  await storage.write({ put: [[EVENT_KEY, eventId]] }).catch(() => undefined);
  await client.session.begin(grant);
  return eventId;
}
