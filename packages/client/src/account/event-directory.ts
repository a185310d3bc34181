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
  private storedText: string | undefined;

  constructor(
    private readonly userId: string,
    private readonly session: Session,
    private readonly storage: DeviceStorage,
    private readonly onEventsGone: () => void,
  ) {
    this.loaded = this.load();
  }

  async refresh(): Promise<void> {
    await this.loaded;
    try {
      const { events } = await this.session.callAs(this.userId, listEvents, {});
      if (this.closed) return;
      const isAnyGone = this.events.some((old) => !events.some(({ id }) => id === old.id));
      this.state.setState({ error: undefined });
      await this.keep(events);
      if (isAnyGone) this.onEventsGone();
    } catch (error) {
      if (error instanceof ApiError) this.state.setState({ error });
    }
  }

  async has(eventId: string): Promise<boolean> {
    await this.loaded;
    return this.events.some(({ id }) => id === eventId);
  }

  /** For an event that was opened by its link or address. One that is here already stays as the server last told it. */
  async add(event: EventSummary): Promise<void> {
    if (!(await this.has(event.id))) await this.keep([...this.events, event].sort((a, b) => a.startsAt - b.startsAt));
  }

  async remove(eventId: string): Promise<void> {
    if (await this.has(eventId)) await this.keep(this.events.filter(({ id }) => id !== eventId));
  }

  close(): void {
    this.closed = true;
  }

  private get events(): EventSummary[] {
    return this.state.getState().events ?? [];
  }

  private async keep(events: EventSummary[]): Promise<void> {
    const text = JSON.stringify(events);
    if (this.closed || text === this.storedText) return;
    this.state.setState({ events });
    this.storedText = text;
    await this.storage.write({ put: [[keys.events(this.userId), text]] }).catch(() => (this.storedText = undefined));
  }

  private async load(): Promise<void> {
    const [stored] = await this.storage.read(keys.events(this.userId)).catch(() => []);
    if (stored) this.state.setState({ events: JSON.parse(stored[1]) as EventSummary[] });
  }
}
