/** Shorter words get no allowance for a slip: too many other words are one letter away from them. */
export const SHORTEST_WITH_SLIP = 4;

/** Whether one wrong, missing, extra or swapped letter is all that parts two different words. */
export function isOneSlip(a: string, b: string): boolean {
  const longerBy = a.length - b.length;
  if (longerBy > 1 || longerBy < -1 || a === b || Math.min(a.length, b.length) < SHORTEST_WITH_SLIP) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  if (longerBy === 1) return a.endsWith(b.slice(at));
  if (longerBy === -1) return b.endsWith(a.slice(at));
  return a.endsWith(b.slice(at + 1)) || (a[at] === b[at + 1] && a[at + 1] === b[at] && a.endsWith(b.slice(at + 2)));
}

/** Whether `typed` is the beginning of `word` but for one slip. */
export function startsWithSlip(word: string, typed: string): boolean {
  const { length } = typed;
  return (
    word.length > length && (isOneSlip(typed, word.slice(0, length)) || isOneSlip(typed, word.slice(0, length + 1)))
  );
}
