import { useTexts } from '@guestlist/client/react';
import type { ReadColumn, ReadSheet } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import type { ReactElement } from 'react';
import type { Reviewing } from '../draft';
import { ColumnMark } from './column-mark';
import { RowMark } from './row-mark';
import { RowResult } from './row-result';
import styles from './sheet.module.css';

/** One more than the row has now, so that a further person's columns can be marked as theirs. */
function ownersAmong(columns: ReadColumn[]): number {
  const named = columns.filter(({ meaning }) => meaning === 'companions').length + 1;
  return Math.max(named, ...columns.map(({ person = 0 }) => person)) + 1;
}

function bringIntoView(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'center' });
}

export function MarkedTable({
  sheet,
  sought,
  ...reviewing
}: Reviewing & { sheet: ReadSheet; sought?: number }): ReactElement {
  const t = useTexts(importPageTexts);
  const { name, columns } = sheet;
  const owners = ownersAmong(columns);
  return (
    <table className={styles.table}>
      <thead>
        <tr>
          <th scope="col" className={styles.place}>
            <span className="caps">{t('row')}</span>
          </th>
          {columns.map((column) => (
            <th key={column.index} scope="col" className={styles.cell}>
              <p title={column.header}>{column.header}</p>
              <ColumnMark {...reviewing} sheet={name} column={column} owners={owners} />
            </th>
          ))}
          <th scope="col" className={styles.result}>
            <span className="caps">{t('side.result')}</span>
          </th>
        </tr>
      </thead>
      <tbody>
        {reviewing.review.page.rows.map((marked) => (
          <tr
            key={marked.row}
            ref={marked.row === sought ? bringIntoView : undefined}
            aria-current={marked.row === sought || undefined}
            data-empty={marked.people.length === 0 || undefined}
            data-role={marked.role}
          >
            <th scope="row" className={styles.place}>
              <span>{marked.row}</span> <RowMark {...reviewing} sheet={name} marked={marked} />
            </th>
            {columns.map(({ index, meaning }) => (
              <td
                key={index}
                className={styles.cell}
                data-ignored={meaning === 'ignore' || undefined}
                title={marked.cells[index]}
              >
                {marked.cells[index]}
              </td>
            ))}
            <td className={styles.result}>
              <RowResult {...reviewing} marked={marked} />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
