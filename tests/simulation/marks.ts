// With `recount.ts`, a second reading of the rules, which on purpose shares no code with `domain`.

export interface Mark {
  id: string;
  action: string;
  at: number;
  by: string;
  /** Empty for the main one. */
  occasion: string;
  /** The id that its operation named, if that was a merged person's. */
  addressee: string;
  seen?: string;
  undoes?: string;
  paper?: boolean;
}

export const inOrder = (marks: Mark[]): Mark[] => marks.toSorted((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

export const occasionsIn = (marks: Mark[]): string[] => [...new Set(marks.map(({ occasion }) => occasion))];

/** Ids of the entries that count at one occasion: in, out, in, and so on. */
export function standing(all: Mark[], occasion: string): string[] {
  const marks = inOrder(all).filter((mark) => mark.occasion === occasion);
  const live = marks.filter(({ id }) => !marks.some(({ undoes }) => undoes === id));
  const cameByDoor = live.some(({ action, paper }) => action === 'in' && !paper);
  const ids: string[] = [];
  for (const { id, action, paper } of live) {
    if (paper && (cameByDoor || ids.length > 0)) continue;
    if (action === (ids.length % 2 === 0 ? 'in' : 'out')) ids.push(id);
  }
  return ids;
}

/** The check-ins that count, at any occasion. */
export function checkIns(marks: Mark[]): string[] {
  return occasionsIn(marks).flatMap((occasion) => standing(marks, occasion).filter((_, index) => index % 2 === 0));
}

/** An undo goes with what it undoes, and an exit or a return with what its own door did last. */
export function belongsWith(marks: Mark[], { action, by, seen, undoes }: Omit<Mark, 'at'>): boolean {
  if (action === 'undo') return marks.some(({ id }) => id === undoes);
  const last = marks.find(({ id }) => id === seen);
  return last?.by === by && last.action !== action;
}
