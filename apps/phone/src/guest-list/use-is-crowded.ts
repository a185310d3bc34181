import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from '../kit';
import { useAdmission, useSearch } from './door-state';

/** Under this height, three results do not fit between the list's bars. */
const ROOMY_HEIGHT = 520;
/** The same with the place card and a banner showing. */
const ROOMY_WITH_CARD = 720;

function useHeight(): number {
  return useWindowDimensions().height - useKeyboardHeight();
}

/** What gives way to the place card on a short screen: first the counters, then the filters. */
export function useRoomForCard(): { hidesCounters: boolean; hidesFilters: boolean } {
  const height = useHeight();
  const hidesCounters = useAdmission(({ admission }) => height < ROOMY_WITH_CARD && admission !== undefined);
  return { hidesCounters, hidesFilters: hidesCounters && height < ROOMY_HEIGHT };
}

/** A search is on and its results are short of room, so the bars around them give way. */
export function useIsCrowded(): boolean {
  const isShort = useHeight() < ROOMY_HEIGHT;
  return useSearch(({ query }) => isShort && Boolean(query));
}
