import type { Platform } from '../platform';

/** Someone counts as typing for this long after a key. */
const TYPING_MS = 400;
const HELD_MS = 150;

/** Taking in a frame redraws the screen. While someone types, frames are held and taken in together. */
export class TypingHold {
  private keyAt = -Infinity;
  private readonly held: (() => void)[] = [];
  private cancelRelease: (() => void) | undefined;

  constructor(private readonly clock: Platform['clock']) {}

  noteKey(): void {
    this.keyAt = this.clock.monotonic();
  }

  /** Work is done in the order given: at once, unless someone is typing. */
  pass(work: () => void): void {
    const { clock, held } = this;
    if (held.length === 0 && clock.monotonic() - this.keyAt >= TYPING_MS) work();
    else if (held.push(work) === 1) this.cancelRelease = clock.after(HELD_MS, () => this.release());
  }

  release(): void {
    for (const work of this.drop()) work();
  }

  drop(): (() => void)[] {
    this.cancelRelease?.();
    return this.held.splice(0);
  }
}
