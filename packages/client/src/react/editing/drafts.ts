import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../../platform';
import { keys } from '../../replica/keys';
import type { EventSync } from '../../sync/event-sync';

/** Unsaved work in one form. */
export interface KeptDraft {
  /** The live values when the user last typed, and what the form held then. */
  seen: unknown;
  typed: unknown;
  /** The list's version when the typing began. */
  seenVersion: number;
}

/** A user's drafts, by the form's name. Without a `disk` they last until the page is closed. */
export class Drafts {
  readonly state = createStore<Record<string, KeptDraft | undefined>>(() => ({}));

  constructor(private readonly disk?: { storage: DeviceStorage; prefix: string }) {}

  async load(): Promise<void> {
    if (!this.disk) return;
    const { storage, prefix } = this.disk;
    for (const [key, text] of await storage.read(prefix).catch(() => [])) {
      const name = decodeURIComponent(key.slice(prefix.length));
      this.state.setState((drafts) => ({ [name]: JSON.parse(text) as KeptDraft, ...drafts }));
    }
  }

  keep(name: string, draft: KeptDraft | undefined): void {
    if (draft === this.state.getState()[name]) return;
    this.state.setState({ [name]: draft });
    if (!this.disk) return;
    const key = this.disk.prefix + encodeURIComponent(name);
    // On a full disk the form still holds the work, and saving it says what is wrong.
    this.disk.storage.write(draft ? { put: [[key, JSON.stringify(draft)]] } : { remove: [key] }).catch(() => undefined);
  }
}

const draftsByEvent = new WeakMap<EventSync, Drafts>();

/** They hold guests' data, so they go when the list does. */
export function draftsOf(event: EventSync, storage: DeviceStorage): Drafts {
  const known = draftsByEvent.get(event);
  if (known) return known;
  const drafts = new Drafts({ storage, prefix: keys.drafts(event.user.id, event.eventId) });
  draftsByEvent.set(event, drafts);
  event.state.subscribe(({ list }) => {
    if (!list) for (const name of Object.keys(drafts.state.getState())) drafts.keep(name, undefined);
  });
  void drafts.load();
  return drafts;
}
