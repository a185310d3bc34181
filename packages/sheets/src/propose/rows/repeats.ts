import type { PartyRule } from '@guestlist/domain';
import type { SourceRow } from '../../apply/source-rows';
import { isPhoneLike } from '../../cells/phones';
import { seatsIn } from '../../cells/seats';
import { isNamedFamily } from '../../words/people-words';
import { wordsOf } from '../../words/words';
import { isEmail } from '../columns/shapes';
import type { Survey } from '../survey';

export type RepeatedRow = SourceRow & { againAt?: number };

export interface Repeats {
  /** Each is about someone whom a later row names again. */
  rows: RepeatedRow[];
  /** Points for leaving them out. */
  score: number;
}

/** Rows with the same whole name and nothing to tell them apart: a form answered twice, or a slip. */
export function findRepeats(table: Survey, { by, column }: PartyRule): Repeats {
  const contacts = table.columns.filter(
    (each) => each.share(isEmail) > 0.6 || (each.clue.kind === 'phone' && each.share(isPhoneLike) > 0.6),
  );
  const isForm = table.columns.some(
    (each) => each.variety > 0.7 && each.share((value) => /^\d+[-/]\d+[-/]\d+[ T,]+\d+:\d/.test(value)) > 0.8,
  );
  const keyAt = by === 'key' || by === 'run' ? column : undefined;
  const textAt = ({ cells }: SourceRow, index: number): string => wordsOf(cells[index] ?? '').replaceAll(' ', '');
  const last = new Map<string, SourceRow>();
  const certain: RepeatedRow[] = [];
  const possible: RepeatedRow[] = [];
  for (const row of table.sorted.guests) {
    const name = table.nameIn(row);
    const key = name.toLowerCase();
    const earlier = last.get(key);
    last.set(key, row);
    if (!earlier || !name || seatsIn(name) || seatsIn(name.split(' ', 1)[0] ?? '')) continue;
    // Twice in one order is two tickets. In two parties it is two people, unless their address is the same.
    if (keyAt !== undefined && row.cells[keyAt] && textAt(row, keyAt) === textAt(earlier, keyAt)) continue;
    const repeated = { ...earlier, againAt: row.number };
    const compared = contacts.filter(({ index }) => row.cells[index] && earlier.cells[index]);
    if (compared.some(({ index }) => textAt(row, index) === textAt(earlier, index))) certain.push(repeated);
    else if (compared.length === 0 && name.includes(' ') && by === 'row' && !isNamedFamily(name))
      possible.push(repeated);
  }
  if (certain.length > 0) return { rows: certain, score: isForm && keyAt === undefined ? 1 : -0.5 };
  // Relatives share names, and in a long list so do strangers. That many only get a warning.
  const { length } = table.sorted.guests;
  return { rows: possible, score: possible.length > Math.max(length * 0.02, length ** 2 / 200_000) ? -1 : -3 };
}
