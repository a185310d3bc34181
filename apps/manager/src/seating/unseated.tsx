import { useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { needsSeat, type EventList } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useDropTarget, useSeating } from './moving';
import { sittersAt, UNSEATED, type Sitters } from './seating-plan';
import styles from './seating.module.css';
import { SittersEntry } from './sitters-entry';

const USUAL_ENTRY_HEIGHT = 44;
const hasDeclined = ({ people }: Sitters): boolean => !people.some(needsSeat);

/** Those who declined need no table. They come last, in case they change their minds. */
function unseatedIn(list: EventList): Sitters[] {
  return sittersAt(list, UNSEATED).sort((a, b) => Number(hasDeclined(a)) - Number(hasDeclined(b)));
}

/** With `hidesNobody`, those whom a search found come first and the others stay. */
export function Unseated({ hidesNobody }: { hidesNobody?: boolean }): ReactElement {
  const t = useTexts(seatingTexts);
  const language = useLanguage();
  const { found } = useSeating();
  const all = useFromList(unseatedIn);
  const shown = useMemo(() => {
    if (!found) return all;
    const others = hidesNobody ? all.filter(({ party }) => !found.has(party.id)) : [];
    return [...all.filter(({ party }) => found.has(party.id)), ...others];
  }, [all, found, hidesNobody]);
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const rows = useVirtualizer({
    count: shown.length,
    getScrollElement: () => scroller,
    estimateSize: () => USUAL_ENTRY_HEIGHT,
    // Heights are remembered by key. By place, a party would take the height of the one that had just been seated.
    getItemKey: useCallback((index: number) => shown[index]?.party.id ?? index, [shown]),
    overscan: 8,
  });
  const count = all.reduce((sum, { people }) => sum + people.filter(needsSeat).length, 0);
  return (
    <section className={styles.unseated} aria-label={t('unseated')} {...useDropTarget(undefined)}>
      <header className={styles.heading}>
        <h2>{t('unseated')}</h2>
        <span>{count.toLocaleString(language)}</span>
      </header>
      <div ref={setScroller} className={styles.scroller}>
        {shown.length === 0 && <p className={styles.nothing}>{t(all.length === 0 ? 'allSeated' : 'noMatch')}</p>}
        <div style={{ height: rows.getTotalSize() }} className={styles.track}>
          {rows.getVirtualItems().map(({ index, start }) => {
            const sitters = shown[index];
            return (
              sitters && (
                <div key={sitters.party.id} ref={rows.measureElement} data-index={index} style={{ top: start }}>
                  <SittersEntry sitters={sitters} />
                </div>
              )
            );
          })}
        </div>
      </div>
    </section>
  );
}
