import type { Person } from '../model/party';

/**
 * A ruling is a merge, or an answer to "same person or two?". After a restore, one device may send an undo before
 * another sends its ruling again. So the undo leaves a mark, and a ruling that finds its mark does nothing.
 */
export function isUndone(person: Person | undefined, rulingId: string): boolean {
  return person?.undoneRulings?.includes(rulingId) ?? false;
}

export function markUndone(person: Person, rulingId: string): void {
  person.undoneRulings = [...(person.undoneRulings ?? []), rulingId];
}
