import { EventContext, useEvent, useEventState, useWatchedEvent } from '@guestlist/client/react';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { resetDoor } from '../guest-list/door-state';
import { LiveNotices } from '../live/warnings';
import { remember } from '../shell/connection';
import { BareStack } from '../shell/root-layout';
import { DoorOccasion } from './door-occasion';
import { useProducerScreens } from './for-producers';
import { useIsProducer } from './use-open-event';
import { WithoutList } from './without-list';

export function EventLayout(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  useEffect(() => resetDoor, [eventId]);
  return (
    <EventContext key={eventId} value={useWatchedEvent(eventId)}>
      <BareStack layout={({ children }) => <Gate>{children}</Gate>} />
    </EventContext>
  );
}

/** Inside the navigator, without which the router forgets the address while the list loads. */
function Gate({ children }: { children: ReactNode }): ReactElement {
  const isOpen = useEventState(({ list }) => list !== undefined);
  const isProducer = useIsProducer();
  const { eventId } = useEvent();
  useProducerScreens();
  useEffect(() => {
    if (isOpen) remember({ lastEventId: eventId });
  }, [isOpen, eventId]);
  if (!isOpen) return <WithoutList />;
  return (
    <DoorOccasion>
      {children}
      {isProducer && <LiveNotices />}
    </DoorOccasion>
  );
}
