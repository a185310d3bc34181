/**
 * `list:<event id>` after a commit to a list; `heard:<device>` when a door device reported; `roll-call:<event id>` when
 * a producer wants the devices to report; `access` when someone's access changed; `settings` when the administrator
 * saved one; `restored`, within one process, when a backup replaced the data; `missed` after a break.
 */
export type Signal =
  `list:${string}` | `heard:${string}` | `roll-call:${string}` | 'access' | 'settings' | 'restored' | 'missed';

/** Hints to every server process that it should look at the database again. They carry no data, and may be lost. */
export class Signals {
  private readonly listeners = new Set<(signal: Signal) => void>();

  constructor(private readonly forward?: (signal: Signal) => void) {}

  /** Call it after the commit. */
  send(signal: Signal): void {
    this.deliver(signal);
    this.forward?.(signal);
  }

  deliver(signal: Signal): void {
    for (const listener of this.listeners) listener(signal);
  }

  listen(listener: (signal: Signal) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
