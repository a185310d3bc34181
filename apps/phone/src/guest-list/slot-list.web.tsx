import type { ReactElement } from 'react';
import { RefreshControl } from '../kit';
import { windowOf, type SlotListProps } from './row-layout';
import { useViewport } from './use-viewport';

/** Contained, and no flex item: the browser lays out new rows without visiting the rest of the page. */
const SCROLLER = { position: 'absolute', inset: 0, contain: 'strict', overflow: 'hidden auto' } as const;
const ROWS = { display: 'flex', flexDirection: 'column', boxSizing: 'border-box', overflowAnchor: 'none' } as const;

/** In a browser the list library measures the page at every keystroke, and weighs 56 KB. Fixed heights need neither. */
export function SlotList({ found, subject, heights, renderSlot, refresh, empty }: SlotListProps): ReactElement {
  const { from, to, ref, onScroll } = useViewport(subject, heights.row);
  const { slots, top, height } = windowOf(found.sections, heights, from, to);
  return (
    <RefreshControl {...refresh}>
      <div ref={ref} onScroll={onScroll} style={SCROLLER} data-testid="guest-rows">
        <div style={{ ...ROWS, height, paddingTop: top }}>{slots.map(renderSlot)}</div>
        {found.length === 0 && empty}
      </div>
    </RefreshControl>
  );
}
