import type { GuestRow } from '@guestlist/domain';
import type { TextInputKeyPressEvent } from 'react-native';
import { useList } from '../event/use-open-event';
import { setQuery, useMarkedRow, useSearch, type RowTarget } from './door-state';
import { findAtDoor } from './find-at-door';
import { targetOf } from './row-wording';

/** On a touch screen, Enter is the key that puts the keyboard away. */
const hasMouse = (): boolean => 'matchMedia' in globalThis && matchMedia('(pointer: fine)').matches;

/** For the search box. The arrows mark a row, and Enter does what that row's control does. It never acts unmarked. */
export function useRowKeys(onCheckIn: (target: RowTarget) => unknown): (event: TextInputKeyPressEvent) => void {
  const list = useList();
  const rowAt = (place: number): GuestRow | undefined => findAtDoor(list, useSearch.getState()).rowAt(place);
  function mark(place: number): void {
    const row = rowAt(place);
    if (row) useMarkedRow.setState({ marked: { ...targetOf(row), place } });
  }
  return (event) => {
    const { key } = event.nativeEvent;
    const { marked } = useMarkedRow.getState();
    if (key === 'ArrowDown') mark(marked ? marked.place + 1 : 0);
    else if (key === 'ArrowUp') mark(Math.max((marked?.place ?? 0) - 1, 0));
    else if (key === 'Escape') setQuery('');
    else if (key === 'Enter' && marked) onCheckIn(marked);
    else if (key === 'Enter' && hasMouse()) {
      // A similar name is a guess, which takes an arrow to accept.
      if (rowAt(0)?.section === 'name') mark(0);
    } else return;
    event.preventDefault();
  };
}
