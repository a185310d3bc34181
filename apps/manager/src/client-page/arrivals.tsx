import { useEventState, useFromList, useHasPassed, useTexts } from '@guestlist/client/react';
import {
  clockTime,
  countsOf,
  linesOf,
  type Counts,
  type EventList,
  type PersonLine,
  type Setup,
} from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useEffect, useState, type ReactNode } from 'react';
import buttonStyles from './buttons.module.css';
import noteStyles from './notes.module.css';
import rowStyles from './party-rows.module.css';
import styles from './summary.module.css';

const LATEST_SHOWN = 3;

const vipsOf = (list: EventList): PersonLine[] =>
  linesOf(list, 'notable').filter(({ vip, id, partyId }) => vip && id === partyId);

function arrivalsOf(list: EventList): { setup: Setup; counts: Counts; latest: PersonLine[] } {
  return { setup: list.setup, counts: countsOf(list), latest: linesOf(list, 'doorArrivals', -LATEST_SHOWN).reverse() };
}

function useWhenAndWhere(): (line: PersonLine) => string {
  const word = useTexts(vocabulary);
  const timeZone = useEventState((state) => state.setup?.timeZone ?? 'UTC');
  return ({ arrivedAt, table }) =>
    [arrivedAt && clockTime(arrivedAt, timeZone), table && word('tableNumber', { table })].filter(Boolean).join(' · ');
}

/** Those who were in before the whole list had loaded are not news. */
export function VipAlerts(): ReactNode {
  return useEventState((state) => state.complete) && <NewVips />;
}

/** Each stays until it is dismissed, since the phone may be in a pocket. */
function NewVips(): ReactNode {
  const t = useTexts(hostPageTexts);
  const dismiss = useTexts(clientPageTexts)('dismiss');
  const whenAndWhere = useWhenAndWhere();
  const vips = useFromList(vipsOf);
  const [known, setKnown] = useState(() => vips.map(({ id }) => id));
  const news = vips.filter(({ id }) => !known.includes(id));
  const [knownAtFirst] = useState(vips.length);
  useEffect(() => {
    if (vips.length > knownAtFirst && 'vibrate' in navigator) navigator.vibrate([200, 100, 200]);
  }, [vips.length, knownAtFirst]);
  return news.slice(-LATEST_SHOWN).map((line) => (
    <p key={line.id} role="alert" className={`${noteStyles.notice} ${styles.vip}`}>
      <b>{t('vipArrived', { who: [line.name, whenAndWhere(line)].filter(Boolean).join(' · ') })}</b>
      <button type="button" className={buttonStyles.plain} onClick={() => setKnown([...known, line.id])}>
        {dismiss}
      </button>
    </p>
  ));
}

export function Arrivals(): ReactNode {
  const t = useTexts(hostPageTexts);
  const whenAndWhere = useWhenAndWhere();
  const { setup, counts, latest } = useFromList(arrivalsOf);
  const arrived = counts.total - counts.notArrived;
  if (!useHasPassed(setup.startsAt) && arrived === 0) return null;
  return (
    <section className={styles.arrivals}>
      <h2>{t('arrivals', { arrived, expected: counts.total - counts.declined })}</h2>
      {latest.map((line) => (
        <p key={line.id} className={rowStyles.line}>
          <bdi>{line.name ?? `${line.companionOf} +1`}</bdi> <small>{whenAndWhere(line)}</small>
        </p>
      ))}
    </section>
  );
}
