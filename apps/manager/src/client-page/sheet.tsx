import { useLanguage } from '@guestlist/client/react';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { chooseLanguage } from '../shell/language-choice';
import styles from './sheet.module.css';

interface SheetProps {
  eyebrow?: string;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The page, centred like an invitation. */
export function Sheet({ eyebrow, title, subtitle, children }: SheetProps): ReactElement {
  const other = useLanguage() === 'en' ? 'pt-BR' : 'en';
  return (
    <main className={styles.sheet}>
      <title>{title}</title>
      <header className={styles.masthead}>
        <button type="button" lang={other} className={styles.language} onClick={() => chooseLanguage(other)}>
          {vocabulary[other].language[other]}
        </button>
        <span className={styles.ornament} aria-hidden />
        {eyebrow && <p className={styles.eyebrow}>{eyebrow}</p>}
        <h1>{title}</h1>
        {subtitle && <p>{subtitle}</p>}
      </header>
      {children}
    </main>
  );
}
