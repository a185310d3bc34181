import { followsOn, presenceOf } from '../attendance/presence';
import { everyoneIn, isListed, type Entry, type Party, type Person } from '../model/party';
import type { Workspace } from './workspace';

function holderOf(party: Party, isSought: (entry: Entry) => boolean): Person | undefined {
  return everyoneIn(party).find(({ entries }) => entries.some(isSought));
}

/** A device replays its queue over rows that may hold some of it already. */
export function isLogged(party: Party, entryId: string): boolean {
  return holderOf(party, ({ id }) => id === entryId) !== undefined;
}

/**
 * When two people used one seat, the producer moves the second one's check-in to another. A check-out or an undo that
 * arrives later still names the first seat, and belongs with whoever has that check-in now.
 */
export function holderAfterSeatSplit(party: Party, entry: Entry): Person | undefined {
  return holderOf(party, (earlier) => followsOn(entry, earlier));
}

/** A paper list says only who came, and the producer copies it in. */
export function mayMarkFromPaper({ author }: Workspace, action: Entry['action']): boolean {
  return action === 'in' && author.role === 'producer';
}

/** Someone who was deleted and then came is really there, so they show again, and so does their party's guest. */
export function reviveIfCheckedIn(work: Workspace, opened: { party: Party; person: Person }, before: Person): void {
  const deleted = [opened.party, opened.person].filter((each) => !isListed(each));
  if (deleted.length === 0) return;
  const stood = presenceOf(before).standing.map(({ id }) => id);
  if (!presenceOf(opened.person).standing.some(({ id, action }) => action === 'in' && !stood.includes(id))) return;
  for (const each of deleted) {
    delete each.deletedAt;
    each.revivedAt = work.now;
  }
}
