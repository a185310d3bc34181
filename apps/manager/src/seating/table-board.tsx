import { useFromList, useTexts } from '@guestlist/client/react';
import type { EventList, TableUsage } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useVirtualizer } from '@tanstack/react-virtual';
import { TriangleAlert } from 'lucide-react';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useDropTarget, useSeating } from './moving';
import { freeSeats, sittersAt } from './seating-plan';
import styles from './seating.module.css';
import { SittersEntry } from './sitters-entry';

const NARROWEST_TABLE = 220;
const USUAL_ROW_HEIGHT = 240;
const PARTIES_AT_A_TIME = 30;

/** Tables in rows, of which only those in view are drawn. */
export function TableBoard({ tables, nothing }: { tables: TableUsage[]; nothing: string }): ReactElement {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [columns, setColumns] = useState(1);
  useEffect(() => {
    if (!scroller) return undefined;
    const sizes = new ResizeObserver(() => setColumns(Math.max(1, Math.floor(scroller.clientWidth / NARROWEST_TABLE))));
    sizes.observe(scroller);
    return () => sizes.disconnect();
  }, [scroller]);
  const rows = useVirtualizer({
    count: Math.ceil(tables.length / columns),
    getScrollElement: () => scroller,
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: 2,
  });
  return (
    <div ref={setScroller} className={styles.scroller}>
      {tables.length === 0 && <p className={styles.nothing}>{nothing}</p>}
      <div className={styles.track} style={{ height: rows.getTotalSize() }}>
        {rows.getVirtualItems().map(({ index, start }) => (
          <div
            key={index}
            ref={rows.measureElement}
            data-index={index}
            className={styles.row}
            style={{ top: start, gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }}
          >
            {tables.slice(index * columns, (index + 1) * columns).map((table) => (
              <Table key={table.key} table={table} />
            ))}
          </div>
        ))}
      </div>
    </div>
  );
}

export function Table({ table }: { table: TableUsage }): ReactElement {
  const t = useTexts(seatingTexts);
  const word = useTexts(vocabulary);
  const { edit, found } = useSeating();
  const { key, label, capacity, expected } = table;
  const sitters = useFromList(useCallback((list: EventList) => sittersAt(list, key), [key]));
  const [most, setMost] = useState(PARTIES_AT_A_TIME);
  // At a very large table, those whom the search found must not be among the hidden.
  const matches = found && sitters.length > most ? sitters.filter(({ party }) => found.has(party.id)) : [];
  const shown = matches.length > 0 ? matches : sitters;
  const over = -(freeSeats(table) ?? 0);
  return (
    <section
      className={styles.table}
      aria-label={word('tableNumber', { table: label })}
      data-over={over > 0}
      {...useDropTarget(label)}
    >
      <header className={styles.heading}>
        <h2>
          {edit ? (
            <button type="button" aria-label={t('edit', { table: label })} onClick={() => edit(table)}>
              {label}
            </button>
          ) : (
            word('tableNumber', { table: label })
          )}
        </h2>
        {over > 0 && (
          <strong>
            <TriangleAlert /> {t('over', { count: over })}{' '}
          </strong>
        )}
        <span>
          {capacity === undefined ? word('people', { count: expected }) : t('taken', { taken: expected, capacity })}
        </span>
      </header>
      {shown.slice(0, most).map((each) => (
        <SittersEntry key={each.party.id} sitters={each} />
      ))}
      {shown.length > most && (
        <button type="button" className={styles.more} onClick={() => setMost(most * 2)}>
          {t('showMore')}
        </button>
      )}
    </section>
  );
}
