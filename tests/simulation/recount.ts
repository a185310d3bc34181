import type { Operation } from '@guestlist/domain';

// A second reading of the rules, which on purpose shares no code with `domain`.

export interface Logged {
  operation: Operation;
  authorId: string;
  receivedAt: Date;
}

interface Mark {
  id: string;
  action: string;
  at: number;
  by: string;
  seen?: string;
  undoes?: string;
}

interface Head {
  /** Undefined for a guest. */
  guest?: Head;
  walkIn: boolean;
  deleted: boolean;
  marks: Mark[];
}

const inOrder = (marks: Mark[]): Mark[] => marks.toSorted((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

/** Ids of the entries that count: in, out, in, and so on. */
function standing({ marks }: Head): string[] {
  const ids: string[] = [];
  for (const { id, action } of inOrder(marks)) {
    const isUndone = marks.some(({ undoes }) => undoes === id);
    if (!isUndone && action === (ids.length % 2 === 0 ? 'in' : 'out')) ids.push(id);
  }
  return ids;
}

const checkIns = (head: Head): string[] => standing(head).filter((_, index) => index % 2 === 0);

/** An undo goes with what it undoes, and an exit or a return with what its own door did last. */
function belongsWith(marks: Mark[], { action, by, seen, undoes }: Omit<Mark, 'at'>): boolean {
  if (action === 'undo') return marks.some(({ id }) => id === undoes);
  const last = marks.find(({ id }) => id === seen);
  return last?.by === by && last.action !== action;
}

/** The counters, from nothing but the log of applied operations. */
export function recount(log: readonly Logged[]) {
  const byId = new Map<string, Head>();
  const heads = (): Head[] => [...new Set(byId.values())];
  const partyOf = (head: Head): Head[] => heads().filter((each) => (each.guest ?? each) === (head.guest ?? head));
  const add = (id: string, origin: string, guest?: Head): Head =>
    byId.set(id, { guest, walkIn: origin === 'walk_in', deleted: false, marks: [] }).get(id)!;

  for (const { operation: op, authorId: by, receivedAt } of log) {
    if (op.kind === 'party.add') {
      const guest = add(op.party.id, op.origin);
      for (const { id } of op.party.companions) add(id, op.origin, guest);
    } else if (op.kind === 'companion.add') {
      const host = byId.get(op.guestId)!;
      add(op.companion.id, op.origin, host.guest ?? host).guest!.deleted = false;
    } else if (op.kind === 'people.delete') {
      for (const head of op.personIds.map((id) => byId.get(id)!)) {
        for (const leaver of head.guest ? [head] : partyOf(head)) leaver.deleted = true;
      }
    } else if (op.kind === 'attendance') {
      const named = byId.get(op.personId)!;
      const mark = { id: op.deviceOpId, action: op.action, by, seen: op.seen, undoes: op.undoes };
      const head = partyOf(named).find(({ marks }) => belongsWith(marks, mark)) ?? named;
      const earliest = (head.marks.find(({ id }) => id === op.seen)?.at ?? 0) + 1;
      const at = Math.max(Math.min(op.at, receivedAt.getTime()), earliest);
      const before = checkIns(head);
      head.marks.push({ ...mark, at });
      if (checkIns(head).some((id) => !before.includes(id))) head.deleted = (head.guest ?? head).deleted = false;
    } else if (op.kind === 'people.merge') {
      const pair = [byId.get(op.keptId)!, byId.get(op.mergedId)!];
      const [kept, merged] = (pair[0]!.guest === pair[1] ? pair.reverse() : pair) as [Head, Head];
      kept.marks.push(...merged.marks);
      kept.walkIn &&= merged.walkIn;
      for (const head of heads()) if (head.guest === merged) head.guest = kept.guest ?? kept;
      for (const [id, head] of byId) if (head === merged) byId.set(id, kept);
    } else if (op.kind === 'seat.settle' && op.secondPersonId) {
      const seat = byId.get(op.personId)!;
      const moved = seat.marks.filter(({ id }) => id === op.entryId);
      for (const mark of inOrder(seat.marks)) if (belongsWith(moved, mark)) moved.push(mark);
      seat.marks = seat.marks.filter((mark) => !moved.includes(mark));
      const guest = seat.guest ?? seat;
      Object.assign(add(op.secondPersonId, 'walk_in', guest), { marks: moved, deleted: guest.deleted });
    }
  }

  const listed = heads().filter(({ deleted }) => !deleted);
  const crossings = listed.map((head) => standing(head).length);
  return {
    total: listed.length,
    present: crossings.filter((count) => count % 2 === 1).length,
    left: crossings.filter((count) => count > 0 && count % 2 === 0).length,
    notArrived: crossings.filter((count) => count === 0).length,
    walkIns: listed.filter(({ walkIn }) => walkIn).length,
  };
}
