import { expect, test } from 'vitest';
import {
  checkInIntents,
  doorQuestions,
  erasedParty,
  findGuests,
  intentsAt,
  reinstateIntents,
  reportOf,
  rsvpIntents,
  twoPeopleIntents,
  visibilityFor,
} from '..';
import { personLineOf } from '../report/person-line';
import { ListBench, receptionist } from '../testing';

const otherDoor = { id: 'other', displayName: 'Otto', role: 'receptionist' };
const inPlaceOf = ({ id }, name, more = {}) => ({ kind: 'people.substitute', personId: id, name, ...more });

function gala(companions = []) {
  const bench = new ListBench();
  const field = { id: bench.newId(), label: 'CPF', kind: 'text', options: [], private: true };
  bench.apply([{ kind: 'field.add', field }]);
  const own = {
    phone: '+5551999990001',
    notes: 'Allergic',
    label: 'Yolanda',
    vip: true,
    values: { [field.id]: 'secret' },
  };
  const guest = bench.add('Yolanda Prado', { table: '4', charge: 'half', rsvp: 'declined', ...own }, companions);
  return { bench, guest, now: () => bench.list.party(guest.id) };
}

test("a substitute takes the seat, table and charge, and none of the holder's own details", () => {
  const { bench, guest, now } = gala();
  bench.apply([inPlaceOf(guest, 'Nina Alves'), ...checkInIntents([guest])], receptionist);
  const { inPlaceOf: _, ...atTheDoor } = visibilityFor(receptionist, bench.list.setup).party(now());
  expect(JSON.stringify(atTheDoor)).not.toMatch(/Yolanda|99999|Allergic|secret|"vip":true/);
  expect(reportOf(bench.list, { started: true })).toMatchObject({
    attended: 1,
    walkIns: 0,
    absent: 0,
    cameAfterDeclining: 0,
    counts: { total: 1 },
    people: [{ name: 'Nina Alves', inPlaceOf: 'Yolanda Prado', table: '4', charge: 'half' }],
  });
  expect(findGuests(bench.list, { query: 'yolanda prado' }).rowAt(0).matches).toMatchObject([{ field: 'inPlaceOf' }]);
});

test('notes stay with a party that names others, and a companion gives up nothing of the guest', () => {
  const { bench, guest, now } = gala([{ name: 'Lia' }]);
  bench.apply([inPlaceOf(guest.companions[0], 'Bia')]);
  expect(now()).toMatchObject({ phone: guest.phone, values: guest.values, companions: [{ name: 'Bia' }] });
  bench.apply([inPlaceOf(guest, 'Nina')]);
  expect([now().phone, now().notes]).toEqual([undefined, 'Allergic']);
});

test('substitutions are undone latest first, and all that was set aside comes back', () => {
  const { bench, guest, now } = gala();
  bench.apply([inPlaceOf(guest, 'Nina')], receptionist);
  const undoFirst = reinstateIntents(now());
  bench.apply([inPlaceOf(guest, 'Otávio')], receptionist);
  expect(bench.apply(undoFirst)).toMatchObject([{ refusal: { code: 'nothing_to_undo' } }]);
  bench.apply([...reinstateIntents(now()), ...undoFirst, ...undoFirst], receptionist);
  const content = (party) => ({ ...party, edits: 0, version: 0, clientVersion: 0 });
  expect(content(now())).toEqual(content(guest));
});

test('nobody inherits a check-in: it is refused at a desk, and an offline door raises "same person or two?"', () => {
  const { bench, guest, now } = gala();
  bench.apply(checkInIntents([guest]), otherDoor);
  expect(bench.apply([inPlaceOf(guest, 'Nina')])).toMatchObject([{ refusal: { code: 'already_came' } }]);
  bench.apply([inPlaceOf(guest, 'Nina', { atDoor: true }), ...checkInIntents([guest])], receptionist);
  bench.apply(twoPeopleIntents(doorQuestions(bench.list), bench.newId));
  expect(now()).toMatchObject({ name: 'Yolanda Prado', phone: guest.phone, companions: [{ name: 'Nina' }] });
  expect(reportOf(bench.list, { started: true }).attended).toBe(2);
});

test("any door corrects a name that a door gave, and none a listed guest's", () => {
  const { bench, guest, now } = gala();
  const correction = { kind: 'seat.name', personId: guest.id, name: 'Nina', corrects: true };
  expect(bench.apply([correction], otherDoor)).toMatchObject([{ refusal: { code: 'seat_already_named' } }]);
  bench.apply([inPlaceOf(guest, 'Nnia')], receptionist);
  bench.apply([correction], otherDoor);
  expect(now()).toMatchObject({ name: 'Nina', inPlaceOf: [{ name: 'Yolanda Prado' }] });
});

test('erasure takes both names, and what was set aside', () => {
  const { bench, guest, now } = gala();
  bench.apply([inPlaceOf(guest, 'Nina')]);
  expect(JSON.stringify(erasedParty(now(), () => true, 0))).not.toMatch(/Nina|Yolanda|99999|Allergic|secret/);
  const afterCompanion = JSON.stringify(erasedParty(now(), () => false, 0));
  expect([afterCompanion.includes('Allergic'), afterCompanion.includes('secret')]).toEqual([false, true]);
});

test('a substitute was sent no invitation, at any occasion, and the holder gets theirs back', () => {
  const { bench, guest, now } = gala();
  const { startsAt } = bench.list.setup;
  const occasion = { id: bench.newId(), name: 'Brunch', startsAt, everyone: true };
  expect(bench.apply([{ kind: 'occasion.add', occasion }])).toMatchObject([{ status: 'applied' }]);
  bench.apply([{ kind: 'people.edit', personIds: [guest.id], changes: { rsvp: 'none' }, seenVersion: 0 }]);
  bench.apply([...rsvpIntents([guest], 'sent'), ...intentsAt(occasion.id, rsvpIntents([guest], 'sent'))]);
  const states = () => [now().rsvp, now().occasions?.[occasion.id]?.rsvp ?? 'none'];
  for (const at of [undefined, occasion.id]) {
    bench.apply(intentsAt(at, [inPlaceOf(guest, 'Nina')]));
    expect(states()).toEqual(['none', 'none']);
    bench.apply(reinstateIntents(now()));
    expect(states()).toEqual(['sent', 'sent']);
  }
});

test('the report gives a substitute as registered by whoever recorded them', () => {
  const { bench, guest, now } = gala();
  bench.apply([inPlaceOf(guest, 'Nina')], otherDoor);
  bench.apply([inPlaceOf(guest, 'Bia')], receptionist);
  const registeredBy = () => personLineOf(now(), now(), bench.list.setup).registeredBy;
  expect(registeredBy()).toBe(receptionist.displayName);
  bench.apply(reinstateIntents(now()));
  expect(registeredBy()).toBe('Otto');
});
