import type { Operation, Party, ReplacedValue } from '@guestlist/domain';
import { belongsWith, checkIns, inOrder, type Mark } from './marks';

export interface Logged {
  operation: Operation;
  authorId: string;
  receivedAt: Date;
  replaced: ReplacedValue[];
}

export interface Head {
  id: string;
  /** Undefined for a guest. */
  guest?: Head;
  walkIn: boolean;
  deletedAt?: number;
  /** Kept on the list by a check-in, and so hidden from the client. */
  revived?: boolean;
  marks: Mark[];
  /** The repeated check-in that made a person of them. */
  addedBy?: string;
  merged?: { into: Head; by?: string; companions?: Head[]; madeInvited?: boolean };
}

type Of<Kind> = Extract<Operation, { kind: Kind }>;

const rootOf = (head: Head): Head => (head.merged ? rootOf(head.merged.into) : head);
const guestOf = (head: Head): Head => head.guest ?? head;

function move(marks: Mark[], from: Head, to: Head): void {
  from.marks = from.marks.filter((mark) => !marks.includes(mark));
  to.marks = [...to.marks, ...marks];
}

/** Who is on the list and what each did, from nothing but the imported parties and the log of applied operations. */
export class Recount {
  private readonly byId = new Map<string, Head>();
  private readonly undone = new Set<string>();

  constructor(imported: Party[], log: readonly Logged[], clientId: string) {
    for (const party of imported) this.addParty(party, 'import');
    for (const { operation: op, authorId, receivedAt, replaced } of log) {
      const at = Math.min(op.at, receivedAt.getTime());
      if (op.kind === 'party.add') this.addParty(op.party, op.origin);
      else if (op.kind === 'companion.add')
        this.revive(this.add(op.companion.id, op.origin, guestOf(this.find(op.guestId))));
      else if (op.kind === 'people.delete')
        for (const id of op.personIds) this.delete(this.find(id), at, authorId === clientId);
      else if (op.kind === 'people.restore') this.restore(op.personIds.map((id) => this.find(id)));
      else if (op.kind === 'attendance') this.mark(op, authorId, at);
      else if (op.kind === 'people.merge') this.merge(op, replaced);
      else if (op.kind === 'people.unmerge') this.unmerge(op);
      else if (op.kind === 'seat.settle') this.split(op);
      else if (op.kind === 'seat.unsettle') this.rejoin(op);
    }
  }

  get heads(): Head[] {
    return [...this.byId.values()].filter(({ merged }) => !merged);
  }

  private find(id: string): Head {
    return rootOf(this.byId.get(id)!);
  }

  private partyOf(head: Head): Head[] {
    return this.heads.filter((each) => guestOf(each) === guestOf(head));
  }

  private add(id: string, origin: string, guest?: Head): Head {
    return this.byId.set(id, { id, guest, walkIn: origin === 'walk_in', marks: [] }).get(id)!;
  }

  private addParty(party: { id: string; companions: { id: string }[] }, origin: string): void {
    const guest = this.add(party.id, origin);
    for (const { id } of party.companions) this.add(id, origin, guest);
  }

  private revive(head: Head): void {
    for (const each of [head, guestOf(head)])
      if (each.deletedAt) Object.assign(each, { deletedAt: undefined, revived: true });
  }

  private delete(head: Head, at: number, byClient: boolean): void {
    const companions = this.heads.filter(({ guest }) => guest === head);
    const isSeen = ({ deletedAt, revived, walkIn }: Head) => !deletedAt && !(byClient && (revived || walkIn));
    if (byClient && !isSeen(guestOf(head))) return;
    for (const leaver of [...companions, head].filter(isSeen)) {
      const isNeeded =
        checkIns(leaver.marks).length > 0 || (leaver === head && companions.some((each) => !each.deletedAt));
      Object.assign(leaver, byClient && isNeeded ? { revived: true } : { deletedAt: at, revived: false });
    }
  }

  private restore(heads: Head[]): void {
    const returning = heads.flatMap((head) =>
      head.guest ? [head, head.guest] : this.partyOf(head).filter(({ deletedAt }) => deletedAt === head.deletedAt),
    );
    for (const head of heads) head.revived = false;
    for (const head of returning) head.deletedAt = undefined;
  }

  private mark(op: Of<'attendance'>, by: string, at: number): void {
    const { deviceOpId: id, personId, action, seen, undoes, paper, occasionId: occasion = '' } = op;
    const named = this.find(personId);
    const mark = { id, action, by, seen, undoes, paper, occasion, addressee: named.id === personId ? '' : personId };
    const head = this.partyOf(named).find(({ marks }) => belongsWith(marks, mark)) ?? named;
    const earliest = (head.marks.find((each) => each.id === seen && !each.paper)?.at ?? 0) + 1;
    const before = checkIns(head.marks);
    head.marks = [...head.marks, { ...mark, at: Math.max(at, earliest) }];
    if (checkIns(head.marks).some((each) => !before.includes(each))) this.revive(head);
  }

  /** The log says which companions were taken for one person. A merged head keeps its marks, as those that it brought. */
  private merge({ deviceOpId: by }: Of<'people.merge'>, replaced: ReplacedValue[]): void {
    const pairs = replaced.filter(({ field }) => field === 'id');
    for (const [merged, into] of pairs.map(
      ({ from, to }) => [this.find(String(from)), this.find(String(to))] as const,
    )) {
      const companions = merged.guest ? undefined : this.heads.filter(({ guest }) => guest === merged);
      merged.merged = { into, by, companions, madeInvited: into.walkIn && !merged.walkIn };
      into.marks = [...into.marks, ...merged.marks];
      into.walkIn &&= merged.walkIn;
      for (const head of companions ?? []) head.guest = guestOf(into);
    }
  }

  private unmerge({ mergeId, keptId, guestId }: Of<'people.unmerge'>): void {
    const [kept, host] = [this.find(keptId), guestOf(this.find(guestId ?? keptId))];
    const party = this.partyOf(kept);
    const returning = [...this.byId.values()].filter(
      (head) => head.merged?.by === mergeId && party.includes(rootOf(head)),
    );
    const guest = returning.find(({ merged }) => merged!.companions);
    const stayed =
      guest?.merged!.companions!.filter((head) => party.includes(head) && head.guest && head !== kept) ?? [];
    for (const head of returning) this.separate(head);
    for (const head of [...returning, ...stayed]) if (head !== guest) head.guest = guest ?? host;
  }

  private separate(head: Head): void {
    const [holder, { into, madeInvited }, brought] = [rootOf(head), head.merged!, head.marks];
    Object.assign(head, { merged: undefined, marks: [] });
    into.walkIn ||= madeInvited!;
    const stayers: Mark[] = [];
    for (const mark of inOrder(holder.marks)) {
      const follows = (id?: string) => [...brought, ...head.marks].some((each) => each.id === id);
      const cameAlone = !stayers.some(({ occasion }) => occasion === mark.occasion);
      const isTheirs = (mark.addressee && this.find(mark.addressee) === head) || (cameAlone && follows(mark.seen));
      if (brought.includes(mark) || (mark.action === 'undo' ? follows(mark.undoes) : isTheirs))
        move([mark], holder, head);
      else stayers.push(mark);
    }
  }

  private split({ deviceOpId, personId, entryId, secondPersonId }: Of<'seat.settle'>): void {
    if (!secondPersonId) return;
    const seat = this.find(personId);
    const added = { addedBy: entryId, deletedAt: guestOf(seat).deletedAt };
    const freeSeat = this.byId.get(secondPersonId);
    const second = freeSeat ?? Object.assign(this.add(secondPersonId, 'walk_in', guestOf(seat)), added);
    if (this.undone.has(deviceOpId)) {
      if (!freeSeat) second.merged = { into: seat };
      return;
    }
    const moved = seat.marks.filter(({ id }) => id === entryId);
    for (const mark of inOrder(seat.marks)) if (belongsWith(moved, mark)) moved.push(mark);
    move(moved, seat, second);
  }

  private rejoin({ settlementId, personId, entryId, secondPersonId = '' }: Of<'seat.unsettle'>): void {
    if (this.undone.has(settlementId)) return;
    this.undone.add(settlementId);
    const [seat, second] = [this.find(personId), this.byId.get(secondPersonId)];
    if (!second?.guest || second === seat || !this.partyOf(seat).includes(second)) return;
    const moved = second.marks.filter(({ id }) => id === entryId);
    if (moved.length === 0) return;
    for (const mark of inOrder(second.marks))
      if (moved.some(({ id }) => id === (mark.undoes ?? mark.seen))) moved.push(mark);
    move(second.addedBy === entryId ? second.marks : moved, second, seat);
    if (second.addedBy === entryId) second.merged = { into: seat };
  }
}
