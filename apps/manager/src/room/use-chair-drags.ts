import { useEvent, useNaming } from '@guestlist/client/react';
import { tableKey } from '@guestlist/domain';
import { useRef, type DragEvent, type HTMLAttributes } from 'react';
import { carriesPeople, droppedPeople, pickUp, useSeating, type Moving } from '../seating/moving';
import { sittersAt } from '../seating/seating-plan';

function nearest({ target }: DragEvent, what: 'person' | 'table'): HTMLElement | null {
  return target instanceof Element ? target.closest(`[data-${what}]`) : null;
}

/** Dragging people to and from the plan. One element listens for thousands of chairs, and a drag draws none of them again. */
export function useChairDrags(): HTMLAttributes<HTMLElement> {
  const { state } = useEvent();
  const { move, swap } = useSeating();
  const name = useNaming();
  const hovered = useRef<HTMLElement | null>(null);

  function hover(element: HTMLElement | null): void {
    if (element === hovered.current) return;
    hovered.current?.removeAttribute('data-target');
    element?.setAttribute('data-target', '');
    hovered.current = element;
  }

  function whoSitsAt(event: DragEvent, withParty: boolean): Moving | undefined {
    const { list } = state.getState();
    const personId = nearest(event, 'person')?.dataset.person;
    const table = nearest(event, 'table')?.dataset.table;
    if (!list || personId === undefined || table === undefined) return undefined;
    const party = sittersAt(list, tableKey(table)).find(({ people }) => people.some(({ id }) => id === personId));
    const personIds = withParty && party ? party.people.map(({ id }) => id) : [personId];
    return { who: name(personIds), table, personIds };
  }

  function onDragOver(event: DragEvent): void {
    const table = carriesPeople(event) ? nearest(event, 'table') : null;
    hover(table && (nearest(event, 'person') ?? table));
    if (table) event.preventDefault();
  }

  return {
    onDragStart(event) {
      const moving = whoSitsAt(event, false);
      if (moving) pickUp(event, moving);
    },
    onDragEnter: onDragOver,
    onDragOver,
    onDragLeave: () => hover(null),
    onDrop(event) {
      hover(null);
      const table = nearest(event, 'table')?.dataset.table;
      if (table === undefined || !carriesPeople(event)) return;
      const moving = droppedPeople(event);
      // Someone with no table has none to give in exchange, and just joins this one.
      const other = moving.table === undefined ? undefined : whoSitsAt(event, moving.personIds.length > 1);
      void (other ? swap(moving, other) : move(moving, table));
    },
  };
}
