import { ClientContext, FeedbackContext, useSession } from '@guestlist/client/react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DoorScreens } from '../door/door-screens';
import { Confirmations, feedback, SchemeContext, Toasts } from '../kit';
import { useShell } from '../platform/shell';
import { BareStack } from './bare-stack';
import { start, useConnection } from './connection';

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
            <DoorScreens />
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
