import type { Fixture, FixtureKind } from '../model/floor-plan';
import {
  boundsOf,
  circlePath,
  rectanglePath,
  SEAT_RADIUS,
  type Bounds,
  type Box,
  type Point,
  type Size,
} from './geometry';
import { boxesOf, type Room, type RoomTable } from './room';

/** The names of the theme's colours. */
export type Tone = 'sheet' | 'wash' | 'ink' | 'faded' | 'edge' | 'accent' | 'onAccent' | 'good' | 'danger';

export const LINE_WIDTH = 4;
/** A picture is faint, so that what stands on it can be read. */
export const PICTURE_OPACITY = 0.45;
const MARGIN = 80;
/** A letter's usual width, as a share of the type's size. */
const LETTER_WIDTH = 0.58;

export interface Caption {
  /** `y` is each line's baseline. They are centred on x = 0. */
  lines: { text: string; y: number }[];
  size: number;
  /** Undoes as much of its figure's turn as it takes to be read. */
  turn: number;
  tone: Tone;
}

/** One table or fixture: draw its parts around (0, 0), turn them by `turn`, and move them to `x` and `y`. */
export interface Figure extends Required<Box> {
  id: string;
  pictureId?: string;
  shapes: { path: string; fill?: Tone; stroke: Tone }[];
  caption: Caption;
}

export interface Drawing {
  bounds: Bounds;
  figures: Figure[];
}

/** The text on one line, and then broken at each of its spaces in turn. */
function waysToBreak(text: string): string[][] {
  const words = text.split(' ');
  return words.map((_, at) => (at === 0 ? [text] : [words.slice(0, at).join(' '), words.slice(at).join(' ')]));
}

function fitted(text: string, { width, height }: Size, largest: number): Pick<Caption, 'lines' | 'size'> {
  const sizeOf = (lines: string[]): number =>
    Math.min(
      largest,
      (0.7 * height) / lines.length,
      ...lines.map((line) => (0.8 * width) / (line.length * LETTER_WIDTH)),
    );
  const lines = waysToBreak(text).reduce((best, each) => (sizeOf(each) > sizeOf(best) ? each : best));
  const size = Math.ceil(sizeOf(lines));
  return {
    size,
    lines: lines.map((line, at) => ({ text: line, y: Math.round(size * (at - lines.length / 2 + 0.83)) })),
  };
}

/** Words run along their figure, but never upside down. */
function alongside(turn: number): number {
  return turn > 90 && turn <= 270 ? 180 : 0;
}

export function figureIdOf(table: { key: string }): string {
  return `table/${table.key}`;
}

/** A table without its chairs. */
export function tableFigure({ usage, spot, shape }: RoomTable, fill: Tone = 'sheet'): Figure {
  const { x, y, turn = 0, long } = spot;
  const isOver = usage.expected > (usage.capacity ?? Infinity);
  const staysUpright = !long || usage.label.length <= 2;
  return {
    id: figureIdOf(usage),
    x,
    y,
    turn,
    width: shape.width,
    height: shape.height,
    shapes: [{ path: shape.outline, fill, stroke: isOver ? 'danger' : 'ink' }],
    caption: {
      ...fitted(usage.label, shape.top, 90),
      turn: staysUpright ? -turn : alongside(turn),
      tone: fill === 'sheet' ? 'ink' : 'onAccent',
    },
  };
}

export function fixtureFigure(fixture: Fixture, nameOf: (kind: FixtureKind) => string): Figure {
  const { id, kind, x, y, width, height, turn = 0, name = nameOf(kind), pictureId } = fixture;
  const path = rectanglePath(fixture);
  const border = rectanglePath({ width: Math.max(width - 30, 1), height: Math.max(height - 30, 1) });
  const arrow = `M-30 ${-height / 2}l30 -35l30 35z`;
  const shapes: Record<FixtureKind, Figure['shapes']> = {
    stage: [{ path, fill: 'wash', stroke: 'ink' }],
    bar: [{ path, fill: 'wash', stroke: 'edge' }],
    dance_floor: [
      { path, fill: 'sheet', stroke: 'edge' },
      { path: border, stroke: 'edge' },
    ],
    entrance: [
      { path, fill: 'sheet', stroke: 'accent' },
      { path: arrow, fill: 'accent', stroke: 'accent' },
    ],
    picture: [],
  };
  const words = kind === 'picture' ? { lines: [], size: 0 } : fitted(name, fixture, 70);
  const caption: Caption = { ...words, turn: alongside(turn), tone: kind === 'entrance' ? 'accent' : 'faded' };
  return { id, x, y, turn, width, height, pictureId, shapes: shapes[kind], caption };
}

export interface DrawingOptions {
  nameOf: (kind: FixtureKind) => string;
  /** Fills the chairs of those who have come, and the tables at which everyone has. */
  showsArrivals?: boolean;
  /** The keys of tables to point out. The others then go without their chairs. */
  sought?: ReadonlySet<string>;
}

function withChairs(table: RoomTable, { showsArrivals, sought }: DrawingOptions): Figure {
  const { key, expected } = table.usage;
  const arrived = showsArrivals ? table.usage.arrived : 0;
  const figure = tableFigure(
    table,
    sought?.has(key) ? 'accent' : arrived > 0 && arrived === expected ? 'good' : 'sheet',
  );
  const chairs = (seats: Point[], fill: Tone, stroke: Tone): Figure['shapes'] =>
    seats.length > 0 ? [{ path: seats.map((seat) => circlePath(seat, SEAT_RADIUS)).join(''), fill, stroke }] : [];
  const isAside = sought?.has(key) === false;
  const seats = isAside ? [] : table.shape.seats;
  // Two rings, so that the eye finds it among hundreds on a phone.
  const rings = sought?.has(key) ? [30, 70].map((gap) => circlePath({ x: 0, y: 0 }, figure.width / 2 + gap)) : [];
  const shapes = [
    ...rings.map((path) => ({ path, stroke: 'accent' as const })),
    ...chairs(seats.slice(0, arrived), 'good', 'good'),
    ...chairs(seats.slice(arrived, expected), showsArrivals ? 'wash' : 'edge', showsArrivals ? 'ink' : 'edge'),
    ...chairs(seats.slice(expected), 'sheet', 'edge'),
  ];
  // The red of an overfull table would pass for the one sought.
  const top = isAside ? [{ path: table.shape.outline, stroke: 'edge' as const }] : figure.shapes;
  return { ...figure, shapes: [...shapes, ...top] };
}

/** The whole room as paths and words, for whatever can draw those: a browser, a phone or a PDF. */
export function drawRoom(room: Room, options: DrawingOptions): Drawing {
  return {
    bounds: boundsOf(boxesOf(room), MARGIN),
    figures: [
      ...room.fixtures.map((fixture) => fixtureFigure(fixture, options.nameOf)),
      ...room.tables.map((table) => withChairs(table, options)),
    ],
  };
}
