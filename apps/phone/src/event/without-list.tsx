import type { ReplicaState } from '@guestlist/client';
import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneShift } from '@guestlist/messages/phone-shift';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen, Text } from '../kit';
import { AppBanners } from '../shell/app-banners';

type Reason = 'shiftEnded' | 'eventDeleted' | 'accessEnded' | 'notHere';

/** Undefined while the list is on its way. */
function reasonIn({ ending, shiftEnded, accessEnded, connection }: ReplicaState): Reason | undefined {
  if (shiftEnded) return 'shiftEnded';
  if (accessEnded) return ending === 'deleted' ? 'eventDeleted' : 'accessEnded';
  return connection === 'paused' ? 'notHere' : undefined;
}

export function WithoutList(): ReactElement {
  const t = useTexts(phoneShift);
  const door = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const event = useEvent();
  const reason = useEventState(reasonIn);
  const { pending, handedIn } = useEventState((state) => state);
  return (
    <Screen>
      <AppBanners />
      <Empty loading={!reason} title={reason ? t(reason) : common('loading')} detail={reason && t(`${reason}Detail`)}>
        {handedIn > 0 && (
          <Text centred tone="good">
            {t('handedIn', { count: handedIn })}
          </Text>
        )}
        {pending > 0 && (
          <Text centred tone="caution">
            {door('unsent', { count: pending })}
          </Text>
        )}
        {reason && (reason === 'notHere' || pending > 0) && (
          <Button kind="main" label={common('retry')} onPress={() => event.sync()} />
        )}
        <Button label={t('toEvents')} onPress={() => router.dismissTo('/events')} />
        {reason === 'shiftEnded' && <Button kind="plain" label={t('startShift')} onPress={() => event.startShift()} />}
      </Empty>
    </Screen>
  );
}
