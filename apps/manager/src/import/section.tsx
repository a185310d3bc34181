import { useLanguage, useTexts } from '@guestlist/client/react';
import type { ImportPreview } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useShowMore } from '../kit/use-show-more';
import { hasSeveralSheets } from './choices';
import styles from './import.module.css';

export function Section({
  title,
  count,
  children,
}: {
  title: string;
  count?: number;
  children: ReactNode;
}): ReactElement {
  const id = useId();
  const language = useLanguage();
  return (
    <section aria-labelledby={id} className={styles.section}>
      <h2>
        <span id={id}>{title}</span> <span className={styles.faded}>{count?.toLocaleString(language)}</span>
      </h2>
      {children}
    </section>
  );
}

interface TableProps<Item> {
  headers: string[];
  items: readonly Item[];
  rows: (item: Item, index: number) => ReactNode;
  /** How many show before "Show more". */
  first?: number;
}

export function LongTable<Item>({ headers, items, rows, first = 10 }: TableProps<Item>): ReactElement {
  const { shown, more } = useShowMore(items.length, first);
  return (
    <>
      <table className={styles.table}>
        <thead>
          <tr>
            {headers.map((header) => (
              <th key={header} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{items.slice(0, shown).map(rows)}</tbody>
      </table>
      {more}
    </>
  );
}

/** The sheet is named only where several were read. */
export function RowNumber({
  preview,
  sheet,
  row,
}: {
  preview: ImportPreview;
  sheet?: string;
  row?: number;
}): ReactElement {
  const t = useTexts(importPageTexts);
  const namesSheet = row !== undefined && sheet !== undefined && hasSeveralSheets(preview);
  return (
    <td className={styles.place}>
      {row} {namesSheet && <small>{t('ofSheet', { sheet })}</small>}
    </td>
  );
}
