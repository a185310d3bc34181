import { expect, test } from 'vitest';
import { replacedInSetup, setupReversal } from '../history/setup-values';
import { visibilityFor } from '../model/visibility';
import { listAt } from '../occasions';
import { EVENT_START, ListBench } from '../testing';
import { boxesOf, drawRoom, pairsOf, placedRoomOf, proposedSeats, roomOf, seatingProblemOf, seatTheRest } from '.';

function benchWithTables(count: number) {
  const bench = new ListBench();
  const set = Array.from({ length: count }, (_, at) => ({
    label: String(at + 1),
    capacity: at === 2 ? 30 : 6 + (at % 5),
  }));
  bench.apply([{ kind: 'tables.edit', set }]);
  const layOut = { kind: 'plan.lay-out' as const, spots: roomOf(bench.list).tables.map(({ spot }) => spot) };
  return { bench, list: bench.list, layOut };
}

const move = (label: string, x: number) => ({ kind: 'plan.edit' as const, spots: [{ label, x, y: -900 }] });

test('tables are laid out clear of each other and of what is placed, and nothing is stored', () => {
  const { bench, list } = benchWithTables(40);
  expect(list.setup.plan).toBeUndefined();
  bench.apply([move('7', 100)]);
  const boxes = boxesOf(roomOf(list));
  const overlapping = boxes.filter((a) =>
    boxes.some((b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < (a.width + b.width) / 2 - 1),
  );
  expect([boxes.length, overlapping.length, placedRoomOf(list).tables.length]).toEqual([40, 0, 1]);
});

test('two people who each begin the plan by moving a different table both win, and one can undo alone', () => {
  const { bench, list, layOut } = benchWithTables(4);
  bench.apply([layOut]);
  const before = list.setup;
  bench.apply([move('1', 5000)]);
  const replaced = replacedInSetup(before, list.setup);
  bench.apply([layOut, move('Mesa 02', 7000)]);
  const places = () => roomOf(list).tables.map(({ spot }) => spot.x);
  const laidOut = layOut.spots.map(({ x }) => x);
  expect(places()).toEqual([5000, 7000, ...laidOut.slice(2)]);
  bench.apply(setupReversal(list.setup, replaced).intents);
  expect(places()).toEqual([laidOut[0], 7000, ...laidOut.slice(2)]);
});

test('each occasion has its own plan, and its own undo', () => {
  const { bench, list } = benchWithTables(2);
  const occasionId = bench.newId();
  bench.apply([{ kind: 'occasion.add', occasion: { id: occasionId, name: 'Brunch', startsAt: EVENT_START } }]);
  const before = list.setup;
  bench.apply([{ kind: 'plan.lay-out', occasionId, spots: [{ label: 'Terrace', x: 1, y: 2 }] }]);
  expect([list.setup.plan, placedRoomOf(listAt(list, occasionId)).tables.length]).toEqual([undefined, 1]);
  bench.apply(setupReversal(list.setup, replacedInSetup(before, list.setup)).intents);
  expect(listAt(list, occasionId).setup).toMatchObject({ plan: undefined, tables: [] });
});

test('the door gets the plan, the client only where allowed, a host never, and pairs stay with producers', () => {
  const { bench, list, layOut } = benchWithTables(2);
  const personIds: [string, string] = [bench.add('Ana').id, bench.add('Bia').id];
  bench.apply([layOut, { kind: 'pair.set', personIds, rule: 'apart' }]);
  const viewers = [{ role: 'receptionist' }, { role: 'client' }, { role: 'client', hostId: 'host' }] as const;
  const seen = (part: 'plan' | 'pairs') =>
    viewers.map((viewer) => Boolean(visibilityFor(viewer, list.setup).setup[part]));
  expect(seen('plan')).toEqual([true, false, false]);
  bench.apply([{ kind: 'event.edit', changes: { clientSeesPlan: true } }]);
  expect(seen('plan')).toEqual([true, true, false]);
  expect(seen('pairs')).toEqual([false, false, false]);
});

test('a pair follows a merge, sleeps while one of it is deleted, and is never within one party', () => {
  const bench = new ListBench();
  const [ana, again, bia] = [bench.add('Ana Lima'), bench.add('Ana L.'), bench.add('Bia')];
  bench.apply([{ kind: 'pair.set', personIds: [again.id, bia.id], rule: 'apart' }]);
  bench.apply([{ kind: 'people.merge', keptId: ana.id, mergedId: again.id }]);
  expect(pairsOf(bench.list)).toMatchObject([{ rule: 'apart', partyIds: [ana.id, bia.id] }]);
  const [outcome] = bench.apply([{ kind: 'pair.set', personIds: [again.id, ana.id], rule: 'together' }]);
  expect(outcome).toMatchObject({ refusal: { code: 'same_party' } });
  bench.apply([{ kind: 'people.delete', personIds: [bia.id] }]);
  expect(pairsOf(bench.list)).toEqual([]);
  bench.apply([{ kind: 'people.restore', personIds: [bia.id] }]);
  expect(pairsOf(bench.list)).toHaveLength(1);
});

test('a plan of 200 tables is under 8 kB, and one past the limit is refused', () => {
  const { bench, list, layOut } = benchWithTables(200);
  bench.apply([layOut]);
  expect(JSON.stringify(list.setup.plan).length).toBeLessThan(8000);
  expect(bench.apply([benchWithTables(1001).layOut])).toMatchObject([{ refusal: { code: 'plan_full', limit: 1000 } }]);
});

test('chairs are drawn as come, awaited or free, and someone who declined frees theirs', () => {
  const { bench, list } = benchWithTables(1);
  const ana = bench.add('Ana', { table: '1' }, [{ table: '1' }, { table: '1' }, { table: '1', rsvp: 'declined' }]);
  bench.apply([{ kind: 'attendance', personId: ana.id, action: 'in' }]);
  const [table] = drawRoom(roomOf(list), { nameOf: String, showsArrivals: true }).figures;
  expect(table?.shapes.slice(0, 3).map(({ path }) => path.split('M').length - 1)).toEqual([1, 2, 3]);
});

test('the rest of a party joins it, a pair is obeyed, and decliners and suppliers get none', () => {
  const bench = new ListBench();
  bench.apply([{ kind: 'tables.edit', set: ['1', '2'].map((label) => ({ label, capacity: 3 })) }]);
  const ana = bench.add('Ana', { group: 'Work' }, [{}, { table: '2', rsvp: 'declined' }]);
  const bia = bench.add('Bia', { group: 'Work' }, [{ rsvp: 'declined' }]);
  bench.apply([{ kind: 'people.edit', personIds: [ana.id], changes: { table: '2' }, seenVersion: 0 }]);
  bench.add('The band', { charge: 'staff' });
  bench.apply([{ kind: 'pair.set', personIds: [ana.id, bia.id], rule: 'apart' }]);
  const seats = proposedSeats(bench.list, seatTheRest(seatingProblemOf(bench.list)));
  expect(Object.fromEntries(seats)).toEqual({ 1: [[bia.id]], 2: [[ana.companions[0]?.id]] });
});
