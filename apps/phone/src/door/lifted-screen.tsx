/**
 * For browsers only. React visits every component above an element for each event on it and each redraw, and the router
 * puts some two hundred above a screen. A lifted screen is mounted beside the router instead, and draws through a portal
 * into an element that its route puts on the page. It can so be drawn before its route opens.
 */
import type { EventSync } from '@guestlist/client';
import { EventContext, OccasionProvider, useOccasions, useSession, useWholeEvent } from '@guestlist/client/react';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createStore, useStore, type StoreApi } from 'zustand';
import { FailureBoundary } from '../shell/screen-failed';

/** What a route would have told its screen through React. */
export interface Showing {
  event: EventSync;
  occasionId?: string;
  partyId?: string;
  soughtId?: string;
  place: 'ahead' | 'front' | 'covered';
}

interface Lift {
  element: HTMLElement;
  showing: StoreApi<Showing | undefined>;
}

export function createLift(): Lift {
  const element = Object.assign(document.createElement('div'), { className: 'view lifted' });
  return { element, showing: createStore<Showing | undefined>(() => undefined) };
}

/** For a route: has its screen drawn for as long as the route is mounted. True while it is in front. */
export function useLift({ showing }: Lift, { partyId, soughtId }: Partial<Showing> = {}): boolean {
  const event = useWholeEvent();
  const occasionId = useOccasions().shownId;
  const place = useIsFocused() ? 'front' : 'covered';
  useLayoutEffect(() => {
    const own = { event, occasionId, partyId, soughtId, place } as const;
    // The stack may hold a route twice, and then the one in front has the screen.
    if (place === 'front' || !showing.getState()) showing.setState(own, true);
    return () => showing.setState((current) => (current === own ? undefined : current), true);
  }, [showing, event, occasionId, partyId, soughtId, place]);
  return place === 'front';
}

interface Props extends Showing {
  into: Lift;
  children: ReactNode;
}

export function Lifted({ into, event, occasionId, children }: Props): ReactNode {
  const hasList = useStore(event.state, ({ list }) => list !== undefined);
  if (useSession().user?.id !== event.user.id || !hasList) return null;
  return createPortal(
    <EventContext key={event.eventId} value={event}>
      <OccasionProvider occasionId={occasionId}>
        <FailureBoundary>{children}</FailureBoundary>
      </OccasionProvider>
    </EventContext>,
    into.element,
  );
}
