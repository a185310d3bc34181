import { useEvent, useFromList, useNaming, useTexts } from '@guestlist/client/react';
import { editIntents, tableKey, tableLabel, type EventList, type Intent, type TableUsage } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { useCallback } from 'react';
import { useSubmit } from '../kit/use-submit';
import type { Moving, Seating } from './moving';
import { sittersAt } from './seating-plan';

const SWAPS_OFFERED = 12;

function isAt({ table = '' }: Moving, other = ''): boolean {
  return tableKey(table) === tableKey(other);
}

export function useMoves(): Pick<Seating, 'move' | 'swap'> {
  const t = useTexts(seatingTexts);
  const { state } = useEvent();
  const submit = useSubmit();
  const seat = ({ personIds }: Moving, table: string | undefined): Intent[] =>
    editIntents(personIds, { table: table ?? null }, state.getState().version);
  return {
    async move(moving, to) {
      const { who } = moving;
      const done = to === undefined ? t('unseatedNow', { who }) : t('moved', { who, table: tableLabel(to) });
      if (!isAt(moving, to)) await submit(seat(moving, to), done);
    },
    async swap(one, other) {
      const done = t('swapped', { one: one.who, other: other.who });
      if (!isAt(one, other.table)) await submit([...seat(one, other.table), ...seat(other, one.table)], done);
    },
  };
}

/** The parties at a table with whom those who are moving could change places. */
export function useSwaps(moving: Moving, table: TableUsage | undefined): Moving[] {
  const name = useNaming();
  const key = table && moving.table !== undefined && !isAt(moving, table.label) ? table.key : undefined;
  const sitters = useFromList(useCallback((list: EventList) => (key === undefined ? [] : sittersAt(list, key)), [key]));
  return sitters.slice(0, SWAPS_OFFERED).map(({ people }) => {
    const personIds = people.map(({ id }) => id);
    return { who: name(personIds), table: table?.label, personIds };
  });
}
