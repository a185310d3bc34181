import { OccasionProvider, useClient, useEvent, useEventState, useOccasions, useTexts } from '@guestlist/client/react';
import { occasionUnderWay, type Setup } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { Box } from '@mantine/core';
import { useInterval, useSessionStorage } from '@mantine/hooks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { Chips } from '../kit/chips';

const MAIN = 'main';
const LOOK_EVERY_MS = 5000;
const CHOICE_HOLDS_MS = 12 * 60 * 60_000;

interface Choice {
  id: string;
  at: number;
}

/** Having chosen the party to seat it on Tuesday must not show an empty Live at Friday's dinner. */
function watchedAt(setup: Setup, now: number, chosen: Choice | undefined): string | undefined {
  const underWay = occasionUnderWay(setup, now);
  const holds = chosen && now - chosen.at < CHOICE_HOLDS_MS && occasionUnderWay(setup, chosen.at) === underWay;
  return holds ? chosen.id : underWay;
}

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
  const [chosen, choose] = useSessionStorage<Choice | undefined>({
    key: `occasion/${eventId}`,
    getInitialValueInEffect: false,
  });
  const wantedId = useEventState(({ setup }) =>
    setup && opensOn === 'underWay' ? watchedAt(setup, now, chosen) : (chosen?.id ?? search.get('occasion')),
  );
  const shownId = occasions.find(({ id }) => id === wantedId)?.id;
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
            onChange={(id) => {
              const at = doorClock.now();
              setNow(at);
              choose({ id, at });
            }}
          />
        </Box>
      )}
      <OccasionProvider occasionId={shownId}>{children}</OccasionProvider>
    </>
  );
}
