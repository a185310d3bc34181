import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { windowOf, type SlotListProps } from './row-layout';
import { useViewport } from './use-viewport';

/** In a browser the list library measures the page at every keystroke, and weighs 56 KB. Fixed heights need neither. */
export function SlotList({ found, subject, heights, renderSlot, empty }: SlotListProps): ReactElement {
  const { from, to, scrollProps } = useViewport(subject, heights.row);
  const { slots, top, height } = windowOf(found.sections, heights, from, to);
  return (
    <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" testID="guest-rows">
      <View style={{ height, paddingTop: top }}>{slots.map(renderSlot)}</View>
      {found.length === 0 && empty}
    </ScrollView>
  );
}
