import { listEvents, type EventSummary } from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/api-error';
import type { DeviceStorage } from '../platform';
import { keys } from '../replica/keys';
import type { Session } from './session';

export interface DirectoryState {
  /** Undefined until there is a stored or fetched list. */
  events?: EventSummary[];
  /** Why the last refresh failed. */
  error?: ApiError;
}

/** A user's events, kept on the device so that they can be opened offline. */
export class EventDirectory {
  readonly state = createStore<DirectoryState>(() => ({}));
  private readonly loaded: Promise<void>;
  private closed = false;

  constructor(
    private readonly userId: string,
    private readonly session: Session,
    private readonly storage: DeviceStorage,
  ) {
    this.loaded = this.load();
  }

  async refresh(): Promise<void> {
    await this.loaded;
    try {
      const { events } = await this.session.callAs(this.userId, listEvents, {});
      if (this.closed) return;
      const gone = (this.state.getState().events ?? []).filter((old) => !events.some(({ id }) => id === old.id));
      this.state.setState({ events, error: undefined });
      const clear = gone.flatMap(({ id }) => [keys.list(this.userId, id), keys.notices(this.userId, id)]);
      await this.storage.write({ clear, put: [[keys.events(this.userId), JSON.stringify(events)]] });
    } catch (error) {
      if (error instanceof ApiError) this.state.setState({ error });
    }
  }

  close(): void {
    this.closed = true;
  }

  private async load(): Promise<void> {
    const [stored] = await this.storage.read(keys.events(this.userId)).catch(() => []);
    if (stored) this.state.setState({ events: JSON.parse(stored[1]) as EventSummary[] });
  }
}
