import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { useLocalSearchParams, usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, goBack, Screen } from '../kit';

/** Stands in for a screen that threw. The other screens, and the sending of saved work, go on. */
export function ScreenFailed({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTexts(phoneCommon);
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const list = `/events/${eventId}`;
  const above = usePathname().startsWith(`${list}/`) ? list : '/events';
  return (
    <Screen>
      <Empty title={t('screenFailed')} detail={t('screenFailedDetail')}>
        <Button kind="main" label={t('retry')} onPress={retry} />
        <Button label={t('back')} onPress={() => goBack(above)} />
      </Empty>
    </Screen>
  );
}
