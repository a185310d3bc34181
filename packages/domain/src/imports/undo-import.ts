import { findPerson, isListed, listedIn, type Person } from '../model/party';
import { hasAttendedAnyOccasion } from '../occasions/places';
import type { ListSource } from '../operations/draft';
import { inBatches, restoreIntents } from '../operations/intents';
import type { Intent } from '../operations/operation';
import { cellIn, changeIntents, isSameCell } from './cells';
import type { ImportRecord } from './import-record';

export interface Undoing {
  intents: Intent[];
  /** People whom the import added, and who stay. */
  spared: number;
}

/**
 * Takes back what an import did to whole parties. It spares whoever came or absorbed someone else by a merge, the
 * guest of anyone who stays, and every value that was changed again since.
 */
export function undoImportIntents(list: ListSource, records: readonly ImportRecord[], seenVersion: number): Undoing {
  const undoing: Undoing = { intents: [], spared: 0 };
  const added = new Set(records.filter((record) => record.added).map(({ personId }) => personId));
  const mayGo = (person: Person): boolean => added.has(person.id) && !hasAttendedAnyOccasion(person) && !person.aliases;
  const leaving: string[] = [];
  const returning: string[] = [];
  for (const record of records) {
    const party = list.partyOf(record.personId);
    const person = party && findPerson(party, record.personId);
    if (person && record.removed) returning.push(person.id);
    if (!party || !person || !isListed(person)) continue;
    const standing = (record.changes ?? []).filter(({ field, to }) =>
      isSameCell(field, cellIn(person, field), to ?? undefined),
    );
    undoing.intents.push(...changeIntents(person.id, standing, 'from', seenVersion));
    if (!record.added || person.id !== record.personId) continue;
    if ((person === party ? listedIn(party) : [person]).every(mayGo)) leaving.push(person.id);
    else undoing.spared += 1;
  }
  for (const personIds of inBatches(leaving)) undoing.intents.push({ kind: 'people.delete', personIds });
  undoing.intents.push(...restoreIntents(returning));
  return undoing;
}
