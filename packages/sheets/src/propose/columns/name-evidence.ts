import { startsWithGivenName, startsWithSurname } from '../../words/known-names';
import { isNamedFamily } from '../../words/people-words';
import { whose } from '../headers/header-context';
import { isFamilySurname } from '../headers/read-header';
import type { Evidence, Survey } from '../survey';
import { NEVER, type Profile } from './profile';
import { hasShapeOfFullName, isOneWord, mayBeName } from './shapes';

// Columns that complete the guest's own name.

/** "Driver's last name" is not the guest's, where there is a "Driver's name" and the guest is not the driver. */
function isGuests({ clue }: Profile, { name, columns }: Survey): boolean {
  if (!name || clue.slot) return false;
  if (whose(clue) === whose(name.clue)) return true;
  return (
    !clue.standIn &&
    !columns.some(
      (other) =>
        /^(?:name|firstName)$/.test(other.clue.kind) && whose(other.clue) === whose(clue) && whose(clue) !== '',
    )
  );
}

function lastName(column: Profile, table: Survey): number {
  const { clue } = column;
  const { name, country } = table;
  if (!name) return NEVER;
  if (clue.kind === 'lastName') return isGuests(column, table) ? 5 : NEVER;
  if (table.has('lastName') || column.share(mayBeName) < 0.8 || column.share(isNamedFamily) > 0.2) return NEVER;
  const known = column.share(startsWithSurname);
  // In Portugal, "apelido" is the surname; in Brazil, a nickname.
  if (clue.words === 'apelido') return country === 'PT' || known >= 0.4 ? 4 : NEVER;
  if (name.share(isOneWord) < 0.6 && name.clue.kind !== 'firstName') return NEVER;
  if (clue.words === 'family name' || isFamilySurname(clue)) return 5;
  if (Math.abs(column.index - name.index) > 1 || column.variety < 0.25 || column.fill < 0.7) return NEVER;
  const capitals =
    column.share((value) => /^(?:\p{L}{2,3} )?\p{Lu}/u.test(value)) >=
    name.share((value) => /^\p{Lu}/u.test(value)) - 0.3;
  return (
    column.hint({ none: 2, unknown: 0.6 }) +
    3 * known -
    5 * column.share(startsWithGivenName) -
    (capitals ? 0 : 3) -
    column.share(hasShapeOfFullName) -
    (column.index < name.index ? 0.1 : 0)
  );
}

export const nameEvidence = {
  lastName: (column, table) =>
    table.surname && table.surname !== column && column.clue.kind !== 'lastName' ? NEVER : lastName(column, table),
  middleName: (column, table) => (column.clue.kind === 'middleName' && isGuests(column, table) ? 5 : NEVER),
  firstName: (column, table) =>
    column.clue.kind === 'firstName' && !column.clue.standIn && table.beside(column).again > 0.6 ? 5 : NEVER,
  name(column, table) {
    const { kind, rank, standIn } = column.clue;
    const isWhole = kind === 'name' && rank > 1 && !standIn && table.name?.clue.kind === 'firstName';
    return isWhole && table.beside(column).again > 0.8 && column.variety > 0.85 ? 5 : NEVER;
  },
  standInName(column, table) {
    const { standIn, words, kind } = column.clue;
    if (!standIn && !/\b(?:display|exibicao)\b/.test(words)) return NEVER;
    const first = table.columns.find(({ clue, values }) => clue.standIn && values.length > 0) ?? column;
    const isNeeded = table.sorted.guests.some((row) => row.cells[column.index] && !table.nameIn(row));
    return isNeeded && (first === column || (kind !== 'name' && whose(first.clue) === whose(column.clue))) ? 5 : NEVER;
  },
} satisfies Evidence;
