import { useTexts } from '@guestlist/client/react';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import styles from './kit.module.css';

interface Titled {
  title: string;
  hint?: ReactNode;
  children?: ReactNode;
}

/** `children` are the page's actions. */
export function PageHeader({ title, hint, children }: Titled): ReactElement {
  return (
    <header className={styles.header}>
      <div>
        <h1>{title}</h1>
        {hint && <p className={styles.hint}>{hint}</p>}
      </div>
      {children}
    </header>
  );
}

export function Section({ title, hint, children }: Titled): ReactElement {
  return (
    <section className={styles.section} aria-label={title}>
      <header>
        <h2>{title}</h2>
        {hint && <p className={styles.hint}>{hint}</p>}
      </header>
      {children}
    </section>
  );
}

/** A whole page for someone who is not signed in. */
export function FrontPage({ title, hint, children }: Titled): ReactElement {
  return (
    <main className={styles.front}>
      <header>
        <p className="caps">{useTexts(vocabulary)('product')}</p>
        <h1>{title}</h1>
        {hint && <p className={styles.hint}>{hint}</p>}
      </header>
      {children}
    </main>
  );
}
