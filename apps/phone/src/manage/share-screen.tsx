import { useTexts } from '@guestlist/client/react';
import { phoneManage } from '@guestlist/messages/phone-manage';
import type { ReactElement } from 'react';
import { useEventPath } from '../event/use-open-event';
import { goBack, Screen } from '../kit';
import { RsvpSection } from '../rsvp/rsvp-section';
import { EventLink } from './event-link';

export function ShareScreen(): ReactElement {
  const t = useTexts(phoneManage);
  const path = useEventPath();
  return (
    <Screen title={t('share')} onBack={() => goBack(`${path}/manage`)}>
      <EventLink kind="client" />
      <RsvpSection />
    </Screen>
  );
}
