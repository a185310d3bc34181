import { useFromList, useTexts, useWording } from '@guestlist/client/react';
import { linesOf, tablesOf, type EventList, type PersonLine } from '@guestlist/domain';
import { joined, marksText } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { useCallback, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';
import styles from './live.module.css';

type Line = PersonLine & { seats?: number };

/** A company's unnamed seats, let in together, would fill the screen with one line ten times. */
function foldSeats(lines: PersonLine[]): Line[] {
  const same = ['partyId', 'name', 'table', 'origin', 'deleted', 'servedBy', 'arrivedAt'] as const;
  const folded: Line[] = [];
  for (const line of lines) {
    const last = folded.at(-1);
    if (last && same.every((key) => last[key] === line[key])) last.seats = (last.seats ?? 1) + 1;
    else folded.push({ ...line });
  }
  return folded;
}

function People({ lines }: { lines: Line[] }): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  return (
    <ul className={styles.lines}>
      {lines.map((line) => (
        <li key={line.id}>
          <div>
            <span className="serif">
              {say.name(line)}
              {line.seats && ` × ${line.seats}`}
            </span>
            <span className={`caps ${styles.mark}`}>{marksText(line, say)}</span>
            <small>
              {joined(
                say.table(line.table),
                say.company(line),
                line.attended && t('servedBy', { name: line.servedBy }),
              )}
            </small>
          </div>
          {line.attended && <time>{say.arrival(line)}</time>}
        </li>
      ))}
    </ul>
  );
}

export function LatestArrivals({ lines }: { lines: PersonLine[] }): ReactElement {
  const t = useTexts(liveTexts);
  return (
    <Section title={t('latest')} hint={lines.length === 0 && t('nobodyYet')}>
      <People lines={foldSeats(lines)} />
    </Section>
  );
}

export function StillMissing({ count }: { count: number }): ReactElement {
  const t = useTexts(liveTexts);
  const { term } = useWording();
  const { shown, more } = useShowMore(count, 20);
  const lines = useFromList(useCallback((list: EventList) => linesOf(list, 'noShows', 0, shown), [shown]));
  return (
    <Section title={t('missing')} hint={count === 0 ? t('nobodyMissing') : term('people', { count })}>
      <People lines={lines} />
      {more}
    </Section>
  );
}

export function ArrivalsByTable(): ReactElement {
  const t = useTexts(liveTexts);
  const tables = useFromList(tablesOf);
  const { shown, more } = useShowMore(tables.length, 120);
  return (
    <Section title={t('tables')} hint={tables.length === 0 && t('noTables')}>
      <ul className={styles.tables}>
        {tables.slice(0, shown).map(({ key, label, arrived, expected }) => (
          <li key={key}>
            <span className="serif">{label}</span> <small>{t('arrivedOf', { arrived, expected })}</small>
            <div className={styles.progress}>
              <div style={{ width: `${(100 * arrived) / Math.max(1, expected)}%` }} />
            </div>
          </li>
        ))}
      </ul>
      {more}
    </Section>
  );
}
