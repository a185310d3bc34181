import { Client } from '@guestlist/client';
import { currentLanguage, setLanguage } from '@guestlist/client/react';
import { serverInfo, type Language } from '@guestlist/domain';
import { languageOf } from '@guestlist/messages';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { defaultServerUrl, platformFor, storage } from '../platform/device';

interface Preferences {
  serverUrl?: string;
  language?: Language;
  /** The link that this user joined by, to hand on to an installed copy of the app. */
  doorLink?: string;
  lastEventId?: string;
  /** Ids of walk-ins who were said at this door to be someone other than their namesake. */
  distinctWalkIns?: string[];
  /** The entrance that this phone is at, by event id. */
  entrances?: Record<string, string>;
  /** The occasion that was picked in place of the one under way. The main one has no id. */
  occasion?: { eventId: string; id?: string; until: number };
}

const KEY = 'app-preferences';

export const usePreferences = create<Preferences>(() => ({}));
export const useConnection = create<{ client?: Client }>(() => ({}));

export function remember(changes: Preferences): void {
  usePreferences.setState(changes);
  if (changes.language) setLanguage(changes.language);
  // Without storage the choice lasts for this visit.
  storage.write({ put: [[KEY, JSON.stringify(usePreferences.getState())]] }).catch(() => undefined);
}

async function connect(serverUrl: string): Promise<Client> {
  const client = new Client({ platform: platformFor(serverUrl), serverUrl, language: currentLanguage, atDoor: true });
  await client.ready;
  return client;
}

function adopt(client: Client): void {
  useConnection.getState().client?.close();
  useConnection.setState({ client });
}

export async function start(): Promise<void> {
  const [stored] = await storage.read(KEY).catch(() => []);
  const preferences = stored ? (JSON.parse(stored[1]) as Preferences) : {};
  usePreferences.setState(preferences, true);
  setLanguage(preferences.language ?? languageOf(getLocales()[0]?.languageTag));
  adopt(await connect(preferences.serverUrl ?? defaultServerUrl));
}

/** The client for an address. The app moves to another server only once that has answered as one of ours. */
export async function clientFor(serverUrl: string): Promise<Client> {
  const current = useConnection.getState().client;
  if (current?.serverUrl === serverUrl) return current;
  const client = await connect(serverUrl);
  try {
    await client.call(serverInfo, {});
  } catch (error) {
    client.close();
    throw error;
  }
  remember({ serverUrl });
  adopt(client);
  return client;
}
