export interface StorageWrite {
  /** Key prefixes to delete. It happens first, then `remove`, then `put`. */
  clear?: readonly string[];
  remove?: readonly string[];
  put?: readonly (readonly [key: string, value: string])[];
}

/** A durable key-value store. Keys are ASCII. Writes are atomic, and take effect in the order they were called. */
export interface DeviceStorage {
  /** In key order. */
  read(prefix: string): Promise<[key: string, value: string][]>;
  /** Resolves once the write is on disk. */
  write(write: StorageWrite): Promise<void>;
}

/** Holds the one secret that a device keeps: its tokens. */
export interface Vault {
  get(): Promise<string | null>;
  set(value: string | null): Promise<void>;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketHandlers {
  opened(): void;
  received(text: string): void;
  closed(code: number): void;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Calls back when the connection may have returned, or the app came to the front. */
  onReconnect(listener: () => void): () => void;
}

export interface Clock {
  /** The device's own time of day, which may be wrong. */
  wall(): number;
  monotonic(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

export type EventNews = { type: 'queued' | 'shift-ended' } | { type: 'dismissed'; noticeId: string };
export type TabNews = { type: 'session' } | (EventNews & { userId: string; eventId: string });

/** Reaches the other clients that share this one's storage. News may be lost: storage is what counts. */
export interface Tabs {
  announce(news: TabNews): void;
  listen(listener: (news: TabNews) => void): () => void;
}

/** All that the client needs from the device it runs on. */
export interface Platform {
  storage: DeviceStorage;
  vault: Vault;
  network: Network;
  clock: Clock;
  /** Only where storage is shared, as between a browser's tabs. */
  tabs?: Tabs;
  newId(): string;
}
