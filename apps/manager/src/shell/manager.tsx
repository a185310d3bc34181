import { Client } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';
import { ClientContext, currentLanguage, FeedbackContext, useSession, useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { MantineProvider, MantineThemeProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Redirect, Route, Router, Switch } from 'wouter';
import { JoinPage } from '../entry/join-page';
import { SignInPage } from '../entry/sign-in-page';
import { EventsPage } from '../events/events-page';
import { Loading } from '../kit/states';
import { feedback } from '../kit/toast';
import { mantineColours, mantineTheme } from '../look/mantine-theme';
import { OpenedVenueLink } from '../venue/bring-event';
import { EventLayout } from './event-layout';
import { lazyPart } from '../kit/lazy-part';
import { eventPages } from './event-pages';
import { PageBoundary } from './page-boundary';

const client = new Client({ platform: browserPlatform(), serverUrl: location.origin, language: currentLanguage });
const queries = new QueryClient();
const NewEventPage = lazyPart(async () => (await import('../events/new-event-page')).NewEventPage);
const AccountPage = lazyPart(async () => (await import('../account/account-page')).AccountPage);
const ServerPage = lazyPart(async () => (await import('../server/server-page')).ServerPage);
const ResetPage = lazyPart(async () => (await import('../account/reset-page')).ResetPage);

function SignedInRoutes(): ReactElement {
  const { user } = useSession();
  useEffect(() => {
    // Should the network go, the list must still open, and no page on the way to it may fail.
    if (user) for (const Page of [eventPages.guests.Page, AccountPage, NewEventPage]) Page.preload();
  }, [user]);
  if (!user) return <SignInPage />;
  return (
    <Switch key={user.id}>
      <Route path="/" component={EventsPage} />
      <Route path="/account">
        <AccountPage />
      </Route>
      <Route path="/server">
        <ServerPage />
      </Route>
      <Route path="/events/new">
        <NewEventPage />
      </Route>
      <Route path="/events/:eventId/:page?">
        {({ eventId, page }) => <EventLayout key={eventId} eventId={eventId} page={page} />}
      </Route>
      <Redirect to="/" replace />
    </Switch>
  );
}

function Routes(): ReactElement {
  if (!useSession().loaded) return <Loading />;
  return (
    <Switch>
      <Route path="/join" component={JoinPage} />
      <Route path="/venue" component={OpenedVenueLink} />
      <Route path="/reset">
        <ResetPage />
      </Route>
      <Route component={SignedInRoutes} />
    </Switch>
  );
}

export function Manager(): ReactElement {
  const close = { defaultProps: { 'aria-label': useTexts(shellTexts)('close') } };
  const closing = { defaultProps: { closeButtonProps: close.defaultProps } };
  return (
    <MantineProvider theme={mantineTheme} cssVariablesResolver={mantineColours} defaultColorScheme="auto">
      <MantineThemeProvider theme={{ components: { CloseButton: close, Notification: closing } }}>
        <ClientContext value={client}>
          <QueryClientProvider client={queries}>
            <FeedbackContext value={feedback}>
              <Router base="/manager">
                <PageBoundary>
                  <Routes />
                </PageBoundary>
              </Router>
            </FeedbackContext>
            <Notifications position="bottom-right" containerWidth="24rem" />
          </QueryClientProvider>
        </ClientContext>
      </MantineThemeProvider>
    </MantineProvider>
  );
}
