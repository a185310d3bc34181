import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from '../kit';
import { useSearch } from './door-state';

/** Under this height, three results do not fit between the list's bars. */
const ROOMY_HEIGHT = 520;

export function useIsShort(): boolean {
  return useWindowDimensions().height - useKeyboardHeight() < ROOMY_HEIGHT;
}

/** A search is on and its results are short of room, so the bars around them give way. */
export function useIsCrowded(): boolean {
  const isShort = useIsShort();
  return useSearch(({ query }) => isShort && Boolean(query));
}
