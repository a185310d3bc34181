import { Fragment, useEffect, type ReactElement } from 'react';
import { RefreshControl } from '../kit';
import { noteScroll, touchWatchers } from './deliberate-tap';
import { topOfRow, windowOf, type SlotListProps } from './row-layout';
import { useViewport } from './use-viewport';

/** Contained, and no flex item: the browser lays out new rows without visiting the rest of the page. */
const SCROLLER = { position: 'absolute', inset: 0, contain: 'strict', overflow: 'hidden auto' } as const;
const ROWS = { display: 'flex', flexDirection: 'column', boxSizing: 'border-box', overflowAnchor: 'none' } as const;

/** In a browser the list library measures the page at every keystroke, and weighs 56 KB. Fixed heights need neither. */
export function SlotList(props: SlotListProps): ReactElement {
  const { found, subject, markedRow, heights, renderSlot, refresh, empty } = props;
  const { from, to, ref, onScroll } = useViewport(subject, heights.row);
  const { slots, top, height } = windowOf(found.sections, heights, from, to);
  const markedTop = markedRow === undefined ? undefined : topOfRow(found.sections, heights, markedRow);
  useEffect(() => {
    if (markedTop === undefined || !ref.current) return;
    const { scrollTop, clientHeight } = ref.current;
    ref.current.scrollTo({ top: Math.min(markedTop, Math.max(scrollTop, markedTop + heights.row - clientHeight)) });
  }, [ref, markedTop, heights.row]);
  return (
    <RefreshControl {...refresh}>
      <div
        ref={ref}
        onScroll={onScroll}
        onScrollCapture={noteScroll}
        {...touchWatchers}
        style={SCROLLER}
        data-testid="guest-rows"
      >
        <div style={{ ...ROWS, height, paddingTop: top }}>
          {slots.map((slot) => (
            <Fragment key={slot}>{renderSlot(slot)}</Fragment>
          ))}
        </div>
        {found.length === 0 && empty}
      </div>
    </RefreshControl>
  );
}
