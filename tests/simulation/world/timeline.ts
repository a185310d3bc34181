import { setImmediate as nextTurn } from 'node:timers/promises';

interface Appointment {
  at: number;
  work: (() => unknown) | undefined;
  together: boolean;
}

/** Virtual time. Work happens in one order for one seed, and time stands still until its effects have played out. */
export class Timeline {
  now = Date.UTC(2030, 5, 1, 22);
  /** Waits for whatever a piece of work set going in the background. */
  settle: () => Promise<unknown> = async () => undefined;
  private readonly agenda: Appointment[] = [];

  /** Work marked `together` runs concurrently with its like at the same instant. Returns a function that cancels. */
  after(ms: number, work: () => unknown, together = false): () => void {
    const appointment: Appointment = { at: this.now + Math.ceil(ms), work, together };
    this.agenda.splice(this.agenda.findLastIndex(({ at }) => at <= appointment.at) + 1, 0, appointment);
    return () => (appointment.work = undefined);
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    await nextTurn();
    while (this.agenda[0] && this.agenda[0].at <= end) {
      const due = [this.agenda.shift()!];
      this.now = due[0]!.at;
      while (due[0]!.together && this.agenda[0]?.together && this.agenda[0].at === this.now) {
        due.push(this.agenda.shift()!);
      }
      if (due.every(({ work }) => !work)) continue;
      await Promise.all(due.map(async ({ work }) => work?.()));
      await this.settle();
      await nextTurn();
    }
    this.now = end;
  }

  /** Jumps ahead as a sleeping device would: whatever was due meanwhile happens late. */
  skip(ms: number): void {
    this.now += ms;
    for (const appointment of this.agenda) appointment.at = Math.max(appointment.at, this.now);
  }

  /** Lets time pass until a promise of a device's has settled. */
  async wait<Result>(promise: Promise<Result>): Promise<Result> {
    const progress = { settled: false };
    const watched = promise.finally(() => (progress.settled = true));
    watched.catch(() => undefined);
    for (const giveUpAt = this.now + 120_000; !progress.settled; await this.pass(5)) {
      if (this.now > giveUpAt) throw new Error('Still waiting after two minutes of virtual time');
    }
    return watched;
  }
}
