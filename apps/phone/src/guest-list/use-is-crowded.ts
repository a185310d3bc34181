import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSearch } from './door-state';

/** Under this height, three results do not fit between the list's bars. */
const ROOMY_HEIGHT = 520;

/** A browser's window shrinks for the keyboard. A native one does not, and reports the keyboard instead. */
export function useIsShort(): boolean {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboardHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height - keyboardHeight < ROOMY_HEIGHT;
}

/** A search is on and its results are short of room, so the bars around them give way. */
export function useIsCrowded(): boolean {
  const isShort = useIsShort();
  return useSearch(({ query }) => isShort && Boolean(query));
}
