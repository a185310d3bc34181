import { useEvent } from '@guestlist/client/react';
import { useLocalStorage } from '@mantine/hooks';
import { useMemo } from 'react';
import type { GuestColumn } from './columns';

const USUAL: Record<'order' | 'hidden', string[]> = { order: [], hidden: [] };

export interface ColumnLayout {
  /** Every column, in the chosen order. The name is always first. */
  ordered: GuestColumn[];
  shown: GuestColumn[];
  toggle: (key: string) => void;
  move: (key: string, by: 1 | -1) => void;
  reset: () => void;
}

/** Which of an event's columns this browser shows, and in what order. */
export function useColumnLayout(columns: GuestColumn[]): ColumnLayout {
  const key = `columns/${useEvent().eventId}`;
  const [{ order, hidden }, keep] = useLocalStorage({ key, defaultValue: USUAL, getInitialValueInEffect: false });
  return useMemo(() => {
    const keys = [...new Set(['name', ...order, ...columns.map((column) => column.key)])];
    const byKey = new Map(columns.map((column) => [column.key, column]));
    const ordered = keys.flatMap((each) => byKey.get(each) ?? []);
    return {
      ordered,
      shown: ordered.filter((column) => !hidden.includes(column.key)),
      toggle: (one) =>
        keep({ order, hidden: hidden.includes(one) ? hidden.filter((each) => each !== one) : [...hidden, one] }),
      move(one, by) {
        const moved = ordered.map((column) => column.key);
        const place = moved.indexOf(one);
        moved.splice(place + by, 0, ...moved.splice(place, 1));
        keep({ order: moved, hidden });
      },
      reset: () => keep(USUAL),
    };
  }, [columns, order, hidden, keep]);
}
