import { randomUUID } from 'node:crypto';
import { limits } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { afterAll, expect, test } from 'vitest';
import { operationOf } from '../core/list/apply-intents';
import { packList, unpackList } from '../core/list/packed-list';
import { startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');
const times = (count, make) => Array.from({ length: count }, (_, turn) => make(turn));
const addField = (label, id = randomUUID()) => ({
  kind: 'field.add',
  field: { id, label, kind: 'text', options: [], asked: true },
});

async function invite(eventId, seats) {
  const party = await producer.addGuest(eventId, 'Turma', {}, Array(seats).fill(undefined));
  const { url } = await producer.must('GET', `/events/${eventId}/rsvp/pages/${party.id}`);
  const answer = async (people) =>
    (await server.nobody.send('PUT', '/rsvp/page', { secret: new URL(url).hash.slice(1), people })).status;
  return { party, answer };
}

async function passedBefore429(most, send) {
  for (let turn = 0; turn < most; turn++) {
    const status = await send(turn);
    if (status === 429) return turn;
    expect(status).toBe(200);
  }
  return most;
}

test('a check-in is committed between the pieces of bulk work, which keeps its order', async () => {
  const eventId = await producer.createEvent();
  const { party } = await invite(eventId, 99);
  await producer.checkIn(eventId, party.companions[0].id);
  const author = { id: producer.id, displayName: 'Paula', role: 'producer' };
  const submit = (intents) =>
    server.services.writer.submit(
      eventId,
      author,
      intents.map((intent) => operationOf(intent, Date.now())),
    );
  const personIds = party.companions.map(({ id }) => id);
  const [edits, [checkIn]] = await Promise.all([
    submit(times(5, (turn) => ({ kind: 'people.edit', personIds, changes: { table: `${turn}` }, seenVersion: 0 }))),
    submit([{ kind: 'attendance', personId: party.id, action: 'in' }]),
  ]);
  expect(checkIn.version).toBeLessThan(edits[4].version);
  const [{ companions }] = await producer.guests(eventId);
  expect(new Set(companions.map(({ table }) => table))).toEqual(new Set(['4']));
});

test('devices that load a list together while doors are open each get all of it, with a receipt of their own', async () => {
  const eventId = await producer.createEvent();
  const parties = generateGuests(1200, 3);
  await producer.addGuests(eventId, parties);
  await producer.checkIn(eventId, parties[0].id);
  const doors = await Promise.all(times(3, (turn) => producer.hire(eventId, `Door ${turn}`)));
  const client = await producer.admitByLink(eventId, 'client');
  const lists = await Promise.all([...doors, client].map((user) => user.guests(eventId)));
  expect(lists.map(({ length }) => length)).toEqual(times(4, () => parties.length));
  expect(lists.map((list) => list.flatMap(({ entries }) => entries).length)).toEqual([1, 1, 1, 0]);
  const pages = await Promise.all(doors.map((door) => door.must('GET', `/events/${eventId}/guests`)));
  expect(new Set(pages.map(({ receipt }) => receipt)).size).toBe(3);
});

test('a guest who lists themselves many times makes one edit, and their link pays for the length', async () => {
  const eventId = await producer.createEvent();
  const fieldId = randomUUID();
  await producer.apply(eventId, [addField('Menu', fieldId)]);
  const { party, answer } = await invite(eventId, 0);
  const people = times(501, (turn) => ({ id: party.id, values: { [fieldId]: `${turn}`.padEnd(1800, 'x') } }));
  expect(await passedBefore429(5, () => answer(people))).toBe(2);
  const logged = await server.services.db
    .selectFrom('operations')
    .select('id')
    .where('eventId', '=', eventId)
    .execute();
  expect(logged).toHaveLength(3);
  expect((await producer.guests(eventId))[0].values[fieldId]).toMatch(/^500x/);
});

test("a large party's answer is stored whole, though in several commits", async () => {
  const eventId = await producer.createEvent();
  const { party, answer } = await invite(eventId, 199);
  const people = party.companions.map(({ id }, seat) => ({ id, rsvp: 'confirmed', name: `Convidado ${seat}` }));
  expect(await answer(people)).toBe(200);
  expect((await producer.guests(eventId))[0].companions).toMatchObject(people);
});

test('a list too long to hold reaches a worker as any other does', async () => {
  const { db, views } = server.services;
  const eventId = await producer.createEvent();
  await producer.addGuests(eventId, generateGuests(2500, 4));
  const read = async () => [...(await unpackList(await packList(views, eventId))).parties()];
  const held = await read();
  await db.updateTable('events').set({ counts: '{"total":100000}' }).where('id', '=', eventId).execute();
  expect((await views.readIfVeryLong(eventId)).parties).toHaveLength(held.length);
  expect(await read()).toEqual(held);
});

test("all who joined by the client's link share its points, which a large party spends sooner", async () => {
  const eventId = await producer.createEvent();
  const parties = await Promise.all(times(10, async () => (await invite(eventId, 499)).party));
  const clients = [await producer.admitByLink(eventId, 'client'), await producer.admitByLink(eventId, 'client')];
  const personIds = parties.map(({ id }) => id);
  const edit = async (user, turn) => {
    const intent = { kind: 'people.edit', personIds, changes: { table: `${turn}` }, seenVersion: 0 };
    const body = { operations: [operationOf(intent, Date.now())] };
    return (await user.send('POST', `/events/${eventId}/operations`, body)).status;
  };
  expect(await passedBefore429(10, (turn) => edit(clients[turn % 2], turn))).toBe(6);
  expect(await passedBefore429(8, (turn) => edit(producer, turn))).toBe(8);
});

test("one person's entries stop at their limit", async () => {
  const eventId = await producer.createEvent();
  const { id: personId } = await producer.addGuest(eventId, 'Lia');
  const toggle = (turn) => ({ kind: 'attendance', personId, action: turn % 2 ? 'out' : 'in', seen: 'latest' });
  const limit = limits.entriesPerPerson;
  const outcomes = await producer.apply(eventId, times(limit + 1, toggle));
  expect(outcomes.slice(-2)).toMatchObject([{ status: 'applied' }, { refusal: { code: 'too_many_entries', limit } }]);
});
