import { hasAttendedAnyOccasion } from '../occasions/places';
import type { Person } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { cellIn, isAnswer, isPartyProperty, isSameCell, type Cell, type CellChange, type Cells } from './cells';
import { placeColumnOf } from './place-cells';
import { nameKey, type Incoming, type Known } from './sides';

/** These always have a value, so an empty cell cannot clear them. */
const NEVER_CLEARED = ['name', 'rsvp', 'band'];

export interface MergeRules {
  /** The properties and fields whose empty cells clear a value. */
  clearable: ReadonlySet<string>;
  /** The version of the oldest export that may yet come back. Any edit after it may be newer than the file. */
  exportedVersion: number | undefined;
  preferFile: boolean;
}

export interface Merge {
  said: Cells;
  changes: CellChange[];
  conflicts: CellChange[];
}

/**
 * An export does not say when it was made. Once one has come back, a value that it brought or replaced may be that same
 * old file again. So may a former name, which must not land on the check-in of whoever has the place now.
 */
function mayBeStale(field: string, wanted: Cell | undefined, { person, record }: Known): boolean {
  if (!record || (record.exportedAs !== person.id && !(field === 'name' && hasAttendedAnyOccasion(person))))
    return false;
  const replaced = record.changes?.find((change) => change.field === field);
  return (
    isSameCell(field, wanted, record.said[field]) ||
    (!!replaced && isSameCell(field, wanted, replaced.from ?? undefined))
  );
}

function decide(
  field: string,
  wanted: Cell | undefined,
  known: Known,
  exportedVersion: number | undefined,
): 'apply' | 'keep' | 'conflict' {
  const { person, record } = known;
  const [current, base] = [cellIn(person, field), record?.said[field]];
  const stamp = person.edits?.[field];
  const isAsImported = isSameCell(field, current, base);
  const isNews = !isSameCell(field, wanted, base);
  if (field === 'rsvp') {
    if (!isAnswer(rsvpOf(person))) return isAnswer(wanted) && isNews ? 'apply' : 'keep';
    // A guest's answer outlasts any file, even a row of our own, which may come from an older export.
    if (stamp && !isAsImported) return isNews && isAnswer(wanted) ? 'conflict' : 'keep';
  }
  if (exportedVersion !== undefined) {
    // An invitation carries no stamp, so any later change to the party may have been one.
    if (placeColumnOf(field)) return known.party.version > exportedVersion ? 'conflict' : 'apply';
    return stamp && (stamp.version > exportedVersion || mayBeStale(field, wanted, known)) ? 'conflict' : 'apply';
  }
  if (!isNews) return 'keep';
  const isUntouchedDefault = !stamp && base === undefined && field === 'band' && current === 'adult';
  if (isAsImported || isUntouchedDefault) return 'apply';
  return field === 'name' && nameKey(wanted) === nameKey(current) ? 'keep' : 'conflict';
}

function holds(person: Person, partyId: string, field: string): boolean {
  return person.id === partyId || !isPartyProperty(field);
}

/**
 * A three-way merge of what the last import said, what the file says and what the list holds. A row of this event's
 * own export is measured against the list as it was exported instead.
 */
export function mergeCells(incoming: Incoming, known: Known, rules: MergeRules): Merge {
  const { person, party, record } = known;
  const merge: Merge = { said: { ...record?.said, ...incoming.cells }, changes: [], conflicts: [] };
  const exportedVersion = incoming.exportedAs === person.id ? rules.exportedVersion : undefined;
  const leads = incoming.party[0] === incoming;
  for (const field of new Set([...Object.keys(incoming.cells), ...rules.clearable])) {
    const wanted = incoming.cells[field];
    if (wanted === undefined) {
      if (NEVER_CLEARED.includes(field) || (!leads && isPartyProperty(field))) continue;
      delete merge.said[field];
    }
    const current = cellIn(person, field);
    if (isSameCell(field, wanted, current) || !holds(person, party.id, field)) continue;
    const verdict = decide(field, wanted, known, exportedVersion);
    if (verdict === 'keep') continue;
    const change = { field, from: current ?? null, to: wanted ?? null };
    if (verdict === 'conflict') merge.conflicts.push(change);
    if (verdict === 'apply' || rules.preferFile) merge.changes.push(change);
  }
  return merge;
}
