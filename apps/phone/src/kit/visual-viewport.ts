import { create } from 'zustand';

/**
 * For browsers only. Chrome shrinks the window for the keyboard. Safari lays the keyboard over the page, which only
 * `visualViewport` tells of, and may slide the page up to show the field in use.
 */
export const useVisualViewport = create(() => ({ keyboard: 0, slidUp: 0 }));

// Measured on a change and not in a render, where it would force a layout at every keystroke.
function measure(this: VisualViewport): void {
  // A pinch shrinks the viewport too, and is no keyboard.
  const keyboard = this.scale > 1 ? 0 : Math.round(document.documentElement.clientHeight - this.height);
  useVisualViewport.setState({ keyboard: Math.max(keyboard, 0), slidUp: Math.round(this.offsetTop) });
}

visualViewport?.addEventListener('resize', measure);
visualViewport?.addEventListener('scroll', measure);
