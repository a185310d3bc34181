import { startsWithGivenName, startsWithSurname } from '../../words/known-names';
import { isNamedFamily } from '../../words/people-words';
import { whose } from '../headers/header-context';
import { isFamilySurname } from '../headers/read-header';
import { NEVER, type Profile } from './profile';
import { hasShapeOfFullName, isOneWord, mayBeName } from './shapes';

interface NamedTable {
  name: Profile | undefined;
  columns: Profile[];
  country: string;
}

/** "Driver's last name" is not the guest's, where there is a "Driver's name" and the guest is not the driver. */
export function isGuests({ clue }: Profile, { name, columns }: NamedTable): boolean {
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

/** Points for a column holding the guests' surnames. */
export function surnamePoints(column: Profile, table: NamedTable): number {
  const { clue } = column;
  const { name, country } = table;
  if (!name) return NEVER;
  if (clue.kind === 'lastName') return isGuests(column, table) ? 5 : NEVER;
  if (
    table.columns.some((other) => other.clue.kind === 'lastName' && other.values.length > 0) ||
    column.share(mayBeName) < 0.8 ||
    column.share(isNamedFamily) > 0.2
  )
    return NEVER;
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
