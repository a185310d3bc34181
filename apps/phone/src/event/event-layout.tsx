import { EventContext, useEvent, useEventState, useTexts, useWatchedEvent } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneShift } from '@guestlist/messages/phone-shift';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { resetDoor } from '../guest-list/door-state';
import { Button, Empty, Screen, Text } from '../kit';
import { LiveNotices } from '../live/warnings';
import { AppBanners } from '../shell/app-banners';
import { remember } from '../shell/connection';
import { BareStack } from '../shell/root-layout';
import { useProducerScreens } from './for-producers';
import { useIsProducer } from './use-open-event';

export function EventLayout(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  useEffect(() => {
    remember({ lastEventId: eventId });
    return resetDoor;
  }, [eventId]);
  return (
    <EventContext key={eventId} value={useWatchedEvent(eventId)}>
      <BareStack layout={({ children }) => <Gate>{children}</Gate>} />
    </EventContext>
  );
}

/** Inside the navigator, without which the router forgets the address while the list loads. */
function Gate({ children }: { children: ReactNode }): ReactElement {
  const isOpen = useEventState(({ list, accessEnded }) => list !== undefined && !accessEnded);
  const isProducer = useIsProducer();
  useProducerScreens();
  if (!isOpen) return <WithoutList />;
  return (
    <>
      {children}
      {isProducer && <LiveNotices />}
    </>
  );
}

function WithoutList(): ReactElement {
  const t = useTexts(phoneDoor);
  const shift = useTexts(phoneShift);
  const common = useTexts(phoneCommon);
  const event = useEvent();
  const { ending, accessEnded, shiftEnded, connection, pending, handedIn } = useEventState((state) => state);
  const isOver = accessEnded || shiftEnded;
  const isLoading = !isOver && connection !== 'paused';
  const reason = shiftEnded ? 'shiftEnded' : accessEnded ? 'accessEnded' : 'notHere';
  return (
    <Screen>
      <AppBanners />
      <Empty
        loading={isLoading}
        title={isLoading ? common('loading') : ending === 'deleted' ? shift('eventDeleted') : t(reason)}
        detail={isLoading ? undefined : ending === 'deleted' ? shift('eventDeletedDetail') : t(`${reason}Detail`)}
      >
        {handedIn > 0 && (
          <Text centred tone="good">
            {t('handedIn', { count: handedIn })}
          </Text>
        )}
        {pending > 0 && (
          <Text centred tone="caution">
            {t('unsent', { count: pending })}
          </Text>
        )}
        {!isLoading && (!isOver || pending > 0) && (
          <Button kind="main" label={common('retry')} onPress={() => event.sync()} />
        )}
        {shiftEnded && <Button label={shift('startShift')} onPress={() => event.startShift()} />}
        <Button label={t('toEvents')} onPress={() => router.dismissTo('/events')} />
      </Empty>
    </Screen>
  );
}
