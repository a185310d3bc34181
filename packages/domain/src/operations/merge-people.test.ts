import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkInIntents,
  checkOutIntents,
  countsOf,
  doorQuestions,
  editIntents,
  erasedParty,
  everyoneIn,
  intentsAt,
  onePersonIntents,
  personIdsIn,
  presenceOf,
  reversalOf,
  twoPeopleIntents,
  withoutErased,
} from '..';
import { EVENT_START, ListBench, receptionist } from '../testing';

const otherDoor = { id: 'other', displayName: 'Otto', role: 'receptionist' };
const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** Applies an intent, and returns what undoes it as History would. */
function undoable(bench, intent) {
  const operation = { ...intent, deviceOpId: bench.newId() };
  bench.apply([operation]);
  const undoIntents = () => reversalOf(bench.list, { operation, replaced: [] }, bench.version).intents;
  return { operation, undoIntents, undo: () => bench.apply(undoIntents()) };
}
const merge = (bench, kept, merged) => undoable(bench, { kind: 'people.merge', keptId: kept.id, mergedId: merged.id });

/** The list, apart from its versions, the marks of undos and the order of companions. */
function contents(bench) {
  const parties = [...bench.list.parties()].map((party) => ({ ...party, companions: party.companions.toSorted(byId) }));
  const unkept = ['version', 'clientVersion', 'undoneRulings'];
  return JSON.parse(JSON.stringify(parties.sort(byId), (key, value) => (unkept.includes(key) ? undefined : value)));
}

describe('a merge', () => {
  test.each([
    [[{}], [{}], [undefined]],
    [[{}], [{}, {}], [undefined, undefined]],
    [[{ name: 'Lia Reis' }], [{ name: 'lia reis' }], ['Lia Reis']],
    [[{}], [{ name: 'Lia' }], ['Lia']],
    [
      [{}, { name: 'Lia' }],
      [{ name: 'Lia' }, {}],
      [undefined, 'Lia'],
    ],
    [[{ name: 'Lia' }], [{ name: 'Téo' }], ['Lia', 'Téo']],
    [[{}], [{ band: 'child' }], [undefined, undefined]],
  ])('of guests with %j and %j leaves the companions %j', (ofKept, ofMerged, names) => {
    const bench = new ListBench();
    const kept = bench.add('Marcos Reis', {}, ofKept);
    merge(bench, kept, bench.add('Marcos Reis', {}, ofMerged));
    expect(bench.list.party(kept.id).companions.map(({ name }) => name)).toEqual(names);
    expect(countsOf(bench.list).total).toBe(names.length + 1);
  });

  test('keeps whose seat a substitute took, and gives it back when undone', () => {
    const bench = new ListBench();
    const [kept, seat] = [bench.add('Bia'), bench.add('Ana')];
    bench.apply([{ kind: 'people.substitute', personId: seat.id, name: 'Bia' }]);
    const before = contents(bench);
    const { undo } = merge(bench, kept, seat);
    expect(bench.list.party(kept.id).inPlaceOf).toMatchObject([{ name: 'Ana' }]);
    undo();
    expect(contents(bench)).toEqual(before);
  });

  test('leaves two unnamed companions who both came as two', () => {
    const bench = new ListBench();
    const [kept, twin] = [bench.add('Marcos', {}, [{}]), bench.add('Marcos', {}, [{}])];
    bench.apply(checkInIntents([...kept.companions, ...twin.companions]));
    merge(bench, kept, twin);
    expect(countsOf(bench.list)).toMatchObject({ total: 3, present: 2 });
  });

  test("of a guest into a companion gives that companion's guest no phone or VIP mark", () => {
    const bench = new ListBench();
    const alberto = bench.add('Alberto', {}, [{ name: 'Zilda' }, {}]);
    const zilda = bench.add('Zilda', { phone: '+5551999990000', vip: true, notes: 'sem glúten' }, [{}]);
    merge(bench, alberto.companions[0], zilda);
    const { phone, vip, notes, companions } = bench.list.party(alberto.id);
    expect([phone, vip, notes]).toEqual([undefined, undefined, 'Zilda: +5551999990000, sem glúten']);
    expect(companions).toHaveLength(3);
  });
});

describe('undoing a merge', () => {
  const some = (fields) =>
    fc.record(Object.fromEntries(Object.entries(fields).map(([key, values]) => [key, fc.constantFrom(...values)])), {
      requiredKeys: [],
    });
  const own = { table: ['1', '2'], rsvp: ['sent', 'confirmed', 'declined'], band: ['child'], charge: ['staff'] };
  const ofParty = { phone: ['+5551999990001', '+5551999990002'], notes: ['a', 'b'], vip: [true], waiting: [true] };
  const party = fc.tuple(
    some({ ...own, ...ofParty }),
    fc.array(some({ ...own, name: ['Lia', 'Téo'] }), { maxLength: 3 }),
  );
  const pairs = fc.array(fc.tuple(fc.nat(20), fc.nat(20)), { maxLength: 6 });

  function mergedBench(parties, arrivals, merges) {
    const bench = new ListBench();
    const dinner = bench.newId();
    bench.apply([{ kind: 'occasion.add', occasion: { id: dinner, name: 'Dinner', startsAt: EVENT_START } }]);
    const people = parties.flatMap(([details, companions]) => everyoneIn(bench.add('Ana', details, companions)));
    const at = (place) => people[place % people.length];
    for (const [who, where] of arrivals)
      bench.apply(intentsAt(where % 2 ? dinner : undefined, checkInIntents([at(who)])));
    const before = contents(bench);
    return { bench, before, made: merges.map(([kept, merged]) => merge(bench, at(kept), at(merged))) };
  }
  const check = (holds) =>
    fc.assert(
      fc.property(fc.array(party, { minLength: 2, maxLength: 4 }), pairs, pairs, (...given) =>
        holds(mergedBench(...given)),
      ),
      { seed: 15, numRuns: 200 },
    );

  test('gives back the list as it was, newest merge first', () => {
    check(({ bench, before, made }) => {
      for (const { undo } of made.toReversed()) undo();
      expect(contents(bench)).toEqual(before);
    });
  });

  test('neither loses nor doubles a person or a check-in, oldest merge first', () => {
    const inventory = (parties) => [
      parties.flatMap(personIdsIn).sort(),
      parties
        .flatMap(everyoneIn)
        .flatMap((person) => [person, ...Object.values(person.occasions ?? {})])
        .flatMap(({ entries = [] }) => entries)
        .sort(byId),
    ];
    check(({ bench, before, made }) => {
      for (const { deviceOpId: mergeId, keptId, mergedId } of made.map(({ operation }) => operation)) {
        bench.apply([{ kind: 'people.unmerge', mergeId, keptId, mergedId }]);
        expect(inventory(contents(bench))).toEqual(inventory(before));
      }
    });
  });

  test('keeps later edits, and gives each their own attendance', () => {
    const bench = new ListBench();
    const [ana, twin] = [bench.add('Ana', { notes: 'a' }), bench.add('Anna', { table: '9', notes: 'b' }, [{}])];
    bench.apply(checkInIntents([twin]));
    const { undo, undoIntents } = merge(bench, ana, twin);
    bench.apply(editIntents([ana.id], { table: '4', notes: 'a\nb\nc' }, bench.version));
    bench.apply(checkOutIntents([bench.list.person(ana.id)]), receptionist);
    undo();
    const told = ({ id }) => {
      const { table, notes, companions, entries } = bench.list.party(id);
      return [table, notes, companions.length, presenceOf({ entries }).status];
    };
    expect([ana, twin].map(told)).toEqual([
      ['4', 'a\nc', 0, 'not_arrived'],
      ['9', 'b', 1, 'left'],
    ]);
    expect(undoIntents()).toEqual([]);
  });

  test("takes along a check-in that an offline door made under the merged person's name", () => {
    const bench = new ListBench();
    const [ana, twin] = [bench.add('Ana'), bench.add('Anna')];
    const { undo } = merge(bench, ana, twin);
    bench.apply(checkInIntents([twin]), receptionist);
    undo();
    expect([ana, twin].map(({ id }) => presenceOf(bench.list.party(id)).status)).toEqual(['not_arrived', 'present']);
  });

  test.each([0, 1])('is given up when person %i of the party is erased, with all that was kept for it', (place) => {
    const bench = new ListBench();
    const ana = bench.add('Ana', {}, [{ name: 'Yolanda' }]);
    const { undoIntents } = merge(bench, ana, bench.add('Anna', { label: 'Anna e Yolanda' }, [{ name: 'Yolanda' }]));
    const party = bench.list.party(ana.id);
    const left = erasedParty(party, (person) => person === everyoneIn(party)[place], bench.now);
    bench.list.put(new Map([[ana.id, left]]));
    expect(JSON.stringify(left)).not.toMatch(place === 0 ? /Ann?a/ : /Yolanda/);
    expect(undoIntents()).toEqual([]);
  });
});

describe('"same person or two?"', () => {
  test.each([
    ['one person', [{}], onePersonIntents],
    ['two, with a free seat', [{}, {}], twoPeopleIntents],
    ['two, with no free seat', [{}], twoPeopleIntents],
  ])('is asked again once the answer "%s" is undone', (_, seats, answer) => {
    const bench = new ListBench();
    const [seat] = bench.add('Carla', {}, seats).companions;
    for (const door of [receptionist, otherDoor])
      bench.apply([{ kind: 'seat.name', personId: seat.id, name: `By ${door.id}` }, ...checkInIntents([seat])], door);
    const before = contents(bench);
    const { undo, undoIntents } = undoable(bench, answer(doorQuestions(bench.list), bench.newId)[0]);
    expect(doorQuestions(bench.list)).toEqual([]);
    undo();
    expect(
      contents(bench).map(({ companions }) => companions.map((each) => ({ ...each, aliases: undefined }))),
    ).toEqual(before.map(({ companions }) => companions));
    expect([doorQuestions(bench.list).length, undoIntents()]).toEqual([1, []]);
  });

  test('is refused for good if an undone merge has taken its check-in away', () => {
    const bench = new ListBench();
    const [ana, [seat]] = [bench.add('Ana'), bench.add('Carla', {}, [{}]).companions];
    for (const door of [receptionist, otherDoor]) bench.apply(checkInIntents([seat]), door);
    const { undo } = merge(bench, ana, seat);
    const offlineAnswer = onePersonIntents(doorQuestions(bench.list));
    undo();
    expect(bench.apply(offlineAnswer)).toMatchObject([{ refusal: { code: 'already_settled' } }]);
  });

  test('leaves no trace of the second person on the first seat once they are erased', () => {
    const bench = new ListBench();
    const { id, companions } = bench.add('Carla', {}, [{}]);
    const namings = ['João', 'Pedro'].map((name) => ({ kind: 'seat.name', personId: companions[0].id, name }));
    for (const [place, door] of [receptionist, otherDoor].entries())
      bench.apply([namings[place], ...checkInIntents(companions)], door);
    bench.apply(twoPeopleIntents(doorQuestions(bench.list), bench.newId));
    bench.list.put(new Map([[id, erasedParty(bench.list.party(id), ({ name }) => name === 'Pedro', bench.now)]]));
    expect(JSON.stringify(bench.list.party(id))).not.toContain('Pedro');
    expect(namings.map((each) => withoutErased(bench.list, each).name)).toEqual(['João', '•••']);
  });

  test.each([
    [0, 1],
    [7, 0],
  ])('of a seat that an edit named %i days before two doors used it is asked %i times', (days, questions) => {
    const bench = new ListBench();
    const [seat] = bench.add('Carla', {}, [{}]).companions;
    bench.apply(editIntents([seat.id], { name: 'João' }, bench.version));
    bench.now += days * 24 * 3600_000;
    for (const door of [receptionist, otherDoor]) bench.apply(checkInIntents([seat]), door);
    expect(doorQuestions(bench.list)).toHaveLength(questions);
  });
});
