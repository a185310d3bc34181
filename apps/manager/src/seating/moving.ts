import type { TableUsage } from '@guestlist/domain';
import { createContext, useContext, useState, type DragEvent, type HTMLAttributes } from 'react';

const DRAG_TYPE = 'application/x-guestlist-people';

/** People on their way to another table. */
export interface Moving {
  who: string;
  /** Where they sit now. */
  table: string | undefined;
  personIds: string[];
}

export interface Seating {
  /** The parties that the search found, if there is one. */
  found: ReadonlySet<string> | undefined;
  /** Asks where to. `handle` is what was pressed. */
  ask: (moving: Moving, handle: HTMLElement) => void;
  move: (moving: Moving, table: string | undefined) => Promise<void>;
  swap: (one: Moving, other: Moving) => Promise<void>;
  /** Missing for the client, who cannot change a table. */
  edit?: (table: TableUsage) => void;
}

export const SeatingContext = createContext<Seating | undefined>(undefined);

export function useSeating(): Seating {
  const seating = useContext(SeatingContext);
  if (!seating) throw new Error('No SeatingContext above this component');
  return seating;
}

export function pickUp({ dataTransfer }: DragEvent, moving: Moving): void {
  dataTransfer.setData(DRAG_TYPE, JSON.stringify(moving));
  dataTransfer.effectAllowed = 'move';
}

export function carriesPeople({ dataTransfer }: DragEvent): boolean {
  return dataTransfer.types.includes(DRAG_TYPE);
}

export function droppedPeople(event: DragEvent): Moving {
  event.preventDefault();
  return JSON.parse(event.dataTransfer.getData(DRAG_TYPE)) as Moving;
}

/** Makes an element seat whoever is dropped on it. */
export function useDropTarget(table: string | undefined): HTMLAttributes<HTMLElement> & { 'data-hovered': boolean } {
  const { move } = useSeating();
  const [isHovered, setHovered] = useState(false);
  function hover(event: DragEvent): void {
    if (!carriesPeople(event)) return;
    event.preventDefault();
    setHovered(true);
  }
  return {
    'data-hovered': isHovered,
    onDragEnter: hover,
    onDragOver: hover,
    onDragLeave: () => setHovered(false),
    onDrop(event) {
      setHovered(false);
      void move(droppedPeople(event), table);
    },
  };
}

/** Where the keyboard carries on once the people of `handle` have left: the next party there, else the one before. */
export function neighbourOf(handle: HTMLElement): HTMLElement | undefined {
  const entry = handle.closest('[data-party]');
  const place = handle.closest('section');
  const entries = [...(place?.querySelectorAll('[data-party]') ?? [])];
  const at = entries.findIndex((each) => each === entry);
  const lead = (each: Element | null | undefined): HTMLElement | undefined =>
    each?.querySelector<HTMLElement>('[role=button]') ?? undefined;
  if (lead(entry) !== handle) return lead(entry);
  return lead(entries[at + 1] ?? entries[at - 1]) ?? place?.querySelector('button') ?? undefined;
}
