import { EventContext, useClient, useEvent, useEventState } from '@guestlist/client/react';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { resetDoor } from '../guest-list/door-state';
import { useIsPainted } from '../kit';
import { BareStack } from '../shell/bare-stack';
import { remember } from '../shell/connection';
import { DoorOccasion } from './door-occasion';
import { useProducerScreens } from './for-producers';
import { useIsProducer } from './use-open-event';
import { WithoutList } from './without-list';

export function EventLayout(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useClient().event(eventId);
  const isPainted = useIsPainted();
  // Opening connections takes a frame's time, which a list that is ready to show need not wait for.
  const [isReady] = useState(() => event.state.getState().list !== undefined);
  const isWatched = isPainted || !isReady;
  useEffect(() => (isWatched ? event.watch() : undefined), [event, isWatched]);
  useEffect(() => resetDoor, [eventId]);
  return (
    <EventContext key={eventId} value={event}>
      <BareStack layout={({ children }) => <Gate>{children}</Gate>} />
    </EventContext>
  );
}

/** Inside the navigator, without which the router forgets the address while the list loads. */
function Gate({ children }: { children: ReactNode }): ReactNode {
  const isRead = useEventState(({ opened }) => opened);
  const isOpen = useEventState(({ list }) => list !== undefined);
  const isProducer = useIsProducer();
  const { eventId } = useEvent();
  const LiveNotices = useProducerScreens().data?.LiveNotices;
  useEffect(() => {
    if (isOpen) remember({ lastEventId: eventId });
  }, [isOpen, eventId]);
  // Reading a stored list is mostly quicker than drawing a screen that says so.
  if (!isOpen) return isRead && <WithoutList />;
  return (
    <DoorOccasion>
      {children}
      {isProducer && LiveNotices && <LiveNotices />}
    </DoorOccasion>
  );
}
