/** The server's time. It is the machine's, except on a laptop at a venue, which keeps its home's time. */
export class ServerClock {
  offset = 0;

  constructor(readonly machine: () => number) {}

  readonly now = (): number => this.machine() + this.offset;
}
