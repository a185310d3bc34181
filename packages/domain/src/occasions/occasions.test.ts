import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EventList } from '../list/event-list';
import { countsOf } from '../list/list-counts';
import { tablesOf } from '../list/table-usage';
import { everyoneIn } from '../model/party';
import { editIntents } from '../operations/intents';
import { EVENT_START, ListBench } from '../testing/list-bench';
import { intentsAt, listAt, occasionUnderWay } from '.';

const HOUR_MS = 3_600_000;
const DINNER = '00000000-0000-4000-8000-0000000000d1';

function wedding() {
  const bench = new ListBench();
  const ids = [bench.add('Ana', {}, [{}, { name: 'Caio' }]), bench.add('Bia'), bench.add('Davi', {}, [{}])]
    .flatMap(everyoneIn)
    .map(({ id }) => id);
  const occasion = { id: DINNER, name: 'Dinner', startsAt: EVENT_START - 24 * HOUR_MS, everyone: true };
  bench.apply([{ kind: 'occasion.add', occasion }]);
  return { bench, ids };
}

const person = fc.constantFrom(...wedding().ids);
const step = fc.oneof(
  fc.record({ kind: fc.constant('attendance'), personId: person, action: fc.constantFrom('in', 'in', 'out', 'undo') }),
  fc.record({
    kind: fc.constant('rsvp.record'),
    personIds: fc.tuple(person),
    rsvp: fc.constantFrom('sent', 'declined'),
  }),
  fc.record({ kind: fc.constant('people.merge'), keptId: person, mergedId: person }),
  fc.record({ kind: fc.constantFrom('people.delete', 'people.restore'), personIds: fc.tuple(person) }),
  fc.record({ kind: fc.constant('occasion.invite'), personIds: fc.tuple(person), invited: fc.boolean() }),
  fc
    .tuple(
      person,
      fc.constantFrom({ table: '1' }, { table: null }, { rsvp: 'confirmed' }, { waiting: true }, { name: 'Eva' }),
    )
    .map(([id, changes]) => editIntents([id], changes, 0)[0]),
);

function shapeOf(list) {
  const people = [...list.parties()]
    .flatMap(everyoneIn)
    .map((each) => ({ ...each, occasions: 0, merges: 0, companions: 0, version: 0, clientVersion: 0 }));
  return { people, counts: countsOf(list), tables: tablesOf(list) };
}

test('a late check-in gives an occasion that was made information-only its list back', () => {
  const bench = new ListBench();
  const ana = bench.add('Ana');
  bench.apply([
    { kind: 'occasion.add', occasion: { id: DINNER, name: 'Dinner', startsAt: bench.now } },
    { kind: 'occasion.edit', occasionId: DINNER, changes: { informationOnly: true } },
    { kind: 'attendance', occasionId: DINNER, personId: ana.id, action: 'in' },
  ]);
  expect(bench.list.setup.occasions[0].informationOnly).toBeUndefined();
  expect(countsOf(listAt(bench.list, DINNER)).present).toBe(1);
});

test('work at an occasion gives the list that it would give at the main one, and leaves the main one alone', () => {
  const property = fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
    const [plain, { bench }] = [wedding().bench, wedding()];
    for (const intent of steps) {
      expect(bench.apply(intentsAt(DINNER, [intent]))).toEqual(plain.apply([intent]));
      expect(shapeOf(listAt(bench.list, DINNER))).toEqual(shapeOf(plain.list));
    }
    for (const { rsvp, table, entries, invited } of [...bench.list.parties()].flatMap(everyoneIn)) {
      expect({ rsvp, table, entries, invited }).toEqual({ rsvp: 'none', entries: [] });
    }
    const reopened = new EventList(bench.list.setup);
    reopened.put(new Map([...bench.list.parties()].map((party) => [party.id, JSON.parse(JSON.stringify(party))])));
    expect(shapeOf(listAt(reopened, DINNER))).toEqual(shapeOf(plain.list));
  });
  fc.assert(property, { seed: 16, numRuns: 150 });
});

test('the main occasion is the list itself, and another follows it one party at a time', () => {
  const { bench, ids } = wedding();
  const dinner = listAt(bench.list, DINNER);
  const untouched = dinner.partyOf(ids[3]);
  bench.apply([{ kind: 'attendance', occasionId: DINNER, personId: ids[0], action: 'in' }]);
  expect(listAt(dinner, undefined)).toBe(bench.list);
  expect(listAt(bench.list, DINNER).partyOf(ids[3])).toBe(untouched);
  bench.apply([{ kind: 'occasion.edit', occasionId: DINNER, changes: { everyone: false } }]);
  expect(countsOf(listAt(bench.list, DINNER))).toMatchObject({ total: 1, present: 1 });
});

test.each([
  [-100, undefined],
  [-30, DINNER],
  [-23, DINNER],
  [-10, undefined],
  [1, undefined],
  [100, undefined],
])('%i hours from the start, the door opens on %s', (hours, id) => {
  expect(occasionUnderWay(wedding().bench.list.setup, EVENT_START + hours * HOUR_MS)).toBe(id);
});
