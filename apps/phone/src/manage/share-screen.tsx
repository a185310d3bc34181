import { OccasionProvider, useTexts } from '@guestlist/client/react';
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
      {/* Invitations and plain answers are the main occasion's, whichever one the door is at. */}
      <OccasionProvider>
        <RsvpSection />
      </OccasionProvider>
    </Screen>
  );
}
