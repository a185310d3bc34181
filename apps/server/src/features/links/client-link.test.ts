import { randomUUID } from 'node:crypto';
import { editIntents, walkInIntents, type Changes } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());

/** An event in which every text that the client may not know holds the word "Secret". */
async function guardedEvent() {
  const producer = await server.signUp('Secret Producer');
  const eventId = await producer.createEvent();
  const door = await producer.hire(eventId, 'Secret Door');
  const fieldId = randomUUID();
  await producer.apply(eventId, [
    {
      kind: 'field.add',
      field: { id: fieldId, label: 'Secret field', kind: 'choice', options: ['Secret'], private: true },
    },
    { kind: 'event.edit', changes: { chargeRule: { adult: 'staff', teen: 'staff', child: 'staff', infant: 'staff' } } },
  ]);
  const hidden = {
    notes: 'Secret',
    label: 'Secret',
    authorisedBy: 'Secret',
    values: { [fieldId]: 'Secret' },
  };
  const marina = await producer.addGuest(eventId, 'Marina Costa', { ...hidden, vip: true, charge: 'staff' }, ['Lia']);
  const gone = await producer.addGuest(eventId, 'Secret Deleted');
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [gone.id] }]);
  const client = await producer.admitByLink(eventId, 'client');
  const pull = (since = '') => client.must<Changes>('GET', `/events/${eventId}/guests?since=${since}`);
  const walkIn = { id: randomUUID(), name: 'Secret Walk-in', companions: [] };
  const openDoors = async () => {
    await door.checkIn(eventId, marina.id);
    await door.apply(eventId, walkInIntents(walkIn));
  };
  return { producer, door, client, eventId, fieldId, marina, gone, walkIn, pull, openDoors };
}

test('no route tells the client of notes, private fields, staff, charges, walk-ins or attendance', async () => {
  const { producer, door, client, eventId, marina, pull, openDoors } = await guardedEvent();
  await openDoors();
  const reads = server.router.endpoints.filter(({ method, access }) => method === 'GET' && access !== 'anyone');
  let told = '';
  for (const { path } of reads) {
    const filled = path.replace(':eventId', eventId).replace(':kind', 'door').replace(/:\w+/g, marina.id);
    told += await (await client.fetch('GET', `${filled}?q=secret`)).text();
  }
  expect(told).toContain('Marina Costa');
  expect(told).not.toMatch(new RegExp(`Secret|"staff"|"action"|${producer.id}|${door.id}`));

  const { guests } = await pull();
  expect(Object.keys(guests[0]).sort().join(' ')).toBe(
    'band companions createdAt createdBy entries id name origin rsvp values version',
  );
});

test('what the client is sent does not change when people arrive or the producer writes a note', async () => {
  const { producer, eventId, marina, pull, openDoors } = await guardedEvent();
  await producer.addGuest(eventId, 'Otto');
  const before = await pull();
  await openDoors();
  await producer.apply(eventId, editIntents([marina.id], { notes: 'Secret too' }, before.version));
  expect(await pull(before.cursor)).toMatchObject({ guests: [], removed: [] });
  expect((await pull()).guests).toEqual(before.guests);

  await producer.apply(eventId, editIntents([marina.id], { table: '4' }, before.version));
  await producer.checkIn(eventId, marina.companions[0].id);
  expect((await pull(before.cursor)).guests).toMatchObject([{ name: 'Marina Costa', table: '4' }]);
});

test('refusals and remarks name no staff, private field or check-in', async () => {
  const { producer, client, eventId, fieldId, marina, gone, walkIn, openDoors } = await guardedEvent();
  await openDoors();
  await producer.apply(eventId, editIntents([marina.id], { table: '4' }, 0));
  const companionOf = ({ id }) => ({
    kind: 'companion.add',
    guestId: id,
    companion: { id: randomUUID() },
    origin: 'client',
  });
  const [overwrite, ...barred] = await client.apply(eventId, [
    ...editIntents([marina.id], { table: '5' }, 0),
    ...editIntents([marina.id], { values: { [fieldId]: 'A guess' } }, 0),
    ...[{ notes: 'x' }, { rsvp: 'confirmed' }, { charge: 'free' }].flatMap((each) => editIntents([marina.id], each, 0)),
    { kind: 'people.restore', personIds: [gone.id] },
    { kind: 'attendance', personId: marina.id, action: 'in' },
    { kind: 'event.edit', changes: { clientHeadCap: null } },
    companionOf(walkIn),
    companionOf(gone),
  ]);
  expect(overwrite).toMatchObject({ status: 'applied', remarks: [{ code: 'overwrote', by: '' }] });
  expect(barred.map(({ refusal }) => refusal.code)).toEqual(['unknown_field', ...Array(8).fill('forbidden')]);
  expect(JSON.stringify(barred)).not.toContain('Secret');
});

test('whatever the client tries, two events that differ only in who has come give the same answers', async () => {
  const producer = await server.signUp('Paula');
  const person = (name, companions?) => ({ id: randomUUID(), name, companions });
  const [lia, rui, walkIn, gatecrasher, nobody] = [
    person('Lia'),
    person('Rui'),
    person('Ugo', []),
    person('Ivo'),
    person('Nobody'),
  ];
  const guests = [person('Ana', []), person('Bia', [lia, rui]), person('Caio', []), person('Davi', [])];
  const [ana, bia, caio, davi] = guests;
  const everyone = [lia, ...guests, rui, nobody];
  const deletion = (...people) => ({ kind: 'people.delete', personIds: people.map(({ id }) => id) });
  const probes = () =>
    everyone.flatMap((each) => [
      deletion(each, nobody),
      { kind: 'people.edit', personIds: [each.id, nobody.id], changes: { table: '1' }, seenVersion: 0 },
      { kind: 'companion.add', guestId: each.id, companion: { id: ana.id }, origin: 'client' },
    ]);
  const additions = [1, 2, 3].map(() => ({ kind: 'party.add', party: person('New', []), origin: 'client' }));
  const attempts = [...probes(), ...additions, ...everyone.map((each) => deletion(each)), ...probes()];

  async function tried(openDoors) {
    const eventId = await producer.createEvent();
    await producer.addGuests(eventId, guests);
    await producer.apply(eventId, [{ kind: 'event.edit', changes: { clientHeadCap: 8 } }]);
    await openDoors(eventId);
    const client = await producer.admitByLink(eventId, 'client');
    const answers = (await client.apply(eventId, attempts)).map(({ refusal }) => refusal?.code);
    return { eventId, told: { answers, names: (await client.guests(eventId)).map(({ name }) => name) } };
  }
  const quiet = await tried(() => undefined);
  const busy = await tried(async (eventId) => {
    for (const { id } of [ana, lia, davi]) await producer.checkIn(eventId, id);
    const withCaio = { kind: 'companion.add', guestId: caio.id, companion: gatecrasher, origin: 'walk_in' };
    await producer.apply(eventId, [...walkInIntents(walkIn), withCaio]);
  });
  expect(busy.told).toEqual(quiet.told);
  expect(quiet.told.names).toEqual(['New', 'New']);

  expect(await producer.must('GET', `/events/${busy.eventId}/counts`)).toMatchObject({ present: 4 });
  const toReview = (await producer.guests(busy.eventId)).filter(({ revivedAt }) => revivedAt);
  expect(toReview.map(({ name }) => name).sort()).toEqual([ana, bia, caio, davi].map(({ name }) => name));
});

test('neither the pages of a long list nor a made-up cursor tell who has come, and no change is missed', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const guests = generateGuests(4500, 1);
  await producer.addGuests(eventId, guests);
  await producer.must('POST', `/events/${eventId}/imports?name=list.csv`, Buffer.from('Name\nZuleica Xavantina'));
  const client = await producer.admitByLink(eventId, 'client');
  const pull = (since = '') => client.must('GET', `/events/${eventId}/guests?since=${since}`);
  async function pagesFrom(since?) {
    const page = await pull(since);
    return [page, ...(page.more ? await pagesFrom(page.cursor) : [])];
  }
  const idsIn = (pages) => pages.map((page) => [...page.guests.map(({ id }) => id), ...page.removed]);
  const before = await pagesFrom();
  expect([before.length, new Set(idsIn(before).flat()).size]).toEqual([2, guests.length + 1]);

  const [first] = before[0].guests;
  await producer.checkIn(eventId, first.id);
  await producer.apply(eventId, walkInIntents({ id: randomUUID(), name: 'Ugo', companions: [] }));
  expect(idsIn(await pagesFrom())).toEqual(idsIn(before));
  const madeUp = [
    ...before[0].cursor.split('.').slice(0, 4),
    before[0].version,
    '00000000-0000-0000-0000-000000000000',
  ];
  expect(await pull(madeUp.join('.'))).toMatchObject({ reset: false, guests: [], removed: [] });

  await producer.apply(eventId, editIntents([first.id], { name: 'Renamed between pages' }, before[0].version));
  const rest = (await pagesFrom(before[0].cursor)).flatMap((page) => page.guests);
  expect(rest).toMatchObject([...before[1].guests, { name: 'Renamed between pages' }]);
});

test("the client's receipt tells whether the list may be kept, and hands nothing in", async () => {
  const { receipt } = await (await guardedEvent()).pull();
  const { statuses } = await server.nobody.must('POST', '/receipts/check', { receipts: [receipt] });
  expect(statuses).toMatchObject([{ access: 'open' }]);
  expect((await server.nobody.fetch('POST', '/hand-ins', { secret: receipt, operations: [] })).status).toBe(404);
});
