import { useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Loader } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import styles from './kit.module.css';

export function Loading(): ReactElement {
  return (
    <output className={styles.centred}>
      <Loader size="sm" /> {useTexts(shellTexts)('loading')}
    </output>
  );
}

export function Empty({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <div className={styles.centred}>
      <h2>{title}</h2>
      {children}
    </div>
  );
}

export function Banner({ tone, children }: { tone: 'danger' | 'caution'; children: ReactNode }): ReactElement {
  return (
    <div role="alert" className={styles.banner} style={{ color: `var(--${tone})` }}>
      <TriangleAlert size={16} />
      {children}
    </div>
  );
}

/** Shows nothing without a message. */
export function Problem({
  message,
  onRetry,
}: {
  message: string | undefined;
  onRetry?: () => unknown;
}): ReactElement | null {
  const t = useTexts(shellTexts);
  if (message === undefined) return null;
  return (
    <Banner tone="danger">
      <span>{message}</span>
      {onRetry && (
        <Button size="compact-sm" variant="subtle" onClick={() => void onRetry()}>
          {t('retry')}
        </Button>
      )}
    </Banner>
  );
}
