import { useTexts } from '@guestlist/client/react';
import type { TestResult } from '@guestlist/domain';
import { serverTexts } from '@guestlist/messages/server-page';
import { Check, Lock } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Help } from '../kit/lines';
import { Banner } from '../kit/states';
import styles from './server.module.css';

/** Longer than the server waits for the other side. */
export const TEST_TIMEOUT_MS = 60_000;

export function Good({ children }: { children: string }): ReactElement {
  return (
    <output className={styles.good}>
      <Check size={16} /> {children}
    </output>
  );
}

export function Fixed(): ReactElement {
  return (
    <p className={styles.fixed}>
      <Lock size={16} /> {useTexts(serverTexts)('fixed')}
    </p>
  );
}

export function Verdict({ result }: { result: TestResult | undefined }): ReactNode {
  const t = useTexts(serverTexts);
  if (!result) return null;
  if (result.works) return <Good>{result.message}</Good>;
  return (
    <div className={styles.finding}>
      <Banner tone="caution">
        <span>{result.message}</span>
      </Banner>
      {result.detail && <Help>{t('theirWords', { detail: result.detail })}</Help>}
    </div>
  );
}
