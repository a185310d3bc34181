import type { ReactElement } from 'react';
import styles from './report.module.css';

export function BigFigures({ figures }: { figures: { label: string; value: string }[] }): ReactElement {
  return (
    <dl className={styles.figures}>
      {figures.map(({ label, value }) => (
        <div key={label}>
          <dt className="caps">{label}</dt>
          <dd className="serif">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
