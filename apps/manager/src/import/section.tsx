import { useLanguage, useTexts } from '@guestlist/client/react';
import { importPageTexts } from '@guestlist/messages/import-page';
import { Button } from '@mantine/core';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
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
  const t = useTexts(importPageTexts);
  const [shown, setShown] = useState(first);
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
      {items.length > shown && (
        <Button variant="default" onClick={() => setShown(shown + Math.min(shown * 4, 1000))}>
          {t('showMore', { count: items.length - shown })}
        </Button>
      )}
    </>
  );
}

export function RowNumber({ sheet, row }: { sheet: string; row?: number }): ReactElement {
  return (
    <td className={styles.place}>
      {row} <small>{sheet}</small>
    </td>
  );
}
