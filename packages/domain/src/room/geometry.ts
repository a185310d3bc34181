import type { Spot } from '../model/floor-plan';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its middle. */
export type Box = Point & Size & { turn?: number };

export const SEAT_RADIUS = 22;
/** From a table's edge to the far side of its chairs. */
const CHAIR_DEPTH = 2 * SEAT_RADIUS + 6;
const ELBOW_ROOM = 56;
const LONG_TABLE_DEPTH = 100;
const SMALLEST_RADIUS = 60;

/** A table before it is turned, around the point (0, 0). Its size takes in the chairs. */
export interface TableShape extends Size {
  top: Size;
  /** An SVG path. */
  outline: string;
  /** Clockwise, so that those who follow each other sit side by side. */
  seats: Point[];
}

export function circlePath({ x, y }: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

export function rectanglePath({ width, height }: Size): string {
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
}

export function turned({ x, y }: Point, degrees = 0): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return { x: Math.round(x * cos - y * sin), y: Math.round(x * sin + y * cos) };
}

function roundTable(chairs: number, sizedFor: number): TableShape {
  const radius = Math.max(SMALLEST_RADIUS, Math.round((sizedFor * ELBOW_ROOM) / (2 * Math.PI)));
  const first = { x: 0, y: SEAT_RADIUS - CHAIR_DEPTH - radius };
  const across = 2 * (radius + CHAIR_DEPTH);
  return {
    width: across,
    height: across,
    top: { width: 2 * radius, height: 2 * radius },
    outline: circlePath({ x: 0, y: 0 }, radius),
    seats: Array.from({ length: chairs }, (_, place) => turned(first, (360 * place) / chairs)),
  };
}

function longTable(chairs: number, sizedFor: number): TableShape {
  const perSide = Math.max(2, Math.ceil(sizedFor / 2));
  const top = { width: perSide * ELBOW_ROOM, height: LONG_TABLE_DEPTH };
  const y = SEAT_RADIUS - CHAIR_DEPTH - top.height / 2;
  const seats = Array.from({ length: chairs }, (_, place) =>
    turned({ x: ((place % perSide) + 0.5) * ELBOW_ROOM - top.width / 2, y }, place < perSide ? 0 : 180),
  );
  return { width: top.width, height: top.height + 2 * CHAIR_DEPTH, top, outline: rectanglePath(top), seats };
}

export function tableShape({ long }: Pick<Spot, 'long'>, chairs: number, sizedFor: number): TableShape {
  return (long ? longTable : roundTable)(chairs, sizedFor);
}

/** The room that something takes once it is turned. */
export function extentOf({ width, height }: Size, turn: number | undefined): Size {
  const [along, across] = [turned({ x: width, y: 0 }, turn), turned({ x: 0, y: height }, turn)];
  return { width: Math.abs(along.x) + Math.abs(across.x), height: Math.abs(along.y) + Math.abs(across.y) };
}

export interface Bounds extends Point, Size {
  left: number;
  top: number;
}

export function boundsOf(boxes: readonly Box[], margin = 0): Bounds {
  if (boxes.length === 0) return { x: 0, y: 0, left: -margin, top: -margin, width: 2 * margin, height: 2 * margin };
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    const { width, height } = extentOf(box, box.turn);
    [left, right] = [Math.min(left, box.x - width / 2 - margin), Math.max(right, box.x + width / 2 + margin)];
    [top, bottom] = [Math.min(top, box.y - height / 2 - margin), Math.max(bottom, box.y + height / 2 + margin)];
  }
  const middle = { x: Math.round((left + right) / 2), y: Math.round((top + bottom) / 2) };
  return { ...middle, left, top, width: right - left, height: bottom - top };
}
