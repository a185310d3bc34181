interface Spot {
  pageX: number;
  pageY: number;
}

export const DOUBLE_TAP_MS = 500;
/** How far a thumb strays between two taps. Less than lies between the middles of two controls. */
const STRAY = 24;

let last = { pageX: 0, pageY: 0, at: -Infinity };

export function noteTap({ pageX, pageY }: Spot, at: number): void {
  last = { pageX, pageY, at };
}

/** Told by its place and not its target: the first tap has often put another screen's control under the thumb. */
export function repeatsTap({ pageX, pageY }: Spot, at: number): boolean {
  return at - last.at < DOUBLE_TAP_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < STRAY;
}
