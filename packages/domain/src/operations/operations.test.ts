import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkInIntents,
  checkOutIntents,
  countsOf,
  deleteFieldIntents,
  deleteIntents,
  disputedEntries,
  doorQuestions,
  editIntents,
  everyoneIn,
  headsOf,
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

describe('a seat used at two doors', () => {
  function disputedSeat(details = {}) {
    const bench = new ListBench();
    const [seat] = bench.add('Carla', {}, [details]).companions;
    for (const door of [receptionist, otherDoor]) bench.apply(checkInIntents([seat]), door);
    const disputed = () => disputedEntries(bench.list.person(seat.id));
    const [{ id: entryId }] = disputed();
    const secondPersonId = bench.newId();
    const split = () => bench.apply([{ kind: 'seat.settle', personId: seat.id, entryId, secondPersonId }]);
    /** As an offline door has it: with its own entries alone. */
    const seatAt = (door) => {
      const entries = everyoneIn(bench.list.partyOf(seat.id)).flatMap((person) => person.entries);
      return { ...seat, entries: entries.filter(({ by }) => by === door.id) };
    };
    return { bench, seat, disputed, split, seatAt, second: () => bench.list.person(secondPersonId) };
  }

  test('charges its second person as it does the first', () => {
    const { split, second } = disputedSeat({ charge: 'staff' });
    split();
    expect(second().charge).toBe('staff');
  });

  test.each(['before', 'after'])('keeps exits and returns with their person when split %s they sync', (when) => {
    const { bench, disputed, split, seatAt, second } = disputedSeat();
    if (when === 'before') split();
    for (const step of [checkOutIntents, checkInIntents, checkOutIntents])
      bench.apply(step([seatAt(otherDoor)]), otherDoor);
    bench.apply(checkOutIntents([seatAt(receptionist)]), receptionist);
    if (when === 'after') split();
    expect(countsOf(bench.list)).toMatchObject({ present: 0, left: 2 });
    expect(disputed()).toEqual([]);
    expect(presenceOf(second()).standing).toHaveLength(4);
  });

  test('is in question though its first person had left, unless the second door knew of them', () => {
    const bench = new ListBench();
    const seats = bench.add('Carla', {}, [{}, {}]).companions;
    const current = () => seats.map(({ id }) => bench.list.person(id));
    for (const step of [checkInIntents, checkOutIntents]) bench.apply(step(current()), receptionist);
    bench.apply(checkInIntents([seats[0], current()[1]]), otherDoor);
    expect(current().map((seat) => disputedEntries(seat).length)).toEqual([1, 0]);
  });

  test('stays in question when an edit names it', () => {
    const { bench, seat, disputed } = disputedSeat();
    bench.apply(editIntents([seat.id], { name: 'João' }, bench.version));
    expect(disputed()).toHaveLength(1);
  });

  test('is still asked about and billed once its party is deleted', () => {
    const { bench, seat, split } = disputedSeat();
    bench.apply(deleteIntents(bench.list, [bench.list.partyOf(seat.id).id]));
    expect(doorQuestions(bench.list)).toHaveLength(1);
    split();
    expect([headsOf(bench.list).used, countsOf(bench.list).total]).toEqual([2, 0]);
  });

  test.each(['seat', 'walk-in'])('keeps its one question in a merge that keeps the %s', (kept) => {
    const { bench, seat, disputed } = disputedSeat();
    const [asked, walkInId] = [disputed(), bench.newId()];
    bench.apply([{ kind: 'seat.name', personId: seat.id, name: 'João Luz' }], receptionist);
    bench.apply(walkInIntents({ id: walkInId, name: 'João Luz', companions: [] }), otherDoor);
    const [keptId, mergedId] = kept === 'seat' ? [seat.id, walkInId] : [walkInId, seat.id];
    bench.apply([{ kind: 'people.merge', keptId, mergedId }]);
    expect(disputed()).toEqual(asked);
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
      const visible = visibilityFor({ role }, bench.list.setup);
      const text = JSON.stringify([visible.setup, visible.party(bench.list.party(ana.id))]);
      return ['Gift', 'Toaster', 'Difficult', 'Rita', '"in"'].filter((word) => text.includes(word));
    };
    expect(seenBy('producer')).toHaveLength(5);
    expect(seenBy('receptionist')).toEqual(['Difficult', 'Rita', '"in"']);
    expect(seenBy('client')).toEqual([]);
  });
});
