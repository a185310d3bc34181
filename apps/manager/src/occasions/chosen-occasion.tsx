import { OccasionProvider, useClient, useEvent, useEventState, useOccasions, useTexts } from '@guestlist/client/react';
import { occasionUnderWay } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { Box } from '@mantine/core';
import { useInterval, useSessionStorage } from '@mantine/hooks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { Chips } from '../kit/chips';

const MAIN = 'main';
const LOOK_EVERY_MS = 5000;

interface Props {
  /** What the page shows until the producer chooses. */
  opensOn: 'main' | 'underWay';
  children: ReactNode;
}

/** A page that shows one occasion, under the choice of it. The choice holds from page to page in this tab. */
export function ChosenOccasion({ opensOn, children }: Props): ReactElement {
  const t = useTexts(occasionWords);
  const { doorClock } = useClient();
  const { eventId } = useEvent();
  const occasions = useOccasions().occasions.filter(({ informationOnly }) => !informationOnly);
  const [search] = useSearchParams();
  const [now, setNow] = useState(() => doorClock.now());
  // Live is left open on a screen all day, and must move on when the doors do.
  useInterval(() => setNow(doorClock.now()), LOOK_EVERY_MS, { autoInvoke: opensOn === 'underWay' });
  const first = useEventState(({ setup }) =>
    setup && opensOn === 'underWay' ? occasionUnderWay(setup, now) : search.get('occasion'),
  );
  const [chosen, choose] = useSessionStorage<string | undefined>({
    key: `occasion/${eventId}`,
    getInitialValueInEffect: false,
  });
  const shownId = occasions.find(({ id }) => id === (chosen ?? first))?.id;
  const names = new Map(occasions.map(({ id = MAIN, name }) => [id, name]));
  return (
    <>
      {names.size > 1 && (
        <Box mb="md">
          <Chips
            label={t('occasion')}
            value={shownId ?? MAIN}
            options={[...names.keys()]}
            describe={(id) => names.get(id) ?? ''}
            onChange={choose}
          />
        </Box>
      )}
      <OccasionProvider occasionId={shownId}>{children}</OccasionProvider>
    </>
  );
}
