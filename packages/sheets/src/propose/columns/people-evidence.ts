import { isYesNo } from '../../cells/answers';
import { readCompanions } from '../../cells/companions';
import { isSameName, isSide, startsLikeAPerson } from '../../words/people-words';
import { containing, shareOf } from '../../words/words';
import * as H from '../headers/header-words';
import type { Evidence, Survey } from '../survey';
import { NEVER, spread, type Profile } from './profile';
import { hasKnownName, isCount, isTick, isWholeNumber, isWordAnswer, mayBeName } from './shapes';

// Columns that name the people whom a guest brings.

const GUEST = containing('guest, convidad[ao], invitad[ao]');
/** Values alone never settle it: a relative beside a name may be who to call, and not who comes. */
const MOST_FROM_VALUES = 1.2;

/** A header with other words in it, such as "Account partner" or "Kids chairs", may be about anything. */
export function companionPoints({ clue }: Profile): number {
  if (!clue.loose) return 4;
  return H.SURELY_COMPANION.test(clue.words) ? 1 : -1;
}

function namesIn(column: Profile): string[] {
  return spread(column.values).flatMap((value) => readCompanions(value).people.flatMap(({ name }) => name ?? []));
}

function headerPoints(column: Profile, { name }: Survey): number {
  const { words, kind, standIn, rank } = column.clue;
  const isAfter = column.index > (name?.index ?? 0);
  if (kind === 'companions') return companionPoints(column);
  if (H.HALF_OF_A_COUPLE.test(words) && H.HALF_OF_A_COUPLE.test(name?.clue.words ?? '')) return 4;
  // A date who has a name is somebody's companion.
  if (/^date(?: name| plus one|$)/.test(words))
    return column.values.some((value) => /(?<!\+)\d/.test(value)) ? NEVER : 3;
  if ((kind === 'name' || kind === 'firstName' || kind === 'partySize' || kind === 'adults') && !standIn) {
    if (H.SEVERAL_PEOPLE.test(words) || (isAfter && GUEST.test(words) && (rank > 1 || kind === 'firstName'))) return 2;
    return words === name?.clue.words ? 1 : -2.5;
  }
  if (H.SEVERAL_PEOPLE.test(words) && kind === 'group') return 0.5;
  if (H.MAYBE_COMPANION.test(words) && kind !== 'field' && kind !== 'table') return H.COMES_WITH.test(words) ? 2 : -0.7;
  return column.hint({ none: isAfter ? -1.2 : -3, unknown: -2.5 });
}

function valuePoints(column: Profile, table: Survey): number {
  const names = namesIn(column);
  if (names.length === 0) return 0;
  const { again, kin } = table.beside(column);
  // One companion does not come with everybody.
  const recurring = Math.max(0, 0.7 - new Set(names).size / names.length);
  const unlike =
    Math.max(0, 0.7 - shareOf(names, mayBeName)) + (names.length > 7 && !names.some(hasKnownName) ? 0.2 : 0);
  const same =
    listsTheGuest(column, table) &&
    names.length > spread(column.values).length &&
    column.variety > 0.9 &&
    column.share((value) => /[,;&]| (?:e|y|and) /.test(value)) > 0.25
      ? 0
      : again;
  const weight = Math.min(1, (2 * names.length) / spread(column.values).length);
  return (
    1.5 * Math.min(1, 2 * shareOf(names, startsLikeAPerson)) +
    3 * kin -
    10 * weight * (recurring + unlike) -
    8 * Math.max(0, same - 0.2)
  );
}

/** One son may bear his father's name. When most rows repeat it, the column lists the guest too. */
export function listsTheGuest(column: Profile, { names }: Survey): boolean {
  const filled = spread([...column.cells.entries()].filter(([, text]) => text));
  const repeats = ([place, text]: [number, string]): boolean =>
    readCompanions(text).people.some(({ name }) => isSameName(names[place], name) || isSameName(name, names[place]));
  return filled.length > 1 && shareOf(filled, repeats) > 0.4;
}

/** It names people who are counted already: on rows of their own, or in a name cell that lists the whole party. */
function repeatsThePeople(column: Profile, table: Survey): boolean {
  if (column.fill > 0.9 && table.beside(column).listed > 0.8) return true;
  const listsParties = shareOf(table.names, (name) => /\S \S+, \S+ \S/.test(name)) > 0.5;
  return listsParties && !listsTheGuest(column, table);
}

function companions(column: Profile, table: Survey): number {
  const { kind, slot, words } = column.clue;
  // Where guests give no answer of their own, "Partner attending" says whether there is a partner.
  if (kind === 'rsvp' && slot) return !table.has('rsvp', 'status') && column.share(isYesNo) === 1 ? 4 : NEVER;
  // "With family?" may or may not add a seat.
  if (kind === 'family' && /^(?:with|com|con) /.test(words) && column.share(isTick) === 1) return -1;
  const header = headerPoints(column, table);
  if (header === NEVER || column.share(isWholeNumber) >= 0.8) return NEVER;
  if (kind === 'name' && GUEST.test(words) && column.share(isTick) >= 0.3) return 2.5;
  if (kind !== 'companions' && header < 3 && column.share((value) => mayBeName(value) || /^\+?\d/.test(value)) < 0.5)
    return NEVER;
  if (header < 3 && (column.share(isWordAnswer) > 0.5 || column.share(isSide) > 0.5)) return NEVER;
  if (header < 3 && repeatsThePeople(column, table)) return -2;
  const values = valuePoints(column, table);
  if (kind === 'companions' && header < 0)
    return Math.min(header + (values > 0 ? values - 1 : values), MOST_FROM_VALUES);
  return header > -1 ? header + values : Math.min(header + values, MOST_FROM_VALUES);
}

export const peopleEvidence: Evidence = {
  companions,
  childNames(column, table) {
    if (column.clue.kind !== 'childNames' || column.share((value) => isCount(value) || isYesNo(value)) >= 0.6)
      return NEVER;
    return companionPoints(column) + valuePoints(column, table) - (column.clue.loose ? 1 : 0);
  },
};
