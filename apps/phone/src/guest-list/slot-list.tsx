import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { noteScroll, touchWatchers } from './deliberate-tap';
import { windowOf, type Slot, type SlotListProps } from './row-layout';

/** The list is given this many rows, and more as it scrolls, so a keystroke's cost does not grow with the event. */
const FIRST_ROWS = 30;
const GROWTH = 3;

export function SlotList({ found, subject, heights, renderSlot, refresh, empty }: SlotListProps): ReactElement {
  const [grown, setGrown] = useState({ subject, rows: FIRST_ROWS });
  const rows = grown.subject === subject ? grown.rows : FIRST_ROWS;
  const { row, heading } = heights;
  const slots = useMemo(
    () => windowOf(found.sections, { row, heading }, 0, rows * row).slots,
    [found, row, heading, rows],
  );
  const scroller = useRef<LegendListRef>(null);
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) void scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <LegendList<Slot>
      key={row}
      ref={scroller}
      style={{ flex: 1 }}
      data={slots}
      extraData={renderSlot}
      keyExtractor={String}
      renderItem={({ item }) => renderSlot(item)}
      recycleItems
      estimatedItemSize={row}
      getFixedItemSize={(slot) => (typeof slot === 'string' ? heading : row)}
      maintainVisibleContentPosition={false}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
        noteScroll();
      }}
      {...touchWatchers}
      onEndReached={() => slots.at(-1) !== found.length - 1 && setGrown({ subject, rows: rows * GROWTH })}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={empty}
      testID="guest-rows"
      {...refresh}
    />
  );
}
