import type { ReactElement } from 'react';
import { windowOf, type SlotListProps } from './row-layout';
import './slot-list.css';
import { useViewport } from './use-viewport';

/** In a browser the list library measures the page at every keystroke, and weighs 56 KB. Fixed heights need neither. */
export function SlotList({ found, subject, heights, renderSlot, empty }: SlotListProps): ReactElement {
  const { from, to, ref, onScroll } = useViewport(subject, heights.row);
  const { slots, top, height } = windowOf(found.sections, heights, from, to);
  return (
    <div className="slot-list">
      <div ref={ref} onScroll={onScroll} data-testid="guest-rows">
        <div style={{ height, paddingTop: top }}>{slots.map(renderSlot)}</div>
        {found.length === 0 && empty}
      </div>
    </div>
  );
}
