import { movesCheckIn } from './evidence';
import type { Doubt } from './preview';
import { sketchOfIncoming, sketchOfKnown, type Incoming, type Known } from './sides';

/** How many people who share a key are weighed against one row. It keeps a list of namesakes linear. */
const MOST_WEIGHED = 16;

/** Why a pair is not certain, and whether they are taken for one person until the producer answers. */
export interface Uncertainty {
  reason: Doubt['reason'];
  likely: boolean;
}

export interface Pass {
  incomingKeys(incoming: Incoming): (string | undefined)[];
  knownKeys(known: Known): (string | undefined)[];
  /** Without it, sharing a key is proof. `rivals` counts those on the list who share it. */
  judge?(incoming: Incoming, known: Known, rivals: number): 'same' | 'different' | Uncertainty;
}

/** Pairs people in the file with people on the list, each at most once, in passes from the surest key down. */
export class Pairing {
  readonly pairs = new Map<Incoming, Known>();
  readonly taken = new Set<Known>();
  readonly doubts: Doubt[] = [];
  private readonly asked = new Set<Incoming>();

  constructor(private readonly answers: Record<string, boolean> = {}) {}

  run(incoming: readonly Incoming[], known: readonly Known[], pass: Pass): void {
    const open = incoming.filter((each) => !this.pairs.has(each) && !this.asked.has(each));
    if (open.length === 0) return;
    const buckets = this.bucketsOf(known, pass);
    if (buckets.size === 0) return;
    for (const each of open) {
      const keys = pass.incomingKeys(each).filter((key) => key !== undefined);
      this.settle(
        each,
        keys.map((key) => buckets.get(key) ?? []),
        pass,
      );
    }
  }

  /** Each bucket is in reverse order, so that those who are taken come off its end. */
  private bucketsOf(known: readonly Known[], pass: Pass): Map<string, Known[]> {
    const buckets = new Map<string, Known[]>();
    for (const each of known.filter((candidate) => !this.taken.has(candidate)).reverse()) {
      for (const key of new Set(pass.knownKeys(each))) {
        if (key !== undefined && !buckets.get(key)?.push(each)) buckets.set(key, [each]);
      }
    }
    return buckets;
  }

  private settle(incoming: Incoming, buckets: Known[][], pass: Pass): void {
    let best: (Uncertainty & { known: Known }) | undefined;
    for (const bucket of buckets) {
      while (this.taken.has(bucket[bucket.length - 1] as Known)) bucket.pop();
      const free = bucket.slice(-MOST_WEIGHED).filter((known) => !this.taken.has(known));
      for (const known of free.reverse()) {
        const verdict = pass.judge?.(incoming, known, free.length) ?? 'same';
        if (verdict === 'same') return this.pair(incoming, known);
        if (verdict !== 'different' && (!best || (verdict.likely && !best.likely))) best = { ...verdict, known };
      }
    }
    if (best) this.ask(incoming, best.known, best);
  }

  private ask(incoming: Incoming, known: Known, { reason, likely }: Uncertainty): void {
    const id = `${incoming.index}:${known.id}`;
    const same = this.answers[id] ?? (likely && !movesCheckIn(incoming, known));
    const { sheet, row } = incoming;
    this.doubts.push({
      id,
      reason,
      sheet,
      row,
      inFile: sketchOfIncoming(incoming),
      onList: sketchOfKnown(known),
      same,
    });
    this.asked.add(incoming);
    if (same) this.pair(incoming, known);
  }

  private pair(incoming: Incoming, known: Known): void {
    this.pairs.set(incoming, known);
    this.taken.add(known);
  }
}
