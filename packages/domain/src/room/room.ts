import type { EventList } from '../list/event-list';
import { tablesOf, type TableUsage } from '../list/table-usage';
import { NO_PLAN, spotOf, type Fixture, type Spot } from '../model/floor-plan';
import { boundsOf, extentOf, tableShape, type Box, type Point, type TableShape } from './geometry';

/** A table with no number of seats is drawn at least as large as one for this many. */
const USUAL_SEATS = 8;
const MOST_CHAIRS_DRAWN = 100;
const AISLE = 50;
/** Width to depth of the rows in which tables first stand: about that of a screen or a page. */
const PROPORTION = 1.5;

export interface RoomTable {
  usage: TableUsage;
  spot: Spot;
  shape: TableShape;
  /** False while it only stands where it was laid out by itself. */
  isPlaced: boolean;
}

/** A floor plan as every screen and page draws it. */
export interface Room {
  tables: RoomTable[];
  /** From the bottom layer up. */
  fixtures: Fixture[];
}

function shapeOf({ capacity, expected }: TableUsage, spot: Pick<Spot, 'long'>): TableShape {
  const chairs = Math.min(Math.max(capacity ?? 0, expected), MOST_CHAIRS_DRAWN);
  return tableShape(spot, chairs, Math.max(chairs, capacity === undefined ? USUAL_SEATS : 0));
}

export function boxesOf({ tables, fixtures }: Room): Box[] {
  const boxOf = ({ spot: { x, y, turn, long }, shape: { width, height } }: RoomTable): Box => ({
    x,
    y,
    width,
    height,
    turn: long ? turn : 0,
  });
  return [...tables.map(boxOf), ...fixtures];
}

/** In rows, below whatever is on the plan already. */
function layOut(usages: TableUsage[], taken: Box[]): RoomTable[] {
  // Overfilling a table must not push the others along.
  const widthOf = (usage: TableUsage): number =>
    shapeOf({ ...usage, expected: usage.capacity ?? usage.expected }, {}).width;
  const widths = usages.map(widthOf).sort((a, b) => a - b);
  // Rows are spaced for the usual table, so that one very large table does not spread out all the others.
  const pitch = (widths[Math.floor((widths.length - 1) * 0.9)] ?? 0) + AISLE;
  const above = boundsOf(taken);
  const rowWidth = Math.max(above.width, Math.ceil(Math.sqrt(usages.length * PROPORTION)) * pitch);
  let [used, top, rowDepth] = [0, above.top + above.height, 0];
  return usages.map((usage) => {
    const cell = Math.max(pitch, widthOf(usage));
    if (used + cell > rowWidth) [used, top, rowDepth] = [0, top + rowDepth, 0];
    const spot = { label: usage.label, x: Math.round(above.left + used + cell / 2), y: Math.round(top + cell / 2) };
    [used, rowDepth] = [used + cell, Math.max(rowDepth, cell)];
    return { usage, spot, shape: shapeOf(usage, {}), isPlaced: false };
  });
}

/** Only what the producer has placed. This is the room by which a guest is shown the way. */
export function placedRoomOf(list: EventList): Room {
  const { plan = NO_PLAN } = list.setup;
  const tables = tablesOf(list).flatMap((usage) => {
    const spot = spotOf(plan, usage.label);
    return spot ? [{ usage, spot, shape: shapeOf(usage, spot), isPlaced: true }] : [];
  });
  const layer = ({ kind }: Fixture): number => (kind === 'picture' ? 0 : 1);
  return { tables, fixtures: [...plan.fixtures].sort((a, b) => layer(a) - layer(b)) };
}

/** With every table: those that nobody has placed are laid out by themselves. */
export function roomOf(list: EventList): Room {
  const placed = placedRoomOf(list);
  const keys = new Set(placed.tables.map(({ usage }) => usage.key));
  const others = tablesOf(list).filter(({ key }) => !keys.has(key));
  return { ...placed, tables: [...placed.tables, ...layOut(others, boxesOf(placed))] };
}

/** The nearest place to a box's own at which it would touch nothing. */
export function freePlaceFor({ tables, fixtures }: Room, box: Box): Point {
  const taken = boxesOf({ tables, fixtures: fixtures.filter(({ kind }) => kind !== 'picture') }).map((each) => {
    const { width, height } = extentOf(each, each.turn);
    // How far from this one's middle the box's middle must stay.
    return {
      x: each.x,
      y: each.y,
      across: Math.ceil((width + box.width) / 2),
      down: Math.ceil((height + box.height) / 2),
    };
  });
  const besideEach = taken.flatMap(({ x, y, across, down }) => [
    { x: x + across + AISLE, y },
    { x: x - across - AISLE, y },
    { x, y: y - down - AISLE },
    { x, y: y + down + AISLE },
  ]);
  const own = { x: box.x, y: box.y };
  const distance = ({ x, y }: Point): number => Math.hypot(x - own.x, y - own.y);
  const isFree = (place: Point): boolean =>
    taken.every(({ x, y, across, down }) => Math.abs(place.x - x) >= across || Math.abs(place.y - y) >= down);
  return [own, ...besideEach].sort((a, b) => distance(a) - distance(b)).find(isFree) ?? own;
}
