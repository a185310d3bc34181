import { randomUUID } from 'node:crypto';
import {
  Client,
  standardNetwork,
  systemClock,
  type EventSync,
  type Platform,
  type ReplicaState,
} from '@guestlist/client';
import { MemoryStorage, storageVault } from '@guestlist/client/testing';
import type { ApiUser } from '@guestlist/server/testing';
import { WebSocket as NodeWebSocket } from 'ws';

/** The real client in this process, signed in as `user`. */
export async function startDevice(user: ApiUser, parts: Partial<Platform> = {}): Promise<Client> {
  const storage = parts.storage ?? new MemoryStorage();
  const network = standardNetwork(() => () => undefined, NodeWebSocket as unknown as typeof WebSocket);
  const platform = { storage, vault: storageVault(storage), network, clock: systemClock, newId: randomUUID, ...parts };
  const client = new Client({ platform, serverUrl: user.url, language: () => 'en' });
  await client.ready;
  if (user.grant && client.session.state.getState().user?.id !== user.id) await client.session.begin(user.grant);
  return client;
}

export function until(event: EventSync, holds: (state: ReplicaState) => unknown): Promise<ReplicaState> {
  return new Promise((resolve) => {
    const check = (state: ReplicaState): void => {
      if (!holds(state)) return;
      stop();
      resolve(state);
    };
    const stop = event.state.subscribe(check);
    check(event.state.getState());
  });
}
