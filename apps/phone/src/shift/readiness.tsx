import { useEventState, useTexts } from '@guestlist/client/react';
import { clockTime } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { useSetup } from '../event/use-open-event';
import { Fill, Icon, Row, Text } from '../kit';

/** Where this phone stands if the network goes now. */
export function Readiness(): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const { timeZone } = useSetup();
  const { complete, storageFailed, counts, updatedAt, pending } = useEventState((state) => state);
  const isReady = complete && !storageFailed && updatedAt !== undefined;
  return (
    <Row>
      <Icon
        name={pending > 0 ? 'pending' : isReady ? 'ready' : 'offline'}
        tone={isReady && pending === 0 ? 'good' : 'caution'}
      />
      <Fill>
        <Text variant="small" tone="faded" maxFontSizeMultiplier={1.3} numberOfLines={3}>
          {isReady
            ? t('ready', { people: words('people', { count: counts.total }), time: clockTime(updatedAt, timeZone) })
            : t('notReady')}
        </Text>
      </Fill>
    </Row>
  );
}
