import { ClientContext, FeedbackContext, useSession } from '@guestlist/client/react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Confirmations, feedback, SchemeContext, Toasts, useColours } from '../kit';
import { useShell } from '../platform/shell';
import { start, useConnection } from './connection';

/** Screens draw their own mastheads. */
export function BareStack({ layout }: Pick<ComponentProps<typeof Stack>, 'layout'>): ReactElement {
  const contentStyle = { backgroundColor: useColours().paper };
  return <Stack layout={layout} screenOptions={{ headerShown: false, contentStyle }} />;
}

export function RootLayout(): ReactNode {
  const isReady = useShell();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { client } = useConnection();
  const [queries] = useState(() => new QueryClient());
  useEffect(() => void start(), []);
  if (!client || !isReady) return null;
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queries}>
        <SchemeContext value={scheme}>
          <StatusBar style="auto" />
          <FeedbackContext value={feedback}>
            <BareStack />
          </FeedbackContext>
          <Confirmations />
          <Toasts />
        </SchemeContext>
      </QueryClientProvider>
    </ClientContext>
  );
}

export function Home(): ReactElement {
  return <Redirect href={useSession().user ? '/events' : '/sign-in'} />;
}
