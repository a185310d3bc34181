import { whose } from '../headers/header-context';
import type { Evidence } from '../survey';
import { NEVER } from './profile';
import { isGuests, surnamePoints } from './surname-column';

/** For columns that complete the guest's own name. */
export const nameEvidence: Evidence = {
  lastName: (column, table) =>
    table.surname && table.surname !== column && column.clue.kind !== 'lastName' ? NEVER : surnamePoints(column, table),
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
};
