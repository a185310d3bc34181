import { randomUUID } from 'node:crypto';
import { editIntents, intentsAt, inviteIntents, reversalOf, setupReversal, walkInIntents } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { RsvpDesk, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');
const DAY_MS = 86_400_000;
const contract = { heads: 1, currency: 'BRL', headCents: 12_345, extraCents: 20_000, staffCents: 0 };

/** Ana, her companion and Bia, with a dinner to which Ana alone is invited. */
async function wedding() {
  const desk = await RsvpDesk.open(producer);
  const { eventId } = desk;
  const [ana, bia] = [await desk.invite('Ana', ['Caio']), await desk.invite('Bia')];
  const dinner = randomUUID();
  const apply = async (intents, user = producer) =>
    (await user.apply(eventId, intents)).map((outcome) => outcome.refusal?.code ?? outcome.status);
  const read = (path, user = producer) => user.must('GET', `/events/${eventId}/${path}`);
  const add = (id, details = {}) =>
    apply([{ kind: 'occasion.add', occasion: { id, name: 'Jantar', startsAt: Date.now() - 1000, ...details } }]);
  await add(dinner);
  await apply(inviteIntents(dinner, [ana.id], true));
  return {
    desk,
    eventId,
    ana,
    bia,
    dinner,
    apply,
    read,
    add,
    counts: (id) => read(id ? `counts?occasion=${id}` : 'counts'),
    checkIn: (personId, occasionId, action = 'in') => producer.checkIn(eventId, personId, { occasionId, action }),
    list: async () => (await server.services.views.read(eventId)).list,
  };
}

test('an occasion has its own people, answers, tables, attendance and bill', async () => {
  const { eventId, ana, dinner, apply, read, counts, checkIn } = await wedding();
  const before = await counts();
  await apply(editIntents([ana.id], { table: '4' }, 99));
  await apply(
    intentsAt(dinner, [
      ...editIntents([ana.id], { table: 'Mesa 1', name: 'Ana Luz' }, 0),
      { kind: 'rsvp.record', personIds: [ana.id], rsvp: 'confirmed' },
      { kind: 'contract.edit', contract },
    ]),
  );
  expect((await checkIn(ana.id, dinner)).status).toBe(200);
  expect((await checkIn(ana.id, dinner)).body).toMatchObject({ code: 'already_checked_in' });

  expect(await counts()).toEqual(before);
  expect(await counts(dinner)).toMatchObject({ total: 1, present: 1, walkIns: 0 });
  expect((await read('search?q=ana')).guests).toMatchObject([
    { name: 'Ana Luz', table: '4', rsvp: 'none', entries: [] },
  ]);
  expect((await read(`search?q=ana&occasion=${dinner}`)).guests).toMatchObject([{ table: '1', rsvp: 'confirmed' }]);
  expect((await read('attendance')).entries).toEqual([]);
  expect((await read(`attendance?occasion=${dinner}`)).entries).toMatchObject([{ stands: true }, { stands: false }]);
  expect(await read(`report?occasion=${dinner}`)).toMatchObject({
    attended: 1,
    absent: 0,
    statement: { bill: { contract } },
  });
  expect(await read('report')).not.toHaveProperty('statement');
  const statement = `/events/${eventId}/document?name=statement&format=xlsx`;
  expect((await producer.fetch('GET', `${statement}&occasion=${dinner}`)).status).toBe(200);
  expect((await producer.fetch('GET', `${statement}&occasion=${randomUUID()}`)).status).toBe(404);
  expect((await checkIn(ana.id, randomUUID())).status).toBe(404);
  expect((await checkIn(ana.id)).status).toBe(200);
});

test('whoever comes uninvited is a walk-in of that occasion alone', async () => {
  const { bia, dinner, apply, add, read, counts, checkIn, desk } = await wedding();
  const ceremony = randomUUID();
  await add(ceremony, { everyone: true });
  await apply(intentsAt(dinner, walkInIntents({ id: randomUUID(), name: 'Davi', companions: [] })));
  await checkIn(bia.id, dinner);
  await desk.invite('Eva');
  expect(await counts(dinner)).toMatchObject({ total: 3, present: 2, walkIns: 2 });
  expect(await read(`report?occasion=${dinner}`)).toMatchObject({ attended: 2, walkIns: 2, absent: 1 });
  for (const id of [undefined, ceremony]) expect(await counts(id)).toMatchObject({ total: 4, walkIns: 0 });

  await checkIn(bia.id, dinner, 'undo');
  expect(await counts(dinner)).toMatchObject({ total: 2, walkIns: 1 });
  await apply(inviteIntents(ceremony, [bia.id], false));
  expect(await counts(ceremony)).toMatchObject({ total: 3 });
});

test('an occasion with attendance stays, and a late check-in brings a deleted one back', async () => {
  const { eventId, ana, dinner, apply, add, counts, checkIn } = await wedding();
  const remove = { kind: 'occasion.delete', occasionId: dinner };
  expect(await apply([remove])).toEqual(['applied']);
  expect((await producer.send('GET', `/events/${eventId}/counts?occasion=${dinner}`)).status).toBe(404);
  await checkIn(ana.id, dinner);
  expect(await counts(dinner)).toMatchObject({ total: 1, present: 1, walkIns: 0 });
  expect(
    await apply([
      remove,
      { kind: 'occasion.edit', occasionId: dinner, changes: { informationOnly: true } },
      { kind: 'people.delete', personIds: [ana.id] },
    ]),
  ).toEqual(['occasion_attended', 'occasion_attended', 'has_attended']);
  await checkIn(ana.id, dinner, 'undo');
  expect(await apply([remove])).toEqual(['applied']);

  const bus = randomUUID();
  await add(bus, { informationOnly: true });
  expect(await apply(inviteIntents(bus, [ana.id], true))).toEqual(['applied']);
  expect((await checkIn(ana.id, bus)).body).toMatchObject({ code: 'information_only' });
});

test('a merge and an erasure keep what each occasion counts', async () => {
  const { eventId, ana, bia, dinner, apply, read, counts, checkIn } = await wedding();
  await apply(intentsAt(dinner, editIntents([ana.id], { table: '2', rsvp: 'confirmed' }, 99)));
  for (const { id } of [ana, bia]) await checkIn(id, dinner);
  await apply([{ kind: 'people.merge', keptId: bia.id, mergedId: ana.id }]);
  expect((await read(`search?q=bia&occasion=${dinner}`)).guests).toMatchObject([{ table: '2', rsvp: 'confirmed' }]);
  await producer.must('POST', `/events/${eventId}/people/${bia.id}/erasure`);
  expect(await counts(dinner)).toMatchObject({ total: 1, present: 1, walkIns: 0 });
  expect(await counts()).toMatchObject({ total: 2, present: 0 });
});

test("the door gets no occasion's prices, and the client none of its attendance", async () => {
  const { eventId, ana, bia, dinner, apply, read, checkIn } = await wedding();
  await apply([{ kind: 'contract.edit', occasionId: dinner, contract }]);
  const [door, client] = [
    await producer.admitByLink(eventId, 'door', 'Rita'),
    await producer.admitByLink(eventId, 'client'),
  ];
  const before = await read('guests', client);
  for (const { id } of [ana, bia]) await checkIn(id, dinner);
  await apply(intentsAt(dinner, walkInIntents({ id: randomUUID(), name: 'Davi', companions: [] })), door);

  expect((await read('guests', client)).guests).toEqual(before.guests);
  expect((await read(`guests?since=${String(before.cursor)}`, client)).guests).toEqual([]);
  expect(before.guests.find(({ id }) => id === ana.id).occasions).toEqual({ [dinner]: { invited: true } });
  for (const user of [door, client]) {
    expect(JSON.stringify(await read('guests', user))).not.toContain('headCents');
    expect(await apply(inviteIntents(dinner, [bia.id], true), user)).toEqual(['forbidden']);
  }
});

test('what history has of an occasion is undone at that occasion', async () => {
  const { ana, bia, dinner, apply, read, counts, list } = await wedding();
  await apply(editIntents([ana.id], { table: '7' }, 99));
  const state = async () => ({
    main: (await list()).person(ana.id).table,
    dinner: (await read(`search?q=ana&occasion=${dinner}`)).guests[0].table,
    counts: await counts(dinner),
    occasions: (await list()).setup.occasions.map(({ name, venue, tables }) => ({ name, venue, tables })),
  });
  const before = await state();
  for (const intent of intentsAt(dinner, [
    ...editIntents([ana.id], { table: '7' }, 99),
    ...inviteIntents(dinner, [ana.id, bia.id], true),
    { kind: 'tables.edit', set: [{ label: '7' }] },
    { kind: 'occasion.edit', occasionId: dinner, changes: { name: 'Ceia', venue: 'Sítio' } },
    { kind: 'occasion.delete', occasionId: dinner },
  ])) {
    await apply([intent]);
    const [entry] = (await read('history')).entries;
    const now = await list();
    const [back] = [...reversalOf(now, entry, 99).intents, ...setupReversal(now.setup, entry.replaced).intents];
    expect(await apply([back])).toEqual(['applied']);
    expect(await state()).toEqual(before);
  }
});

test('the door link lasts until the last occasion ends', async () => {
  const eventId = await producer.createEvent({ startsAt: new Date(Date.now() - DAY_MS).toISOString() });
  await producer.apply(eventId, [
    { kind: 'occasion.add', occasion: { id: randomUUID(), name: 'Brunch', startsAt: Date.now() } },
  ]);
  const door = await producer.admitByLink(eventId, 'door', 'Rita');
  expect(await door.guests(eventId)).toEqual([]);
});

test('a waiting party is in no count, send or report, has no page, and comes in only as walk-ins', async () => {
  const { eventId, ana, dinner, desk, apply, read, counts, checkIn } = await wedding();
  const secret = String((await desk.call('GET', `/pages/${ana.id}`)).url).split('#')[1];
  await apply(editIntents([ana.id], { waiting: true }, 99));
  expect(await counts()).toMatchObject({ total: 1, parties: 1 });
  expect(await read(`report?occasion=${dinner}`)).toMatchObject({ absent: 0, counts: { total: 0 } });
  expect(await desk.send()).toMatchObject({ queued: 1, skippedNoPhone: 0 });
  expect((await server.nobody.send('POST', '/rsvp/page', { secret })).status).toBe(404);
  expect((await producer.send('GET', `/events/${eventId}/rsvp/pages/${ana.id}`)).status).toBe(404);
  expect((await read('search?q=caio')).guests).toMatchObject([{ id: ana.id, waiting: true }]);

  await checkIn(ana.id);
  expect(await counts()).toMatchObject({ total: 2, present: 1, walkIns: 1 });
  expect(await read('report')).toMatchObject({ attended: 1, walkIns: 1 });
  await apply(editIntents([ana.id], { waiting: false }, 99));
  expect(await counts()).toMatchObject({ total: 3, present: 1, walkIns: 0 });
});

test("the waiting list takes none of the client's cap until it is invited", async () => {
  const { eventId, bia, apply } = await wedding();
  await apply([{ kind: 'event.edit', changes: { clientHeadCap: 3 } }]);
  const party = { id: randomUUID(), name: 'Eva', waiting: true, companions: [] };
  const invite = editIntents([party.id], { waiting: null }, 99);
  const intents = [
    { kind: 'party.add', party, origin: 'client' },
    ...invite,
    ...editIntents([bia.id], { waiting: true }, 99),
    ...invite,
  ];
  expect(await apply(intents, await producer.admitByLink(eventId, 'client'))).toEqual([
    'applied',
    'head_cap',
    'applied',
    'applied',
  ]);
});
