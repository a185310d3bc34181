import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import {
  formatPhone,
  type Cell,
  type CellChange,
  type ImportReview,
  type ReviewedPerson,
  type ReviewedRow,
} from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { fieldLabel } from '@guestlist/messages/refusals';
import { describeWarning } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { Removal } from '../absentees';
import type { Reviewing } from '../draft';
import styles from './sheet.module.css';

const UNREMARKABLE: Record<string, Cell> = { band: 'adult', rsvp: 'none' };
/** Their values say what they are. */
const UNLABELLED = ['phone', 'rsvp', 'band'];

interface Alike {
  person: ReviewedPerson;
  count: number;
}

/** "+40" is one line, not forty. */
function withSeatsCounted(people: ReviewedPerson[]): Alike[] {
  const lines = new Map<string | number, Alike>();
  for (const [at, person] of people.entries()) {
    const key = person.cells.name === undefined ? JSON.stringify(person) : at;
    lines.set(key, { person, count: (lines.get(key)?.count ?? 0) + 1 });
  }
  return [...lines.values()];
}

function PersonLine({ person, count, review }: Alike & { review: ImportReview }): ReactElement {
  const { row, guest, cells, erased, changes = [], conflicts = [] } = person;
  const fate = person.hasFewer && person.fate === 'unchanged' ? 'fewer' : person.fate;
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const country = useEventState((state) => state.setup?.country ?? '');
  const occasions = new Map(review.occasions.map(({ cellKey, name }) => [cellKey, name]));
  const labelOf = (field: string): string => occasions.get(field) ?? fieldLabel(field, review, language);

  function textOf(field: string, cell: Cell | null): string {
    if (typeof cell !== 'string') return t(cell ? 'yes' : 'empty');
    if (occasions.has(field)) return cell === 'uninvited' ? occasionWords[language].notInvited : textOf('rsvp', cell);
    if (field === 'phone') return formatPhone(cell, country);
    const isWorded = field === 'rsvp' || field === 'band' || field === 'charge';
    return isWorded ? word(`${field}.${cell}` as Parameters<typeof word>[0]) : cell;
  }
  function detail([field, cell]: [string, Cell]): string {
    if (cell === true) return labelOf(field);
    if (field === 'table') return word('tableNumber', { table: cell });
    return UNLABELLED.includes(field) ? textOf(field, cell) : `${labelOf(field)}: ${textOf(field, cell)}`;
  }
  const describe = (key: 'changed' | 'kept', { field, from, to }: CellChange): ReactElement => (
    <p key={field} className={styles[key]}>
      {t(key, { field: labelOf(field), from: textOf(field, from), to: textOf(field, to) })}
    </p>
  );
  // A custom field holds its cell as it stands, and that is on screen already.
  const custom = new Set(review.fields.map(({ id }) => id));
  const details = Object.entries(cells).filter(
    ([field, cell]) => field !== 'name' && UNREMARKABLE[field] !== cell && !custom.has(field) && labelOf(field),
  );
  const joins = guest && guest.row !== row ? [t('companionOf', { name: guest.name })] : [];

  return (
    <div className={styles.person} data-companion={guest ? true : undefined}>
      {review.page.isRevision && <span data-fate={fate}>{t(`fate.${fate}`)}</span>}
      <b>{cells.name ?? <i>{t('unnamedSeats', { count })}</i>}</b>{' '}
      <small>{[...joins, ...details.map(detail)].join(' · ')}</small>
      {changes.map((change) => describe('changed', change))}
      {conflicts
        .filter(({ field }) => !changes.some((change) => change.field === field))
        .map((conflict) => describe('kept', conflict))}
      {erased && <p className={styles.kept}>{t('erased')}</p>}
    </div>
  );
}

/** The people that one row gives, as they will be on the list. */
export function RowResult({ marked, ...reviewing }: Reviewing & { marked: ReviewedRow }): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  return (
    <>
      {withSeatsCounted(marked.people).map((alike, at) => (
        <PersonLine key={at} {...alike} review={reviewing.review} />
      ))}
      {marked.dropped.map((person) => (
        <div key={person.id} className={styles.dropped}>
          {t(person.came ? 'droppedButCame' : 'dropped', { name: person.name ?? word('unnamedSeat') })}
          <Removal {...reviewing} person={person} />
        </div>
      ))}
      {marked.warnings.map((warning, at) => (
        <p key={at} className={styles.warning}>
          {describeWarning(warning, language)}
        </p>
      ))}
    </>
  );
}
