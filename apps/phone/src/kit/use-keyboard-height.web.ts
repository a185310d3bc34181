import { useVisualViewport } from './visual-viewport';

export function useKeyboardHeight(): number {
  return useVisualViewport(({ keyboard }) => keyboard);
}
