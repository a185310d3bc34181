import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { bands } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { memo, type ReactElement, type ReactNode } from 'react';
import styles from './guests.module.css';
import type { Totals } from './shown-people';

export const Counters = memo(function Counters(): ReactElement {
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const counts = useEventState((state) => state.counts);
  return (
    <dl className={styles.counters}>
      {(['total', 'present', 'left', 'notArrived', 'walkIns'] as const).map((name) => (
        <div key={name} data-testid={`count-${name}`}>
          <dt className="caps">{word(`counts.${name}`)}</dt>
          <dd className="serif">{counts[name].toLocaleString(language)}</dd>
        </div>
      ))}
    </dl>
  );
});

/** The foot of the ledger: what the rows on show add up to. */
export function ShownTotals({ totals, children }: { totals: Totals; children: ReactNode }): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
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
      </output>
      {children}
    </footer>
  );
}
