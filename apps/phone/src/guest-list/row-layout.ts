import type { FoundGuests, SearchSection, SectionSpan } from '@guestlist/domain';
import type { ReactElement, ReactNode } from 'react';

/** A row's place in the results, or the heading above a section. */
export type Slot = number | Exclude<SearchSection, 'all' | 'name'>;

export interface Heights {
  row: number;
  heading: number;
}

export interface SlotListProps {
  found: FoundGuests;
  /** The list returns to its top when this changes. */
  subject: unknown;
  heights: Heights;
  renderSlot: (slot: Slot) => ReactNode;
  refresh: { refreshing: boolean; onRefresh: () => void };
  empty: ReactElement | undefined;
}

export interface RowWindow {
  slots: Slot[];
  /** Where the first of the slots lies. */
  top: number;
  /** Of the whole list. */
  height: number;
}

/** The slots that show between two offsets. Heights are fixed, so this costs the same for a list of any length. */
export function windowOf(sections: readonly SectionSpan[], heights: Heights, from: number, to: number): RowWindow {
  const window: RowWindow = { slots: [], top: 0, height: 0 };
  function show(slot: Slot, top: number): void {
    if (window.slots.push(slot) === 1) window.top = top;
  }
  for (const { section, start, length } of sections) {
    if (section !== 'all' && section !== 'name') {
      if (window.height + heights.heading > from && window.height < to) show(section, window.height);
      window.height += heights.heading;
    }
    const first = Math.max(Math.floor((from - window.height) / heights.row), 0);
    const end = Math.min(Math.ceil((to - window.height) / heights.row), length);
    for (let row = first; row < end; row++) show(start + row, window.height + row * heights.row);
    window.height += length * heights.row;
  }
  return window;
}
