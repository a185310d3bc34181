import { useEventState, useFromList, useMoveWaiting, useNaming, useTexts } from '@guestlist/client/react';
import { hostOf, listedIn, waitingListOf } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Help, Line, LineButton, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';

const PARTIES_SHOWN = 10;

export function WaitingList(): ReactNode {
  const t = useTexts(waitingTexts);
  const word = useTexts(vocabulary);
  const nameOf = useNaming();
  const setup = useEventState((state) => state.setup);
  const move = useMoveWaiting();
  const { parties, people, declined, promoted, freePlaces, next } = useFromList(waitingListOf);
  const { shown, more } = useShowMore(parties.length, PARTIES_SHOWN);
  if (parties.length === 0) return null;
  return (
    <Section title={t('title')} hint={t('waiting', { count: people })}>
      <Group justify="space-between" w="100%" mb="sm">
        <div>
          <b className="serif">{t('free', { count: freePlaces })}</b>
          <Help>
            {t('reckoning', { declined, promoted })} {freePlaces > 0 && next.length === 0 && t('noneFits')}
          </Help>
        </div>
        {next.length > 0 && (
          <Button variant="outline" onClick={() => void move(next, false)}>
            {t('inviteNext', { who: nameOf(next.flatMap(listedIn).map(({ id }) => id)) })}
          </Button>
        )}
      </Group>
      <Lines>
        {parties.slice(0, shown).map((party) => (
          <Line
            key={party.id}
            name={party.name}
            details={[
              word('people', { count: listedIn(party).length }),
              setup && hostOf(setup, party)?.name,
              party.group,
            ]}
          >
            <LineButton label={t('inviteParty', { name: party.name })} onClick={() => void move([party], false)}>
              {t('invite')}
            </LineButton>
          </Line>
        ))}
      </Lines>
      {more}
    </Section>
  );
}
