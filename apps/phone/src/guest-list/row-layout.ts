import type { FoundGuests, SearchSection, SectionSpan } from '@guestlist/domain';
import type { ReactElement, ReactNode } from 'react';

type Heading = Exclude<SearchSection, 'all' | 'name'> | 'partOfName' | 'otherSimilar';
/** A row's place in the results, or the heading above a section. */
export type Slot = number | Heading;

export interface Heights {
  row: number;
  heading: number;
}

export interface SlotListProps {
  found: FoundGuests;
  /** The list returns to its top when this changes. */
  subject: unknown;
  /** In a browser, the row that the arrow keys have reached is kept in view. */
  markedRow: number | undefined;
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

/** Names and similar names can each come twice, and the second time are weaker matches. */
function headingOf(sections: readonly SectionSpan[], { section, start }: SectionSpan): Heading | undefined {
  if (section === 'all') return undefined;
  const followsSimilar = sections.some((earlier) => earlier.start < start && earlier.section === 'similar');
  if (section === 'name') return followsSimilar ? 'partOfName' : undefined;
  return section === 'similar' && followsSimilar ? 'otherSimilar' : section;
}

export function topOfRow(sections: readonly SectionSpan[], heights: Heights, row: number): number {
  const headings = sections.filter((span) => span.start <= row && headingOf(sections, span));
  return row * heights.row + headings.length * heights.heading;
}

/** The slots that show between two offsets. Heights are fixed, so this costs the same for a list of any length. */
export function windowOf(sections: readonly SectionSpan[], heights: Heights, from: number, to: number): RowWindow {
  const window: RowWindow = { slots: [], top: 0, height: 0 };
  function show(slot: Slot, top: number): void {
    if (window.slots.push(slot) === 1) window.top = top;
  }
  for (const span of sections) {
    const { start, length } = span;
    const heading = headingOf(sections, span);
    if (heading) {
      if (window.height + heights.heading > from && window.height < to) show(heading, window.height);
      window.height += heights.heading;
    }
    const first = Math.max(Math.floor((from - window.height) / heights.row), 0);
    const end = Math.min(Math.ceil((to - window.height) / heights.row), length);
    for (let row = first; row < end; row++) show(start + row, window.height + row * heights.row);
    window.height += length * heights.row;
  }
  return window;
}
