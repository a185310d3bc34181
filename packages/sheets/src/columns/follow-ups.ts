import { isYesNo } from '../cells/answers';
import { isNameLike } from '../words/people-words';
import { exactly, shareOf } from '../words/words';
import { hasMeaning, type Column } from './column';
import { NAME } from './header-words';

// Columns that are about the companion whom the column before them brings up.

const IF_SO = '(?:(?:se sim|caso sim|if (?:yes|so)|si si) )?';
const HOW_MANY_OF_THEM = exactly(`${IF_SO}(?:[cq]uant[ao]s|how many)`);
const WHO_THEY_ARE = exactly(`${IF_SO}(?:quem|quien(?:es)?|whom?)(?: (?:e|sao|sera|is it|are they|will it be))?`);

/** After "Bringing anyone?", a bare "How many?" or "If so, what is the name?" is about them. */
export function settleFollowUps(columns: Column[]): void {
  for (const [place, column] of columns.entries()) {
    const before = columns[place - 1];
    if (!before || !hasMeaning([before], 'companions', 'companionCount', 'children')) continue;
    const { words, standIn, kind } = column.clue;
    const aboutChildren = before.meaning === 'children';
    // One header may span several columns of companions.
    const spanned = column.header === '' && column.meaning === 'field' && column.index === before.index + 1;
    if (spanned && before.meaning === 'companions' && shareOf(column.values, isNameLike) >= 0.5) {
      column.meaning = 'companions';
    } else if (
      column.meaning === 'field' &&
      (WHO_THEY_ARE.test(words) ||
        (kind === 'name' && !standIn && NAME.test(words) && /\?|^(?:se|if|si) /i.test(column.header)))
    ) {
      column.meaning = aboutChildren ? 'childNames' : 'companions';
    } else if (column.meaning === 'partySize' && HOW_MANY_OF_THEM.test(words)) {
      column.meaning = aboutChildren ? 'children' : 'companionCount';
      // The yes is one of those counted, not one more.
      if (aboutChildren && shareOf(before.values, isYesNo) > 0.9) before.meaning = 'field';
    }
  }
}

/** An "Idade" after a child's name, or a second "Sobrenome" after a companion's, is about that person. */
export function settleCompanionDetails(columns: Column[]): void {
  let person: Column | undefined;
  for (const column of columns) {
    const { clue, meaning } = column;
    if (meaning === 'companions' || meaning === 'childNames') person = column;
    if (!person?.clue.slot || clue.slot) continue;
    const repeated = columns.some(
      (other) =>
        other.clue.words === clue.words && (other.index < column.index || (other !== column && meaning === 'band')),
    );
    const isDetail = ['band', 'rsvp', 'lastName', 'field'].includes(meaning) && clue.words !== '';
    if (!isDetail || !(repeated || (meaning === 'band' && person.meaning === 'childNames'))) {
      if (meaning !== 'phone') person = undefined;
      continue;
    }
    column.clue = { ...clue, slot: person.clue.slot };
    if (meaning === 'lastName') column.meaning = 'companionLastName';
  }
}
