/**
 * A row's control checks someone in with no further step, on a screen that never sleeps. So the list tells this file of
 * every touch, and the control acts only on one finger that lands on a still list, stays put and lifts soon. A scroll
 * moves. A pocket or a palm lingers, and presses in several places.
 */

const LONGEST_TAP_MS = 700;
const SLIDE = 12;
/** A touch this soon after the list moved was meant to stop it. */
const AFTER_SCROLL_MS = 150;
/** A touch this soon after a pocket's is taken for the pocket's too. */
const AFTER_POCKET_MS = 1000;
/** A press later than this after a touch came from a mouse, a key or a screen reader. */
const PRESS_FOLLOWS_MS = 400;

interface Point {
  pageX: number;
  pageY: number;
}

interface Touching {
  nativeEvent: { touches: ArrayLike<Point> };
}

let touch: { from: Point; startedAt: number; endedAt?: number; isStray: boolean } | undefined;
let calmFrom = 0;

function distrustFor(duration: number): void {
  calmFrom = Math.max(calmFrom, performance.now() + duration);
}

function lingered(): boolean {
  return touch !== undefined && (touch.endedAt ?? performance.now()) - touch.startedAt > LONGEST_TAP_MS;
}

function onTouchStart({ nativeEvent: { touches } }: Touching): void {
  if (touches.length > 1) distrustFor(AFTER_POCKET_MS);
  const { pageX = 0, pageY = 0 } = touches[0] ?? {};
  const startedAt = performance.now();
  touch = { from: { pageX, pageY }, startedAt, isStray: startedAt < calmFrom };
}

function onTouchMove({ nativeEvent: { touches } }: Touching): void {
  const to = touches[0];
  if (touch && to && Math.hypot(to.pageX - touch.from.pageX, to.pageY - touch.from.pageY) > SLIDE) touch.isStray = true;
}

function onTouchEnd({ nativeEvent: { touches } }: Touching): void {
  if (!touch) return;
  touch.endedAt = performance.now();
  if (touches.length > 0 || (lingered() && !touch.isStray)) distrustFor(AFTER_POCKET_MS);
}

export const touchWatchers = { onTouchStart, onTouchMove, onTouchEnd, onTouchCancel: onTouchEnd };

export function noteScroll(): void {
  // Only a finger's own scroll counts, and not the list's return to its top for a new search.
  if (touch?.isStray) distrustFor(AFTER_SCROLL_MS);
}

export function isDeliberateTap(): boolean {
  if (!touch || performance.now() - (touch.endedAt ?? Infinity) > PRESS_FOLLOWS_MS) return true;
  return !touch.isStray && !lingered();
}
