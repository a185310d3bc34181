import type { ReactElement } from 'react';
import styles from './import.module.css';

export function Problem({ error }: { error: Error | null }): ReactElement | null {
  return (
    error && (
      <p role="alert" className={styles.problem}>
        {error.message}
      </p>
    )
  );
}
