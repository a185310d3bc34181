import { noteTap, repeatsTap } from '@guestlist/client/double-tap';

/** A button that is meant to be pressed in quick succession, such as Undo, says so with `data-repeats`. */
function actsOnce({ target }: Event): boolean {
  return target instanceof Element && target.closest(':is(button, a, [role="button"]):not([data-repeats])') !== null;
}

function ignore(event: Event): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/**
 * Makes a double click, a double tap and a held Enter one press, on every button of the page. The first press has often
 * slid another guest's button under the pointer, so no button could tell this by itself.
 */
export function ignoreSecondClicks(): void {
  let lastActed = false;
  const first = { capture: true, passive: false };

  function onClick(click: MouseEvent): void {
    // Only a mouse's count is trusted: a browser may count taps on neighbouring rows together.
    const isSecond = click.detail > 1 && (click as PointerEvent).pointerType !== 'touch';
    if (isSecond && (lastActed || actsOnce(click))) return ignore(click);
    lastActed = actsOnce(click);
    noteTap(click, click.timeStamp);
  }

  function onTouchEnd(ending: TouchEvent): void {
    const touch = ending.changedTouches[0];
    if (lastActed && touch && ending.cancelable && repeatsTap(touch, ending.timeStamp)) ignore(ending);
  }

  addEventListener('click', onClick, first);
  addEventListener('touchend', onTouchEnd, first);
  addEventListener('keydown', (key) => key.repeat && key.key === 'Enter' && actsOnce(key) && ignore(key), first);
}
