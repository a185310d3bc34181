import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { DirectoryState } from '../account/event-directory';
import type { SessionState } from '../account/session';
import type { Client } from '../client';

export const ClientContext = createContext<Client | undefined>(undefined);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('No ClientContext above this component');
  return client;
}

export function useSession(): SessionState {
  return useStore(useClient().session.state);
}

/** The signed-in user's events: the stored list at once, then the server's. */
export function useEvents(): DirectoryState & { refresh: () => Promise<void> } {
  const { directory } = useClient();
  useEffect(() => void directory.refresh(), [directory]);
  return { ...useStore(directory.state), refresh: () => directory.refresh() };
}
