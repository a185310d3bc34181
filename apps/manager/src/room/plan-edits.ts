import { tableKey, type EventList, type Fixture, type FixtureKind, type Intent, type Spot } from '@guestlist/domain';
import {
  boundsOf,
  boxesOf,
  extentOf,
  figureIdOf,
  freePlaceFor,
  roomOf,
  tableShape,
  type Point,
  type Room,
  type Size,
} from '@guestlist/domain/room';
import { changeTableIntents, newTables } from '../seating/seating-plan';
import type { Held } from './use-held-pieces';

const USUAL_CAPACITY = 8;
const SMALLEST_PICTURE = 2000;

export const fixtureSizes = {
  stage: { width: 700, height: 300 },
  dance_floor: { width: 600, height: 600 },
  bar: { width: 400, height: 120 },
  entrance: { width: 300, height: 90 },
} satisfies Partial<Record<FixtureKind, Size>>;

export interface PlanEdit {
  intents: Intent[];
  /** The ids of the pieces that it makes. */
  made?: string[];
}

export function partOf({ tables, fixtures }: Room, ids: { has: (id: string) => boolean }): Room {
  return {
    tables: tables.filter(({ usage }) => ids.has(figureIdOf(usage))),
    fixtures: fixtures.filter(({ id }) => ids.has(id)),
  };
}

function changing({ tables, fixtures }: Room, change: (piece: Spot | Fixture, id: string) => object): PlanEdit {
  const spots = tables.map(({ spot, usage }) => ({ ...spot, ...change(spot, figureIdOf(usage)) }));
  return {
    intents: [{ kind: 'plan.edit', spots, fixtures: fixtures.map((each) => ({ ...each, ...change(each, each.id) })) }],
  };
}

export function placing(room: Room, held: ReadonlyMap<string, Held>): PlanEdit {
  return changing(partOf(room, held), (piece, id) => {
    const { position = piece, width, height } = held.get(id) ?? {};
    // What was resized is the box around the turned piece.
    const size = width && height ? extentOf({ width, height }, piece.turn) : {};
    return { x: Math.round(position.x), y: Math.round(position.y), ...size };
  });
}

export function turning(chosen: Room, degrees: number): PlanEdit {
  return changing(chosen, ({ turn = 0 }) => ({ turn: (turn + degrees + 360) % 360 }));
}

export function reshaping({ tables }: Room, long: boolean): PlanEdit {
  return changing({ tables, fixtures: [] }, () => ({ long }));
}

/** Tables take the next numbers. */
function adding(
  list: EventList,
  tables: (Omit<Spot, 'label'> & { capacity?: number })[],
  fixtures: Fixture[],
): PlanEdit {
  const labels = newTables(list, tables.length, '', undefined).map(({ label }) => label);
  const labelled = tables.map((table, place) => ({ ...table, label: labels[place] ?? '' }));
  const set = labelled.map(({ label, capacity }) => ({ label, capacity }));
  const spots = labelled.map(({ label, x, y, turn, long }) => ({ label, x, y, turn, long }));
  return {
    intents: [
      ...(set.length > 0 ? [{ kind: 'tables.edit' as const, set }] : []),
      { kind: 'plan.edit', spots, fixtures },
    ],
    made: [...labels.map((label) => figureIdOf({ key: tableKey(label) })), ...fixtures.map(({ id }) => id)],
  };
}

export function addingTable(list: EventList, long: boolean, near: Point): PlanEdit {
  const capacity = list.setup.tables.at(-1)?.capacity ?? USUAL_CAPACITY;
  const place = freePlaceFor(roomOf(list), { ...tableShape({ long }, 0, capacity), ...near });
  return adding(list, [{ ...place, long, capacity }], []);
}

export function addingFixture(list: EventList, id: string, kind: keyof typeof fixtureSizes, near: Point): PlanEdit {
  const size = fixtureSizes[kind];
  return adding(list, [], [{ id, kind, ...size, ...freePlaceFor(roomOf(list), { ...size, ...near }) }]);
}

/** It takes the place of the picture that was there, or else lies under the whole room. */
export function addingPicture(list: EventList, id: string, picture: Size & { id: string }): PlanEdit {
  const room = roomOf(list);
  const proportion = picture.width / picture.height;
  const { x, y, ...floor } = boundsOf(boxesOf(room));
  const fresh = { id, x, y, width: Math.round(Math.max(floor.width, floor.height * proportion, SMALLEST_PICTURE)) };
  const place = room.fixtures.find(({ kind }) => kind === 'picture') ?? fresh;
  return adding(
    list,
    [],
    [{ ...place, kind: 'picture', pictureId: picture.id, height: Math.ceil(place.width / proportion) }],
  );
}

export function copying(list: EventList, chosen: Room, newId: () => string): PlanEdit {
  const from = boundsOf(boxesOf(chosen));
  const to = freePlaceFor(roomOf(list), from);
  const moved = ({ x, y }: Point): Point => ({ x: x + to.x - from.x, y: y + to.y - from.y });
  return adding(
    list,
    chosen.tables.map(({ spot, usage }) => ({ ...spot, ...moved(spot), capacity: usage.capacity })),
    chosen.fixtures.map((fixture) => ({ ...fixture, ...moved(fixture), id: newId() })),
  );
}

export function removing(list: EventList, { tables, fixtures }: Room, seenVersion: number): PlanEdit {
  const intents = tables.flatMap(({ usage }) => changeTableIntents(list, usage, undefined, seenVersion));
  if (fixtures.length > 0) intents.push({ kind: 'plan.edit', removeFixtures: fixtures.map(({ id }) => id) });
  return { intents };
}

/** The tables, and who sits at them, stay. */
export function clearing({ setup: { plan } }: EventList): PlanEdit {
  const removeSpots = plan?.spots.map(({ label }) => label);
  return { intents: [{ kind: 'plan.edit', removeSpots, removeFixtures: plan?.fixtures.map(({ id }) => id) }] };
}

/** Makes an edit, saying `done` if there is one. It resolves to whether the edit was made. */
export type ChangePlan = (edit: (list: EventList) => PlanEdit, done?: string) => Promise<boolean>;
