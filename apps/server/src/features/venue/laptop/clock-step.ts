/** A smaller change is drift, or a slow answer. */
const SMALLEST_STEP_MS = 60_000;

export interface Timed {
  /** Door time, and when the laptop took the operation, both by the laptop's clock. */
  at: number;
  receivedAt: number;
}

export interface ClockReading {
  /** The last contact with home, and this one, by the laptop's clock before it is put right. */
  from: number;
  to: number;
  /** What must be added to that clock now. */
  correction: number;
  /** What must be added to the machine's own. */
  offset: number;
}

/** Which silence holds the step: before the first operation, between two, or after the last. */
function placeOfStep(gaps: number[], { correction, offset }: ClockReading): number {
  const backwards = gaps.findIndex((gap) => gap < -SMALLEST_STEP_MS);
  if (backwards !== -1) return backwards;
  // A machine whose clock is now right has most likely set it on finding the internet, after the work was done.
  if (Math.abs(offset) < SMALLEST_STEP_MS) return gaps.length - 1;
  return gaps.findIndex((gap) => gap + correction > -SMALLEST_STEP_MS);
}

/**
 * For a laptop whose clock changed between two contacts: the work done after the change, with its door times put right.
 * `work` is all that was done in between, in order. A phone that had not yet taken up the wrong time keeps its own.
 */
export function timesAfterStep<Work extends Timed>(work: readonly Work[], reading: ClockReading): Work[] {
  if (Math.abs(reading.correction) < SMALLEST_STEP_MS) return [];
  const starts = [reading.from, ...work.map(({ receivedAt }) => receivedAt)];
  const gaps = starts.map((start, index) => (starts[index + 1] ?? reading.to) - start);
  const place = placeOfStep(gaps, reading);
  const lastTrueTime = starts[place];
  if (lastTrueTime === undefined) return [];
  const corrected = work.slice(place).map((each) => ({ ...each, at: each.at + reading.correction }));
  return corrected.filter(({ at }) => at > lastTrueTime - SMALLEST_STEP_MS);
}
