import { type AnswerMeaning, type ColumnLayout, type Layout, type TableLayout } from '@guestlist/domain';
import { readYesNo } from '../cells/answers';
import { SUFFIX } from '../cells/couples';
import { readTypedNames } from '../cells/typed-names';
import { startsWithGivenName } from '../words/known-names';
import { shareOf, wordsOf } from '../words/words';
import { chooseMeanings } from './columns/choose-meanings';
import { isEmail, isOneWord, isTick } from './columns/shapes';
import type { CorrectionOf, Decider } from './decider';
import { chooseParties, chooseSeats, loneRows } from './parties/choose-parties';
import { chooseSkipped } from './rows/choose-rows';
import type { Survey } from './survey';

/** The layout of one table that the corrections and the evidence point to. */
export function draftTable(table: Survey, decider: Decider): TableLayout {
  const columns = chooseMeanings(table, decider);
  const parties = chooseParties(table, columns, decider);
  const seats = chooseSeats(table, columns, parties, decider);
  for (const column of columns) {
    const headsParty = column.meaning === 'lastName' && parties.by === 'opener' && parties.column === column.index;
    const said = (fill: boolean): CorrectionOf<'fillDown'> => ({
      kind: 'fillDown',
      sheet: decider.sheet,
      column: column.index,
      fill,
    });
    const filling = headsParty || isWrittenOnce(column, table) ? [{ correction: said(true), score: 2 }] : [];
    if (
      decider.choose({ code: 'fill_down', column: column.header }, { correction: said(false), score: 0 }, ...filling)
        .fill
    )
      column.fillDown = true;
  }
  const rows = [...loneRows(table, columns, parties), ...chooseSkipped(table, { parties }, decider)];
  return {
    columns,
    parties,
    seats,
    comma: table.once(commaIn, () => commaIn(table.name?.values ?? [])),
    ifInDoubt: table.once(usualCell, () => usualCell(table)),
    section: {},
    rows,
  };
}

/** Among couples, "Ana Belén y Esaú" is one more. Where no cell surely names two, "Neil Larkin, Chair" does not. */
function usualCell({ name, surname, columns }: Survey): TableLayout['ifInDoubt'] {
  const names = name?.values ?? [];
  const couples = names.filter((text) => readTypedNames(text, { ifInDoubt: 'one' }).people.length > 1).length;
  if (couples >= Math.max(3, names.length * 0.15)) return 'two';
  const isByPerson =
    surname !== undefined || columns.some((column) => column.fill > 0.8 && column.share(isEmail) > 0.8);
  return couples === 0 && names.length >= (isByPerson ? 8 : 40) ? 'one' : undefined;
}

/** A table, group or host that is written once, left of the names it heads, reads like a merged cell. */
function isWrittenOnce({ index, meaning }: ColumnLayout, table: Survey): boolean {
  const column = table.at(index);
  if (
    !column?.cells[0] ||
    index > (table.name?.index ?? 0) ||
    (meaning !== 'table' && meaning !== 'group' && meaning !== 'hostId')
  )
    return false;
  const { values, fill } = column;
  return (
    values.length > 1 &&
    fill <= 0.5 &&
    shareOf([...values.keys()], (place) => values[place] === values[place - 1]) <= 0.1
  );
}

/** Where every name has one comma, they are filed by surname. Among bare first names, a comma parts two people. */
function commaIn(names: string[]): TableLayout['comma'] {
  const cut = names
    .map((name) => name.split(','))
    .filter(([, after]) => after !== undefined && !SUFFIX.test(wordsOf(after)));
  const [before, after] = [0, 1].map((side) => shareOf(cut, (parts) => startsWithGivenName(parts[side] ?? '')));
  const isFiled =
    (before ?? 0) < Math.max(0.2, (after ?? 0) / 2) &&
    cut.filter((parts) => parts.length === 2).length >= names.length * 0.7;
  if (names.length > 1 && isFiled) return 'surnameFirst';
  const whole = names.filter((name) => !name.includes(','));
  return cut.length > 1 && whole.length > 1 && shareOf(whole, isOneWord) > 0.7 ? 'list' : undefined;
}

/** A program writes "no" for everyone who has yet to answer, so a column of little else may hold no refusals. */
export function chooseAnswers(table: Survey, { columns }: TableLayout, decider: Decider): Layout['answers'] {
  const column = table.at(columns.find(({ meaning, person }) => meaning === 'rsvp' && !person)?.index ?? -1);
  const isNo = (value: string): boolean => isTick(value) && readYesNo(value) === false && !/^fals/i.test(value);
  // A checkbox is never empty, so among empty cells a false is an answer.
  const unticked =
    column && column.fill < 0.8 ? column.values.find((value) => /^(?:fals[eo]|0)$/i.test(value)) : undefined;
  if (unticked) return [{ wording: unticked, meaning: 'declined' }];
  const wording = column?.values.find(isNo);
  if (!column || !wording || column.values.length < 6 || column.fill < 0.9) return [];
  const share = shareOf(column.values, isNo);
  if (share < 0.7) return [];
  const said = (meaning: AnswerMeaning): CorrectionOf<'answer'> => ({ kind: 'answer', wording, meaning });
  const topic = { code: 'answer', column: column.title, value: wording } as const;
  const { meaning } = decider.choose(
    topic,
    { correction: said('declined'), score: 0 },
    { correction: said('none'), score: share === 1 ? 0.5 : -0.5 },
  );
  return [{ wording, meaning }];
}
