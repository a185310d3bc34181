import { useLanguage, useTexts } from '@guestlist/client/react';
import { importPageTexts } from '@guestlist/messages/import-page';
import { Button } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useShowMore } from '../kit/use-show-more';
import styles from './import.module.css';

interface SectionProps {
  title: string;
  count?: number;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, count, hint, children }: SectionProps): ReactElement {
  const id = useId();
  const language = useLanguage();
  return (
    <section aria-labelledby={id} className={styles.section}>
      <header>
        <h2>
          <span id={id}>{title}</span> <span className={styles.faded}>{count?.toLocaleString(language)}</span>
        </h2>
        {hint && <small>{hint}</small>}
      </header>
      {children}
    </section>
  );
}

interface ListProps<Item> {
  items: readonly Item[];
  children: (item: Item) => ReactNode;
  /** How many show before "Show more". */
  first?: number;
}

export function LongList<Item>({ items, children, first = 10 }: ListProps<Item>): ReactElement | null {
  const { shown, more } = useShowMore(items.length, first);
  if (items.length === 0) return null;
  return (
    <div>
      <ul className={styles.list}>
        {items.slice(0, shown).map((item, at) => (
          <li key={at}>{children(item)}</li>
        ))}
      </ul>
      {more}
    </div>
  );
}

export function SeeRows({ of, onClick }: { of: string; onClick: () => void }): ReactElement {
  const label = useTexts(importPageTexts)('seeRows');
  return (
    <Button variant="subtle" size="compact-sm" flex="none" aria-label={`${label}: ${of}`} onClick={onClick}>
      {label}
    </Button>
  );
}
