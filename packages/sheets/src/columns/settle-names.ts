import { startsWithSurname } from '../words/known-names';
import { isListHeading } from '../words/people-words';
import { shareOf } from '../words/words';
import { namesOthers, namesTheLead } from './beside-names';
import { byRank, hasMeaning, nameColumn, wellFilled, withMeaning, type Column } from './column';
import { BARE_NAME, SEVERAL_PEOPLE } from './header-words';
import { findNamesByValues } from './names-by-values';
import { headerWords, isFamilySurname } from './read-header';

/** Picks the column that names the guest, among several or from none. */
export function settleNames(columns: Column[], rows: string[][], country: string): void {
  settleStandIns(columns, country);
  if (hasMeaning(columns, 'firstName') && !hasMeaning(columns, 'lastName')) {
    const surname = columns.find(({ clue }) => clue.words === 'family name' || isFamilySurname(clue));
    if (surname) surname.meaning = 'lastName';
  }
  settleSecondFirstNames(columns, rows);
  settleWholeNames(columns, rows);
  setOthersSurnamesAside(columns);
  if (!nameColumn(columns)) findNamesByValues(columns);
}

/** What a header says besides which part of a name it holds. */
function whose({ clue }: Column): string {
  return clue.words.replace(/\b(?:first|last|given|names?|surname|(?:sobre)?nome|nombre|apellidos?)\b| /g, '');
}

/** Where "Nome do motorista" is a custom field, "Sobrenome do motorista" is one too. */
function setOthersSurnamesAside(columns: Column[]): void {
  const others = withMeaning(columns, 'field').flatMap(
    (column) => (column.clue.kind === 'name' && whose(column)) || [],
  );
  const [first] = withMeaning(columns, 'firstName');
  for (const column of withMeaning(columns, 'lastName')) {
    if (others.includes(whose(column)) && (!first || whose(first) !== whose(column))) column.meaning = 'field';
  }
}

/** Beside the guest's own name, a buyer's, a nickname or an "Assistant's name" is a custom field. */
function settleStandIns(columns: Column[], country: string): void {
  const all = withMeaning(columns, 'name', 'firstName', 'middleName', 'lastName');
  const own = all.filter(({ clue, values }) => !clue.standIn && values.length > 0);
  if (!nameColumn(own)) return;
  for (const column of all) {
    const { clue, values, meaning } = column;
    // In Portugal, "apelido" is the surname.
    const surname = clue.words === 'apelido' && (country === 'PT' || shareOf(values, startsWithSurname) >= 0.4);
    if (clue.standIn) column.meaning = surname ? 'lastName' : 'field';
    else if (meaning === 'name' && clue.rank < 2 && hasMeaning(own, 'firstName')) column.meaning = 'field';
  }
}

function settleWholeNames(columns: Column[], rows: string[][]): void {
  const [first] = withMeaning(columns, 'firstName');
  for (const column of withMeaning(columns, 'name')) {
    if (first && first.index < column.index && isBroughtBy(first, column, rows)) column.meaning = 'companions';
  }
  const names = byRank(withMeaning(columns, 'name'));
  const best = wellFilled(names)[0] ?? names[0];
  for (const column of names) {
    if (!best || column === best) continue;
    if (followsCompanions(column, columns)) column.meaning = 'companions';
    else if (!headsSecondList(column, best)) settleSecondName(column, best, rows);
  }
}

/** "Guest first name" after "First name" is whom they bring. Either way, a second person's surname is not the guest's. */
function settleSecondFirstNames(columns: Column[], rows: string[][]): void {
  const [first, ...later] = withMeaning(columns, 'firstName').filter(({ clue }) => !clue.standIn);
  for (const column of later) {
    if (!first || whose(column) === whose(first)) continue;
    const brought = isBroughtBy(first, column, rows);
    const [other = column] = brought ? [] : byRank([first, column]).slice(1);
    const slot = brought ? `companion ${whose(column)}` : undefined;
    for (const part of withMeaning(columns, 'firstName', 'middleName', 'lastName')) {
      if (whose(part) !== whose(other)) continue;
      part.clue = { ...part.clue, slot };
      part.meaning =
        !brought || part.meaning === 'middleName' ? 'field' : part === column ? 'companions' : 'companionLastName';
    }
  }
}

/** "Name, Guest name": the second is whom they bring. */
function isBroughtBy(left: Column, right: Column, rows: string[][]): boolean {
  return (
    /\b(?:guest|convidad[ao]|invitad[ao])\b/.test(right.clue.words) &&
    right.values.length <= left.values.length &&
    namesOthers(right, left, rows)
  );
}

/** A bare "Nome" after "Leva acompanhante?" is the companion's, unless it opens a second list with the same columns. */
function followsCompanions({ index, clue }: Column, columns: Column[]): boolean {
  const last = withMeaning(columns, 'companions', 'companionCount').at(-1)?.index ?? Infinity;
  return (
    last < index &&
    index - last <= 2 &&
    BARE_NAME.test(clue.words) &&
    columns.some((other) => other.index === index - 1)
  );
}

/** The same header again starts a second list beside the first. */
function headsSecondList(column: Column, best: Column): boolean {
  const bare = ({ header }: Column): string => headerWords(header.replace(/\(.{4,}\)$/, ''));
  return bare(column) === bare(best) || (isListHeading(column.header) && isListHeading(best.header));
}

function settleSecondName(column: Column, best: Column, rows: string[][]): void {
  const [left, right] = column.index < best.index ? [column, best] : [best, column];
  if (SEVERAL_PEOPLE.test(column.clue.words)) column.meaning = 'companions';
  else if (namesTheLead(left, right, rows)) [left.meaning, right.meaning] = ['household', 'name'];
  else if (isBroughtBy(left, right, rows)) [left.meaning, right.meaning] = ['name', 'companions'];
  else column.meaning = column === left && SEVERAL_PEOPLE.test(best.clue.words) ? 'label' : 'field';
}
