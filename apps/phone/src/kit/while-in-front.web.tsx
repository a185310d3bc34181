import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** A covered screen keeps its state but stops following the list, which leaves the processor to the one in front. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
