import { useClient, useEndpoint, useServerAct, useTexts } from '@guestlist/client/react';
import { useEventParams, useRsvpParty } from '@guestlist/client/react/rsvp';
import { liftStop, readStops, type Stop } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';
import styles from './rsvp.module.css';

function StoppedGuest({ partyId, channel, by }: Stop): ReactElement {
  const t = useTexts(rsvpTexts);
  const client = useClient();
  const params = { ...useEventParams(), partyId };
  const name = useRsvpParty(partyId)?.name;
  const { act, isBusy } = useServerAct();
  const lift = (): void =>
    void act({ run: () => client.call(liftStop, { params }), done: t('stops.lifted', { name }), undo: null });
  return (
    <li className={styles.row}>
      <div>
        <span className="serif">{name}</span>
        <p className={styles.faded}>{t(`stops.${by === 'guest' ? channel : by}`)}</p>
      </div>
      {by === 'producer' && (
        <Button variant="default" size="xs" disabled={isBusy} onClick={lift}>
          {t('stops.lift')}
        </Button>
      )}
    </li>
  );
}

export function Stops(): ReactNode {
  const t = useTexts(rsvpTexts);
  const stops = useEndpoint(readStops, { params: useEventParams() }).data?.stops ?? [];
  const { shown, more } = useShowMore(stops.length, 10);
  if (stops.length === 0) return null;
  return (
    <Section title={t('stops.title')}>
      <ul>
        {stops.slice(0, shown).map((stop) => (
          <StoppedGuest key={stop.partyId + stop.channel} {...stop} />
        ))}
      </ul>
      {more}
    </Section>
  );
}
