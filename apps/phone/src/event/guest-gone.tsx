import { useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '../kit';
import { EventBanners } from './event-banners';
import { useEventPath } from './use-open-event';

export function GuestGone(): ReactElement {
  const t = useTexts(phoneDoor);
  const path = useEventPath();
  return (
    <Screen>
      <EventBanners />
      <Empty title={t('gone')}>
        <Button label={t('toList')} onPress={() => router.dismissTo(path)} />
      </Empty>
    </Screen>
  );
}
