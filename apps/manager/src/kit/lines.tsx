import { Button, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import styles from './lines.module.css';
import { Loading, Problem } from './states';

export function Help({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}

/** Stands in for what a query has not brought: that it is on its way, or why it failed. */
export function Awaiting({
  query,
}: {
  query: { isPending: boolean; error: Error | null; refetch: () => unknown };
}): ReactElement {
  return query.isPending ? <Loading /> : <Problem message={query.error?.message} onRetry={query.refetch} />;
}

/** A short ruled list of people, each a `Line`. */
export function Lines({ children }: { children: ReactNode }): ReactElement {
  return <ul className={styles.lines}>{children}</ul>;
}

interface LineProps {
  name: string;
  details: (string | false | undefined)[];
  children?: ReactNode;
}

export function Line({ name, details, children }: LineProps): ReactElement {
  return (
    <li>
      <p>
        <b className="serif">{name}</b> <span>{details.filter(Boolean).join(' · ')}</span>
      </p>
      <div>{children}</div>
    </li>
  );
}

/** `label` says whom it acts on, for those who do not see the line. */
export function LineButton({
  label,
  onClick,
  children,
}: {
  label: string;
  onClick: () => void;
  children: string;
}): ReactElement {
  return (
    <Button variant="subtle" size="compact-sm" aria-label={label} onClick={onClick}>
      {children}
    </Button>
  );
}
