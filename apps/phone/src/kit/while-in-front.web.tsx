import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * A covered screen is not redrawn, which leaves the processor to the one in front. Not React's `Activity`, under which
 * a component misses what its store did meanwhile.
 */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
