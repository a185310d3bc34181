import { stuckChanges } from '@guestlist/client';
import { useEventState, useTexts } from '@guestlist/client/react';
import { clockTime } from '@guestlist/domain';
import { phoneShift } from '@guestlist/messages/phone-shift';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { useSetup } from '../event/use-open-event';
import { Fill, Icon, Row, Text } from '../kit';

/** Whether this phone can go on if the network goes now, unless there is worse news. */
export function Readiness(): ReactElement {
  const t = useTexts(phoneShift);
  const words = useTexts(vocabulary);
  const { timeZone } = useSetup();
  const { complete, storageFailed, counts, updatedAt, pending, connection } = useEventState((state) => state);
  const isReady = complete && !storageFailed && updatedAt !== undefined;
  // While live is paused, a banner counts the unsent work.
  const isStuck = useEventState(stuckChanges) > 0 && connection !== 'paused';
  const readiness = isReady
    ? t('ready', { people: words('people', { count: counts.total }), time: clockTime(updatedAt, timeZone) })
    : t('notReady');
  return (
    <Row>
      <Icon
        name={pending > 0 ? 'pending' : isReady ? 'ready' : 'offline'}
        tone={isReady && pending === 0 ? 'good' : 'caution'}
      />
      <Fill>
        <Text variant="small" tone={isStuck ? 'caution' : 'faded'} maxFontSizeMultiplier={1.3} numberOfLines={3}>
          {isStuck ? t('sendFailed', { count: pending }) : readiness}
        </Text>
      </Fill>
    </Row>
  );
}
