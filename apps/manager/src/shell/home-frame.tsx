import { useTexts } from '@guestlist/client/react';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { AccountMenu, ExpiredBanner } from './account-menu';
import styles from './shell.module.css';

/** Around the signed-in pages that belong to no event. */
export function HomeFrame({ children }: { children: ReactNode }): ReactElement {
  const product = useTexts(vocabulary)('product');
  useDocumentTitle(product);
  return (
    <div className={styles.home}>
      <header>
        <Link href="/" className="serif">
          {product}
        </Link>
        <AccountMenu />
      </header>
      <main>
        <ExpiredBanner />
        {children}
      </main>
    </div>
  );
}
