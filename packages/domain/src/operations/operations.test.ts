import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkInIntents,
  checkOutIntents,
  countsOf,
  deleteFieldIntents,
  deleteIntents,
  disputedEntries,
  editIntents,
  everyoneIn,
  letInAnywayIntents,
  paperMarkIntents,
  parseOperation,
  presenceOf,
  restoreIntents,
  tablesOf,
  undoIntents,
  visibilityFor,
  walkInIntents,
  withdrawWalkInIntents,
} from '..';
import { EVENT_START, ListBench, producer, receptionist } from '../testing';

const otherDoor = { id: 'other', displayName: 'Otto', role: 'receptionist' };
const client = { id: 'client', displayName: 'Client', role: 'client' };
const codes = (outcomes) => outcomes.map((outcome) => outcome.refusal?.code ?? outcome.status);

describe('attendance', () => {
  test('devices agree on presence in whatever order entries arrive', () => {
    const entry = fc.record({ action: fc.constantFrom('in', 'out'), minute: fc.integer({ min: 1, max: 500 }) });
    const logs = fc.uniqueArray(entry, { selector: ({ minute }) => minute, maxLength: 8 });
    const standingAfter = (log) => {
      const bench = new ListBench();
      const { id } = bench.add('Ana');
      for (const { action, minute } of log) {
        bench.apply([{ kind: 'attendance', personId: id, action }], receptionist, EVENT_START - minute * 60_000);
      }
      return presenceOf(bench.list.person(id)).standing.map(({ action, at }) => [action, at]);
    };
    fc.assert(
      fc.property(logs, (log) => {
        const standing = standingAfter(log);
        expect(standingAfter(log.toReversed())).toEqual(standing);
        expect(standing.map(([action]) => action)).toEqual(standing.map((_, place) => (place % 2 ? 'out' : 'in')));
      }),
      { seed: 1 },
    );
  });

  test('a check-out from a slow clock still follows the check-in that it saw', () => {
    const bench = new ListBench();
    const ana = bench.add('Ana');
    bench.apply(checkInIntents([ana]));
    bench.apply(checkOutIntents([bench.list.person(ana.id)]), receptionist, EVENT_START - 3_600_000);
    expect(countsOf(bench.list)).toMatchObject({ present: 0, left: 1 });
  });

  test('"let in anyway" comes to stand when the wrong tap before it is undone', () => {
    const bench = new ListBench();
    const { id } = bench.add('Ana');
    const ana = () => bench.list.person(id);
    bench.apply(checkInIntents([ana()]), receptionist);
    const [repeat] = bench.apply(letInAnywayIntents(ana()), otherDoor);
    expect(repeat.remarks).toMatchObject([{ code: 'already_checked_in', by: 'Rita' }]);
    bench.apply(undoIntents(ana()), receptionist);
    expect(presenceOf(ana())).toMatchObject({ status: 'present', standing: [{ by: 'other' }] });
  });

  test('a paper mark gives way to a door time that syncs later', () => {
    const bench = new ListBench();
    const ana = bench.add('Ana');
    bench.apply(paperMarkIntents([ana]));
    expect(countsOf(bench.list).present).toBe(1);
    bench.apply(checkInIntents([ana]), receptionist);
    expect(presenceOf(bench.list.person(ana.id)).standing).toMatchObject([{ by: 'receptionist' }]);
  });

  test('two doors on one unnamed seat become two people when the producer says so', () => {
    const bench = new ListBench();
    const [seat] = bench.add('Carla', { table: '3' }, [{}]).companions;
    for (const [door, name] of [
      [receptionist, 'João'],
      [otherDoor, 'Pedro'],
    ]) {
      bench.apply([{ kind: 'seat.name', personId: seat.id, name }, ...checkInIntents([seat])], door);
    }
    const [{ id: entryId }] = disputedEntries(bench.list.person(seat.id));
    bench.apply([{ kind: 'seat.settle', personId: seat.id, entryId, secondPersonId: bench.newId() }]);
    expect(bench.list.partyOf(seat.id).companions.map(({ name, table }) => [name, table])).toEqual([
      ['João', '3'],
      ['Pedro', '3'],
    ]);
    expect(countsOf(bench.list)).toMatchObject({ total: 3, present: 2, walkIns: 1 });
  });

  test("the second of two people on one seat takes the party's free seat, but never a used one", () => {
    const bench = new ListBench();
    const [seat, used, free] = bench.add('Acme', {}, [{}, {}, {}]).companions;
    bench.apply(checkInIntents([seat, used]), receptionist);
    bench.apply([{ kind: 'seat.name', personId: seat.id, name: 'Pedro' }, ...checkInIntents([seat])], otherDoor);
    const [{ id: entryId }] = disputedEntries(bench.list.person(seat.id));
    const settle = ({ id }) =>
      codes(bench.apply([{ kind: 'seat.settle', personId: seat.id, entryId, secondPersonId: id }]));
    expect([settle(used), settle(free)]).toEqual([['id_taken'], ['applied']]);
    expect(bench.list.partyOf(seat.id).companions.map(({ name }) => name)).toEqual([undefined, undefined, 'Pedro']);
    expect(countsOf(bench.list)).toMatchObject({ total: 4, present: 3, walkIns: 0 });
  });
});

describe('deletion', () => {
  test('is refused for a check-in that the producer had not seen', () => {
    const bench = new ListBench();
    const party = bench.add('Ana', {}, [{ name: 'Bia' }]);
    const unaware = deleteIntents(bench.list, [party.id]);
    bench.apply(checkInIntents(party.companions), receptionist);
    expect(codes(bench.apply(unaware))).toEqual(['has_attended']);
    expect(countsOf(bench.list).total).toBe(2);
    expect(codes(bench.apply(deleteIntents(bench.list, [party.id])))).toEqual(['applied']);
    expect(countsOf(bench.list)).toMatchObject({ total: 0, present: 0 });
  });

  test('a late check-in brings the person back', () => {
    const bench = new ListBench();
    const ana = bench.add('Ana');
    bench.apply(deleteIntents(bench.list, [ana.id]));
    bench.apply(checkInIntents([ana]), receptionist);
    expect(countsOf(bench.list)).toMatchObject({ total: 1, present: 1 });
    expect(bench.list.person(ana.id).revivedAt).toBe(bench.now);
  });

  test('restoring a guest leaves out a companion who was deleted before', () => {
    const bench = new ListBench();
    const party = bench.add('Ana', {}, [{ name: 'Bia' }, { name: 'Caio' }]);
    bench.apply(deleteIntents(bench.list, [party.companions[0].id]));
    bench.apply(deleteIntents(bench.list, [party.id]));
    bench.apply(restoreIntents([party.id]));
    expect(everyoneIn(bench.list.party(party.id)).map(({ deletedAt }) => !deletedAt)).toEqual([true, false, true]);
  });
});

describe('edits', () => {
  const coProducer = { id: 'co', displayName: 'Cora', role: 'producer' };

  test('to different fields both survive; on one field the later wins, whichever syncs last', () => {
    const bench = new ListBench();
    const { id } = bench.add('Ana');
    const seen = bench.version;
    bench.apply(editIntents([id], { table: 'Mesa 04', notes: 'Vegan' }, seen), producer, EVENT_START - 10);
    const [earlier] = bench.apply(
      editIntents([id], { table: '9', group: 'Bride' }, seen),
      coProducer,
      EVENT_START - 20,
    );
    expect(earlier.remarks).toMatchObject([{ code: 'superseded', field: 'table', by: 'Paula' }]);
    expect(bench.list.party(id)).toMatchObject({ table: '4', notes: 'Vegan', group: 'Bride' });
    const [later] = bench.apply(editIntents([id], { table: '7' }, seen), coProducer);
    expect(later.remarks).toMatchObject([{ code: 'overwrote', field: 'table', by: 'Paula' }]);
    expect(bench.list.party(id).table).toBe('7');
  });

  test('custom values must fit their field, and go when it is deleted', () => {
    const bench = new ListBench();
    const { id } = bench.add('Ana');
    const field = { id: bench.newId(), label: 'Diet', kind: 'choice', options: ['Vegan'] };
    bench.apply([{ kind: 'field.add', field }]);
    const set = (value) => codes(bench.apply(editIntents([id], { values: { [field.id]: value } }, bench.version)));
    expect([set('Meat'), set('Vegan')]).toEqual([['not_a_choice'], ['applied']]);
    bench.apply(deleteFieldIntents(bench.list, field.id, bench.version));
    expect(bench.list.party(id).values).toEqual({});
  });

  test('tables are one however they are written, and sort naturally', () => {
    const bench = new ListBench();
    for (const table of ['10', 'Mesa 4', '04', 'Noivos', 'noivos', '2']) bench.add('Ana', { table });
    expect(tablesOf(bench.list).map(({ label, seated }) => `${label}:${seated}`)).toEqual([
      '2:1',
      '4:2',
      '10:1',
      'Noivos:2',
    ]);
  });

  test('a merge keeps attendance and RSVP, and late operations follow the alias', () => {
    const bench = new ListBench();
    const kept = bench.add('José Lima');
    const twin = bench.add('Zé Lima', { rsvp: 'confirmed', phone: '+5551999990000' }, [{ name: 'Lia' }]);
    bench.apply([{ kind: 'people.merge', keptId: kept.id, mergedId: twin.id }]);
    bench.apply(checkInIntents([twin]), receptionist);
    expect([...bench.list.parties()]).toMatchObject([
      { name: 'José Lima', rsvp: 'confirmed', phone: '+5551999990000', companions: [{ name: 'Lia' }] },
    ]);
    expect(countsOf(bench.list)).toMatchObject({ total: 2, present: 1, parties: 1 });
  });

  test.each(['a\0b', 'half \ud83d', ' ', 'x'.repeat(121)])('the name %j is invalid', (name) => {
    const id = new ListBench().newId();
    const operation = { deviceOpId: id, at: 1, kind: 'party.add', origin: 'list', party: { id, name, companions: [] } };
    expect(parseOperation(operation)).toEqual({ code: 'invalid', field: 'party.name' });
  });
});

describe('roles', () => {
  test('a receptionist corrects and withdraws their own walk-ins, and nothing else', () => {
    const bench = new ListBench();
    const listed = bench.add('Ana');
    const id = bench.newId();
    bench.apply(walkInIntents({ id, name: 'Bai', companions: [] }), receptionist);
    const rename = (personId, author) => codes(bench.apply(editIntents([personId], { name: 'Bia' }, 0), author))[0];
    expect([rename(listed.id, receptionist), rename(id, otherDoor), rename(id, receptionist)]).toEqual([
      'forbidden',
      'forbidden',
      'applied',
    ]);
    const walkIn = bench.list.party(id);
    bench.apply(withdrawWalkInIntents(walkIn, walkIn, receptionist.id), receptionist);
    expect(countsOf(bench.list)).toMatchObject({ total: 1, present: 0, walkIns: 0 });
  });

  test('the client keeps to the cap, and stops when the event starts', () => {
    const bench = new ListBench();
    bench.now = EVENT_START - 60_000;
    bench.apply([{ kind: 'event.edit', changes: { clientHeadCap: 1 } }]);
    const add = () =>
      bench.apply(
        [{ kind: 'party.add', origin: 'client', party: { id: bench.newId(), name: 'Ana', companions: [] } }],
        client,
      );
    expect(codes([...add(), ...add()])).toEqual(['applied', 'head_cap']);
    bench.now = EVENT_START;
    expect(codes(add())).toEqual(['client_closed']);
  });

  test('private values reach only producers; notes, staff and attendance never reach the client', () => {
    const bench = new ListBench();
    const field = { id: bench.newId(), label: 'Gift', kind: 'text', options: [], private: true };
    bench.apply([{ kind: 'field.add', field }]);
    const ana = bench.add('Ana', { notes: 'Difficult' }, [{ values: { [field.id]: 'Toaster' } }]);
    bench.apply(checkInIntents([ana]), receptionist);
    const seenBy = (role) => {
      const visible = visibilityFor(role, bench.list.setup);
      const text = JSON.stringify([visible.setup, visible.party(bench.list.party(ana.id))]);
      return ['Gift', 'Toaster', 'Difficult', 'Rita', '"in"'].filter((word) => text.includes(word));
    };
    expect(seenBy('producer')).toHaveLength(5);
    expect(seenBy('receptionist')).toEqual(['Difficult', 'Rita', '"in"']);
    expect(seenBy('client')).toEqual([]);
  });
});
