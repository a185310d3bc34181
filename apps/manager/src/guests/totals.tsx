import { useCounters, useLanguage, useTexts } from '@guestlist/client/react';
import { bands } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { occasionTexts } from '@guestlist/messages/occasions';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import styles from './guests.module.css';
import type { Totals } from './shown-people';

export const Counters = memo(function Counters(): ReactElement {
  const language = useLanguage();
  const counters = useCounters({
    early: ['total', 'confirmed', 'declined', 'awaited'],
    onTheDay: ['total', 'present', 'left', 'notArrived', 'walkIns'],
  });
  return (
    <dl className={styles.counters}>
      {counters.map(({ name, label, count }) => (
        <div key={name} data-testid={`count-${name}`}>
          <dt className="caps">{label}</dt>
          <dd className="serif">{count.toLocaleString(language)}</dd>
        </div>
      ))}
    </dl>
  );
});

/** The foot of the ledger: what the rows on show add up to. */
export function ShownTotals({ totals, children }: { totals: Totals; children: ReactNode }): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  const occasions = useTexts(occasionTexts);
  const waitingText = useTexts(waitingTexts);
  const byBand = bands
    .filter((band) => totals.bands[band] > 0)
    .map((band) => t(`bands.${band}`, { count: totals.bands[band] }));
  return (
    <footer className={styles.totals}>
      <output aria-label={t('totals')}>
        <b className="serif">
          {word('people', { count: totals.people })} · {word('parties', { count: totals.parties })}
        </b>{' '}
        <span>{byBand.join(', ')}</span>
        {totals.uncounted > 0 && <span> {occasions('uncounted', { count: totals.uncounted })}</span>}
        {totals.waiting > 0 && <span> {waitingText('waiting', { count: totals.waiting })}</span>}
        {totals.occasions.map(({ name, invited, confirmed }, place) => (
          <span key={place}> {occasions('total', { name, invited, confirmed })}</span>
        ))}
      </output>
      {children}
    </footer>
  );
}
