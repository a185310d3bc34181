import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useColours } from '../kit';

/** Screens draw their own mastheads. */
export function BareStack({ layout }: Pick<ComponentProps<typeof Stack>, 'layout'>): ReactElement {
  const contentStyle = { backgroundColor: useColours().paper };
  return <Stack layout={layout} screenOptions={{ headerShown: false, contentStyle }} />;
}
